import {
  buildStep,
  buildSteps,
  createApprovedSop,
  createDraftSop,
  createFakeDependencies,
  createSubmittedSop,
  createTestClient,
} from '@sop/fakes';
import { beforeEach, describe, expect, it } from 'vitest';

import { runTransaction } from '../client';
import { listLibraryRows } from '../library/library-query';
import { getMediaPath, storePhoto } from '../media/photos';
import { returnReview } from '../reviews/review-actions';
import { duplicateSop, getDraftContent, saveDraftChanges, updateDraft } from './drafts';
import { deleteSop } from './lifecycle';
import { getRevisionView } from './revision-view';

let dependencies;
let client;
beforeEach(async () => {
  dependencies = createFakeDependencies();
  client = await createTestClient(dependencies);
});

describe('saveDraftChanges', () => {
  it('keeps a reorder after a restart', async () => {
    const sopId = await createDraftSop(client, { steps: buildSteps('A', 'B', 'C') });
    await updateDraft(client, sopId, (content) => ({ ...content, steps: content.steps.toReversed() }));

    const { steps } = await getDraftContent(await createTestClient(dependencies), sopId);

    expect(steps.map((step) => step.text)).toEqual(['C', 'B', 'A']);
  });

  it('rejects an edit to an approved revision', async () => {
    await expect(
      saveDraftChanges(client, await createApprovedSop(client), { title: 'Changed' }),
    ).rejects.toMatchObject({ reason: 'draft_locked' });
  });

  it('rejects an edit while the revision is in review', async () => {
    const { sopId } = await createSubmittedSop(client);

    await expect(saveDraftChanges(client, sopId, { title: 'Changed' })).rejects.toMatchObject({
      reason: 'draft_locked',
    });
  });

  it('makes a returned revision a draft', async () => {
    const target = await createSubmittedSop(client);
    await returnReview(client, target, 'Add the drain step.');

    await saveDraftChanges(client, target.sopId, { purpose: 'Edited' });

    expect(await listLibraryRows(client)).toMatchObject([{ status: 'draft' }]);
  });

  it('rejects step 201', async () => {
    const sopId = await createDraftSop(client, { steps: buildSteps(...Array(200).fill('Step')) });

    await expect(
      updateDraft(client, sopId, (content) => ({ ...content, steps: [...content.steps, buildStep()] })),
    ).rejects.toMatchObject({ reason: 'too_many_steps' });
  });

  it('leaves out a code that a deleted SOP uses in another letter case, and saves the rest', async () => {
    await deleteSop(client, await createDraftSop(client, { code: 'PUMP-1' }));
    const sopId = await createDraftSop(client, { code: 'PUMP-2' });

    expect(await saveDraftChanges(client, sopId, { code: 'pump-1 ', title: 'Kept' })).toMatchObject({
      code: 'PUMP-2',
      title: 'Kept',
    });
  });

  it('reports a full disk as such', async () => {
    const sopId = await createDraftSop(client);
    dependencies.sqlConnection.setDiskFull(true);

    await expect(saveDraftChanges(client, sopId, { title: 'Changed' })).rejects.toThrow('disk is full');
  });

  it('applies saves that overlap one after the other', async () => {
    const sopId = await createDraftSop(client);

    await Promise.all([
      saveDraftChanges(client, sopId, { title: 'New title' }),
      saveDraftChanges(client, sopId, { scope: 'New scope' }),
    ]);

    expect(await getDraftContent(client, sopId)).toMatchObject({ title: 'New title', scope: 'New scope' });
  });
});

describe('duplicateSop', () => {
  async function createSopWithPhoto() {
    const sopId = await createDraftSop(client);
    const photo = await storePhoto(client, sopId, { bytes: Uint8Array.of(1, 2, 3), width: 3, height: 2 });
    await updateDraft(client, sopId, (content) => ({ ...content, steps: [buildStep({ photo })] }));
    return { sopId, photo };
  }

  it('creates revision 1 as a draft with the next code', async () => {
    const copyId = await duplicateSop(client, await createApprovedSop(client, { title: 'Fan service' }));

    expect(await getRevisionView(client, copyId)).toMatchObject({
      status: 'draft',
      revision: { number: 1 },
      content: { title: 'Fan service (copy)', code: 'LOTO-002' },
    });
  });

  it('gives the copy its own photo files', async () => {
    const { sopId, photo } = await createSopWithPhoto();

    const { steps } = await getDraftContent(client, await duplicateSop(client, sopId));

    expect(steps[0].photo.mediaId).not.toBe(photo.mediaId);
    expect(await dependencies.fileStore.readFile(getMediaPath(steps[0].photo.mediaId))).toEqual(
      Uint8Array.of(1, 2, 3),
    );
  });

  it('creates nothing when a photo file is missing', async () => {
    const { sopId } = await createSopWithPhoto();
    dependencies.fileStore.files.clear();

    await expect(duplicateSop(client, sopId)).rejects.toThrow('does not exist');
    expect(await listLibraryRows(client)).toHaveLength(1);
  });
});

it('does not show a save whose transaction was rolled back', async () => {
  const sopId = await createDraftSop(client, { title: 'Pump P-3' });

  const save = runTransaction(client, async (transaction) => {
    await saveDraftChanges(transaction, sopId, { title: 'Pump P-4' });
    throw new Error('rollback');
  });

  await expect(save).rejects.toThrow('rollback');
  expect((await getDraftContent(client, sopId)).title).toBe('Pump P-3');
});
