import { expect, test } from 'vitest';
import { prepareFile } from './prepareFile';

const THIRTY_MEGABYTES = 30 * 1024 * 1024;
const media = { convertPhoto: async () => ({ uri: 'converted', sizeBytes: 500_000 }) };

test('a HEIC photo becomes a JPEG with a matching name', async () => {
  const file = await prepareFile(media, {
    fileName: 'IMG_0042.HEIC',
    mimeType: 'image/heic',
    sizeBytes: 1,
  });
  expect(file).toMatchObject({
    uri: 'converted',
    fileName: 'IMG_0042.jpg',
    mimeType: 'image/jpeg',
  });
});

test('the size limit applies to a photo after its conversion', async () => {
  const file = await prepareFile(media, {
    fileName: 'panorama.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: THIRTY_MEGABYTES,
  });
  expect(file.sizeBytes).toBe(500_000);
});

test('a generic MIME type is replaced by that of the extension', async () => {
  const file = await prepareFile(media, {
    fileName: 'Quote.PDF',
    mimeType: 'application/octet-stream',
    sizeBytes: 1,
  });
  expect(file.mimeType).toBe('application/pdf');
});

test('an SVG image is refused', async () => {
  await expect(
    prepareFile(media, { fileName: 'plan.svg', mimeType: 'image/svg+xml', sizeBytes: 1 }),
  ).rejects.toThrow('Attach a photo, a PDF');
});
