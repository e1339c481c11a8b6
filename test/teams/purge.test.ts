import { readdir } from 'node:fs/promises';

import {
  countSops,
  deleteSop,
  listRecoveredItems,
  restoreSop,
  saveDraftChanges,
  storePhoto,
  updateDraft,
} from '@sop/client';
import { buildJpeg, startTestServer } from '@sop/dev-server/testing';
import { MS_PER_DAY } from '@sop/domain';
import { buildStep, createDraftSop } from '@sop/fakes';
import { purgeExpiredSops } from '@sop/server';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { createMemberDevice, createOwnerDevice, syncAll } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

let owner, author, sopId, photo;
beforeEach(async () => {
  owner = await createOwnerDevice(server);
  author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  sopId = await createDraftSop(owner.client);
  photo = await storePhoto(owner.client, sopId, {
    bytes: new Uint8Array(await buildJpeg()),
    width: 3,
    height: 2,
  });
  await updateDraft(owner.client, sopId, (content) => ({ ...content, steps: [buildStep({ photo })] }));
  await syncAll(owner, author);
  await deleteSop(owner.client, sopId);
  await owner.sync();
});

async function purgeAfterDays(dayCount) {
  server.clock.advanceTime(dayCount * MS_PER_DAY);
  await purgeExpiredSops(server.context);
  await syncAll(owner, author);
}

it("counts the 30 days by the server's clock", async () => {
  owner.dependencies.clock.advance(400 * MS_PER_DAY);

  await purgeAfterDays(29);

  expect((await countSops(owner.client)).trash).toBe(1);
});

it('erases the SOP from every phone', async () => {
  await purgeAfterDays(30);

  expect(await countSops(author.client)).toEqual({ library: 0, archive: 0, trash: 0 });
});

it('deletes the photo from the server and the phones', async () => {
  await purgeAfterDays(30);

  expect((await readdir(server.context.config.mediaDirectory, { recursive: true })).join()).not.toContain(
    photo.mediaId,
  );
  expect(author.dependencies.fileStore.files.size).toBe(0);
});

it('does not purge an SOP that was restored', async () => {
  await restoreSop(owner.client, sopId);
  await owner.sync();

  await purgeAfterDays(30);

  expect((await countSops(author.client)).library).toBe(1);
});

it("keeps an old phone's edit under Recovered, and the SOP stays purged", async () => {
  await saveDraftChanges(author.client, sopId, { scope: 'Edited offline' });

  await purgeAfterDays(30);

  expect(await listRecoveredItems(author.client)).toMatchObject([
    { reason: 'sop_purged', editedContent: { scope: 'Edited offline' } },
  ]);
  expect((await countSops(owner.client)).library).toBe(0);
});
