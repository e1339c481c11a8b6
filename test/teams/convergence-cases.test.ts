import {
  addCategory,
  approveReview,
  deleteSop,
  getDraftContent,
  getDraftEditor,
  getSyncStatus,
  listConflicts,
  listRecoveredItems,
  loadSopState,
  renameCategory,
  saveDraftChanges,
  submitForReview,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { MS_PER_DAY } from '@sop/domain';
import { reviseSop } from '@sop/fakes';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { addStepPhoto, hasPhotoFile, takePhoto } from './support/photo-sops';
import { createMemberDevice, setRoles, syncAll } from './support/team-devices';
import { createTeamWithDraft, purgeOnServer } from './support/team-scenarios';

const server = await startTestServer();
afterAll(() => server.close());

let owner, author, sopId;
beforeEach(async () => {
  ({ owner, author, sopId } = await createTeamWithDraft(server));
});

async function saveChanges(device, changes) {
  await saveDraftChanges(device.client, sopId, changes);
  await device.sync();
}

async function listLosingTexts({ client }) {
  const { openRevision } = await loadSopState(client, sopId);
  return (await listConflicts(client, sopId, openRevision.id)).map(({ losingText }) => losingText);
}

/** Syncs on a network that fails after the first push or pull. */
async function syncOneExchange(device) {
  device.network.remainingExchangeCount = 1;
  await device.sync();
  device.network.remainingExchangeCount = Infinity;
}

it('logs an edit to a removed step that was made after the clock went back', async () => {
  const remover = await createMemberDevice(server, owner, 'Planner', ['author']);
  author.dependencies.clock.advance(MS_PER_DAY);
  await saveChanges(author, { 'steps.a.text': 'Seen by the remover' });
  await remover.sync();
  await saveDraftChanges(remover.client, sopId, { 'steps.a.removed': true });
  owner.dependencies.clock.advance(2 * MS_PER_DAY);
  await saveChanges(owner, { 'steps.a.text': 'Concurrent' });
  await author.sync();
  author.dependencies.clock.advance(-MS_PER_DAY);

  await saveChanges(author, { 'steps.a.sectionTitle': 'Never seen by the remover' });
  await remover.sync();

  expect(await listLosingTexts(remover)).toContain('Never seen by the remover');
});

it("keeps a category name that loses a conflict under its writer's Recovered", async () => {
  await setRoles(owner, author, ['owner']);
  const { id } = await addCategory(owner.client, 'Utilities');
  await syncAll(owner, author);
  await renameCategory(author.client, id, 'Boilers');
  owner.dependencies.clock.advance(1000);
  await renameCategory(owner.client, id, 'Steam');

  await syncAll(author, owner);

  expect(await listRecoveredItems(author.client)).toMatchObject([
    { editedSettings: { categories: [{ name: 'Boilers' }] } },
  ]);
});

it('downloads a photo that lost a conflict', async () => {
  const losingPhoto = await addStepPhoto(author, sopId);
  owner.dependencies.clock.advance(1000);
  await addStepPhoto(owner, sopId);

  await syncAll(owner, author);

  expect(hasPhotoFile(owner, losingPhoto)).toBe(true);
});

it('reports no restore for a value that lost a conflict before a pull from the start', async () => {
  const approver = await createMemberDevice(server, owner, 'Shift Supervisor', ['author']);
  await saveChanges(author, { title: 'Loses' });
  await approver.sync();
  await saveDraftChanges(approver.client, sopId, { scope: 'Rejected' });
  await setRoles(owner, approver, ['approver']);
  await syncOneExchange(approver);
  owner.dependencies.clock.advance(1000);
  await saveChanges(owner, { title: 'Wins' });

  await approver.sync();

  expect(await listRecoveredItems(approver.client)).toMatchObject([{ reason: 'role_missing' }]);
});

it('does not blank a field between the rejection of its edit and the next pull', async () => {
  await saveDraftChanges(author.client, sopId, { title: 'Rejected' });
  await setRoles(owner, author, ['approver']);

  await syncOneExchange(author);

  expect((await getDraftContent(author.client, sopId)).title).toBe('Rejected');
});

it('takes an accepted draft off the phone of a new reader who never got its answer', async () => {
  const target = await submitForReview(author.client, sopId);
  await syncAll(author, owner);
  await approveReview(owner.client, target);
  await syncAll(owner, author);
  await reviseSop(author.client, sopId, { title: 'Unapproved title' });
  author.network.isLosingResponses = true;
  await author.sync();
  author.network.isLosingResponses = false;

  await setRoles(owner, author, ['reader']);
  await author.sync();

  expect((await getDraftContent(author.client, sopId)).title).toBe('');
});

it('keeps the photo of a queued edit when its author becomes a reader', async () => {
  const photo = await addStepPhoto(author, sopId);

  await setRoles(owner, author, ['reader']);
  await author.sync();

  expect(hasPhotoFile(author, photo)).toBe(true);
});

it('uploads the photo of an accepted edit when its author gets their role back', async () => {
  const photo = await takePhoto(author, sopId);
  await saveChanges(owner, { 'steps.a.photo': photo });
  await setRoles(owner, author, ['reader']);
  await author.sync();

  await setRoles(owner, author, ['author']);
  await syncAll(author, owner);

  expect(hasPhotoFile(owner, photo)).toBe(true);
});

it('stops uploading a photo when its author loses the role', async () => {
  await takePhoto(author, sopId);

  await setRoles(owner, author, ['approver']);
  await author.sync();

  expect((await getSyncStatus(author.client)).waitingUploadCount).toBe(0);
});

it('does not hide a rejected text under Recovered behind one that is rejected later', async () => {
  for (const title of ['First rejected', 'Second rejected']) {
    await saveDraftChanges(author.client, sopId, { title });
    await setRoles(owner, author, ['approver']);
    await author.sync();
    await setRoles(owner, author, ['author']);
    await author.sync();
  }

  const items = await listRecoveredItems(author.client);

  expect(items.map((item) => item.editedContent.title).sort()).toEqual(['First rejected', 'Second rejected']);
});

it('keeps the photo of an unsaved edit when its SOP is purged', async () => {
  await purgeOnServer(server, owner, sopId);
  const photo = await takePhoto(author, sopId);
  const editor = await getDraftEditor(author.client, sopId);
  editor.edit((content) => ({ ...content, steps: [{ ...content.steps[0], photo }] }));

  await author.sync();

  expect(hasPhotoFile(author, photo)).toBe(true);
});

it('shows a queued edit again when its author gets their role back', async () => {
  await saveDraftChanges(author.client, sopId, { title: 'Still queued' });
  await setRoles(owner, author, ['reader']);
  await syncOneExchange(author);

  await setRoles(owner, author, ['author']);
  await syncOneExchange(author);

  expect((await getDraftContent(author.client, sopId)).title).toBe('Still queued');
});

it("keeps a purged SOP's tombstone when an event for it is rejected", async () => {
  await deleteSop(author.client, sopId);
  await purgeOnServer(server, owner, sopId);

  await author.sync();

  expect((await loadSopState(author.client, sopId)).isPurged).toBe(true);
});

it("takes a draft's tombstone off the phone of a new reader", async () => {
  await purgeOnServer(server, owner, sopId);
  await author.sync();

  await setRoles(owner, author, ['reader']);
  await author.sync();

  expect((await loadSopState(author.client, sopId)).isPurged).toBe(false);
});

it("stops uploading a purged SOP's photo", async () => {
  await addStepPhoto(author, sopId);
  await purgeOnServer(server, owner, sopId);

  await syncAll(author);

  expect(await getSyncStatus(author.client)).toMatchObject({ waitingUploadCount: 0, recoveredCount: 1 });
});
