import sharp from 'sharp';

export function createPdf(sizeBytes = 1000) {
  return Buffer.alloc(sizeBytes, ' ').fill('%PDF-1.4\n', 0, 9);
}

/** With `orientation` 6, a landscape bitmap displays as a portrait photo. */
export function createJpeg({ width = 800, height = 600, orientation = 1 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#4a7c59' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}
