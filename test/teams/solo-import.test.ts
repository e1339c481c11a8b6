import {
  approveReview,
  convertToTeam,
  deleteSop,
  getMediaPath,
  getRevisionView,
  getSyncStatus,
  getWorkspace,
  listLibraryRows,
  listRunRows,
  purgeExpiredSops,
  refreshAccount,
  setDisplayName,
  startRun,
  startSoloWorkspace,
  stopRun,
  storePhoto,
  submitForReview,
  updateDraft,
} from '@sop/client';
import { buildJpeg, startTestServer } from '@sop/dev-server/testing';
import { MS_PER_DAY } from '@sop/domain';
import { buildStep, createDraftSop } from '@sop/fakes';
import { afterAll, afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createDevice, createMemberDevice } from './support/team-devices';

const server = await startTestServer();
afterAll(() => server.close());

let owner, soloClient, sopId, photo;
beforeEach(async () => {
  owner = await createDevice(server);
  soloClient = await startSoloWorkspace(owner.session);
  await setDisplayName(soloClient, 'Solo Tech');
  sopId = await createDraftSop(soloClient);
  photo = await storePhoto(soloClient, sopId, {
    bytes: new Uint8Array(await buildJpeg()),
    width: 3,
    height: 2,
  });
  await updateDraft(soloClient, sopId, (content) => ({ ...content, steps: [buildStep({ photo })] }));
  await approveReview(soloClient, await submitForReview(soloClient, sopId));
  await owner.signIn('Plant Manager');
});

async function convertAndInviteReader() {
  await convertToTeam(owner.session, soloClient, 'North Plant');
  await owner.sync();
  return createMemberDevice(server, owner, 'Operator', ['reader']);
}

/** Runs `onImport` in place of the import request. */
function interceptImport(onImport) {
  const realFetch = globalThis.fetch;
  vi.spyOn(globalThis, 'fetch').mockImplementation((url, request) => {
    const sendRequest = () => realFetch(url, request);
    return String(url).endsWith('/import') ? onImport(sendRequest) : sendRequest();
  });
}
afterEach(() => vi.restoreAllMocks());

it('keeps a self-approval marked, under the name that signed it', async () => {
  const reader = await convertAndInviteReader();

  expect((await getRevisionView(reader.client, sopId)).revision.approval).toMatchObject({
    isSelfApproval: true,
    actor: { name: 'Solo Tech' },
  });
});

it('brings the photos and the runs', async () => {
  await startRun(soloClient, sopId);
  await stopRun(soloClient, sopId, 'End of shift');

  const reader = await convertAndInviteReader();

  expect(await listRunRows(reader.client, 9)).toHaveLength(1);
  expect(await reader.client.fileStore.readFile(getMediaPath(photo.mediaId))).not.toHaveLength(0);
});

it('imports a workspace that has a purged SOP, and leaves nothing queued or recovered', async () => {
  await deleteSop(soloClient, await createDraftSop(soloClient));
  owner.dependencies.clock.advance(30 * MS_PER_DAY);
  await purgeExpiredSops(soloClient);

  await convertAndInviteReader();

  expect(await getSyncStatus(owner.client)).toMatchObject({
    failure: null,
    waitingChangeCount: 0,
    recoveredCount: 0,
  });
});

it('stays a solo workspace, and no team is listed, when the import fails', async () => {
  interceptImport(() => Promise.reject(new TypeError('Network request failed')));

  await expect(convertToTeam(owner.session, soloClient, 'North Plant')).rejects.toMatchObject({
    reason: 'unreachable',
  });

  expect((await refreshAccount(owner.session)).memberships).toEqual([]);
  expect((await getWorkspace(soloClient)).mode).toBe('solo');
});

it("sends later work too when the import's answer is lost", async () => {
  interceptImport((sendRequest) =>
    sendRequest().then(() => Promise.reject(new TypeError('Network request failed'))),
  );
  await expect(convertToTeam(owner.session, soloClient, 'North Plant')).rejects.toMatchObject({
    reason: 'unreachable',
  });
  await createDraftSop(soloClient, { title: 'Written afterwards' });

  await refreshAccount(owner.session);
  await owner.sync();

  const author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  expect(await listLibraryRows(author.client, { searchText: 'afterwards' })).toHaveLength(1);
});

it('stores nothing when one SOP of the import is invalid', async () => {
  await createDraftSop(soloClient);
  await soloClient.database.updateTable('submissionContents').set({ contentJson: '{}' }).execute();

  await expect(convertToTeam(owner.session, soloClient, 'North Plant')).rejects.toMatchObject({
    reason: 'import_invalid',
  });

  const { id } = await getWorkspace(soloClient);
  expect(
    await server.database.selectFrom('sops').select('id').where('workspaceId', '=', id).execute(),
  ).toEqual([]);
});
