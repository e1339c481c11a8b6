import { exportWorkspace, getWorkspace, listLibraryRows, restoreBackup } from '@sop/client';
import { createDraftSop, createFakeMicrosoft } from '@sop/fakes';
import { strToU8, unzipSync } from 'fflate';
import { beforeEach, expect, it } from 'vitest';

import { editEntries, editManifest } from './support/archives';
import { fillWorkspace } from './support/builders';
import {
  createNewDevice,
  createSoloDevice,
  createSopWithPhoto,
  exportToBytes,
  importBytes,
} from './support/devices';
import { dumpWorkspaceState, listMediaFiles } from './support/workspace-state';

let microsoft, phone, fileBytes;
beforeEach(async () => {
  microsoft = createFakeMicrosoft();
  phone = await createSoloDevice(microsoft);
  await fillWorkspace(phone);
  fileBytes = await exportToBytes(phone.client);
});

function findLastMediaName(entries) {
  return Object.keys(entries).findLast((name) => name.startsWith('media/'));
}

it('gives an empty device a workspace equal to the original, media included', async () => {
  const device = await createNewDevice(microsoft);

  await importBytes(device, fileBytes);

  expect(await dumpWorkspaceState(device)).toEqual(await dumpWorkspaceState(phone));
  expect(Object.keys(listMediaFiles(device))).toHaveLength(3);
  expect(listMediaFiles(device)).toEqual(listMediaFiles(phone));
});

it('holds the entries of backup.zip and the media beside it', async () => {
  await phone.sync();
  const { files } = microsoft.getDrive();
  const mediaPaths = [...files.keys()].filter((path) => path !== 'backup.zip');

  expect(Object.keys(unzipSync(fileBytes)).toSorted()).toEqual(
    [...Object.keys(unzipSync(files.get('backup.zip').bytes)), ...mediaPaths].toSorted(),
  );
});

it('changes nothing when it is imported again', async () => {
  const expectedState = await dumpWorkspaceState(phone);

  await importBytes(phone, fileBytes);

  expect(await dumpWorkspaceState(phone)).toEqual(expectedState);
});

it('adds its SOPs to a workspace in use, which keeps its id', async () => {
  const device = await createSoloDevice(microsoft);
  await createDraftSop(device.client);
  const { id } = await getWorkspace(device.client);

  await importBytes(device, fileBytes);

  expect(await listLibraryRows(device.client, {})).toHaveLength(2);
  expect((await getWorkspace(device.client)).id).toBe(id);
});

it("reads a photo whose bytes look like a zip's own records", async () => {
  await createSopWithPhoto(phone.client, 'PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06');
  const device = await createNewDevice(microsoft);

  await importBytes(device, await exportToBytes(phone.client));

  expect(listMediaFiles(device)).toEqual(listMediaFiles(phone));
});

it.each([
  ['has another hash', (entries) => (entries[findLastMediaName(entries)] = strToU8('other bytes'))],
  ['is missing', (entries) => delete entries[findLastMediaName(entries)]],
])('is refused, and leaves no row or file, when a media entry %s', async (_description, damage) => {
  const device = await createSoloDevice(microsoft);
  const expectedState = await dumpWorkspaceState(device);

  await expect(importBytes(device, editEntries(fileBytes, damage))).rejects.toMatchObject({
    reason: 'corrupt',
  });

  expect(await dumpWorkspaceState(device)).toEqual(expectedState);
  expect(listMediaFiles(device)).toEqual({});
});

it('writes no file for an entry that no SOP refers to', async () => {
  const names = ['../../registry.db', '/etc/hosts', 'media/../../other.jpg', 'media/unused.jpg'];
  const extendedBytes = editManifest(
    editEntries(fileBytes, (entries) => names.forEach((name) => (entries[name] = strToU8('bytes')))),
    (manifest) => manifest.mediaNames.push(...names),
  );
  const device = await createNewDevice(microsoft);

  await importBytes(device, extendedBytes);

  expect(listMediaFiles(device)).toEqual(listMediaFiles(phone));
});

it('counts the media that the device has not downloaded', async () => {
  await phone.sync();
  const { session, storage } = await createNewDevice(microsoft);
  const client = await restoreBackup(session, storage);

  expect(await exportWorkspace(client, { write: async () => {} })).toEqual({ missingMediaCount: 3 });
});
