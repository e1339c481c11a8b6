import {
  approveReview,
  enableBackup,
  getWorkspace,
  listLibraryRows,
  openTeamBackup,
  type Client,
  startRun,
  stopRun,
  submitForReview,
  syncBackup,
  syncBackupNow,
} from '@sop/client';
import type { TestServer } from '@sop/dev-server/testing';
import {
  acknowledgeApprovedRevision,
  connectFakeOneDrive,
  createDraftSop,
  createFakeMicrosoft,
} from '@sop/fakes';

import { editDraft } from '../../backup/support/devices';
import { addStepPhoto } from './photo-sops';
import { syncAll } from './team-devices';
import { createTeamWithDraft } from './team-scenarios';

export async function listTitles(client: Client) {
  return (await listLibraryRows(client, { sort: 'title' })).map(({ title }) => title);
}

/** Returns a team that its owner has backed up, with a draft and an approved SOP that has a photo, a signature and a run. */
export async function createBackedUpTeam(server: TestServer) {
  const { owner, author, sopId } = await createTeamWithDraft(server);
  await editDraft(author.client, sopId, { title: 'Approved' });
  const photo = await addStepPhoto(author, sopId);
  const target = await submitForReview(author.client, sopId);
  await syncAll(author, owner);
  await approveReview(owner.client, target);
  await syncAll(owner, author);
  await acknowledgeApprovedRevision(author.client, sopId);
  await startRun(author.client, sopId);
  await stopRun(author.client, sopId, 'Shift ended.');
  await createDraftSop(author.client, { title: 'Draft' });
  await author.sync();

  const microsoft = createFakeMicrosoft();
  const { storage } = await connectFakeOneDrive(microsoft);
  const workspaceId = (await getWorkspace(owner.client)).id;
  const syncOwnerNow = () => syncBackupNow(owner.session, owner.client, storage);
  await enableBackup(owner.client);
  await syncOwnerNow();

  async function openCopy({ session }) {
    const client = await openTeamBackup(session, storage, workspaceId);
    await syncBackup(client, storage);
    return client;
  }
  return {
    owner,
    author,
    workspaceId,
    sopId,
    photo,
    drive: microsoft.getDrive(),
    storage,
    syncOwnerNow,
    openCopy,
  };
}
