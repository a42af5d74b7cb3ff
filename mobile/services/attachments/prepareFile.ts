import {
  ALLOWED_MIME_TYPES,
  FILE_TOO_LARGE_MESSAGE,
  FILE_TYPE_MESSAGE,
  findMimeTypeByFileName,
  isImageType,
  MAX_FILE_BYTES,
  MAX_PHOTO_EDGE_PIXELS,
} from '@lotline/core';
import { attemptAsync } from 'es-toolkit';
import type { Media, PickedFile } from '@/services/device/ports';

export interface PreparedFile extends PickedFile {
  /** The photo could not be converted, so this is the original. A camera keeps no other copy. */
  hasConversionFailed: boolean;
}

async function convertPhoto(
  media: Pick<Media, 'convertPhoto'>,
  photo: PickedFile,
): Promise<PreparedFile> {
  const [, converted] = await attemptAsync(() =>
    media.convertPhoto(photo.uri, MAX_PHOTO_EDGE_PIXELS),
  );
  if (!converted) return { ...photo, hasConversionFailed: true };
  const baseName = findMimeTypeByFileName(photo.fileName)
    ? photo.fileName.replace(/\.\w+$/, '')
    : photo.fileName;
  return {
    ...converted,
    fileName: `${baseName}.jpg`,
    mimeType: 'image/jpeg',
    hasConversionFailed: false,
  };
}

/** Resizes a photo and applies the type and size limits. An error's message is for the user. */
export async function prepareFile(
  media: Pick<Media, 'convertPhoto'>,
  pickedFile: PickedFile,
): Promise<PreparedFile> {
  // Some document providers report only "application/octet-stream".
  const mimeType = ALLOWED_MIME_TYPES.has(pickedFile.mimeType)
    ? pickedFile.mimeType
    : findMimeTypeByFileName(pickedFile.fileName);
  if (!mimeType) throw new Error(FILE_TYPE_MESSAGE);

  const original = { ...pickedFile, mimeType, hasConversionFailed: false };
  const file = isImageType(mimeType) ? await convertPhoto(media, original) : original;
  if (file.sizeBytes > MAX_FILE_BYTES) throw new Error(FILE_TOO_LARGE_MESSAGE);
  return file;
}
