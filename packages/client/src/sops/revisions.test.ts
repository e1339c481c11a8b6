import { buildSteps, createApprovedSop, createDraftSop, createTestClient, reviseSop } from '@sop/fakes';
import { beforeEach, describe, expect, it } from 'vitest';

import { listLibraryRows } from '../library/library-query';
import { removeCategory, addCategory } from '../workspace/categories';
import { findCodeHolder } from './codes';
import { getDraftContent } from './drafts';
import { getRevisionView } from './revision-view';
import { discardRevision, listDraftChanges, startRevision } from './revisions';

let client;
let sopId;
beforeEach(async () => {
  client = await createTestClient();
  sopId = await createApprovedSop(client, {
    title: 'Approved title',
    code: 'A-1',
    steps: buildSteps('Approved step'),
  });
});

it('shows the approved revision by default while the next is a draft', async () => {
  await reviseSop(client, sopId, { title: 'Draft title' });

  expect(await getRevisionView(client, sopId)).toMatchObject({
    status: 'approved',
    content: { title: 'Approved title' },
  });
});

it('keeps the approved code reserved while the draft has another', async () => {
  await reviseSop(client, sopId, { code: 'B-1' });

  expect(await findCodeHolder(client, 'a-1', 'another-sop')).not.toBeNull();
});

it('finds no draft changes after the category is removed', async () => {
  const category = await addCategory(client, 'Line 2');
  const categorizedId = await createApprovedSop(client, { category });

  await removeCategory(client, category.id);

  expect(await listDraftChanges(client, categorizedId)).toEqual([]);
});

describe('after a discard', () => {
  beforeEach(async () => {
    await reviseSop(client, sopId, { title: 'Draft title', code: 'B-1', steps: buildSteps('Draft step') });
    await discardRevision(client, sopId, (await getRevisionView(client, sopId)).state.openRevision.id);
  });

  it('lists the SOP as its approved revision', async () => {
    expect(await listLibraryRows(client)).toMatchObject([
      { title: 'Approved title', status: 'approved', revisionNumber: 1 },
    ]);
  });

  it('starts the next revision from the approved content', async () => {
    await startRevision(client, sopId);

    expect(await getDraftContent(client, sopId)).toEqual((await getRevisionView(client, sopId)).content);
  });

  it('keeps the discarded edits on request', async () => {
    await startRevision(client, sopId, { keepDraftChanges: true });

    expect(await getDraftContent(client, sopId)).toMatchObject({
      title: 'Draft title',
      steps: [{ text: 'Draft step' }],
    });
  });

  it('does not keep a discarded code that another SOP has taken', async () => {
    await createDraftSop(client, { code: 'B-1' });

    await startRevision(client, sopId, { keepDraftChanges: true });

    expect((await getDraftContent(client, sopId)).code).toBe('A-1');
  });

  it('uses the discarded revision number again', async () => {
    await startRevision(client, sopId);

    expect(await listLibraryRows(client)).toMatchObject([{ revisionNumber: 2 }]);
  });
});
