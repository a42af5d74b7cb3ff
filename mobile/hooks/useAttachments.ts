import { isImageType, type FileVariant } from '@lotline/core';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useDevice, useServices } from '@/context/AppContext';
import type { FileDescriptor } from '@/services/attachments/fileLocations';
import { prepareFile } from '@/services/attachments/prepareFile';
import type { UploadTarget } from '@/services/attachments/uploadQueue';
import type { PickedFile } from '@/services/device/ports';
import { showErrorToast } from '@/utils/toast';
import { useAppNavigation } from './useAppNavigation';
import { useChildRows } from './useRows';
import { useSyncState, useUploads } from './useSyncState';

const PDF_MIME_TYPE = 'application/pdf';

/** Lists pending uploads, then attachments. An account's list includes its jobsites' files. */
export function useAttachmentList({ accountId, jobsiteId }: UploadTarget) {
  const attachments = useChildRows('attachment', accountId);
  const uploads = useUploads().filter(
    (upload) => upload.accountId === accountId && !attachments.some(({ id }) => id === upload.id),
  );
  return [...[...uploads].reverse(), ...attachments].filter(
    (file) => !jobsiteId || file.jobsiteId === jobsiteId,
  );
}

/** Returns a function that queues files for upload. One refused file does not stop the others. */
export function useAddFiles(target: UploadTarget) {
  const { media } = useDevice();
  const { uploader } = useServices();

  async function addFile(pickedFile: PickedFile) {
    const file = await prepareFile(media, pickedFile);
    await uploader.addUpload(file, target);
    if (file.hasConversionFailed)
      throw new Error('This photo couldn’t be resized, so the original was attached');
  }

  return async function addFiles(pickedFiles: PickedFile[]) {
    for (const pickedFile of pickedFiles) await addFile(pickedFile).catch(showErrorToast);
  };
}

export function useUploadProgress(id: string): number | undefined {
  return useStore(useServices().uploader.store, ({ progress }) =>
    progress?.id === id ? progress.fraction : undefined,
  );
}

/** Resolves the local URI of a file, downloading it if needed. */
export function useLocalFileUri(file: FileDescriptor, variant: FileVariant) {
  const { downloads } = useServices();
  // The URI changes when an upload ends, and a failed download is retried when the signal returns.
  const isUpload = useUploads().some(({ id }) => id === file.id);
  const isOffline = useSyncState(({ failure }) => failure === 'offline');
  return useQuery({
    queryKey: ['fileUri', file.id, variant, isUpload, isOffline],
    queryFn: () => downloads.getFileUri(file, variant),
    placeholderData: (previousUri) => previousUri,
  });
}

export function useFileActions() {
  const { media } = useDevice();
  const { downloads } = useServices();
  const navigation = useAppNavigation();

  async function shareFile(file: FileDescriptor) {
    await media.shareFile({ ...file, uri: await downloads.getFileUri(file, 'file') });
  }

  async function openFile({ id, fileName, mimeType }: FileDescriptor) {
    const file = { id, fileName, mimeType };
    if (isImageType(mimeType) || mimeType === PDF_MIME_TYPE)
      navigation.navigate('AttachmentViewer', file);
    else await shareFile(file);
  }

  return { openFile, shareFile };
}
