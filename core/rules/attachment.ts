export const FILE_TOO_LARGE_MESSAGE = 'File too large (max 25 MB)';
export const FILE_TYPE_MESSAGE = 'Attach a photo, a PDF or an office document';
export const MAX_PHOTO_EDGE_PIXELS = 2048;

const MIME_TYPES_BY_EXTENSION = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
  ['avif', 'image/avif'],
  ['heic', 'image/heic'],
  ['heif', 'image/heif'],
  ['bmp', 'image/bmp'],
  ['tif', 'image/tiff'],
  ['tiff', 'image/tiff'],
  ['pdf', 'application/pdf'],
  ['doc', 'application/msword'],
  ['xls', 'application/vnd.ms-excel'],
  ['ppt', 'application/vnd.ms-powerpoint'],
  ['docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['pptx', 'application/vnd.openxmlformats-officedocument.presentationml.presentation'],
  ['odt', 'application/vnd.oasis.opendocument.text'],
  ['ods', 'application/vnd.oasis.opendocument.spreadsheet'],
  ['odp', 'application/vnd.oasis.opendocument.presentation'],
  ['rtf', 'application/rtf'],
]);

export const ALLOWED_MIME_TYPES: ReadonlySet<string> = new Set(MIME_TYPES_BY_EXTENSION.values());

/** Returns the allowed MIME type that the extension of `fileName` denotes. */
export function findMimeTypeByFileName(fileName: string): string | undefined {
  const extension = /\.([^.]+)$/.exec(fileName)?.[1] ?? '';
  return MIME_TYPES_BY_EXTENSION.get(extension.toLowerCase());
}

/** Appends the extension of `mimeType` unless `fileName` has it. Viewers choose by extension. */
export function ensureFileExtension(fileName: string, mimeType: string): string {
  if (findMimeTypeByFileName(fileName) === mimeType) return fileName;
  const extension = [...MIME_TYPES_BY_EXTENSION].find(([, type]) => type === mimeType)?.[0];
  return extension ? `${fileName}.${extension}` : fileName;
}

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}
