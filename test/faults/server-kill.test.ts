import { approveReview, getRevisionView, getSyncStatus, submitForReview } from '@sop/client';
import { spawnServer, startTestServer } from '@sop/dev-server/testing';
import { buildStep, createDraftSop } from '@sop/fakes';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';

import { addStepPhoto, hasPhotoFile } from '../teams/support/photo-sops';
import { createMemberDevice, createOwnerDevice } from '../teams/support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

// The author reaches a server process, and the owner reaches an instance on the same database that stays up.
let serverProcess, owner, author, target, photo;
beforeEach(async () => {
  serverProcess = spawnServer(server.environment);
  owner = await createOwnerDevice(server);
  author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  const sopId = await createDraftSop(author.client, { steps: [buildStep({ id: 'a' })] });
  photo = await addStepPhoto(author, sopId);
  target = await submitForReview(author.client, sopId);
  author.network.instanceUrl = await serverProcess.waitForUrl();
  return killServer;
});

async function killServer() {
  serverProcess.kill('SIGKILL');
  await serverProcess.waitForExit();
}

async function isInsertWaiting(table) {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
      and starts_with(query, ${`insert into "${table}"`})`.execute(server.database);
  return rows.length > 0;
}

/** Syncs the author, and kills the server when its transaction has got as far as an insert into `table`. */
function syncAndKillAtInsert(table) {
  return server.database.transaction().execute(async (transaction) => {
    await sql`lock table ${sql.table(table)} in share mode`.execute(transaction);
    const sync = author.sync();
    await vi.waitUntil(() => isInsertWaiting(table), { timeout: 30_000 });
    await killServer();
    await sync;
  });
}

async function expectSubmissionApprovable() {
  await owner.sync();
  expect(hasPhotoFile(owner, photo)).toBe(true);
  await approveReview(owner.client, target);
  await owner.sync();
  expect((await getRevisionView(owner.client, target.sopId)).status).toBe('approved');
}

it.each([
  ['an upload, between the file and its row', 'media'],
  ['a push, between the draft and its submission', 'photo_claims'],
])('says that the work waits after a kill during %s, and sends it later', async (_name, table) => {
  await syncAndKillAtInsert(table);
  expect(await getSyncStatus(author.client)).toMatchObject({
    failure: { reason: 'unreachable' },
    waitingChangeCount: 3,
    waitingUploadCount: table === 'media' ? 1 : 0,
  });

  author.network.instanceUrl = server.url;
  await author.sync();

  await expectSubmissionApprovable();
});

it('keeps the changes and the photo that it acknowledged just before a kill', async () => {
  await author.sync();

  await killServer();

  await expectSubmissionApprovable();
});
