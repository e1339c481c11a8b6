import { computeNextCode } from '@sop/domain';
import { createDraftSop, createTestClient } from '@sop/fakes';
import { expect, it } from 'vitest';

import { listHighestCodes, suggestCode } from './codes';

async function createClientWithCodes(codes) {
  const client = await createTestClient();
  for (const code of codes) await createDraftSop(client, { code });
  return client;
}

it.each([
  ['no code', []],
  ['codes of different lengths', ['LOTO-9', 'LOTO-999', 'LOTO-1000']],
  ['a lower number with more digits', ['LOTO-500', 'LOTO-0001']],
  ['a suffix that sorts after the highest number', ['LOTO-012', 'LOTO-90A']],
  ['a date', ['loto-004', 'LOTO-20270111']],
  ['numbers past the end of the sequence', ['LOTO-999999', 'LOTO-1000000', 'LOTO-1000001']],
  ['codes of other types', ['INSP-900', 'MNT-9000', 'LOTO-002']],
])('suggests the code that follows all codes, given %s', async (_name, codes) => {
  const client = await createClientWithCodes(codes);

  expect(await suggestCode(client, 'lockout_tagout')).toBe(computeNextCode('lockout_tagout', codes));
});

it('reads only the highest code of a length', async () => {
  const client = await createClientWithCodes(['LOTO-001', 'LOTO-003', 'LOTO-002']);

  expect(await listHighestCodes(client, 'lockout_tagout')).toEqual(['loto-003']);
});
