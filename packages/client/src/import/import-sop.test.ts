import { createDraftSop, createTestClient } from '@sop/fakes';
import { expect, it } from 'vitest';

import { countSops, getDraftContent, getMediaPath, importSop, loadSopState, previewImport } from '../index';

const JPEG = { bytes: Uint8Array.of(0xff, 0xd8, 1), width: 3, height: 2 };

function buildImport(overrides = {}, jpegs = []) {
  const imported = {
    title: 'Mixer cleaning',
    documentNumber: 'WI-204',
    revisionLabel: 'C',
    documentType: 'other',
    purpose: '',
    scope: '',
    equipment: '',
    ppe: [],
    isPpeNotRequired: false,
    safetyNotes: [],
    energySources: [],
    steps: [
      { text: 'Stop the mixer.', critical: false },
      { text: 'Open the lid.', critical: false },
    ],
    references: [],
    images: jpegs.map((_, stepIndex) => ({
      bytes: new Uint8Array(),
      extension: 'emf',
      caption: '',
      stepIndex,
    })),
    unassignedText: '',
    ...overrides,
  };
  return { imported, jpegs };
}

it('creates revision 1 as a draft', async () => {
  const client = await createTestClient();

  const { sopId } = await importSop(client, buildImport());

  expect((await loadSopState(client, sopId)).openRevision).toMatchObject({ number: 1, state: 'draft' });
});

it('takes the document number as the code', async () => {
  const client = await createTestClient();

  const { sopId } = await importSop(client, buildImport());

  expect((await getDraftContent(client, sopId)).code).toBe('WI-204');
});

it('gives the next free code when the number is taken, and names its holder', async () => {
  const client = await createTestClient();
  await createDraftSop(client, { code: 'wi-204', title: 'Earlier copy' });

  const result = await importSop(client, buildImport());

  expect(result).toMatchObject({ content: { code: 'SOP-001' }, codeHolder: { title: 'Earlier copy' } });
});

it('stores a photo with its step', async () => {
  const client = await createTestClient();

  const { sopId } = await importSop(client, buildImport({}, [JPEG]));

  const { photo } = (await getDraftContent(client, sopId)).steps[0];
  expect(await client.fileStore.readFile(getMediaPath(photo.mediaId))).toEqual(JPEG.bytes);
});

it('names an image that could not be decoded', async () => {
  const client = await createTestClient();

  const { content } = await importSop(client, buildImport({}, [JPEG, null]));

  expect(content.unassignedText).toMatch(/picture .* step 2/);
});

it('leaves no draft and no file when the last photo cannot be written', async () => {
  const client = await createTestClient();
  const writtenPaths = [];
  async function writeFile(path, bytes) {
    if (writtenPaths.length === 1) throw new Error('ENOSPC');
    writtenPaths.push(path);
    await client.fileStore.writeFile(path, bytes);
  }
  const failingClient = { ...client, fileStore: { ...client.fileStore, writeFile } };

  await expect(importSop(failingClient, buildImport({}, [JPEG, JPEG]))).rejects.toThrow('ENOSPC');

  expect((await countSops(client)).library).toBe(0);
  await expect(client.fileStore.readFile(writtenPaths[0])).rejects.toThrow();
});

it('creates nothing for a preview', async () => {
  const client = await createTestClient();

  await previewImport(client, buildImport({}, [JPEG]));

  expect((await countSops(client)).library).toBe(0);
});
