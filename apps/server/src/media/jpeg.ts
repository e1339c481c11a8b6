import { MAX_PHOTO_EDGE_PX } from '@sop/domain';
import sharp from 'sharp';

import { ApiError } from '../http/api-error';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const VALIDATION_EDGE_PX = 64;

// libvips would otherwise keep up to 50 MB of results that are never used again.
sharp.cache(false);

function createUndecodableError(cause: unknown): ApiError {
  return new ApiError('media_invalid', 'the body is not a complete JPEG', { cause });
}

/** Throws media_invalid unless `bytes` is a whole JPEG within MAX_PHOTO_EDGE_PX. */
export async function validateJpeg(bytes: Buffer): Promise<void> {
  // Checked first, so that sharp's decoders for other formats never see an upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('media_invalid', 'the body has no JPEG signature');
  }
  const image = sharp(bytes, { failOn: 'warning' });
  const rejectImage = (cause: unknown): Promise<never> => Promise.reject(createUndecodableError(cause));
  const { width, height } = await image.metadata().catch(rejectImage);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    throw new ApiError('media_invalid', `${width}x${height} exceeds MAX_PHOTO_EDGE_PX ${MAX_PHOTO_EDGE_PX}`);
  }
  // Only decoding finds a truncated file. "fill" reads every row, where the default fit would crop.
  await image
    .resize(VALIDATION_EDGE_PX, VALIDATION_EDGE_PX, { fit: 'fill' })
    .raw()
    .toBuffer()
    .catch(rejectImage);
}

/** Returns an upright copy without metadata, whose long edge is at most `maxEdgePx`. */
export function resizeJpeg(bytes: Buffer, maxEdgePx: number): Promise<Buffer> {
  return sharp(bytes)
    .autoOrient()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}
