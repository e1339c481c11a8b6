import { spawnSync } from 'node:child_process';
import { mkdtemp, readdir, rm, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getSyncStatus, listWaitingItems } from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { buildStep, createDraftSop } from '@sop/fakes';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { addStepPhoto, hasPhotoFile } from '../teams/support/photo-sops';
import { createMemberDevice, createOwnerDevice, syncAll } from '../teams/support/team-devices';

const mediaDirectory = await mkdtemp(join(tmpdir(), 'sop-volume-'));
const fillerPath = join(mediaDirectory, 'filler');
// Mounting needs root, and CAP_SYS_ADMIN in a container.
const isMounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=1m', 'tmpfs', mediaDirectory]).status === 0;
const server = await startTestServer({ environment: { MEDIA_DIRECTORY: mediaDirectory } });
afterAll(async () => {
  await server.close();
  if (isMounted) spawnSync('umount', [mediaDirectory], { stdio: 'inherit' });
  await rm(mediaDirectory, { recursive: true });
});

describe.runIf(isMounted)('with a full media volume', () => {
  let owner, author, earlierPhoto, photo;
  beforeEach(async () => {
    owner = await createOwnerDevice(server);
    author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
    const createSop = () => createDraftSop(author.client, { steps: [buildStep({ id: 'a' })] });
    earlierPhoto = await addStepPhoto(author, await createSop());
    await author.sync();
    const { bavail, bsize } = await statfs(mediaDirectory);
    await writeFile(fillerPath, Buffer.alloc(bavail * bsize));
    photo = await addStepPhoto(author, await createSop());
    await author.sync();
    return () => rm(fillerPath, { force: true });
  });

  it('tells the author why the photo waits, and takes the text', async () => {
    expect(await listWaitingItems(author.client)).toMatchObject([
      { kind: 'photoUpload', failureReason: 'storage_full' },
    ]);
  });

  it('leaves no partial file', async () => {
    expect(await readdir(join(mediaDirectory, '.staging'))).toEqual([]);
  });

  it('still serves a stored photo', async () => {
    await owner.sync();

    expect(hasPhotoFile(owner, earlierPhoto)).toBe(true);
  });

  it('takes the photo once there is space', async () => {
    await rm(fillerPath);

    await syncAll(author, owner);

    expect(hasPhotoFile(owner, photo)).toBe(true);
    expect((await getSyncStatus(author.client)).waitingUploadCount).toBe(0);
  });
});
