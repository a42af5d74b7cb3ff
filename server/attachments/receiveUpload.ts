import path from 'node:path';
import { promisify } from 'node:util';
import {
  ALLOWED_MIME_TYPES,
  FILE_TOO_LARGE_MESSAGE,
  FILE_TYPE_MESSAGE,
  findMimeTypeByFileName,
  isImageType,
  MAX_FILE_BYTES,
  uploadFieldsSchema,
  type FileVariant,
  type UploadFields,
} from '@lotline/core';
import { attemptAsync } from 'es-toolkit';
import type { Request, Response } from 'express';
import { fileTypeFromFile } from 'file-type';
import multer from 'multer';
import sharp from 'sharp';
import { HttpError, parseInput } from '../http/errors';
import type { FileStorage } from './fileStorage';

const THUMBNAIL_EDGE_PIXELS = 400;
const MAX_IMAGE_PIXEL_COUNT = 110_000_000;
/** Word, Excel and PowerPoint 97–2003 share one container format. */
const COMPOUND_FILE_TYPES = ['.doc', '.xls', '.ppt'].map(findMimeTypeByFileName);

// Each image is read once, so libvips's cache would only hold memory and file handles.
sharp.cache(false);

export interface ReceivedUpload extends UploadFields {
  temporaryKey: string;
  variants: FileVariant[];
  mimeType: string;
  sizeBytes: number;
}

function convertMultipartError(error: unknown): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new HttpError(413, 'too_large', FILE_TOO_LARGE_MESSAGE);
  }
  const isDiskError = error instanceof Error && 'syscall' in error;
  return isDiskError
    ? error
    : new HttpError(400, 'invalid_request', 'That upload could not be read');
}

async function streamToDisk(
  request: Request,
  response: Response,
  filePath: string,
): Promise<Express.Multer.File> {
  const parseForm = multer({
    storage: multer.diskStorage({
      destination: (_request, _file, callback) => callback(null, path.dirname(filePath)),
      filename: (_request, _file, callback) => callback(null, path.basename(filePath)),
    }),
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 4096 },
    defParamCharset: 'utf8',
  }).single('file');
  const [error] = await attemptAsync(() => promisify(parseForm)(request, response));
  if (error) throw convertMultipartError(error);
  if (!request.file) throw new HttpError(400, 'invalid_request', 'Choose a file to attach');
  return request.file;
}

async function detectMimeType(filePath: string, fileName: string): Promise<string> {
  const detectedType = (await fileTypeFromFile(filePath))?.mime ?? '';
  if (ALLOWED_MIME_TYPES.has(detectedType)) return detectedType;
  const namedType = findMimeTypeByFileName(fileName);
  if (namedType && detectedType === 'application/x-cfb' && COMPOUND_FILE_TYPES.includes(namedType))
    return namedType;
  throw new HttpError(415, 'unsupported_type', FILE_TYPE_MESSAGE);
}

/** Returns false for an image that sharp cannot decode, such as HEIC. The upload is still kept. */
async function createThumbnail(storage: FileStorage, storageKey: string): Promise<boolean> {
  const [error] = await attemptAsync(() =>
    sharp(storage.getPath(storageKey, 'file'), {
      autoOrient: true,
      limitInputPixels: MAX_IMAGE_PIXEL_COUNT,
    })
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg()
      .toFile(storage.getPath(storageKey, 'thumbnail')),
  );
  return !error;
}

/** Streams the request's file to `temporaryKey`, and validates it. */
export async function receiveUpload(
  request: Request,
  response: Response,
  storage: FileStorage,
  temporaryKey: string,
): Promise<ReceivedUpload> {
  const filePath = storage.getPath(temporaryKey, 'file');
  const file = await streamToDisk(request, response, filePath);
  const fields = parseInput(uploadFieldsSchema, {
    fileName: file.originalname,
    ...(request.body as object),
  });
  const mimeType = await detectMimeType(filePath, fields.fileName);
  await storage.flushFile(temporaryKey);
  const hasThumbnail = isImageType(mimeType) && (await createThumbnail(storage, temporaryKey));
  return {
    ...fields,
    temporaryKey,
    mimeType,
    sizeBytes: file.size,
    variants: hasThumbnail ? ['file', 'thumbnail'] : ['file'],
  };
}
