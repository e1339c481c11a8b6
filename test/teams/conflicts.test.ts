import {
  getDraftContent,
  getDraftEditor,
  getReviewView,
  getRevisionView,
  listConflicts,
  listDraftChanges,
  listRecoveredItems,
  approveReview,
  restoreConflictValue,
  saveDraftChanges,
  submitForReview,
  updateDraft,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { buildStep, createDraftSop } from '@sop/fakes';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { syncAll } from './support/team-devices';
import { createTeamWithDraft } from './support/team-scenarios';

const server = await startTestServer();
afterAll(() => server.close());

let owner, author, sopId;
beforeEach(async () => {
  ({ owner, author, sopId } = await createTeamWithDraft(server, [
    buildStep({ id: 'wait', text: 'Wait 2 minutes.' }),
    buildStep({ id: 'open', text: 'Open V-31.' }),
  ]));
  owner.dependencies.clock.advance(1000);
  author.dependencies.clock.advance(2000);
});

async function listOpenConflicts(device, id = sopId) {
  return listConflicts(device.client, id, (await getRevisionView(device.client, id)).revision.id);
}

const setWaitText = (device, text) => saveDraftChanges(device.client, sopId, { 'steps.wait.text': text });

it('keeps edits to different fields from both members', async () => {
  await saveDraftChanges(owner.client, sopId, { scope: 'Pump house' });
  await setWaitText(author, 'Wait 5 minutes.');

  await syncAll(owner, author);

  expect(await getDraftContent(owner.client, sopId)).toMatchObject({
    scope: 'Pump house',
    steps: [{ text: 'Wait 5 minutes.' }, {}],
  });
});

it('shows both members the text that lost', async () => {
  await setWaitText(owner, 'Wait 10 minutes.');
  await setWaitText(author, 'Wait 5 minutes.');

  await syncAll(author, owner);

  const expectedConflicts = [{ subject: 'Step 1', losingText: 'Wait 10 minutes.' }];
  expect([await listOpenConflicts(owner), await listOpenConflicts(author)]).toMatchObject([
    expectedConflicts,
    expectedConflicts,
  ]);
});

it('keeps the text that had won when the one that lost is brought back', async () => {
  await setWaitText(owner, 'Wait 10 minutes.');
  await setWaitText(author, 'Wait 5 minutes.');
  await syncAll(author, owner);
  const [conflict] = await listOpenConflicts(owner);

  await restoreConflictValue(owner.client, conflict.event);
  await syncAll(owner, author);

  expect(await listOpenConflicts(author)).toMatchObject([
    { losingText: 'Wait 10 minutes.', isRestored: true },
    { losingText: 'Wait 5 minutes.', isRestored: false },
  ]);
});

it('brings back a removed step with the edit that it hid', async () => {
  await setWaitText(owner, 'Wait 10 minutes.');
  await updateDraft(author.client, sopId, (content) => ({ ...content, steps: content.steps.slice(1) }));
  await syncAll(author, owner);
  const [conflict] = await listOpenConflicts(owner);

  await restoreConflictValue(owner.client, conflict.event);

  expect((await getDraftContent(owner.client, sopId)).steps.map((step) => step.text)).toContain(
    'Wait 10 minutes.',
  );
});

it('gives the second of two drafts with one code the next free code', async () => {
  await createDraftSop(owner.client);
  const secondId = await createDraftSop(author.client);

  await syncAll(owner, author);

  expect((await getDraftContent(author.client, secondId)).code).toBe('LOTO-003');
  expect(await listOpenConflicts(author, secondId)).toMatchObject([
    { subject: 'Code', losingText: 'LOTO-002' },
  ]);
});

it('rejects a submission whose code was taken meanwhile, and keeps its content', async () => {
  await createDraftSop(owner.client);
  await submitForReview(author.client, await createDraftSop(author.client, { title: 'Fan lockout' }));

  await syncAll(owner, author);

  expect(await listRecoveredItems(author.client)).toMatchObject([
    { reason: 'code_taken', submittedContent: { title: 'Fan lockout' } },
  ]);
});

it('keeps an edit that arrives after the approval out of it, and offers it for the next revision', async () => {
  const target = await submitForReview(author.client, sopId);
  await setWaitText(owner, 'Wait 10 minutes.');
  await syncAll(author, owner);

  await approveReview(owner.client, target);
  await syncAll(owner, author);

  expect((await getReviewView(author.client, target)).content.steps[0].text).toBe('Wait 2 minutes.');
  expect(await listDraftChanges(author.client, sopId)).toMatchObject([
    { subject: 'Step 1', action: 'edited' },
  ]);
});

it("shows a teammate's edit in an open editor", async () => {
  const editor = await getDraftEditor(owner.client, sopId);
  await setWaitText(author, 'Wait 5 minutes.');

  await syncAll(author, owner);

  expect(editor.getContent().steps[0].text).toBe('Wait 5 minutes.');
});
