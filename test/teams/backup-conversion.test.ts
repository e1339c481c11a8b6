import {
  archiveSop,
  convertToTeam,
  enableBackup,
  getSopHistory,
  getSyncStatus,
  listRecoveredItems,
  overwriteBackup,
  restoreBackup,
  setDisplayName,
  startRun,
  startSoloWorkspace,
  stopRun,
  syncBackupNow,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import {
  approveNextRevision,
  connectFakeOneDrive,
  createApprovedSop,
  createDraftSop,
  createFakeMicrosoft,
  storeDriveFile,
} from '@sop/fakes';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createNewDevice, createRestoredDevice } from '../backup/support/devices';
import { createDevice, createMemberDevice } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

let microsoft, drive, storage, owner;
beforeEach(async () => {
  microsoft = createFakeMicrosoft();
  drive = microsoft.getDrive();
  ({ storage } = await connectFakeOneDrive(microsoft));
});

function syncOwnerNow() {
  return syncBackupNow(owner.session, owner.client, storage);
}

describe('a solo workspace that becomes a team', () => {
  let tablet, sopId;
  beforeEach(async () => {
    owner = await createDevice(server);
    await setDisplayName(await startSoloWorkspace(owner.session), 'Solo Tech');
    sopId = await createApprovedSop(owner.client, { title: 'Shared' });
    await enableBackup(owner.client);
    await syncOwnerNow();
    tablet = await createRestoredDevice(microsoft);
    await owner.signIn('Plant Manager');
  });

  async function convertAndSync() {
    await convertToTeam(owner.session, owner.client, 'North Plant');
    expect(await syncOwnerNow()).toMatchObject({ errorReason: null });
  }

  it('stops the merging of its other devices, which keep their unsynced work as copies', async () => {
    await createDraftSop(tablet.client, { title: 'Unsynced' });
    await convertAndSync();
    drive.uploadedPaths = [];

    expect(await tablet.sync()).toBe('became_team');

    expect(await listRecoveredItems(tablet.client)).toMatchObject([
      { reason: 'became_team', editedContent: { title: 'Unsynced' } },
    ]);
    expect(drive.uploadedPaths).toEqual([]);
  });

  it('keeps as a copy the work that had reached only the backup', async () => {
    await createDraftSop(tablet.client, { title: 'Only in the backup' });
    await tablet.sync();

    await convertAndSync();

    expect(await listRecoveredItems(owner.client)).toMatchObject([
      { reason: 'became_team', title: 'Only in the backup' },
    ]);
  });

  it('marks its backup again after another device has written over the mark', async () => {
    const unmarkedBytes = drive.files.get('backup.zip').bytes;
    await convertAndSync();
    storeDriveFile(drive, 'backup.zip', unmarkedBytes);

    await syncOwnerNow();

    expect(await tablet.sync()).toBe('became_team');
  });

  it('is not restored as a solo workspace', async () => {
    await convertAndSync();
    const { session } = await createNewDevice(microsoft);

    await expect(restoreBackup(session, storage)).rejects.toMatchObject({ reason: 'became_team' });
  });

  it('lets another device start a new solo backup with consent', async () => {
    await convertAndSync();
    await overwriteBackup(tablet.client, tablet.storage);

    await syncOwnerNow();

    expect(await tablet.sync()).toBeNull();
  });

  it('brings a history that two devices merged', async () => {
    await approveNextRevision(owner.client, sopId, { title: 'From the phone' });
    await approveNextRevision(tablet.client, sopId, { title: 'From the tablet' });
    await startRun(tablet.client, sopId);
    await stopRun(tablet.client, sopId, 'Shift ended.');
    for (const { client } of [owner, tablet]) await archiveSop(client, sopId);
    await tablet.sync();
    await syncOwnerNow();

    await convertAndSync();

    const reader = await createMemberDevice(server, owner, 'Operator', ['reader']);
    const { revisions } = await getSopHistory(reader.client, sopId);
    expect(revisions.map(({ revision }) => revision.number)).toEqual([2, 2, 1]);
    expect(await getSyncStatus(owner.client)).toMatchObject({ failure: null, recoveredCount: 0 });
  });
});
