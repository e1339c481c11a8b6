import { getPpePictogramPath, STANDARD_PPE_NAMES } from '@sop/domain';
import { describe, expect, it } from 'vitest';

import { rasterizePath } from './rasterize-path';

function computeArea(pathData) {
  return rasterizePath(pathData, 0, 24).reduce((sum, coverage) => sum + coverage, 0);
}

describe('rasterizePath', () => {
  it('gives a partly covered pixel a fraction', () => {
    expect(rasterizePath('M0 0H18V12H0Z', 0, 2)).toEqual([1, 0.5, 0, 0]);
  });

  it('leaves a counterclockwise subpath empty', () => {
    expect(computeArea('M0 0H10V10H0ZM2 2V8H8V2Z')).toBe(100 - 36);
  });

  it('fills a circle made of arcs', () => {
    expect(computeArea('M12 2A10 10 0 0 1 12 22A10 10 0 0 1 12 2Z') / 100).toBeCloseTo(Math.PI, 1);
  });

  it.each([...STANDARD_PPE_NAMES, 'Unknown item'])('draws the pictogram of %s', (name) => {
    expect(computeArea(getPpePictogramPath(name))).toBeGreaterThan(50);
  });
});
