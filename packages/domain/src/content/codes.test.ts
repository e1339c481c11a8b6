import { expect, it } from 'vitest';

import { computeNextCode } from './codes';

it.each([
  ['starts at 001', [], 'LOTO-001'],
  ['continues after the highest number, in any letter case', ['LOTO-001', 'loto-003'], 'LOTO-004'],
  ['ignores the codes of other types', ['MNT-050'], 'LOTO-001'],
  ['ignores a suffix that is a date', ['LOTO-20270110'], 'LOTO-001'],
  ['grows past three digits', ['LOTO-999'], 'LOTO-1000'],
])('%s', (_title, usedCodes, expectedCode) => {
  expect(computeNextCode('lockout_tagout', usedCodes)).toBe(expectedCode);
});
