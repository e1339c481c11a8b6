import { setTimeout } from 'node:timers/promises';

import {
  approveReview,
  getSyncStatus,
  listConflicts,
  listDraftChanges,
  listUnsyncedEvents,
  loadSopState,
  makeJobsDue,
  saveDraftChanges,
  startBackgroundSync,
  submitForReview,
  systemClock,
  updateDraft,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { buildStep, createDraftSop, reviseSop } from '@sop/fakes';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { createMemberDevice, createOwnerDevice, syncAll } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

const waitStep = buildStep({ id: 'wait', text: 'Wait 2 minutes.' });

let owner, author, sopId, revisionId;
beforeEach(async () => {
  owner = await createOwnerDevice(server);
  author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  sopId = await createDraftSop(author.client, { steps: [waitStep] });
  revisionId = (await loadSopState(author.client, sopId)).openRevision.id;
  await syncAll(author, owner);
});

const setWaitText = (device, text) => saveDraftChanges(device.client, sopId, { 'steps.wait.text': text });

it("keeps a conflict's step number when a later revision moves the step", async () => {
  await setWaitText(author, 'Wait 5 minutes.');
  await setWaitText(owner, 'Wait 10 minutes.');
  await syncAll(author, owner);
  const target = await submitForReview(author.client, sopId);
  await syncAll(author, owner);
  await approveReview(owner.client, target);
  await owner.sync();

  await reviseSop(owner.client, sopId, { steps: [buildStep(), waitStep] });

  expect(await listConflicts(owner.client, sopId, revisionId)).toMatchObject([{ subject: 'Step 1' }]);
});

async function createOrderConflict() {
  const appendStep = (device, text) =>
    updateDraft(device.client, sopId, (content) => ({ ...content, steps: [waitStep, buildStep({ text })] }));
  await appendStep(author, 'Close V-31.');
  owner.dependencies.clock.advance(1000);
  await appendStep(owner, 'Try the start button.');
  await syncAll(author, owner);
}

it('lists the steps of both devices as the current order in a conflict', async () => {
  await createOrderConflict();

  expect(await listConflicts(author.client, sopId, revisionId)).toMatchObject([
    { currentText: '1. Wait 2 minutes.\n2. Try the start button.\n3. Close V-31.' },
  ]);
});

it('describes the losing order of a submitted revision with the submitted texts', async () => {
  await createOrderConflict();
  await setWaitText(owner, 'Wait 10 minutes.');
  await submitForReview(author.client, sopId);

  await syncAll(author, owner);

  expect(await listConflicts(author.client, sopId, revisionId)).toMatchObject([
    { losingText: '1. Wait 2 minutes.\n2. Close V-31.' },
  ]);
});

it('compares the draft with the submission during a review', async () => {
  await setWaitText(owner, 'Wait 10 minutes.');
  await submitForReview(author.client, sopId);

  await syncAll(author, owner);

  expect(await listDraftChanges(author.client, sopId)).toMatchObject([
    { subject: 'Step 1', action: 'edited' },
  ]);
});

it('lists an event as unsynced until the server accepts it', async () => {
  const { submissionId } = await submitForReview(author.client, sopId);
  expect(await listUnsyncedEvents(author.client)).toEqual([
    { id: submissionId, sopId, kind: 'reviewSubmitted' },
  ]);

  await author.sync();

  expect(await listUnsyncedEvents(author.client)).toEqual([]);
});

it('ends a long poll when the jobs are made due', async () => {
  owner.dependencies.clock.getTime = systemClock.getTime;
  onTestFinished(startBackgroundSync(owner.session).stop);
  // By then the first pull has ended, and the long poll has begun.
  await setTimeout(2000);

  await makeJobsDue(owner.client);

  // The timeout is shorter than a long poll.
  await expect
    .poll(async () => (await getSyncStatus(owner.client)).isSyncRequested, { timeout: 10_000 })
    .toBe(false);
});
