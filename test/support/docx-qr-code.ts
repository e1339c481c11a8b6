import { strFromU8, unzipSync } from 'fflate';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';

const QUIET_ZONE_PX = 24;

/** Returns the text of the QR code in the page header of `docx`. */
export async function decodeDocxQrCode(docx: Uint8Array): Promise<string> {
  const parts = unzipSync(docx);
  const imagePath = /media\/\w+\.png/.exec(strFromU8(parts['word/_rels/header1.xml.rels']))?.[0];
  const margin = { top: QUIET_ZONE_PX, right: QUIET_ZONE_PX, bottom: QUIET_ZONE_PX, left: QUIET_ZONE_PX };
  const image = sharp(parts[`word/${imagePath}`]).extend({ ...margin, background: 'white' });
  const { data, info } = await image
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const qrCode = decodeQrCode(new Uint8ClampedArray(data), info.width, info.height);
  if (!qrCode) throw new Error(`imagePath ${imagePath} holds no readable QR code`);
  return qrCode.data;
}
