import {
  addCategory,
  addComment,
  approveReview,
  archiveSop,
  deleteSop,
  getRevisionView,
  getServerApi,
  getWorkspace,
  returnReview,
  saveDraftChanges,
  setFavourite,
  stopRun,
  submitForReview,
} from '@sop/client';
import type { TestServer } from '@sop/dev-server/testing';
import { MS_PER_DAY, TEAM_ENDPOINTS, TRASH_RETENTION_DAYS } from '@sop/domain';
import {
  acknowledgeApprovedRevision,
  buildSteps,
  createDraftSop,
  createSubmittedSop,
  reviewApprovedRevision,
  reviseSop,
  suspendApprovedRevision,
} from '@sop/fakes';
import { purgeExpiredSops } from '@sop/server';

import { createMemberDevice, createOwnerDevice, syncAll } from '../../teams/support/team-devices';
import {
  createLockoutDraft,
  recordHandedOverRun,
  setFirstStepPhoto,
  startRunWithProblem,
} from './sop-history';

async function submitAndSync({ owner, author }, sopId: string) {
  const target = await submitForReview(author.client, sopId, 'Ready.');
  await syncAll(author, owner);
  return target;
}

async function submitAndApprove(team, sopId: string) {
  await approveReview(team.owner.client, await submitAndSync(team, sopId));
  await syncAll(team.owner, team.author, team.reader);
  return sopId;
}

async function createLockoutHistory(team) {
  const { owner, author, reader } = team;
  const category = await addCategory(owner.client, 'Pumps');
  await syncAll(owner, author);
  const sopId = await submitAndApprove(team, await createLockoutDraft(author.client, category));
  await acknowledgeApprovedRevision(reader.client, sopId);
  await recordHandedOverRun(reader.client, sopId);
  await reviseSop(author.client, sopId, { scope: 'Every shift.' });
  await submitAndApprove(team, sopId);
  await reviewApprovedRevision(owner.client, sopId);
  await setFavourite(author.client, sopId, true);
  return sopId;
}

async function createSopOfEachStatus(team) {
  const { owner, author } = team;
  const createDraft = (title) =>
    createDraftSop(author.client, { title, steps: buildSteps('Stop the belt.') });
  await archiveSop(owner.client, await submitAndApprove(team, await createDraft('Archived')));
  await suspendApprovedRevision(owner.client, await submitAndApprove(team, await createDraft('Suspended')));
  await deleteSop(author.client, await createDraft('Deleted'));
  const target = await submitAndSync(team, await createDraft('Returned'));
  await addComment(owner.client, target, 'Which belt?');
  await returnReview(owner.client, target, 'Name the belt.');
}

async function createSharedDraft({ owner, author }, title: string) {
  const sopId = await createDraftSop(author.client, { title });
  await syncAll(author, owner);
  return sopId;
}

/** The server rejects the author's edit and photo, because it has purged the SOP meanwhile. */
async function createRecoveredEdit(server: TestServer, team) {
  const sopId = await createSharedDraft(team, 'Purged');
  await saveDraftChanges(team.author.client, sopId, { purpose: 'Written too late.' });
  await setFirstStepPhoto(team.author.client, sopId);
  await deleteSop(team.owner.client, sopId);
  await team.owner.sync();
  const durationMs = (TRASH_RETENTION_DAYS + 1) * MS_PER_DAY;
  server.clock.advanceTime(durationMs);
  for (const { dependencies } of Object.values(team)) dependencies.clock.advance(durationMs);
  await purgeExpiredSops(server.context);
  await syncAll(team.owner, team.author);
}

/** The server rejects the author's submission, because the owner's has taken its code meanwhile. */
async function createRecoveredSubmission({ owner, author }) {
  await syncAll(owner, author);
  await createSubmittedSop(owner.client, { title: 'In review' });
  await createSubmittedSop(author.client, { title: 'Code taken' });
  await syncAll(owner, author);
}

async function createConflictedDraft(team) {
  const sopId = await createSharedDraft(team, 'Draft');
  await saveDraftChanges(team.owner.client, sopId, { purpose: 'Written by the owner.' });
  await saveDraftChanges(team.author.client, sopId, { purpose: 'Written by the author.' });
  await syncAll(team.owner, team.author, team.reader);
  return sopId;
}

async function createUnsentChanges({ author, reader }, lockoutId: string, draftId: string) {
  await saveDraftChanges(author.client, draftId, { title: 'Draft with unsent changes' });
  await setFirstStepPhoto(author.client, draftId);
  await createSubmittedSop(author.client, { title: 'Unsent submission' });
  await startRunWithProblem(author.client, lockoutId, 'The guard is loose.');
  await acknowledgeApprovedRevision(reader.client, lockoutId);
  await startRunWithProblem(reader.client, lockoutId, 'The gauge is cracked.');
  await stopRun(reader.client, lockoutId, 'Shift ended.');
}

async function createShareLink({ session, client }, sopId: string) {
  return getServerApi(session).call(TEAM_ENDPOINTS.createShareLink, {
    params: { workspaceId: (await getWorkspace(client)).id, sopId },
    body: { revisionId: (await getRevisionView(client, sopId)).revision.id, lifetimeDays: 7 },
  });
}

/** Returns a team whose author and reader have unsent changes, and have not pulled the owner's last edit. */
export async function createTeamHistory(server: TestServer) {
  const owner = await createOwnerDevice(server);
  const author = await createMemberDevice(server, owner, 'Maintenance Tech', ['author']);
  const reader = await createMemberDevice(server, owner, 'Line Operator', ['reader']);
  const team = { owner, author, reader };
  const lockoutId = await createLockoutHistory(team);
  await createRecoveredEdit(server, team);
  await createSopOfEachStatus(team);
  await createRecoveredSubmission(team);
  const draftId = await createConflictedDraft(team);

  await createUnsentChanges(team, lockoutId, draftId);
  await saveDraftChanges(owner.client, draftId, { scope: 'Not pulled by the author yet.' });
  await owner.sync();
  return { ...team, shareLinkPath: (await createShareLink(owner, lockoutId)).path };
}
