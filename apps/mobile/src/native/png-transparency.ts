import UPNG from '@pdf-lib/upng';

const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;
const MAX_CHANNEL_VALUE = 255;
const LOSSLESS_COLOR_COUNT = 0;

interface RgbaImage {
  pixels: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

function decodePng(png: Uint8Array): RgbaImage {
  const image = UPNG.decode(new Uint8Array(png).buffer);
  const [frame] = UPNG.toRGBA8(image);
  if (frame === undefined) throw new Error(`PNG of ${png.byteLength} bytes has no frame`);
  return { pixels: new Uint8Array(frame), width: image.width, height: image.height };
}

export function hasTransparentPixel(png: Uint8Array): boolean {
  return decodePng(png).pixels.some(
    (value, index) => index % BYTES_PER_PIXEL === ALPHA_OFFSET && value < MAX_CHANNEL_VALUE,
  );
}

/** Returns an opaque PNG that shows `png` over a white background. */
export function flattenPng(png: Uint8Array): Uint8Array {
  const { pixels, width, height } = decodePng(png);
  const view = new DataView(pixels.buffer);
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    const opacity = view.getUint8(offset + ALPHA_OFFSET) / MAX_CHANNEL_VALUE;
    if (opacity === 1) continue;
    for (let index = offset; index < offset + ALPHA_OFFSET; index += 1) {
      pixels[index] = Math.round(view.getUint8(index) * opacity + MAX_CHANNEL_VALUE * (1 - opacity));
    }
    pixels[offset + ALPHA_OFFSET] = MAX_CHANNEL_VALUE;
  }
  return new Uint8Array(UPNG.encode([pixels.buffer], width, height, LOSSLESS_COLOR_COUNT));
}
