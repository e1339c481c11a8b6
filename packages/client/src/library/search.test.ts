import { createApprovedSop, createDraftSop, buildSteps, createTestClient, reviseSop } from '@sop/fakes';
import { beforeAll, describe, expect, it } from 'vitest';

import { updateDraft } from '../sops/drafts';
import { listLibraryRows } from './library-query';

const searchTitles = async (client, searchText) =>
  (await listLibraryRows(client, { searchText })).map((row) => row.title);

describe('in a small library', () => {
  let client;
  beforeAll(async () => {
    client = await createTestClient();
    await createDraftSop(client, { title: 'Pump P-3', steps: buildSteps('Stop the motor.') });
    await createDraftSop(client, {
      title: 'Pump P-7',
      code: 'MNT-021',
      steps: buildSteps('Wait 3 minutes, then open DS12.'),
    });
    await createDraftSop(client, {
      title: 'Boiler',
      tags: ['weekly'],
      equipment: 'Economizer',
      steps: buildSteps('Do NOT open the "blowdown" valve.'),
    });
    await createDraftSop(client, {
      title: 'Zawór główny',
      steps: buildSteps('Закройте клапан.', '关闭进水阀门'),
    });
  });

  it.each(['p3', 'P-3', 'p 3', 'pump p3', 'Ｐ－３'])('finds only "Pump P-3" for %s', async (searchText) => {
    expect(await searchTitles(client, searchText)).toEqual(['Pump P-3']);
  });

  it.each([
    ['a word that is still being typed', 'boi', 'Boiler'],
    ['a code', 'mnt-021', 'Pump P-7'],
    ['a tag', 'weekly', 'Boiler'],
    ['the equipment', 'economizer', 'Boiler'],
    ['a tag that the step writes without a hyphen', 'DS-12', 'Pump P-7'],
    ['words from the title and a step', 'motor pump', 'Pump P-3'],
    ['a word without its accents', 'zawor', 'Zawór główny'],
    ['Cyrillic in another case', 'КЛАПАН', 'Zawór główny'],
    ['a Chinese word inside a sentence', '阀门', 'Zawór główny'],
    ['an operator as a plain word', 'NOT open', 'Boiler'],
    ['a word after an unclosed quote', '"blowdown', 'Boiler'],
  ])('finds %s', async (_title, searchText, expectedTitle) => {
    expect(await searchTitles(client, searchText)).toEqual([expectedTitle]);
  });

  it.each([
    '"',
    '*',
    'pump OR boiler',
    'header:pump',
    'NEAR(pump',
    "'; drop table drafts; --",
    '^)',
    'x\u0000y',
    '🔒',
    '＂x＂y',
  ])('finds nothing for %j', async (searchText) => {
    expect(await searchTitles(client, searchText)).toEqual([]);
  });
});

it('lists title matches before matches in steps', async () => {
  const client = await createTestClient();
  await createDraftSop(client, { title: 'Conveyor lockout' });
  await createDraftSop(client, { title: 'Dock check', steps: buildSteps('Stop the conveyor.') });

  expect(await searchTitles(client, 'conveyor')).toEqual(['Conveyor lockout', 'Dock check']);
});

it('no longer finds text that was edited away', async () => {
  const client = await createTestClient();
  const sopId = await createDraftSop(client, { steps: buildSteps('Grease the bearing.') });

  await updateDraft(client, sopId, (content) => ({ ...content, steps: buildSteps('Oil the chain.') }));

  expect(await searchTitles(client, 'bearing')).toEqual([]);
});

it('finds the approved text while the next revision is a draft without it', async () => {
  const client = await createTestClient();
  const sopId = await createApprovedSop(client, {
    title: 'Fan service',
    steps: buildSteps('Grease the bearing.'),
  });

  await reviseSop(client, sopId, { steps: buildSteps('Oil the chain.') });

  expect(await searchTitles(client, 'bearing')).toEqual(['Fan service']);
});
