import {
  approveReview,
  getRevisionView,
  listLibraryRows,
  listRecoveredItems,
  listRunRows,
  startRun,
  stopRun,
  submitForReview,
  suspendRevision,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { backUpDatabase } from './support/database-backup';
import { createMemberDevice, syncAll } from './support/team-devices';
import { createTeamWithDraft } from './support/team-scenarios';

const server = await startTestServer();
afterAll(() => server.close());

let owner, author, sopId;
beforeEach(async () => {
  ({ owner, author, sopId } = await createTeamWithDraft(server));
});

async function submitSop() {
  const target = await submitForReview(author.client, sopId);
  await syncAll(author, owner);
  return target;
}

async function approveSop(target) {
  await approveReview(owner.client, target);
  await syncAll(owner, author);
}

it('stops showing an approval that the server no longer holds', async () => {
  const target = await submitSop();
  const backup = await backUpDatabase(server);
  await approveSop(target);

  await backup.restore();
  await author.sync();

  expect((await getRevisionView(author.client, sopId)).status).toBe('in_review');
});

it('shows the approval again once its approver has synced', async () => {
  const target = await submitSop();
  const backup = await backUpDatabase(server);
  await approveSop(target);
  await backup.restore();

  await syncAll(author, owner);

  expect((await getRevisionView(author.client, sopId)).status).toBe('approved');
});

it('keeps an approval under Recovered when it returns before its submission', async () => {
  const backup = await backUpDatabase(server);
  await approveSop(await submitSop());
  await backup.restore();

  await syncAll(owner, author);

  expect((await getRevisionView(owner.client, sopId)).status).toBe('in_review');
  expect(await listRecoveredItems(owner.client)).toMatchObject([
    { isOwn: true, events: [{ kind: 'reviewApproved' }] },
  ]);
});

it('pushes again a suspension', async () => {
  await approveSop(await submitSop());
  const backup = await backUpDatabase(server);
  await suspendRevision(
    owner.client,
    sopId,
    (await getRevisionView(owner.client, sopId)).revision.id,
    'Wrong breaker.',
  );
  await owner.sync();

  await backup.restore();
  await syncAll(owner, author);

  expect((await getRevisionView(author.client, sopId)).status).toBe('suspended');
});

it('suspends again a revision whose approval returns after its suspension', async () => {
  const approver = await createMemberDevice(server, owner, 'Safety Lead', ['approver']);
  const target = await submitSop();
  const backup = await backUpDatabase(server);
  await approveSop(target);
  await approver.sync();
  const { revision } = await getRevisionView(approver.client, sopId);
  await suspendRevision(approver.client, sopId, revision.id, 'Wrong breaker.');
  await approver.sync();

  await backup.restore();
  for (const device of [approver, owner, approver, author]) await device.sync();

  expect((await getRevisionView(author.client, sopId)).status).toBe('suspended');
  expect(await listRecoveredItems(approver.client)).toEqual([]);
});

it("pushes again a reader's run once its revision's approval has returned", async () => {
  const reader = await createMemberDevice(server, owner, 'Operator', ['reader']);
  const target = await submitSop();
  const backup = await backUpDatabase(server);
  await approveSop(target);
  await reader.sync();
  await startRun(reader.client, sopId);
  await stopRun(reader.client, sopId, 'Shift ended.');
  await reader.sync();

  await backup.restore();
  for (const device of [reader, owner, reader, owner]) await device.sync();

  expect(await listRunRows(owner.client, 9)).toMatchObject([{ memberName: 'Operator' }]);
});

it("takes an SOP whose approval is gone off a reader's Library", async () => {
  const reader = await createMemberDevice(server, owner, 'Operator', ['reader']);
  const target = await submitSop();
  const backup = await backUpDatabase(server);
  await approveSop(target);
  await reader.sync();

  await backup.restore();
  await reader.sync();

  expect(await listLibraryRows(reader.client)).toEqual([]);
});

it("pushes again a reader's run", async () => {
  await approveSop(await submitSop());
  const reader = await createMemberDevice(server, owner, 'Operator', ['reader']);
  const backup = await backUpDatabase(server);
  await startRun(reader.client, sopId);
  await stopRun(reader.client, sopId, 'Shift ended.');
  await reader.sync();

  await backup.restore();
  await syncAll(reader, owner);

  expect(await listRunRows(owner.client, 9)).toMatchObject([{ memberName: 'Operator' }]);
});
