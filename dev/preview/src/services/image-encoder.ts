import type { ImageEncoder, JpegImage } from '@sop/mobile/services';

import { readBytes } from './blob-bytes';

const JPEG_QUALITY = 0.85;

/** The browser applies EXIF orientation when it decodes an image, and a canvas keeps no metadata. */
async function encodeJpeg(uri: string, maxEdgePx: number): Promise<JpegImage> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const scale = Math.min(1, maxEdgePx / Math.max(image.naturalWidth, image.naturalHeight));
  const width = Math.max(1, Math.round(image.naturalWidth * scale));
  const height = Math.max(1, Math.round(image.naturalHeight * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of width ${width} and height ${height}`);

  // JPEG has no alpha channel, and transparent pixels would otherwise be black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: await readBytes(blob), width, height };
}

export const imageEncoder: ImageEncoder = { encodeJpeg };
