import {
  approveReview,
  archiveSop,
  getAuditTrail,
  listLibraryRows,
  listMasterListEntries,
  listMemberAcknowledgements,
  listRecoveredItems,
  listTrailEntries,
  loadSopState,
  returnReview,
  submitForReview,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { MS_PER_DAY } from '@sop/domain';
import {
  acknowledgeApprovedRevision,
  createDraftSop,
  createSubmittedSop,
  reviewApprovedRevision,
  reviseSop,
} from '@sop/fakes';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { createMemberDevice, createOwnerDevice, syncAll } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

let owner, approver, reader, sopId;
beforeEach(async () => {
  owner = await createOwnerDevice(server);
  approver = await createMemberDevice(server, owner, 'Shift Supervisor', ['approver']);
  reader = await createMemberDevice(server, owner, 'Operator', ['reader']);
  const target = await createSubmittedSop(owner.client);
  sopId = target.sopId;
  await syncAll(owner, approver);
  await approveReview(approver.client, target);
  await syncAll(approver, owner, reader);
});

async function submitSecondRevision() {
  await reviseSop(owner.client, sopId, { title: 'Unapproved title' });
  const target = await submitForReview(owner.client, sopId, 'Unapproved summary');
  await syncAll(owner, approver);
  return target;
}

async function listSignatures() {
  const rows = await listMemberAcknowledgements(approver.client, sopId);
  return rows.map(({ member, hasSigned, latest }) => [
    member.displayName,
    hasSigned,
    latest?.revision.number,
  ]);
}

async function getReviewDueDate({ client }) {
  return (await listMasterListEntries(client))[0].reviewDueDate;
}

it('shows an approver who has signed and who has not', async () => {
  await acknowledgeApprovedRevision(reader.client, sopId);

  await syncAll(reader, approver);

  expect(await listSignatures()).toEqual([
    ['Operator', true, 1],
    ['Plant Manager', false, undefined],
    ['Shift Supervisor', false, undefined],
  ]);
});

it('accepts an offline signature of a revision that was superseded meanwhile', async () => {
  await acknowledgeApprovedRevision(reader.client, sopId);
  await approveReview(approver.client, await submitSecondRevision());

  await syncAll(approver, reader);

  expect(await listSignatures()).toContainEqual(['Operator', false, 1]);
});

it('does not take the signature of another member for the own', async () => {
  await acknowledgeApprovedRevision(approver.client, sopId);

  await syncAll(approver, reader);

  expect(await listLibraryRows(reader.client, { task: 'unsigned' })).toHaveLength(1);
});

it('refuses a reader the list of who has signed', async () => {
  await expect(listMemberAcknowledgements(reader.client, sopId)).rejects.toMatchObject({
    reason: 'role_missing',
  });
});

it('shows a reader only their own acknowledgement in the trail', async () => {
  await acknowledgeApprovedRevision(approver.client, sopId);
  await acknowledgeApprovedRevision(reader.client, sopId);
  await syncAll(approver, reader);

  const events = (await listTrailEntries(reader.client, sopId)).map(({ event }) => event);

  expect(events.filter(({ kind }) => kind === 'revisionAcknowledged')).toMatchObject([
    { actor: { name: 'Operator' } },
  ]);
});

it('gives a reader no unapproved text in the audit trail or the master list', async () => {
  await createDraftSop(owner.client, { title: 'Unapproved draft' });
  await returnReview(approver.client, await submitSecondRevision(), 'Unapproved reason');
  await syncAll(approver, reader);

  const records = [await getAuditTrail(reader.client, sopId), await listMasterListEntries(reader.client)];

  expect(JSON.stringify(records)).not.toContain('Unapproved');
});

it('gives a reader an accepted periodic review', async () => {
  await reviewApprovedRevision(approver.client, sopId, { findings: 'Tag replaced.' });

  await syncAll(approver, reader);

  expect((await loadSopState(reader.client, sopId)).approvedRevision.periodicReviews).toMatchObject([
    { findings: 'Tag replaced.' },
  ]);
});

it('keeps the review date until the server accepts a review', async () => {
  const expectedDate = await getReviewDueDate(approver);
  approver.dependencies.clock.advance(400 * MS_PER_DAY);

  await reviewApprovedRevision(approver.client, sopId);

  expect(await getReviewDueDate(approver)).toBe(expectedDate);
});

it('does not postpone the review by the error of a fast clock', async () => {
  approver.dependencies.clock.advance(3650 * MS_PER_DAY);
  await reviewApprovedRevision(approver.client, sopId);

  await syncAll(approver, reader);

  const [{ receivedAtMs }] = (await loadSopState(reader.client, sopId)).approvedRevision.periodicReviews;
  expect(Date.parse(await getReviewDueDate(reader))).toBeLessThan(receivedAtMs + 367 * MS_PER_DAY);
});

it('keeps a rejected review under Recovered', async () => {
  await reviewApprovedRevision(approver.client, sopId, { findings: 'Tag replaced.' });
  await archiveSop(owner.client, sopId);

  await syncAll(owner, approver);

  expect(await listRecoveredItems(approver.client)).toMatchObject([
    { reason: 'sop_inactive', events: [{ findings: 'Tag replaced.' }] },
  ]);
});
