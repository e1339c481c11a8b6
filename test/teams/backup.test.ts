import {
  approveReview,
  archiveSop,
  enableBackup,
  listBackups,
  loadSopState,
  overwriteBackup,
  syncBackup,
  unarchiveSop,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { createDraftSop, createSubmittedSop, storeDriveFile } from '@sop/fakes';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { exportToBytes } from '../backup/support/devices';
import { backUpDatabase } from './support/database-backup';
import { createBackedUpTeam, listTitles } from './support/team-backup';
import { createDevice, syncAll } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

let owner, author, workspaceId, sopId, photo, drive, storage, syncOwnerNow, openCopy;
beforeEach(async () => {
  ({ owner, author, workspaceId, sopId, photo, drive, storage, syncOwnerNow, openCopy } =
    await createBackedUpTeam(server));
});

describe("a team's backup", () => {
  it("is stored under the team's id, with its media", async () => {
    expect([...drive.files.keys()]).toEqual([
      `workspaces/${workspaceId}/media/${photo.mediaId}.jpg`,
      `workspaces/${workspaceId}/backup.zip`,
    ]);
    expect(await listBackups(storage)).toEqual({
      hasSoloBackup: false,
      teams: [{ workspaceId, name: 'North Plant' }],
    });
  });

  it('is refused to a member who is not an owner', async () => {
    await expect(enableBackup(author.client)).rejects.toMatchObject({ reason: 'role_missing' });
    await expect(exportToBytes(author.client)).rejects.toMatchObject({ reason: 'role_missing' });
  });

  it('is not uploaded again while the team is unchanged', async () => {
    drive.uploadedPaths = [];

    await syncOwnerNow();

    expect(drive.uploadedPaths).toEqual([]);
  });

  it('is never merged into the team', async () => {
    const secondPhone = await createDevice(server);
    await secondPhone.signIn('Plant Manager', owner.email);
    await secondPhone.sync();
    await enableBackup(secondPhone.client);
    await createDraftSop(secondPhone.client, { title: 'Only in the backup' });
    await syncBackup(secondPhone.client, storage);

    await syncOwnerNow();

    expect(await listTitles(owner.client)).toEqual(['Approved', 'Draft']);
  });

  it('is not replaced by a phone that has not pulled the team yet', async () => {
    const secondPhone = await createDevice(server);
    await secondPhone.signIn('Plant Manager', owner.email);
    await enableBackup(secondPhone.client);

    expect(await syncBackup(secondPhone.client, storage)).toMatchObject({ reason: 'team_not_synced' });
  });

  it("is not replaced by a phone that lacks the team's latest events", async () => {
    const secondPhone = await createDevice(server);
    await secondPhone.signIn('Plant Manager', owner.email);
    await secondPhone.sync();
    await enableBackup(secondPhone.client);
    server.clock.advanceTime(1000);
    await archiveSop(owner.client, sopId);
    await syncOwnerNow();

    expect(await syncBackup(secondPhone.client, storage)).toMatchObject({ reason: 'team_not_synced' });
  });

  it('is not replaced without consent when it is corrupt', async () => {
    storeDriveFile(drive, `workspaces/${workspaceId}/backup.zip`, new Uint8Array(100));
    await createDraftSop(owner.client);

    expect(await syncOwnerNow()).toMatchObject({ errorReason: 'corrupt', canOverwrite: true });
  });

  describe('after a restore of the server that lost work', () => {
    beforeEach(async () => {
      const databaseBackup = await backUpDatabase(server);
      await createDraftSop(author.client, { title: 'Lost' });
      await author.sync();
      await syncOwnerNow();
      await databaseBackup.restore();
      owner.dependencies.clock.advance(1000);
    });

    it('is not replaced without consent', async () => {
      expect(await syncOwnerNow()).toMatchObject({ errorReason: 'team_restored', canOverwrite: true });
      expect(await listTitles(await openCopy(await createDevice(server)))).toContain('Lost');
    });

    it('goes on once the work has returned', async () => {
      await syncAll(owner, author);

      expect(await syncOwnerNow()).toMatchObject({ errorReason: null });
    });

    it('goes on after consent', async () => {
      await syncOwnerNow();
      await overwriteBackup(owner.client, storage);

      expect(await syncOwnerNow()).toMatchObject({ errorReason: null });
    });
  });

  it('leaves out an approval that the server has not accepted', async () => {
    const target = await createSubmittedSop(author.client);
    await syncAll(author, owner);
    await approveReview(owner.client, target);
    await syncBackup(owner.client, storage);

    const copy = await openCopy(await createDevice(server));

    expect((await loadSopState(copy, target.sopId)).approvedRevision).toBeNull();
  });

  it('keeps an SOP archived until the server accepts its return to use', async () => {
    await archiveSop(owner.client, sopId);
    await owner.sync();
    await unarchiveSop(owner.client, sopId);
    await syncBackup(owner.client, storage);

    const copy = await openCopy(await createDevice(server));

    expect((await loadSopState(copy, sopId)).archival).not.toBeNull();
  });
});
