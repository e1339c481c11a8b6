import {
  approveReview,
  getReviewView,
  getRevisionView,
  getSyncStatus,
  listLibraryRows,
  listPendingReviews,
  listRecoveredItems,
  returnReview,
  submitForReview,
  withdrawReview,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { createDraftSop, createSubmittedSop, reviseSop } from '@sop/fakes';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { createMemberDevice, createOwnerDevice, removeMember, syncAll } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

let owner, author, approver, reader;
beforeEach(async () => {
  owner = await createOwnerDevice(server);
  author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  approver = await createMemberDevice(server, owner, 'Shift Supervisor', ['approver']);
  reader = await createMemberDevice(server, owner, 'Operator', ['reader']);
});

async function submitSop() {
  const target = await createSubmittedSop(author.client);
  await syncAll(author, approver);
  return target;
}

it('does not show a decision as approved until the server accepts it', async () => {
  const target = await submitSop();

  await approveReview(approver.client, target);

  expect(await getRevisionView(approver.client, target.sopId)).toMatchObject({
    status: 'in_review',
    state: { unsyncedDecisions: [{ kind: 'reviewApproved' }] },
  });
});

it('gives a reader nothing before the approval', async () => {
  await submitSop();

  await reader.sync();

  expect(await reader.client.database.selectFrom('events').selectAll().execute()).toEqual([]);
});

it('gives a reader the approved revision while the next is a draft', async () => {
  const target = await submitSop();
  await approveReview(approver.client, target);
  await syncAll(approver, author);
  await reviseSop(author.client, target.sopId, { title: 'Unapproved title' });

  await syncAll(author, reader);

  expect(await listLibraryRows(reader.client)).toMatchObject([
    { title: 'Pump P-3 lockout', status: 'approved' },
  ]);
  expect((await getRevisionView(reader.client, target.sopId)).state.openRevision.number).toBe(2);
});

it('keeps an approval that arrives after a withdrawal under Recovered', async () => {
  const target = await submitSop();
  await approveReview(approver.client, target);
  await withdrawReview(author.client, target);

  await syncAll(author, approver);

  expect((await getRevisionView(approver.client, target.sopId)).status).toBe('draft');
  expect(await listRecoveredItems(approver.client)).toMatchObject([
    { reason: 'target_not_current', events: [{ kind: 'reviewApproved' }] },
  ]);
});

it('asks only the chosen approver', async () => {
  await author.sync();
  await submitForReview(author.client, await createDraftSop(author.client), '', await owner.getMemberId());

  await syncAll(author, approver, owner);

  expect([
    (await listPendingReviews(owner.client, 9)).length,
    (await listPendingReviews(approver.client, 9)).length,
  ]).toEqual([1, 0]);
});

it('asks any approver once the chosen one is removed', async () => {
  await submitForReview(author.client, await createDraftSop(author.client), '', await approver.getMemberId());
  await author.sync();

  await removeMember(owner, approver);
  await owner.sync();

  expect(await listPendingReviews(owner.client, 9)).toHaveLength(1);
});

it('names everyone who edited a submission', async () => {
  const sopId = await createDraftSop(owner.client);
  await syncAll(owner, author);

  const target = await submitForReview(author.client, sopId);
  await syncAll(author, approver);

  expect((await getReviewView(approver.client, target)).review.submission.editorNames).toEqual([
    'Maintenance Tech',
    'Plant Manager',
  ]);
});

it('emails the approver on a submission and the submitter on a return', async () => {
  await returnReview(approver.client, await submitSop(), 'Add the drain step.');
  await approver.sync();

  await server.sendDueMail();

  const getLastSubject = (device) =>
    server.inbox.messages.filter((mail) => mail.to === device.email).at(-1).subject;
  await expect
    .poll(() => [approver, author].map(getLastSubject))
    .toEqual([
      'Review needed: LOTO-001 rev 1, Pump P-3 lockout',
      'Returned: LOTO-001 rev 1, Pump P-3 lockout',
    ]);
});

it('stores a submission once when its answer is lost', async () => {
  const target = await createSubmittedSop(author.client);
  author.network.isLosingResponses = true;
  await author.sync();
  author.network.isLosingResponses = false;

  await author.sync();

  expect((await getRevisionView(author.client, target.sopId)).revision.reviews).toHaveLength(1);
  expect(await getSyncStatus(author.client)).toMatchObject({
    failure: null,
    waitingChangeCount: 0,
    recoveredCount: 0,
  });
});
