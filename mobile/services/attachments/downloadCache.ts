import type { FileVariant } from '@lotline/core';
import type { AttachmentTransfers } from '@/services/api/attachments';
import type { FileStore } from '@/services/device/ports';
import type { StorageScope } from '@/services/sync/storage/scopedStorage';
import {
  buildLocation,
  getDownloadLocation,
  getUploadLocation,
  type FileDescriptor,
} from './fileLocations';

/** Local copies of attachments. Thumbnails stay until sign-out; the system may purge full files. */
export class DownloadCache {
  constructor(
    private readonly scope: StorageScope,
    private readonly files: FileStore,
    private readonly transfers: AttachmentTransfers,
  ) {}

  /** Prefers the file of a pending upload, which the server may not have yet. */
  async getFileUri(file: FileDescriptor, variant: FileVariant): Promise<string> {
    const uploadUri = await this.files.findFileUri(getUploadLocation(this.scope, file));
    return uploadUri ?? this.downloadIfMissing(file, variant);
  }

  async downloadIfMissing(file: FileDescriptor, variant: FileVariant): Promise<string> {
    const location =
      variant === 'file'
        ? getDownloadLocation(this.scope, file)
        : buildLocation(this.scope, 'thumbnails', `${file.id}.jpg`);
    if (!(await this.files.findFileUri(location)))
      await this.transfers.downloadFile(file.id, variant, location);
    const uri = await this.files.findFileUri(location);
    if (!uri) throw new Error('This file couldn’t be opened');
    return uri;
  }

  async clearDownloads(): Promise<void> {
    await this.files.deleteDirectory(buildLocation(this.scope, 'thumbnails'));
    await this.files.deleteDirectory(buildLocation(this.scope, 'downloads'));
  }
}
