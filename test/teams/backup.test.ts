import {
  acknowledgeRevision,
  approveReview,
  archiveSop,
  closeTeamBackup,
  convertToTeam,
  enableBackup,
  getMediaPath,
  getRevisionView,
  getSopHistory,
  getSyncStatus,
  getWorkspace,
  listBackups,
  listLibraryRows,
  listRecoveredItems,
  listRunRows,
  loadSopState,
  openTeamBackup,
  overwriteBackup,
  restoreBackup,
  setDisplayName,
  startRun,
  startSoloWorkspace,
  startTeamFromBackup,
  stopRun,
  storePhoto,
  submitForReview,
  syncBackup,
  syncBackupNow,
  unarchiveSop,
} from '@sop/client';
import { buildJpeg, startTestServer } from '@sop/dev-server/testing';
import {
  approveNextRevision,
  buildStep,
  connectFakeOneDrive,
  createApprovedSop,
  createDraftSop,
  createFakeMicrosoft,
  createSubmittedSop,
  storeDriveFile,
} from '@sop/fakes';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import {
  createNewDevice,
  createRestoredDevice,
  editDraft,
  exportToBytes,
  importBytes,
} from '../backup/support/devices';
import { backUpDatabase } from './support/database-backup';
import { createDevice, createMemberDevice, createOwnerDevice, syncAll } from './support/team-devices';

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

async function listTitles(client) {
  return (await listLibraryRows(client, { sort: 'title' })).map(({ title }) => title);
}

