import {
  deleteAccount,
  getServerApi,
  getSoloWorkspace,
  getSyncStatus,
  getWorkspace,
  listLibraryRows,
  listRecoveredItems,
  refreshAccount,
  saveDraftChanges,
  saveRecoveredContent,
  signOut,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { ACCOUNT_ENDPOINTS, MS_PER_DAY } from '@sop/domain';
import { createDraftSop } from '@sop/fakes';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import {
  createDevice,
  createMemberDevice,
  createOwnerDevice,
  removeMember,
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

const listTitles = async (client) => (await listLibraryRows(client)).map((row) => row.title);

async function dumpDatabases(device) {
  const rows = [];
  for (const connection of device.dependencies.sqlConnections.values()) {
    for (const { name } of await connection.execute(
      "select name from sqlite_master where type = 'table' and name not like 'search%'",
      [],
    )) {
      rows.push(await connection.execute(`select * from ${name}`, []));
    }
  }
  return JSON.stringify(rows);
}

it('syncs after three weeks offline without a new sign-in', async () => {
  await createDraftSop(author.client, { title: 'Written offline' });
  server.clock.advanceTime(21 * MS_PER_DAY);

  await syncAll(author, owner);

  expect(await listTitles(owner.client)).toEqual(['Written offline']);
});

it("finds the account's teams on a second phone", async () => {
  await createDraftSop(author.client, { title: 'From the first phone' });
  await author.sync();
  const secondPhone = await createDevice(server);

  await secondPhone.signIn('Maintenance Tech', author.email);
  await secondPhone.sync();

  expect(await listTitles(secondPhone.client)).toEqual(['From the first phone']);
});

it.each([
  ['keeps its device id at a new sign-in', false],
  ['gets a new device id after a restore from a backup, which has no keychain', true],
])('%s', async (_title, isRestored) => {
  const { deviceId } = await getWorkspace(author.client);
  if (isRestored) author.dependencies.secrets.clear();

  await author.signIn('Maintenance Tech', author.email);

  expect((await getWorkspace(author.client)).deviceId !== deviceId).toBe(isRestored);
});

describe('when another phone revokes the session', () => {
  beforeEach(async () => {
    const secondPhone = await createDevice(server);
    await secondPhone.signIn('Maintenance Tech', author.email);
    await getServerApi(secondPhone.session).call(ACCOUNT_ENDPOINTS.signOutOthers, {});
    await createDraftSop(author.client, { title: 'Queued' });
    await author.sync();
  });

  it('asks for a new sign-in, also after a restart', async () => {
    await author.restart();

    expect(author.session.store.getState().account.isSessionEnded).toBe(true);
  });

  it('sends the queued work after the new sign-in', async () => {
    await author.signIn('Maintenance Tech', author.email);

    await syncAll(author, owner);

    expect(await listTitles(owner.client)).toEqual(['Queued']);
  });
});

describe('on a shared phone', () => {
  let firstEmail;
  beforeEach(async () => {
    firstEmail = author.email;
    author.network.isOnline = false;
    await createDraftSop(author.client, { title: 'Unsynced' });
    await signOut(author.session);
    author.network.isOnline = true;
  });

  it('leaves no token after signing out offline', () => {
    expect(author.dependencies.secrets.has('refreshToken')).toBe(false);
  });

  it('does not show the work to the next account, even in the same team', async () => {
    await author.signIn('Plant Manager', owner.email);
    await author.sync();

    expect(await listTitles(author.client)).toEqual([]);
  });

  it('sends the work when its account signs in again', async () => {
    await author.signIn('Maintenance Tech', firstEmail);

    await syncAll(author, owner);

    expect(await listTitles(owner.client)).toEqual(['Unsynced']);
  });
});

describe('when a member is removed', () => {
  beforeEach(async () => {
    const sopId = await createDraftSop(owner.client, {
      title: 'Team draft',
      purpose: 'Confidential purpose',
    });
    await syncAll(owner, author);
    await saveDraftChanges(author.client, sopId, { scope: 'Own unsynced scope' });
    await removeMember(owner, author);
    await author.sync();
  });

  it("clears the team's content from the phone", async () => {
    expect((await getSyncStatus(author.client)).isMemberRemoved).toBe(true);
    expect(await dumpDatabases(author)).not.toContain('Confidential purpose');
  });

  it('lets them save their own unsynced work on the phone', async () => {
    const [item] = await listRecoveredItems(author.client);
    const { client: soloClient } = await getSoloWorkspace(author.session);

    await saveRecoveredContent(author.client, soloClient, item, item.editedContent);

    expect(await listLibraryRows(soloClient, { searchText: 'unsynced scope' })).toHaveLength(1);
  });

  it('stays removed after the account is refreshed', async () => {
    await refreshAccount(author.session);

    expect((await getSyncStatus(author.client)).isMemberRemoved).toBe(true);
  });
});

it('takes the drafts off the phone of an author who becomes a reader, and keeps their unsynced edit', async () => {
  const sopId = await createDraftSop(owner.client, { purpose: 'Confidential purpose' });
  await syncAll(owner, author);
  await saveDraftChanges(author.client, sopId, { scope: 'Own unsynced scope' });

  await setRoles(owner, author, ['reader']);
  await author.sync();

  expect(await dumpDatabases(author)).not.toContain('Confidential purpose');
  expect(await listRecoveredItems(author.client)).toMatchObject([
    { reason: 'role_missing', editedContent: { scope: 'Own unsynced scope' } },
  ]);
});

it('erases the teams from the phone with the account', async () => {
  await createDraftSop(author.client, { purpose: 'Confidential purpose' });

  await deleteAccount(author.session);

  expect(await dumpDatabases(author)).not.toContain('Confidential purpose');
});
