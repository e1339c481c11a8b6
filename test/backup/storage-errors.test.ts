import { getBackupStatus, listLibraryRows, syncBackup, syncBackupNow } from '@sop/client';
import { createDraftSop, MICROSOFT_EMAIL, startFakeMicrosoftServer } from '@sop/fakes';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { createDevicePair } from './support/builders';
import { createRestoredDevice, createSopWithPhoto } from './support/devices';

let microsoft, drive, phone, tablet;
beforeEach(async () => {
  microsoft = await startFakeMicrosoftServer();
  drive = microsoft.getDrive();
  ({ phone, tablet } = await createDevicePair(microsoft));
  await createSopWithPhoto(phone.client);
});
afterEach(() => microsoft.close());

async function countStoredSops() {
  return (await listLibraryRows((await createRestoredDevice(microsoft)).client, {})).length;
}

function listBackupJobs() {
  return phone.client.database.selectFrom('jobs').selectAll().where('kind', '=', 'backup').execute();
}

async function syncNowWithoutQueuedJob() {
  await phone.client.database.deleteFrom('jobs').execute();
  return syncBackupNow(phone.session, phone.client, phone.storage);
}

it('401: refreshes the token and goes on', async () => {
  drive.failures = [{ status: 401 }];

  expect(await phone.sync()).toBeNull();
});

it('401 with a revoked token: asks to reconnect, and queues no retry', async () => {
  microsoft.authority.revokeTokens(MICROSOFT_EMAIL);

  expect(await syncNowWithoutQueuedJob()).toMatchObject({ errorReason: 'reconnect_required' });
  expect(await listBackupJobs()).toEqual([]);
});

it('404: creates the zip and its media again, and keeps the local SOPs', async () => {
  await phone.sync();
  const expectedPaths = [...drive.files.keys()].toSorted();
  drive.files.clear();

  await phone.sync();

  expect([...drive.files.keys()].toSorted()).toEqual(expectedPaths);
  expect(await listLibraryRows(phone.client, {})).toHaveLength(2);
});

it.each([
  [409, () => drive.files.delete('backup.zip')],
  [412, () => {}],
])('%i: merges what another device wrote first, and uploads both', async (_status, prepareDrive) => {
  prepareDrive();
  await createDraftSop(tablet.client);
  const storage = {
    ...phone.storage,
    writeFile: (...args) => tablet.sync().then(() => phone.storage.writeFile(...args)),
  };

  expect(await syncBackup(phone.client, storage)).toBeNull();

  expect(await countStoredSops()).toBe(3);
});

it('412 at every try: gives up after four, and queues a retry', async () => {
  await phone.sync();
  await createDraftSop(phone.client);
  drive.failures = Array.from({ length: 10 }, () => ({ status: 412, method: 'PUT' }));

  expect(await syncNowWithoutQueuedJob()).toMatchObject({ errorReason: 'conflict' });
  expect(drive.failures).toHaveLength(6);
  expect(await listBackupJobs()).toHaveLength(1);
});

it.each([423, 429, 503])('%i: makes no request before Retry-After, even after a restart', async (status) => {
  drive.failures = [{ status, retryAfterSeconds: 90 }, { status: 500 }];
  await phone.sync();
  await phone.restart();
  phone.dependencies.clock.advance(89_000);

  expect(await syncBackupNow(phone.session, phone.client, phone.storage)).toMatchObject({
    errorReason: 'throttled',
  });
  expect(drive.failures).toHaveLength(1);
});

it('429: syncs after Retry-After', async () => {
  drive.failures = [{ status: 429, retryAfterSeconds: 90 }];
  await phone.sync();
  phone.dependencies.clock.advance(90_000);

  await phone.sync();

  expect((await getBackupStatus(phone.client)).errorReason).toBeNull();
  expect(await countStoredSops()).toBe(2);
});

it('507: stops, says that OneDrive is full, and leaves the earlier backup', async () => {
  drive.isFull = true;

  expect(await syncNowWithoutQueuedJob()).toMatchObject({
    errorReason: 'storage_full',
    hasUnsyncedChanges: true,
  });
  expect(await listBackupJobs()).toEqual([]);
  expect(await countStoredSops()).toBe(1);
});
