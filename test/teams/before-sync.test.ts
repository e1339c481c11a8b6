import {
  approveReview,
  archiveSop,
  deleteSop,
  getWorkspace,
  listRecoveredItems,
  loadSopState,
  restoreSop,
  saveDraftChanges,
  startRun,
  unarchiveSop,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { createDraftSop, createSubmittedSop } from '@sop/fakes';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import {
  createDevice,
  createMemberDevice,
  createOwnerDevice,
  setRoles,
  syncAll,
} from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

let owner, author;
beforeEach(async () => {
  owner = await createOwnerDevice(server);
  author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
});

describe.each([
  { name: 'the Archive', takeOutOfUse: archiveSop, bringBack: unarchiveSop },
  { name: 'Trash', takeOutOfUse: deleteSop, bringBack: restoreSop },
])('an approved SOP that is brought back from $name', ({ takeOutOfUse, bringBack }) => {
  let sopId;
  beforeEach(async () => {
    const target = await createSubmittedSop(author.client);
    await syncAll(author, owner);
    await approveReview(owner.client, target);
    await owner.sync();
    ({ sopId } = target);
    await takeOutOfUse(owner.client, sopId);
  });

  it('cannot be run until the server has accepted that', async () => {
    await owner.sync();

    await bringBack(owner.client, sopId);

    await expect(startRun(owner.client, sopId)).rejects.toMatchObject({ reason: 'revision_not_runnable' });
    await owner.sync();
    expect(await loadSopState(owner.client, sopId)).toMatchObject({ archival: null, deletion: null });
  });

  it('is not queued twice', async () => {
    await owner.sync();
    await bringBack(owner.client, sopId);

    await expect(bringBack(owner.client, sopId)).rejects.toMatchObject({ reason: 'decision_unsynced' });
  });

  it('is back at once when the server never had it out of use', async () => {
    await bringBack(owner.client, sopId);

    expect(await loadSopState(owner.client, sopId)).toMatchObject({ archival: null, deletion: null });
  });
});

it("names the SOP of a demoted member's edit under Recovered", async () => {
  const sopId = await createDraftSop(author.client, { title: 'Pump P-3 lockout' });
  await author.sync();
  await saveDraftChanges(author.client, sopId, { scope: 'Edited offline' });

  await setRoles(owner, author, ['reader']);
  await author.sync();

  expect(await listRecoveredItems(author.client)).toMatchObject([{ title: 'Pump P-3 lockout' }]);
});

describe('a team that is new on a device', () => {
  let device;
  beforeEach(async () => {
    device = await createDevice(server);
    await device.signIn('Maintenance Tech', author.email);
  });

  it('has its name before the first pull', async () => {
    expect((await getWorkspace(device.client)).name).toBe('North Plant');
  });

  it("has the server's settings and nothing recovered after the first pull", async () => {
    await device.sync();

    expect((await getWorkspace(device.client)).fields).toEqual((await getWorkspace(owner.client)).fields);
    expect(await listRecoveredItems(device.client)).toEqual([]);
  });
});
