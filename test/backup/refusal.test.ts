import { getBackupStatus, overwriteBackup, restoreBackup, syncBackup } from '@sop/client';
import { createApprovedSop, createDraftSop, createFakeMicrosoft, storeDriveFile } from '@sop/fakes';
import { strToU8, zipSync } from 'fflate';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { declareUnpackedSize, editEntries, editManifest, editSop } from './support/archives';
import { createDevicePair } from './support/builders';
import { createNewDevice, createRestoredDevice, importBytes } from './support/devices';
import { dumpWorkspaceState } from './support/workspace-state';

const MEGABYTE = 1024 * 1024;

let microsoft, drive, phone, tablet, sopId, newSopId, soundBytes;
beforeEach(async () => {
  microsoft = createFakeMicrosoft();
  drive = microsoft.getDrive();
  ({ phone, tablet, sopId } = await createDevicePair(microsoft, createApprovedSop));
  newSopId = await createDraftSop(phone.client);
  await phone.sync();
  soundBytes = drive.files.get('backup.zip').bytes;
});

function findEvent(sop, kind) {
  return sop.events.find((event) => event.kind === kind);
}

function flipByteOfEntry(bytes, name) {
  const copy = bytes.slice();
  copy[Buffer.from(bytes).indexOf(name) + name.length + 40] ^= 1;
  return copy;
}

const DAMAGES = [
  ['is not a zip', 'corrupt', () => strToU8('Quarterly report')],
  ['is another kind of zip', 'corrupt', () => zipSync({ 'word/document.xml': strToU8('<document/>') })],
  ['is empty', 'truncated', () => new Uint8Array()],
  ['is cut in half', 'truncated', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['lacks its last byte', 'truncated', (bytes) => bytes.slice(0, -1)],
  ['has a flipped bit in its manifest', 'corrupt', (bytes) => flipByteOfEntry(bytes, 'manifest.json')],
  [
    'has a flipped bit in an SOP that the device holds',
    'corrupt',
    (bytes) => flipByteOfEntry(bytes, `sops/${sopId}.json`),
  ],
  [
    'lacks an SOP',
    'corrupt',
    (bytes) => editEntries(bytes, (entries) => delete entries[`sops/${sopId}.json`]),
  ],
  [
    'has a newer format',
    'newer_format',
    (bytes) => editManifest(bytes, (manifest) => (manifest.formatVersion += 1)),
  ],
  [
    'declares an oversized SOP',
    'too_large',
    (bytes) => declareUnpackedSize(bytes, `sops/${sopId}`, 65 * MEGABYTE),
  ],
  [
    'declares an oversized total',
    'too_large',
    (bytes) => declareUnpackedSize(bytes, 'sops/', 600 * MEGABYTE),
  ],
  [
    'unpacks to more than it declares',
    'corrupt',
    (bytes) =>
      declareUnpackedSize(
        editEntries(bytes, (entries) => (entries[`sops/${sopId}.json`] = new Uint8Array(MEGABYTE))),
        `sops/${sopId}`,
        1000,
      ),
  ],
  [
    'has a submission whose text was changed',
    'corrupt',
    (bytes) =>
      editSop(bytes, sopId, (sop) => {
        const submission = findEvent(sop, 'reviewSubmitted');
        submission.contentJson = JSON.stringify({ ...JSON.parse(submission.contentJson), title: 'Changed' });
      }),
  ],
  [
    'has an approval of another text',
    'corrupt',
    (bytes) =>
      editSop(bytes, sopId, (sop) => (findEvent(sop, 'reviewApproved').contentHash = '0'.repeat(64))),
  ],
  [
    'has a field of the wrong type',
    'corrupt',
    (bytes) => editSop(bytes, newSopId, (sop) => (sop.fields.title.value = 7)),
  ],
  [
    'has a photo whose id is a path',
    'corrupt',
    (bytes) =>
      editSop(bytes, newSopId, (sop) => {
        const photo = {
          mediaId: '../../registry',
          sha256: '0'.repeat(64),
          width: 1,
          height: 1,
          annotations: [],
        };
        sop.fields['steps.a.photo'] = { ...sop.fields.title, value: photo };
      }),
  ],
];

describe.each(DAMAGES)('a backup that %s', (_description, expectedReason, damage) => {
  let damagedBytes;
  beforeEach(() => {
    damagedBytes = damage(soundBytes);
    storeDriveFile(drive, 'backup.zip', damagedBytes);
  });

  it(`is refused by a sync as ${expectedReason}, and neither side changes`, async () => {
    await createDraftSop(tablet.client);
    const expectedState = await dumpWorkspaceState(tablet);

    await tablet.sync();

    expect(await getBackupStatus(tablet.client)).toMatchObject({
      errorReason: expectedReason,
      canOverwrite: true,
    });
    expect(await dumpWorkspaceState(tablet)).toEqual(expectedState);
    expect(drive.files.get('backup.zip').bytes).toBe(damagedBytes);
  });

  it('is refused by a restore and an import, which create no workspace', async () => {
    const device = await createNewDevice(microsoft);

    await expect(restoreBackup(device.session, device.storage)).rejects.toMatchObject({
      reason: expectedReason,
    });
    await expect(importBytes(device, damagedBytes)).rejects.toMatchObject({ reason: expectedReason });

    expect(device.session.store.getState().workspaces).toEqual([]);
  });
});

it('refuses an oversized zip without downloading it', async () => {
  const read = vi.fn();
  const storage = {
    ...tablet.storage,
    findFile: async () => ({ tag: 'large', byteCount: 101 * MEGABYTE, read }),
  };

  expect(await syncBackup(tablet.client, storage)).toMatchObject({ reason: 'too_large' });

  expect(read).not.toHaveBeenCalled();
});

it('refuses a backup that changes an approval that the device holds', async () => {
  const bytes = editSop(
    soundBytes,
    sopId,
    (sop) => (findEvent(sop, 'reviewApproved').actor.name = 'Another Person'),
  );
  storeDriveFile(drive, 'backup.zip', bytes);

  expect(await tablet.sync()).toBe('corrupt');
});

it("refuses a backup that reuses the id of another SOP's event", async () => {
  const { id } = await tablet.client.database.selectFrom('events').select('id').executeTakeFirst();
  storeDriveFile(
    drive,
    'backup.zip',
    editSop(soundBytes, newSopId, (sop) => (sop.events[0].id = id)),
  );

  expect(await tablet.sync()).toBe('corrupt');
});

it('accepts a sound backup that another tool has zipped again', async () => {
  storeDriveFile(
    drive,
    'backup.zip',
    editEntries(soundBytes, () => {}),
  );

  expect(await tablet.sync()).toBeNull();
});

it('replaces a refused backup with consent', async () => {
  storeDriveFile(drive, 'backup.zip', soundBytes.slice(0, 100));

  await overwriteBackup(tablet.client, tablet.storage);

  expect(await dumpWorkspaceState(await createRestoredDevice(microsoft))).toEqual(
    await dumpWorkspaceState(tablet),
  );
});

it('merges, despite consent, a backup that has become sound', async () => {
  drive.isZipCorrupt = true;
  await tablet.sync();
  drive.isZipCorrupt = false;

  await overwriteBackup(tablet.client, tablet.storage);

  expect(await dumpWorkspaceState(tablet)).toEqual(await dumpWorkspaceState(phone));
});
