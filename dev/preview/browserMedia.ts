import { PermissionDeniedError, type Media } from '@/services/device/ports';
import { readBlob } from './browserFiles';

function showFileChooser(
  attributes: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** A file chooser stands in for the camera and both pickers, and a download for the share sheet. */
export const browserMedia: Media = {
  async pickFiles(source) {
    if (
      source === 'camera' &&
      (await navigator.permissions.query({ name: 'camera' })).state === 'denied'
    ) {
      throw new PermissionDeniedError(source);
    }
    const files = await showFileChooser({
      accept: source === 'documents' ? '' : 'image/*',
      multiple: source !== 'camera',
    });
    return files.map((file) => ({
      uri: URL.createObjectURL(file),
      fileName: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
    }));
  },

  async convertPhoto(uri, maxEdgePixels) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
  },

  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
