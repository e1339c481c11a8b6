import { existsSync } from 'node:fs';
import { readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  addMember,
  buildJpeg,
  createTeam,
  insertSopEvents,
  startTestServer,
  TEST_SOP_ID,
  uploadMedia,
} from '@sop/dev-server/testing';
import { getMediaUrlPath, MAX_MEDIA_BYTE_COUNT, MAX_PHOTO_EDGE_PX, MS_PER_DAY } from '@sop/domain';
import sharp from 'sharp';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { deletePurgedMedia } from './media-cleanup';
import { deleteStaleStagedFiles, getMediaFilePath } from './media-files';

// Every function keeps its real behaviour until a test makes one call fail.
vi.mock('node:fs/promises', { spy: true });

const server = await startTestServer();
afterAll(() => server.close());

const { mediaDirectory } = server.context.config;
const stagingDirectory = join(mediaDirectory, '.staging');
const jpeg = await buildJpeg();
const user = await server.signIn();

function getKey({ workspaceId }) {
  return { workspaceId, sopId: TEST_SOP_ID, mediaId: 'photo' };
}

function uploadPhoto(member, body = jpeg) {
  return uploadMedia(server, member, 'photo', body);
}

function downloadPhoto(member) {
  return server.app.inject({ url: getMediaUrlPath(getKey(member)), headers: member.headers });
}

async function createTeamWithPhoto() {
  const owner = await createTeam(user);
  await insertSopEvents(server, owner.workspaceId, []);
  await uploadPhoto(owner);
  return owner;
}

async function getSopVersion({ workspaceId }) {
  const query = server.database.selectFrom('sops').select('version').where('workspaceId', '=', workspaceId);
  return (await query.executeTakeFirstOrThrow()).version;
}

function markSopPurged({ workspaceId }) {
  return server.database
    .updateTable('sops')
    .set({ isPurged: true })
    .where('workspaceId', '=', workspaceId)
    .execute();
}

describe('upload', () => {
  it('accepts a photo before its SOP exists, while the team awaits its import', async () => {
    const owner = await createTeam(user, { isAwaitingImport: true });

    await uploadPhoto(owner);

    expect((await downloadPhoto(owner)).rawPayload).toEqual(jpeg);
  });

  it('accepts a photo at the size limit', async () => {
    const response = await uploadPhoto(await createTeam(user), await buildJpeg(MAX_PHOTO_EDGE_PX, 8));

    expect(response.statusCode).toBe(200);
  });

  it.each([
    ['an empty body', async () => Buffer.alloc(0)],
    ['a PNG', () => sharp(jpeg).png().toBuffer()],
    ['a JPEG signature alone', async () => jpeg.subarray(0, 3)],
    ['a JPEG without its last rows', async () => (await buildJpeg(64, 1024)).subarray(0, -200)],
    ['a JPEG that is too tall', () => buildJpeg(8, MAX_PHOTO_EDGE_PX + 1)],
  ])('rejects %s', async (_description, createBody) => {
    const response = await uploadPhoto(await createTeam(user), await createBody());

    expect(response.json().reason).toBe('media_invalid');
  });

  it('rejects a body over the byte limit', async () => {
    const response = await uploadPhoto(await createTeam(user), Buffer.alloc(MAX_MEDIA_BYTE_COUNT + 1));

    expect(response.json().reason).toBe('too_large');
  });

  it.each(['..%2F..%2Fphoto', 'photo%00'])('rejects the media id %s', async (mediaId) => {
    const response = await uploadMedia(server, await createTeam(user), mediaId, jpeg);

    expect(response.json().reason).toBe('request_invalid');
  });

  it('rejects a workspace id with a NUL character', async () => {
    const response = await uploadPhoto({ ...user, workspaceId: 'team%00' });

    expect(response.json().reason).toBe('request_invalid');
  });

  it.each(['reader', 'approver'])('rejects a member who is only %s', async (role) => {
    const member = await addMember(await createTeam(user), await server.signIn(), [role]);

    expect((await uploadPhoto(member)).json().reason).toBe('role_missing');
  });

  it('rejects a photo of a purged SOP', async () => {
    const owner = await createTeamWithPhoto();

    await markSopPurged(owner);

    expect((await uploadPhoto(owner)).json().reason).toBe('not_found');
  });

  it("advances the SOP's version for a new photo, and not for a repeat", async () => {
    const owner = await createTeamWithPhoto();

    expect((await uploadPhoto(owner)).statusCode).toBe(200);

    expect(await getSopVersion(owner)).toBe(1);
  });

  it('keeps the first of two different photos that arrive at once', async () => {
    const owner = await createTeam(user);
    const bodies = [jpeg, await buildJpeg()];

    const responses = await Promise.all(bodies.map((body) => uploadPhoto(owner, body)));

    const reasons = responses.map((response) => response.json().reason);
    expect(reasons.toSorted()).toEqual(['media_conflict', undefined]);
    expect((await downloadPhoto(owner)).rawPayload).toEqual(bodies[reasons.indexOf(undefined)]);
  });

  it('rewrites a missing file', async () => {
    const owner = await createTeamWithPhoto();
    await rm(getMediaFilePath(mediaDirectory, getKey(owner)));

    await uploadPhoto(owner);

    expect((await downloadPhoto(owner)).rawPayload).toEqual(jpeg);
  });

  it('answers storage_full and keeps nothing when the disk fills during the write', async () => {
    const owner = await createTeam(user);
    vi.mocked(writeFile).mockImplementationOnce(async (path) => {
      await writeFile(path, jpeg.subarray(0, 100));
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });

    expect((await uploadPhoto(owner)).json().reason).toBe('storage_full');
    expect(await readdir(stagingDirectory)).toEqual([]);
    expect((await downloadPhoto(owner)).statusCode).toBe(404);
  });
});

