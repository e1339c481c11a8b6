import { getSyncStatus, listLibraryRows, startBackgroundSync, systemClock } from '@sop/client';
import { createTeam, startTestServer } from '@sop/dev-server/testing';
import { SYNC_ENDPOINTS } from '@sop/domain';
import { createDraftSop } from '@sop/fakes';
import { once } from 'node:events';
import { afterAll, afterEach, beforeEach, expect, it } from 'vitest';

import { createMemberDevice, createOwnerDevice, removeMember } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

/** Shorter than a long poll, so that only a notification can meet it. */
const POLL_OPTIONS = { timeout: 15_000 };

let owner, author, ownerSync, authorSync;
beforeEach(async () => {
  owner = await createOwnerDevice(server);
  author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  for (const device of [owner, author]) device.dependencies.clock.getTime = systemClock.getTime;
  ownerSync = startBackgroundSync(owner.session);
  authorSync = startBackgroundSync(author.session);
});
afterEach(() => {
  ownerSync.stop();
  authorSync.stop();
});

const expectOwnerSopCount = (sopCount) =>
  expect.poll(() => listLibraryRows(owner.client), POLL_OPTIONS).toHaveLength(sopCount);

it('delivers each change by itself', async () => {
  await createDraftSop(author.client);
  await expectOwnerSopCount(1);

  await createDraftSop(author.client);

  await expectOwnerSopCount(2);
});

it('sends queued work at once on a reconnect', async () => {
  author.network.isOnline = false;
  await createDraftSop(author.client);
  await expect
    .poll(async () => (await getSyncStatus(author.client)).failure?.reason, POLL_OPTIONS)
    .toBe('unreachable');
  author.network.isOnline = true;

  authorSync.restart();

  await expectOwnerSopCount(1);
});

it("ends a waiting member's access at once", async () => {
  await removeMember(owner, author);

  await expect
    .poll(async () => (await getSyncStatus(author.client)).isMemberRemoved, POLL_OPTIONS)
    .toBe(true);
});

it('answers a waiting pull and closes its connection at shutdown', async () => {
  const instance = await server.startInstance();
  const user = await createTeam(await server.signIn());
  const { cursor } = await user.call(SYNC_ENDPOINTS.pull, { query: { workspaceId: user.workspaceId } });
  const received = once(instance.app.server, 'request');
  const response = fetch(
    `${instance.url}/sync/pull?workspaceId=${user.workspaceId}&since=${cursor}&wait=25`,
    { headers: user.headers },
  );
  await received;

  await instance.close();

  expect(await (await response).json()).toMatchObject({ cursor, sops: [] });
});
