import {
  approveReview,
  findMediaState,
  getMediaPath,
  getSyncStatus,
  listWaitingItems,
  storePhoto,
  submitForReview,
  updateDraft,
} from '@sop/client';
import { buildJpeg, startTestServer } from '@sop/dev-server/testing';
import { buildStep, createDraftSop } from '@sop/fakes';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { createMemberDevice, createOwnerDevice, syncAll } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

let owner, author, reader, sopId, photo, bytes;
beforeEach(async () => {
  owner = await createOwnerDevice(server);
  author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  reader = await createMemberDevice(server, owner, 'Operator', ['reader']);
  sopId = await createDraftSop(author.client);
  bytes = new Uint8Array(await buildJpeg());
  photo = await storePhoto(author.client, sopId, { bytes, width: 3, height: 2 });
  await updateDraft(author.client, sopId, (content) => ({ ...content, steps: [buildStep({ photo })] }));
});

/** Makes the upload fail while the changes go through. */
function damagePhotoFile() {
  return author.client.fileStore.writeFile(getMediaPath(photo.mediaId), Uint8Array.of(1, 2, 3));
}

it("downloads an approved revision's photo to a reader ahead of time", async () => {
  const target = await submitForReview(author.client, sopId);
  await syncAll(author, owner);
  await approveReview(owner.client, target);

  await syncAll(owner, reader);

  expect(await reader.client.fileStore.readFile(getMediaPath(photo.mediaId))).toEqual(bytes);
});

it('marks an upload as failed while offline', async () => {
  author.network.isOnline = false;

  await author.sync();

  expect(await findMediaState(author.client, photo.mediaId)).toBe('failed');
});

it('uploads the photo at the next try', async () => {
  author.network.isOnline = false;
  await author.sync();
  author.network.isOnline = true;

  await author.sync();

  expect(await findMediaState(author.client, photo.mediaId)).toBe('uploaded');
});

it('sends the changes although an upload fails, and says why it does', async () => {
  await damagePhotoFile();

  await author.sync();

  expect((await getSyncStatus(author.client)).waitingChangeCount).toBe(0);
  expect(await listWaitingItems(author.client)).toMatchObject([
    { kind: 'photoUpload', failureReason: 'media_invalid' },
  ]);
});

it('refuses an approval until the photo has arrived', async () => {
  await damagePhotoFile();
  const target = await submitForReview(author.client, sopId);

  await syncAll(author, owner);

  await expect(approveReview(owner.client, target)).rejects.toMatchObject({ reason: 'media_missing' });
});

it("does not keep a download whose hash is not the content's", async () => {
  await author.client.fileStore.writeFile(getMediaPath(photo.mediaId), await buildJpeg());

  await syncAll(author, owner);

  expect(await findMediaState(owner.client, photo.mediaId)).toBe('remote');
});
