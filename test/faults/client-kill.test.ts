import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  getDraftContent,
  getMediaPath,
  getSyncStatus,
  loadSopState,
  submitForReview,
  syncTeams,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { buildStep, createDraftSop, createFakeMicrosoft } from '@sop/fakes';
import { afterAll, expect, it } from 'vitest';

import {
  createNewDevice,
  createSoloDevice,
  createSopWithPhoto,
  exportToBytes,
} from '../backup/support/devices';
import { dumpDeviceState } from '../teams/support/device-state';
import { addStepPhoto, hasPhotoFile } from '../teams/support/photo-sops';
import { createMemberDevice, createOwnerDevice } from '../teams/support/team-devices';
import { DEVICE_ACTIONS } from './support/device-actions';
import { forEachKillIndex, killAndRestart } from './support/killed-device';

const server = await startTestServer();
afterAll(() => server.close());

/** A test starts several processes. */
const TEST_OPTIONS = { timeout: 300_000 };

async function readPhotoText(client, { mediaId }) {
  return Buffer.from(await client.fileStore.readFile(getMediaPath(mediaId))).toString();
}

it('has exactly the saved steps, each with its photo, after a kill during a save', TEST_OPTIONS, async () => {
  const owner = await createOwnerDevice(server);
  const sopId = await createDraftSop(owner.client, { steps: [] });
  const input = { sopId, texts: ['Close V-1.', 'Lock V-1.'] };

  await forEachKillIndex(2, async (killIndex) => {
    const device = await killAndRestart(owner.dependencies, { actionName: 'addSteps', input, killIndex });

    const { steps } = await getDraftContent(device.client, sopId);
    expect(steps.map(({ text }) => text)).toEqual(device.savedValues);
    for (const { text, photo } of steps) expect(await readPhotoText(device.client, photo)).toBe(text);
    if (!device.isKilled) expect(device.savedValues).toEqual(input.texts);
    return device;
  });
});

/** The author has an unsent submission with a photo, and has not received the owner's draft with another. */
async function createUnsyncedTeam() {
  const owner = await createOwnerDevice(server);
  const author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  const ownerSopId = await createDraftSop(owner.client, { code: 'PUMP-1', steps: [buildStep({ id: 'a' })] });
  const ownerPhoto = await addStepPhoto(owner, ownerSopId);
  await owner.sync();
  const sopId = await createDraftSop(author.client, { code: 'PUMP-2', steps: [buildStep({ id: 'a' })] });
  const authorPhoto = await addStepPhoto(author, sopId);
  await submitForReview(author.client, sopId);
  return { owner, author, sopId, ownerPhoto, authorPhoto };
}

it('delivers every change and photo, both ways, after a kill during a sync', TEST_OPTIONS, async () => {
  await forEachKillIndex(3, async (killIndex) => {
    const { owner, author, sopId, ownerPhoto, authorPhoto } = await createUnsyncedTeam();

    const device = await killAndRestart(author.dependencies, { actionName: 'syncTeams', killIndex });
    await syncTeams(device.session);
    await owner.sync();

    expect((await loadSopState(owner.client, sopId)).openRevision.state).toBe('in_review');
    expect(await dumpDeviceState(device.client)).toEqual(await dumpDeviceState(owner.client));
    expect(hasPhotoFile(owner, authorPhoto)).toBe(true);
    expect(await readPhotoText(device.client, ownerPhoto)).toBe(
      await readPhotoText(owner.client, ownerPhoto),
    );
    expect(await getSyncStatus(device.client)).toMatchObject({
      failure: null,
      waitingChangeCount: 0,
      waitingUploadCount: 0,
      recoveredCount: 0,
    });
    return device;
  });
});

async function listSopIds(client) {
  const rows = (await client?.database.selectFrom('libraryRows').select('sopId').execute()) ?? [];
  return rows.map(({ sopId }) => sopId).toSorted();
}

it.each([
  { actionName: 'restoreBackup', createDevice: createNewDevice, stride: 5 },
  { actionName: 'importWorkspace', createDevice: createSoloDevice, stride: 2 },
])(
  'has all or none of a backup after a kill during $actionName, and all after a repeat',
  TEST_OPTIONS,
  async ({ actionName, createDevice, stride }) => {
    const microsoft = createFakeMicrosoft();
    const source = await createSoloDevice(microsoft);
    const { sopId, photo } = await createSopWithPhoto(source.client, 'photo of the valve');
    const backedUpIds = [sopId, await createDraftSop(source.client)];
    await source.sync();
    const input =
      actionName === 'restoreBackup' ? microsoft.getDrive().files : await exportToBytes(source.client);
    const target = await createDevice(createFakeMicrosoft());
    const { client } = target.session.store.getState();
    const ownIds = client ? [await createDraftSop(client, { code: 'OWN-1' })] : [];
    const allIds = [...ownIds, ...backedUpIds].toSorted();

    await forEachKillIndex(stride, async (killIndex) => {
      const device = await killAndRestart(target.dependencies, { actionName, input, killIndex });
      expect(await listSopIds(device.client)).toBeOneOf([ownIds, allIds]);

      await DEVICE_ACTIONS[actionName](device.session, input);

      expect(await listSopIds(device.client)).toEqual(allIds);
      expect(await readPhotoText(device.client, photo)).toBe('photo of the valve');
      return device;
    });
  },
);

async function listFilesContaining(directory, text) {
  const names = [];
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true }))
    if (entry.isFile() && (await readFile(join(entry.parentPath, entry.name))).includes(text))
      names.push(entry.name);
  return names;
}

it('keeps nothing of a first import that a kill left unfinished', TEST_OPTIONS, async () => {
  const source = await createSoloDevice(createFakeMicrosoft());
  await createSopWithPhoto(source.client, 'first photo of the valve');
  await createSopWithPhoto(source.client, 'second photo of the valve');
  const input = await exportToBytes(source.client);
  const target = await createNewDevice(createFakeMicrosoft());

  await forEachKillIndex(2, async (killIndex) => {
    const device = await killAndRestart(target.dependencies, {
      actionName: 'importWorkspace',
      input,
      killIndex,
    });

    const isImported = device.client !== null;
    expect(await listFilesContaining(device.directory, 'photo of the valve')).toHaveLength(
      isImported ? 2 : 0,
    );
    expect((await listFilesContaining(device.directory, 'apply your lock')).length > 0).toBe(isImported);
    return device;
  });
});
