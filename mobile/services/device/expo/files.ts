import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { FileLocation, FileStore } from '../ports';

function getRootDirectory({ root }: FileLocation): Directory {
  return root === 'documents' ? Paths.document : Paths.cache;
}

function getFile(location: FileLocation): File {
  return new File(getRootDirectory(location), location.path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const files: FileStore = {
  async findFileUri(location) {
    const file = getFile(location);
    return file.exists ? file.uri : undefined;
  },

  async copyFile(sourceUri, destination) {
    const file = getFile(destination);
    createParentDirectory(file);
    await new File(sourceUri).copy(file);
  },

  async deleteDirectory(location) {
    const directory = new Directory(getRootDirectory(location), location.path);
    if (directory.exists) directory.delete();
  },

  uploadFile({ location, url, headers, fields, mimeType, signal, onProgress }) {
    return getFile(location).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      // An iOS background session waits for a connection, so no signal would look like a stall.
      sessionType: 'foreground',
      mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
  },

  async downloadFile({ location, url, headers, signal, onProgress }) {
    // On Android a failed download leaves a partial file at its destination.
    const partialFile = getFile({ ...location, path: `${location.path}.partial` });
    createParentDirectory(partialFile);
    await File.downloadFileAsync(url, partialFile, {
      idempotent: true,
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
    });
    await partialFile.move(getFile(location), { overwrite: true });
  },
};
