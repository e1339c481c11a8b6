import { describe, expect, it } from 'vitest';

import { getPpePictogramPath, STANDARD_PPE_NAMES } from './ppe';

const GENERIC_PATH = getPpePictogramPath('');

describe('getPpePictogramPath', () => {
  it('gives each standard item a pictogram of its own', () => {
    const paths = new Set([GENERIC_PATH, ...STANDARD_PPE_NAMES.map(getPpePictogramPath)]);

    expect(paths.size).toBe(STANDARD_PPE_NAMES.length + 1);
  });

  it.each([
    ['Nitrile gloves', 'Chemical gloves'],
    ['Gloves, class 00', 'Insulated gloves'],
    ['Heat-insulated gloves', 'Work gloves'],
    ['Chemical splash GOGGLES', 'Safety glasses'],
    ['Arc-rated face shield', 'Face shield'],
    ['Welding helmet', 'Face shield'],
    ['Earplugs', 'Hearing protection'],
    ['Steel-toe footwear', 'Safety boots'],
    ['Half-mask respirator', 'Respirator'],
    ['Hi-vis jacket', 'High-visibility vest'],
    ['Lab coat', 'Coveralls'],
  ])('gives "%s" the pictogram of "%s"', (name, expectedName) => {
    expect(getPpePictogramPath(name)).toBe(getPpePictogramPath(expectedName));
  });

  it.each(['Gas monitor', 'Beard net', 'Search light', 'Life vest', 'constructor'])(
    'gives "%s" the generic pictogram',
    (name) => {
      expect(getPpePictogramPath(name)).toBe(GENERIC_PATH);
    },
  );
});
