import {
  archiveSop,
  closeTeamBackup,
  getMediaPath,
  getRevisionView,
  getSyncStatus,
  getWorkspace,
  listRunRows,
  startRun,
  startSoloWorkspace,
  startTeamFromBackup,
} from '@sop/client';
import { startTestServer } from '@sop/dev-server/testing';
import { createDraftSop } from '@sop/fakes';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { exportToBytes, importBytes } from '../backup/support/devices';
import { createBackedUpTeam, listTitles } from './support/team-backup';
import { createDevice, createMemberDevice } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

let owner, sopId, photo, openCopy;
beforeEach(async () => {
  ({ owner, sopId, photo, openCopy } = await createBackedUpTeam(server));
});

describe("the copy of a team's backup", () => {
  it('opens with its drafts, runs and photos', async () => {
    const copy = await openCopy(await createDevice(server));

    expect(await listTitles(copy)).toEqual(['Approved', 'Draft']);
    expect(await listRunRows(copy, 9)).toMatchObject([{ memberName: 'Maintenance Tech' }]);
    expect(await copy.fileStore.readFile(getMediaPath(photo.mediaId))).not.toHaveLength(0);
  });

  it('opens read-only', async () => {
    const copy = await openCopy(await createDevice(server));

    const refusal = { reason: 'role_missing' };
    await expect(createDraftSop(copy)).rejects.toMatchObject(refusal);
    await expect(archiveSop(copy, sopId)).rejects.toMatchObject(refusal);
    await expect(startRun(copy, sopId)).rejects.toMatchObject(refusal);
  });

  it('opens read-only from a workspace file, beside the device-only workspace', async () => {
    const device = await createDevice(server);
    const soloClient = await startSoloWorkspace(device.session);

    expect(await importBytes(device, await exportToBytes(owner.client))).toMatchObject({
      isReadOnly: true,
      sopCount: 2,
    });
    expect(await listTitles(soloClient)).toEqual([]);
  });

  it('leaves no file on the device when it is closed', async () => {
    const device = await createDevice(server);
    await openCopy(device);

    await closeTeamBackup(device.session, device.session.store.getState().workspaces[0].storageId);

    expect(device.session.store.getState().workspaces).toEqual([]);
    expect([...device.dependencies.fileStore.files.keys()]).toEqual([]);
  });

  it('starts a new team with the same history', async () => {
    const founder = await createDevice(server);
    await founder.signIn('Plant Manager');

    await startTeamFromBackup(founder.session, await openCopy(founder), 'North Plant again');

    await founder.sync();
    const reader = await createMemberDevice(server, founder, 'Operator', ['reader']);
    expect(await getRevisionView(reader.client, sopId)).toMatchObject({
      authorName: 'Maintenance Tech',
      revision: { approval: { actor: { name: 'Plant Manager' }, isSelfApproval: false } },
    });
    expect(await listRunRows(reader.client, 9)).toMatchObject([{ memberName: 'Maintenance Tech' }]);
    expect(await getSyncStatus(founder.client)).toMatchObject({ failure: null, recoveredCount: 0 });
    expect((await getWorkspace(founder.client)).member.isReadOnly).toBeUndefined();
  });
});
