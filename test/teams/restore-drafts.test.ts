import {
  addCategory,
  getDraftContent,
  getRevisionView,
  getSyncStatus,
  getWorkspace,
  listConflicts,
  listLibraryRows,
  listRecoveredItems,
  loadSopState,
  saveDraftChanges,
  submitForReview,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { createDraftSop } from '@sop/fakes';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { backUpDatabase } from './support/database-backup';
import { addStepPhoto, hasPhotoFile } from './support/photo-sops';
import { createMemberDevice, syncAll } from './support/team-devices';
import { createTeamWithDraft, purgeOnServer } from './support/team-scenarios';

const server = await startTestServer();
afterAll(() => server.close());

let owner, author, sopId;
beforeEach(async () => {
  ({ owner, author, sopId } = await createTeamWithDraft(server));
});

const getTitle = async (device) => (await getDraftContent(device.client, sopId)).title;

async function saveTitle(device, title) {
  await saveDraftChanges(device.client, sopId, { title });
  await device.sync();
}

it('pushes again an edit that the server had accepted', async () => {
  const backup = await backUpDatabase(server);
  await saveTitle(author, 'After the backup');

  await backup.restore();
  await syncAll(author, owner);

  expect(await getTitle(owner)).toBe('After the backup');
});

it('pushes again a whole SOP that the backup lacks, with its submission', async () => {
  const backup = await backUpDatabase(server);
  const target = await submitForReview(author.client, await createDraftSop(author.client));
  await author.sync();

  await backup.restore();
  await syncAll(author, owner);

  expect((await getRevisionView(owner.client, target.sopId)).status).toBe('in_review');
});

it('pushes again a category', async () => {
  const backup = await backUpDatabase(server);
  await addCategory(owner.client, 'Utilities');
  await owner.sync();

  await backup.restore();
  await syncAll(owner, author);

  expect((await getWorkspace(author.client)).categories).toMatchObject([{ name: 'Utilities' }]);
});

it("is detected when other pushes have taken the version past the device's cursor", async () => {
  const backup = await backUpDatabase(server);
  await saveTitle(author, 'After the backup');
  await backup.restore();
  for (const scope of ['Line 1', 'Line 2', 'Line 3']) {
    await saveDraftChanges(owner.client, sopId, { scope });
    await owner.sync();
  }

  await syncAll(author, owner);

  expect(await getTitle(owner)).toBe('After the backup');
});

it('keeps an edit that was still queued', async () => {
  const backup = await backUpDatabase(server);
  await saveTitle(author, 'After the backup');
  await saveDraftChanges(author.client, sopId, { title: 'Still queued' });

  await backup.restore();
  await syncAll(author, owner);

  expect(await getTitle(owner)).toBe('Still queued');
});

it("keeps another member's edit under Recovered", async () => {
  const backup = await backUpDatabase(server);
  await saveTitle(author, 'After the backup');
  await owner.sync();

  await backup.restore();
  await owner.sync();

  expect(await getTitle(owner)).toBe('Pump P-3 lockout');
  expect(await listRecoveredItems(owner.client)).toMatchObject([
    { reason: 'server_restored', isOwn: false, editedContent: { title: 'After the backup' } },
  ]);
});

it("takes another member's edit off Recovered when it is back", async () => {
  const backup = await backUpDatabase(server);
  await saveTitle(author, 'After the backup');
  await owner.sync();
  await backup.restore();

  await syncAll(owner, author);

  expect(await listRecoveredItems(owner.client)).toEqual([]);
});

it('logs a conflict between a returning edit and one made since', async () => {
  const backup = await backUpDatabase(server);
  await saveTitle(author, 'After the backup');
  await backup.restore();
  owner.dependencies.clock.advance(1000);
  await saveTitle(owner, 'After the restore');

  await syncAll(author, owner);

  const { openRevision } = await loadSopState(owner.client, sopId);
  expect(await listConflicts(owner.client, sopId, openRevision.id)).toMatchObject([
    { losingText: 'After the backup' },
  ]);
});

it('uploads again a photo that the backup lacks', async () => {
  const backup = await backUpDatabase(server);
  const photo = await addStepPhoto(author, sopId);
  await author.sync();

  await backup.restore();
  await syncAll(author, owner);

  expect(hasPhotoFile(owner, photo)).toBe(true);
});

it("uploads again a photo that was sent after the device's last pull", async () => {
  const backup = await backUpDatabase(server);
  const photo = await addStepPhoto(author, sopId);
  author.network.remainingExchangeCount = 0;
  await author.sync();
  author.network.remainingExchangeCount = Infinity;

  await backup.restore();
  await syncAll(author, owner);

  expect(hasPhotoFile(owner, photo)).toBe(true);
});

it('brings back an SOP that was purged after the backup', async () => {
  const backup = await backUpDatabase(server);
  await purgeOnServer(server, author, sopId);
  await author.sync();

  await backup.restore();
  await author.sync();

  expect(await listLibraryRows(author.client)).toMatchObject([{ sopId, status: 'draft' }]);
});

it('keeps the work of a member who joined after the backup', async () => {
  const backup = await backUpDatabase(server);
  const newcomer = await createMemberDevice(server, owner, 'Apprentice', ['author']);
  await saveDraftChanges(newcomer.client, sopId, { title: 'Still queued' });

  await backup.restore();
  await newcomer.sync();

  expect(await getSyncStatus(newcomer.client)).toMatchObject({
    failure: { reason: 'session_ended' },
    waitingChangeCount: 1,
  });
});