describe("a team's backup", () => {
  let author, workspaceId, sopId, photo;
  beforeEach(async () => {
    owner = await createOwnerDevice(server);
    author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
    workspaceId = (await getWorkspace(owner.client)).id;
    sopId = await createDraftSop(author.client, { title: 'Approved' });
    photo = await storePhoto(author.client, sopId, {
      bytes: new Uint8Array(await buildJpeg()),
      width: 3,
      height: 2,
    });
    await editDraft(author.client, sopId, { steps: [buildStep({ photo })] });
    const target = await submitForReview(author.client, sopId);
    await syncAll(author, owner);
    await approveReview(owner.client, target);
    await syncAll(owner, author);
    await acknowledgeRevision(
      author.client,
      sopId,
      (await loadSopState(author.client, sopId)).approvedRevision.id,
    );
    await startRun(author.client, sopId);
    await stopRun(author.client, sopId, 'Shift ended.');
    await createDraftSop(author.client, { title: 'Draft' });
    await author.sync();
    await enableBackup(owner.client);
    await syncOwnerNow();
  });

  async function openCopy(device) {
    const client = await openTeamBackup(device.session, storage, workspaceId);
    await syncBackup(client, storage);
    return client;
  }

  it("is stored under the team's id, with its media", async () => {
    expect([...drive.files.keys()]).toEqual([
      `workspaces/${workspaceId}/media/${photo.mediaId}.jpg`,
      `workspaces/${workspaceId}/backup.zip`,
    ]);
    expect(await listBackups(storage)).toEqual({
      hasSoloBackup: false,
      teams: [{ workspaceId, name: 'North Plant' }],
    });
  });

  it('is refused to a member who is not an owner', async () => {
    await expect(enableBackup(author.client)).rejects.toMatchObject({ reason: 'role_missing' });
    await expect(exportToBytes(author.client)).rejects.toMatchObject({ reason: 'role_missing' });
  });

  it('is not uploaded again while the team is unchanged', async () => {
    drive.uploadedPaths = [];

    await syncOwnerNow();

    expect(drive.uploadedPaths).toEqual([]);
  });

  it('is never merged into the team', async () => {
    const secondPhone = await createDevice(server);
    await secondPhone.signIn('Plant Manager', owner.email);
    await secondPhone.sync();
    await enableBackup(secondPhone.client);
    await createDraftSop(secondPhone.client, { title: 'Only in the backup' });
    await syncBackup(secondPhone.client, storage);

    await syncOwnerNow();

    expect(await listTitles(owner.client)).toEqual(['Approved', 'Draft']);
  });

  it('is not replaced by a phone that has not pulled the team yet', async () => {
    const secondPhone = await createDevice(server);
    await secondPhone.signIn('Plant Manager', owner.email);
    await enableBackup(secondPhone.client);

    expect(await syncBackup(secondPhone.client, storage)).toMatchObject({ reason: 'team_not_synced' });
  });

  it("is not replaced by a phone that lacks the team's latest events", async () => {
    const secondPhone = await createDevice(server);
    await secondPhone.signIn('Plant Manager', owner.email);
    await secondPhone.sync();
    await enableBackup(secondPhone.client);
    server.clock.advanceTime(1000);
    await archiveSop(owner.client, sopId);
    await syncOwnerNow();

    expect(await syncBackup(secondPhone.client, storage)).toMatchObject({ reason: 'team_not_synced' });
  });

  it('is not replaced without consent when it is corrupt', async () => {
    storeDriveFile(drive, `workspaces/${workspaceId}/backup.zip`, new Uint8Array(100));
    await createDraftSop(owner.client);

    expect(await syncOwnerNow()).toMatchObject({ errorReason: 'corrupt', canOverwrite: true });
  });

  describe('after a restore of the server that lost work', () => {
    beforeEach(async () => {
      const databaseBackup = await backUpDatabase(server);
      await createDraftSop(author.client, { title: 'Lost' });
      await author.sync();
      await syncOwnerNow();
      await databaseBackup.restore();
      owner.dependencies.clock.advance(1000);
    });

    it('is not replaced without consent', async () => {
      expect(await syncOwnerNow()).toMatchObject({ errorReason: 'team_restored', canOverwrite: true });
      expect(await listTitles(await openCopy(await createDevice(server)))).toContain('Lost');
    });

    it('goes on once the work has returned', async () => {
      await syncAll(owner, author);

      expect(await syncOwnerNow()).toMatchObject({ errorReason: null });
    });

    it('goes on after consent', async () => {
      await syncOwnerNow();
      await overwriteBackup(owner.client, storage);

      expect(await syncOwnerNow()).toMatchObject({ errorReason: null });
    });
  });

  it('leaves out an approval that the server has not accepted', async () => {
    const target = await createSubmittedSop(author.client);
    await syncAll(author, owner);
    await approveReview(owner.client, target);
    await syncBackup(owner.client, storage);

    const copy = await openCopy(await createDevice(server));

    expect((await loadSopState(copy, target.sopId)).approvedRevision).toBeNull();
  });

  it('keeps an SOP archived until the server accepts its return to use', async () => {
    await archiveSop(owner.client, sopId);
    await owner.sync();
    await unarchiveSop(owner.client, sopId);
    await syncBackup(owner.client, storage);

    const copy = await openCopy(await createDevice(server));

    expect((await loadSopState(copy, sopId)).archival).not.toBeNull();
  });

  it('opens with its drafts, runs and photos', async () => {
    const copy = await openCopy(await createDevice(server));

    expect(await listTitles(copy)).toEqual(['Approved', 'Draft']);
    expect(await listRunRows(copy, 9)).toMatchObject([{ memberName: 'Maintenance Tech' }]);
    expect(await copy.fileStore.readFile(getMediaPath(photo.mediaId))).not.toHaveLength(0);
  });

  it('opens read-only', async () => {
    const copy = await openCopy(await createDevice(server));

    const refusal = { reason: 'role_missing' };
    await expect(createDraftSop(copy)).rejects.toMatchObject(refusal);
    await expect(archiveSop(copy, sopId)).rejects.toMatchObject(refusal);
    await expect(startRun(copy, sopId)).rejects.toMatchObject(refusal);
  });

  it('opens read-only from a workspace file, beside the device-only workspace', async () => {
    const device = await createDevice(server);
    const soloClient = await startSoloWorkspace(device.session);

    expect(await importBytes(device, await exportToBytes(owner.client))).toMatchObject({
      isReadOnly: true,
      sopCount: 2,
    });
    expect(await listTitles(soloClient)).toEqual([]);
  });

  it('leaves no file on the device when its copy is closed', async () => {
    const device = await createDevice(server);
    await openCopy(device);

    await closeTeamBackup(device.session, device.session.store.getState().workspaces[0].storageId);

    expect(device.session.store.getState().workspaces).toEqual([]);
    expect([...device.dependencies.fileStore.files.keys()]).toEqual([]);
  });

  it('starts a new team with the same history', async () => {
    const founder = await createDevice(server);
    await founder.signIn('Plant Manager');

    await startTeamFromBackup(founder.session, await openCopy(founder), 'North Plant again');

    await founder.sync();
    const reader = await createMemberDevice(server, founder, 'Operator', ['reader']);
    expect(await getRevisionView(reader.client, sopId)).toMatchObject({
      authorName: 'Maintenance Tech',
      revision: { approval: { actor: { name: 'Plant Manager' }, isSelfApproval: false } },
    });
    expect(await listRunRows(reader.client, 9)).toMatchObject([{ memberName: 'Maintenance Tech' }]);
    expect(await getSyncStatus(founder.client)).toMatchObject({ failure: null, recoveredCount: 0 });
    expect((await getWorkspace(founder.client)).member.isReadOnly).toBeUndefined();
  });
});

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
