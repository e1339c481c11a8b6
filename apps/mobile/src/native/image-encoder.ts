import { Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { ImageEncoder } from '../services';
import { consumeTemporaryFile, deleteTemporaryEntry, writeTemporaryFile } from './temporary-files';

const JPEG_QUALITY = 0.85;
const ALPHA_FORMAT_PATTERN = /\.(png|webp|gif)$/i;
/** Decoding in JavaScript is slow, so a thumbnail decides whether an image has transparency. */
const THUMBNAIL_EDGE_PX = 128;

/** JPEG's end-of-image marker, and the checksum of PNG's IEND chunk. */
const FILE_TRAILERS = { [SaveFormat.JPEG]: [0xff, 0xd9], [SaveFormat.PNG]: [0xae, 0x42, 0x60, 0x82] };

type OutputFormat = keyof typeof FILE_TRAILERS;

interface Size {
  width: number;
  height: number;
}

interface EncodedImage extends Size {
  bytes: Uint8Array;
}

function computeScaledSize({ width, height }: Size, maxEdgePx: number): Size {
  const scale = maxEdgePx / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** On Android, `saveAsync` ignores the result of Bitmap.compress, so a full disk leaves half an image. */
async function readSavedImage(uri: string, format: OutputFormat): Promise<Uint8Array> {
  const bytes = await consumeTemporaryFile(uri);
  const trailer = FILE_TRAILERS[format];
  const isComplete = trailer.every((byte, index) => bytes[bytes.length - trailer.length + index] === byte);
  if (Platform.OS === 'android' && !isComplete) {
    throw new Error(`${uri} is truncated after ${bytes.length} bytes: no space left`);
  }
  return bytes;
}

/** Both platforms apply the EXIF orientation while loading, and save the pixels without the source's metadata. */
async function encodeImage(uri: string, maxEdgePx: number, format: OutputFormat): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxEdgePx) {
      const scaledImage = await context.resize(computeScaledSize(image, maxEdgePx)).renderAsync();
      image.release();
      image = scaledImage;
    }
    const { uri: outputUri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { bytes: await readSavedImage(outputUri, format), width, height };
  } finally {
    // A 12-megapixel bitmap takes 48 MB, which must not wait for garbage collection.
    image?.release();
    context.release();
  }
}

async function hasTransparency(uri: string): Promise<boolean> {
  if (!ALPHA_FORMAT_PATTERN.test(uri)) return false;
  const thumbnail = await encodeImage(uri, THUMBNAIL_EDGE_PX, SaveFormat.PNG);
  const { hasTransparentPixel } = await import('./png-transparency');
  return hasTransparentPixel(thumbnail.bytes);
}

/**
 * Android's JPEG encoder turns transparent pixels black, which hides the lines of a diagram.
 * expo-image-manipulator cannot fill a background on a phone.
 */
async function encodeOverWhite(uri: string, maxEdgePx: number): Promise<EncodedImage> {
  const { flattenPng } = await import('./png-transparency');
  const png = await encodeImage(uri, maxEdgePx, SaveFormat.PNG);
  const opaqueFile = writeTemporaryFile(Paths.cache, 'opaque.png', flattenPng(png.bytes));
  try {
    return await encodeImage(opaqueFile.uri, maxEdgePx, SaveFormat.JPEG);
  } finally {
    deleteTemporaryEntry(opaqueFile.parentDirectory);
  }
}

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(uri, maxEdgePx) {
    if (await hasTransparency(uri)) return encodeOverWhite(uri, maxEdgePx);
    return encodeImage(uri, maxEdgePx, SaveFormat.JPEG);
  },
};
