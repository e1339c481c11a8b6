// Symbols are PNG files because many DOCX viewers draw neither SVG nor DrawingML shapes.
import UPNG from '@cantoo/pdf-lib/upng';
import { getPpePictogramPath, PPE_DISC_COLOR } from '@sop/domain';
import { ImageRun } from 'docx';

import { createQrModules } from '../qr-code';
import { PICTOGRAM_PADDING } from '../symbols';
import { HEADER_QR_CODE, PICTOGRAM_SIZE } from '../theme';
import { rasterizePath } from './rasterize-path';
import { toImageSize } from './units';

const IMAGE_SIZE_PX = 96;
const INLINE_SYMBOL_SIZE = 8.25;
const DISC_PATH = 'M12 0A12 12 0 0 1 12 24A12 12 0 0 1 12 0Z';
const QR_MODULE_SIZE_PX = 6;
const MAX_CHANNEL_VALUE = 255;

const pngCache = new Map<string, ArrayBuffer>();

function getCachedPng(key: string, createPng: () => ArrayBuffer): ArrayBuffer {
  const png = pngCache.get(key) ?? createPng();
  pngCache.set(key, png);
  return png;
}

/** Fills `shapeCoverage` with `color`, and paints `whiteCoverage` over it in white. */
function encodePng(color: string, shapeCoverage: number[], whiteCoverage: number[] = []): ArrayBuffer {
  const channels = [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
  const pixels = new Uint8ClampedArray(shapeCoverage.length * 4);
  shapeCoverage.forEach((coverage, index) => {
    const whiteness = whiteCoverage[index] ?? 0;
    pixels.set(
      channels.map((value) => value + (MAX_CHANNEL_VALUE - value) * whiteness),
      index * 4,
    );
    pixels[index * 4 + 3] = coverage * MAX_CHANNEL_VALUE;
  });
  return UPNG.encode([pixels.buffer], IMAGE_SIZE_PX, IMAGE_SIZE_PX);
}

function createImageRun(data: ArrayBuffer, size: number, description: string): ImageRun {
  return new ImageRun({
    type: 'png',
    data,
    transformation: toImageSize({ width: size, height: size }),
    altText: { name: 'Symbol', description },
  });
}

export function createPictogramRun(ppeName: string): ImageRun {
  const path = getPpePictogramPath(ppeName);
  const png = getCachedPng(path, () =>
    encodePng(
      PPE_DISC_COLOR,
      rasterizePath(DISC_PATH, 0, IMAGE_SIZE_PX),
      rasterizePath(path, PICTOGRAM_PADDING, IMAGE_SIZE_PX),
    ),
  );
  return createImageRun(png, PICTOGRAM_SIZE, `Pictogram for ${ppeName}`);
}

export function createQrCodeRun(link: string): ImageRun {
  const modules = createQrModules(link);
  const sizePx = modules.length * QR_MODULE_SIZE_PX;
  const pixels = new Uint8Array(sizePx * sizePx * 4).fill(MAX_CHANNEL_VALUE);
  for (let index = 0; index < sizePx * sizePx; index++) {
    const row = modules[Math.floor(index / sizePx / QR_MODULE_SIZE_PX)];
    if (row?.[Math.floor((index % sizePx) / QR_MODULE_SIZE_PX)]) pixels.fill(0, index * 4, index * 4 + 3);
  }
  return createImageRun(
    UPNG.encode([pixels.buffer], sizePx, sizePx),
    HEADER_QR_CODE.size,
    'QR code of this revision',
  );
}

export function createSymbolRun(path: string, color: string, description: string): ImageRun {
  const png = getCachedPng(color + path, () => encodePng(color, rasterizePath(path, 0, IMAGE_SIZE_PX)));
  return createImageRun(png, INLINE_SYMBOL_SIZE, description);
}
