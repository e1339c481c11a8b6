import type { DocumentType } from '@sop/domain';
import { createApprovedSop, createDraftSop, createTestClient } from '@sop/fakes';
import { expect, it } from 'vitest';

import type { Client } from '../client';
import { startRevision } from '../sops/revisions';
import { changeDocumentType } from './change-document-type';
import { getDraftEditor } from './editor-registry';

async function changeTypes(client: Client, sopId: string, ...documentTypes: DocumentType[]) {
  const editor = await getDraftEditor(client, sopId);
  for (const documentType of documentTypes) await changeDocumentType(client, editor, documentType);
  await editor.flush();
  return editor.getContent();
}

it('gives a suggested code the sequence of the new type', async () => {
  const client = await createTestClient();

  const content = await changeTypes(client, await createDraftSop(client), 'maintenance');

  expect(content).toMatchObject({ documentType: 'maintenance', code: 'MNT-001' });
});

it('gives the first code back after a change and back', async () => {
  const client = await createTestClient();

  const content = await changeTypes(client, await createDraftSop(client), 'maintenance', 'lockout_tagout');

  expect(content.code).toBe('LOTO-001');
});

it('keeps a code that the author chose', async () => {
  const client = await createTestClient();

  const content = await changeTypes(client, await createDraftSop(client, { code: 'P3-ISO' }), 'maintenance');

  expect(content.code).toBe('P3-ISO');
});

it('keeps the code of an SOP that has been approved', async () => {
  const client = await createTestClient();
  const sopId = await createApprovedSop(client);
  await startRevision(client, sopId);

  const content = await changeTypes(client, sopId, 'maintenance');

  expect(content.code).toBe('LOTO-001');
});
