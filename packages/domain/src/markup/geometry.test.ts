import { describe, expect, it } from 'vitest';

import { computeMarkup } from './geometry';
import { fitInFrame } from './plane';

const SIZE = { width: 1000, height: 500 };

function buildShape(shape, [startX, startY], [endX, endY]) {
  return { id: shape, shape, start: { x: startX, y: startY }, end: { x: endX, y: endY } };
}

function buildLabel(text, x = 0.5, y = 0.5) {
  return { id: 'label', shape: 'label', start: { x, y }, text };
}

describe('computeMarkup', () => {
  it.each(['circle', 'box'])('spans a %s between its two points, in either order', (shape) => {
    const { paths } = computeMarkup([buildShape(shape, [0.6, 0.8], [0.2, 0.2])], SIZE);

    expect(paths[0].bounds).toEqual({ x: 200, y: 100, width: 400, height: 300 });
  });

  it('puts the tip of an arrow at its end', () => {
    const { paths } = computeMarkup([buildShape('arrow', [0.1, 0.1], [0.7, 0.5])], SIZE);

    expect(paths[0].data).toMatch(/^M700.00 250.00L/);
  });

  it.each(['arrow', 'circle', 'box'])('keeps a %s visible when its points coincide', (shape) => {
    const [{ bounds }] = computeMarkup([buildShape(shape, [0.5, 0.5], [0.5, 0.5])], SIZE).paths;

    expect(Math.min(bounds.width, bounds.height)).toBeGreaterThanOrEqual(40);
  });

  it('scales every length with the photo', () => {
    const annotations = [buildShape('box', [0.2, 0.2], [0.6, 0.8]), buildLabel('OFF')];

    const large = computeMarkup(annotations, SIZE);
    const small = computeMarkup(annotations, { width: 100, height: 50 });

    expect(small.paths[0].strokeWidth).toBeCloseTo(large.paths[0].strokeWidth / 10);
    expect(small.labels[0].fontSize).toBeCloseTo(large.labels[0].fontSize / 10);
    expect(small.labels[0].bounds.x).toBeCloseTo(large.labels[0].bounds.x / 10);
  });

  it.each(['OFF', 'W'.repeat(24), '关'.repeat(24), 'x'.repeat(500)])(
    'keeps label %# within the photo',
    (text) => {
      const [{ bounds }] = computeMarkup([buildLabel(text, 1, 0)], SIZE).labels;

      expect(bounds.x).toBeGreaterThan(-0.001);
      expect(bounds.y).toBe(0);
      expect(bounds.x + bounds.width).toBeCloseTo(SIZE.width);
    },
  );

  it('gives Chinese text a full em per character', () => {
    const [{ bounds, fontSize }] = computeMarkup([buildLabel('关闭阀')], SIZE).labels;

    expect(bounds.width).toBeGreaterThan(3 * fontSize);
  });
});

describe('fitInFrame', () => {
  it.each([
    ['contain', { x: 0, y: 25, width: 100, height: 50 }],
    ['cover', { x: -50, y: 0, width: 200, height: 100 }],
  ])('centres a photo with fit "%s"', (fit, expectedBounds) => {
    expect(fitInFrame(SIZE, { width: 100, height: 100 }, fit)).toEqual(expectedBounds);
  });
});
