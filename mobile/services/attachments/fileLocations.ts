import { ensureFileExtension } from '@lotline/core';
import type { FileLocation } from '@/services/device/ports';
import type { StorageScope } from '@/services/sync/storage/scopedStorage';

// 255 bytes is the usual limit for a file name, and a character can take 4.
const MAX_LOCAL_NAME_LENGTH = 55;

const ROOTS = { uploads: 'documents', thumbnails: 'documents', downloads: 'cache' } as const;
type FileCategory = keyof typeof ROOTS;

export interface FileDescriptor {
  id: string;
  fileName: string;
  mimeType: string;
}

export function buildLocation(
  { serverUrl, memberId }: StorageScope,
  category: FileCategory,
  ...segments: string[]
): FileLocation {
  const serverSegment = serverUrl.replace(/\W/g, '-');
  return {
    root: ROOTS[category],
    path: [serverSegment, memberId, category, ...segments].join('/'),
  };
}

/** Independent of `fileName`, which can change while the upload is queued. */
export function getUploadLocation(
  scope: StorageScope,
  { id, mimeType }: FileDescriptor,
): FileLocation {
  return buildLocation(scope, 'uploads', id, ensureFileExtension('Attachment', mimeType));
}

/** The file keeps its display name, because the system's share sheet shows it. */
export function getDownloadLocation(scope: StorageScope, file: FileDescriptor): FileLocation {
  const characters = [...file.fileName.replace(/[^\p{L}\p{M}\p{N} ._()-]|^\./gu, '_')];
  const localName = ensureFileExtension(
    characters.slice(0, MAX_LOCAL_NAME_LENGTH).join(''),
    file.mimeType,
  );
  return buildLocation(scope, 'downloads', file.id, localName);
}
