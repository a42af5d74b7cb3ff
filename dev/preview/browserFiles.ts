import type { FileLocation, FileStore } from '@/services/device/ports';
import axios from 'axios';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

const blobStore = createStore('lotline-files', 'blobs');

function getKey({ root, path }: FileLocation): string {
  return `${root}/${path}`;
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const browserFiles: FileStore = {
  async findFileUri(location) {
    const blob = await get<Blob>(getKey(location), blobStore);
    return blob && URL.createObjectURL(blob);
  },

  async copyFile(sourceUri, destination) {
    await set(getKey(destination), await readBlob(sourceUri), blobStore);
  },

  async deleteDirectory(location) {
    const storedKeys = await keys<string>(blobStore);
    await delMany(
      storedKeys.filter((key) => key.startsWith(`${getKey(location)}/`)),
      blobStore,
    );
  },

  async uploadFile({ url, headers, fields, location, signal, onProgress }) {
    const file = await get<Blob>(getKey(location), blobStore);
    const { status, data } = await axios.postForm<string>(
      url,
      { ...fields, file },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
    );
    return { status, body: data };
  },

  async downloadFile({ url, headers, location, signal, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    await set(getKey(location), data, blobStore);
  },
};
