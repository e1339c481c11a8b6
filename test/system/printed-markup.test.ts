import { exportDocx, exportPdf, exportPlacard } from '@sop/documents/export';
import { createEnergySource } from '@sop/domain';
import { buildPhoto } from '@sop/fakes';
import { buildExportDocument, buildExportOptions } from '@sop/fakes/export-builders';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { convertDocxToPdf, rasterizePages } from './rendered-pages';

const PIXELS_PER_INCH = 200;
const START = { x: 0.25, y: 0.4 };
const END = { x: 0.7, y: 0.9 };
/** As a fraction of the photo. It covers half of a shape's line width. */
const TOLERANCE = 0.02;

const isPhotoGreen = (red, green, blue) => red < 40 && green > 220 && blue < 40;
const isMarkupRed = (red, green, blue) => red > 235 && green < 50 && blue < 60;

function findColorBounds({ pixels, width }, isColor) {
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let index = 0; index < pixels.length / 4; index++) {
    if (!isColor(pixels[index * 4], pixels[index * 4 + 1], pixels[index * 4 + 2])) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    Object.assign(bounds, {
      left: Math.min(bounds.left, x),
      top: Math.min(bounds.top, y),
      right: Math.max(bounds.right, x),
      bottom: y,
    });
  }
  return bounds;
}

describe.each([
  ['PDF', exportPdf],
  ['placard', exportPlacard],
  ['DOCX', async (document, options) => convertDocxToPdf(await exportDocx(document, options))],
])('markup on a rendered %s', (_format, createPdf) => {
  it.each(['circle', 'arrow'])('draws the %s at its position on the photo', async (shape) => {
    const photo = buildPhoto({
      width: 600,
      height: 400,
      annotations: [{ id: 'shape', shape, start: START, end: END }],
    });
    const jpeg = await sharp({ create: { width: 600, height: 400, channels: 3, background: '#00FF00' } })
      .jpeg()
      .toBuffer();
    const energySources = [createEnergySource({ id: 'source', type: 'water', labelNumber: 1, photo })];
    const options = buildExportOptions({ loadPhoto: async () => new Uint8Array(jpeg) });

    const [page] = await rasterizePages(
      await createPdf(buildExportDocument({ energySources }), options),
      PIXELS_PER_INCH,
    );

    const frame = findColorBounds(page, isPhotoGreen);
    const { left, top, right, bottom } = findColorBounds(page, isMarkupRed);
    const toFractionX = (x) => (x - frame.left) / (frame.right - frame.left);
    const toFractionY = (y) => (y - frame.top) / (frame.bottom - frame.top);
    const errors = [
      toFractionX(left) - START.x,
      toFractionY(top) - START.y,
      toFractionX(right) - END.x,
      toFractionY(bottom) - END.y,
    ];
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(TOLERANCE);
  });
});
