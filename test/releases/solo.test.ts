import { readFile } from 'node:fs/promises';

import {
  approveReview,
  getRevisionView,
  getRunRecord,
  listLibraryRows,
  stopRun,
  submitForReview,
  syncBackup,
} from '@sop/client';
import { connectFakeOneDrive, createFakeMicrosoft } from '@sop/fakes';
import { describe, expect, it } from 'vitest';

import { createNewDevice, createRestoredDevice, editDraft, importBytes } from '../backup/support/devices';
import { getFixturePath, readFixtureJson, RELEASE_NAMES } from './support/fixture-files';
import { readDeviceContents } from './support/read-contents';
import { restoreDevice, restoreOneDrive } from './support/restore-fixtures';

describe.each(RELEASE_NAMES)('a solo workspace of release %s', async (releaseName) => {
  const { contents } = await readFixtureJson(releaseName, 'solo-device.json');
  const backedUpContents = { shared: contents.shared, personal: contents.personal };
  const [{ sopId }] = contents.local.unfinishedRuns;

  it('opens whole from the device', async () => {
    const { client } = await restoreDevice(releaseName, 'solo-device');

    expect(await readDeviceContents(client)).toMatchObject(contents);
  });

  it('ends its unfinished run', async () => {
    const { client } = await restoreDevice(releaseName, 'solo-device');

    const { event } = await getRunRecord(client, await stopRun(client, sopId, 'Shift ended.'));

    expect(event.run).toMatchObject({ answers: { tag: { result: 'passed' } }, outcome: 'stopped' });
  });

  it('approves its open revision', async () => {
    const { client } = await restoreDevice(releaseName, 'solo-device');

    await approveReview(client, await submitForReview(client, sopId, 'New title.'));

    expect((await getRevisionView(client, sopId)).revision.number).toBe(3);
  });

  it('finds a draft by a word of a new edit', async () => {
    const { client } = await restoreDevice(releaseName, 'solo-device');
    const [draft] = await listLibraryRows(client, { searchText: 'Dictated' });

    await editDraft(client, draft.sopId, { title: 'Gearbox' });

    expect(await listLibraryRows(client, { searchText: 'gearbox' })).toMatchObject([{ sopId: draft.sopId }]);
  });

  it('stays whole in a sync with its OneDrive backup', async () => {
    const { client } = await restoreDevice(releaseName, 'solo-device');
    const { storage } = await connectFakeOneDrive(await restoreOneDrive(releaseName));

    expect(await syncBackup(client, storage)).toBeNull();
    expect(await readDeviceContents(client)).toMatchObject(contents);
  });

  it('is restored whole from OneDrive', async () => {
    const { client } = await createRestoredDevice(await restoreOneDrive(releaseName));

    expect(await readDeviceContents(client)).toMatchObject(backedUpContents);
  });

  it('is imported whole from its workspace file', async () => {
    const bytes = await readFile(getFixturePath(releaseName, 'solo-workspace-file.zip'));

    const { client } = await importBytes(await createNewDevice(createFakeMicrosoft()), bytes);

    expect(await readDeviceContents(client)).toMatchObject(backedUpContents);
  });
});
