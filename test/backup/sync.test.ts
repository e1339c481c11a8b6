import {
  disableBackup,
  getBackupStatus,
  getDraftContent,
  getMediaPath,
  listLibraryRows,
  restoreBackup,
  syncBackupNow,
} from '@sop/client';
import { buildStep, createDraftSop, createFakeMicrosoft, storeDriveFile } from '@sop/fakes';
import { beforeEach, expect, it } from 'vitest';

import { createDevicePair, fillWorkspace, purgeSop } from './support/builders';
import {
  createNewDevice,
  createRestoredDevice,
  createSoloDevice,
  createSopWithPhoto,
  editDraft,
} from './support/devices';
import { dumpWorkspaceState, listMediaFiles } from './support/workspace-state';

let microsoft, drive;
beforeEach(() => {
  microsoft = createFakeMicrosoft();
  drive = microsoft.getDrive();
});

async function createSyncedPhoto() {
  const phone = await createSoloDevice(microsoft);
  const { sopId, photo } = await createSopWithPhoto(phone.client);
  await phone.sync();
  return { phone, sopId, photo, photoPath: `media/${photo.mediaId}.jpg` };
}

it('shows an edit from one device after "Sync now" on another', async () => {
  const { phone, tablet, sopId } = await createDevicePair(microsoft);
  await editDraft(phone.client, sopId, { title: 'Drain the boiler' });
  await phone.sync();

  await syncBackupNow(tablet.session, tablet.client, tablet.storage);

  expect(await listLibraryRows(tablet.client, { searchText: 'boiler' })).toMatchObject([{ sopId }]);
});

it('restores everything on a new device', async () => {
  const phone = await createSoloDevice(microsoft);
  await fillWorkspace(phone);
  await phone.sync();

  const tablet = await createRestoredDevice(microsoft);

  expect(await dumpWorkspaceState(tablet)).toEqual(await dumpWorkspaceState(phone));
  expect(listMediaFiles(tablet)).toEqual(listMediaFiles(phone));
});

it('creates no workspace when there is no backup to restore', async () => {
  const { session, storage } = await createNewDevice(microsoft);

  await expect(restoreBackup(session, storage)).rejects.toMatchObject({ reason: 'backup_missing' });

  expect(session.store.getState().workspaces).toEqual([]);
});

it('uploads a photo before the zip', async () => {
  const { photoPath } = await createSyncedPhoto();

  expect(drive.uploadedPaths).toEqual([photoPath, 'backup.zip']);
});

it('transfers nothing for an unchanged workspace', async () => {
  const { phone } = await createSyncedPhoto();
  drive.uploadedPaths = [];

  await syncBackupNow(phone.session, phone.client, phone.storage);

  expect([...drive.uploadedPaths, ...drive.downloadedPaths]).toEqual([]);
});

it('uploads nothing from a device that has only received', async () => {
  await createSyncedPhoto();
  drive.uploadedPaths = [];

  await createRestoredDevice(microsoft);

  expect(drive.uploadedPaths).toEqual([]);
});

it('uploads only the zip after a text edit', async () => {
  const { phone, sopId } = await createSyncedPhoto();
  drive.uploadedPaths = [];
  await editDraft(phone.client, sopId, { title: 'Drain the boiler' });

  await phone.sync();

  expect(drive.uploadedPaths).toEqual(['backup.zip']);
});

it('uploads again, without a new edit, when another device has written over its upload', async () => {
  const { phone, tablet, sopId } = await createDevicePair(microsoft);
  const earlierBytes = drive.files.get('backup.zip').bytes;
  await editDraft(phone.client, sopId, { title: 'Drain the boiler' });
  await phone.sync();
  storeDriveFile(drive, 'backup.zip', earlierBytes);

  await phone.sync();
  await tablet.sync();

  expect((await getDraftContent(tablet.client, sopId)).title).toBe('Drain the boiler');
});

it('does not repeat an upload whose response was lost', async () => {
  const phone = await createSoloDevice(microsoft);
  drive.lostResponseCount = 1;
  await phone.sync();

  expect(await phone.sync()).toBeNull();

  expect(drive.uploadedPaths).toEqual(['backup.zip']);
});

it('packs every SOP again when the cache is damaged', async () => {
  const { phone } = await createSyncedPhoto();
  await phone.client.fileStore.writeFile('backup/cache.zip', new Uint8Array(100));
  await createDraftSop(phone.client);

  await phone.sync();

  expect(await listLibraryRows((await createRestoredDevice(microsoft)).client, {})).toHaveLength(2);
});

it('uploads at "Sync now" a photo that was deleted from OneDrive', async () => {
  const { phone, photoPath } = await createSyncedPhoto();
  drive.files.delete(photoPath);

  await syncBackupNow(phone.session, phone.client, phone.storage);

  expect(drive.files.has(photoPath)).toBe(true);
});

it('refuses a downloaded photo with another hash, and restores the rest', async () => {
  const { photo, photoPath } = await createSyncedPhoto();
  storeDriveFile(drive, photoPath, new TextEncoder().encode('photo of another valve'));

  const { client } = await createRestoredDevice(microsoft);

  expect((await getBackupStatus(client)).errorReason).toBe('media_damaged');
  await expect(client.fileStore.readFile(getMediaPath(photo.mediaId))).rejects.toThrow();
  expect(await listLibraryRows(client, {})).toHaveLength(1);
});

it('stops reporting a missing photo once no SOP uses it', async () => {
  const { sopId, photoPath } = await createSyncedPhoto();
  drive.files.delete(photoPath);
  const tablet = await createRestoredDevice(microsoft);

  await editDraft(tablet.client, sopId, { steps: [buildStep({ photo: null })] });

  expect(await tablet.sync()).toBeNull();
});

it('keeps the photos of a purged SOP during the sync that uploads its tombstone', async () => {
  const { phone, sopId, photoPath } = await createSyncedPhoto();
  await purgeSop(phone, sopId);

  await phone.sync();

  expect(drive.files.has(photoPath)).toBe(true);
});

it('deletes the photos of a purged SOP from OneDrive at the next sync', async () => {
  const { phone, sopId } = await createSyncedPhoto();
  await purgeSop(phone, sopId);
  await phone.sync();

  await phone.sync();

  expect([...drive.files.keys()]).toEqual(['backup.zip']);
});

it('reports an edit as unsynced until the next sync', async () => {
  const { phone, sopId } = await createSyncedPhoto();
  await editDraft(phone.client, sopId, { title: 'Drain the boiler' });
  const statusBefore = await getBackupStatus(phone.client);

  const statusAfter = await syncBackupNow(phone.session, phone.client, phone.storage);

  expect([statusBefore.hasUnsyncedChanges, statusAfter.hasUnsyncedChanges]).toEqual([true, false]);
});

it('uploads nothing while backup is off', async () => {
  const phone = await createSoloDevice(microsoft);
  await disableBackup(phone.client);

  await phone.sync();

  expect(drive.uploadedPaths).toEqual([]);
});