describe('download', () => {
  it.each([
    ['author', 200],
    ['approver', 200],
    ['reader', 404],
  ])("answers a %s's request for a draft's photo with %i", async (role, expectedStatus) => {
    const member = await addMember(await createTeamWithPhoto(), await server.signIn(), [role]);

    expect((await downloadPhoto(member)).statusCode).toBe(expectedStatus);
  });

  it('gives a reader an approved photo', async () => {
    const reader = await addMember(await createTeamWithPhoto(), await server.signIn(), ['reader']);

    await server.database
      .updateTable('media')
      .set({ isApproved: true })
      .where('workspaceId', '=', reader.workspaceId)
      .execute();

    expect((await downloadPhoto(reader)).rawPayload).toEqual(jpeg);
  });

  it("refuses another team's member", async () => {
    const { workspaceId } = await createTeamWithPhoto();
    const stranger = await createTeam(await server.signIn());

    expect((await downloadPhoto({ ...stranger, workspaceId })).json().reason).toBe('workspace_unknown');
  });

  it('answers not_found when the file is missing', async () => {
    const owner = await createTeamWithPhoto();

    await rm(getMediaFilePath(mediaDirectory, getKey(owner)));

    expect((await downloadPhoto(owner)).json().reason).toBe('not_found');
  });
});

describe('clean-up', () => {
  it('deletes the photos of purged SOPs only', async () => {
    const owners = [await createTeamWithPhoto(), await createTeamWithPhoto()];
    await markSopPurged(owners[0]);

    await deletePurgedMedia(server.context);

    expect(owners.map((owner) => existsSync(getMediaFilePath(mediaDirectory, getKey(owner))))).toEqual([
      false,
      true,
    ]);
  });

  it('deletes staged files that are older than the cutoff', async () => {
    await createTeamWithPhoto();
    await writeFile(join(stagingDirectory, 'old'), '');
    await utimes(join(stagingDirectory, 'old'), 0, 0);
    await writeFile(join(stagingDirectory, 'new'), '');

    await deleteStaleStagedFiles(mediaDirectory, Date.now() - MS_PER_DAY);

    expect(await readdir(stagingDirectory)).toEqual(['new']);
  });
});
