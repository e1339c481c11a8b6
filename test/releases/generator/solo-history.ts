import {
  addCategory,
  addComment,
  approveReview,
  archiveSop,
  deleteSop,
  discardRevision,
  listOpenProblems,
  loadSopState,
  renameWorkspace,
  resolveProblem,
  returnReview,
  saveTypedAnswer,
  setFavourite,
  setPreference,
  submitForReview,
} from '@sop/client';
import {
  acknowledgeApprovedRevision,
  approveNextRevision,
  buildSteps,
  createApprovedSop,
  createDraftSop,
  createSubmittedSop,
  recordVoiceNote,
  reviewApprovedRevision,
  reviseSop,
  suspendApprovedRevision,
  type FakeMicrosoft,
} from '@sop/fakes';

import { purgeSop } from '../../backup/support/builders';
import { createRestoredDevice, createSoloDevice, editDraft, syncAll } from '../../backup/support/devices';
import { createLockoutDraft, recordHandedOverRun, startRunWithProblem } from './sop-history';

async function createLockoutHistory({ client }) {
  const sopId = await createLockoutDraft(client, await addCategory(client, 'Pumps'));
  const target = await submitForReview(client, sopId);
  await addComment(client, target, 'Check the tag.', 'lock');
  await approveReview(client, target);
  await acknowledgeApprovedRevision(client, sopId);
  await recordHandedOverRun(client, sopId);
  await resolveProblem(client, (await listOpenProblems(client, sopId, 1))[0], 'New seal.');
  await approveNextRevision(client, sopId, { scope: 'Every shift.' });
  await acknowledgeApprovedRevision(client, sopId);
  await reviewApprovedRevision(client, sopId);
  await reviseSop(client, sopId, { title: 'Pump P-3 lockout, third revision' });
  await setFavourite(client, sopId, true);
  await startRunWithProblem(client, sopId, 'The guard is loose.');
}

async function createSopOfEachStatus({ client }) {
  const steps = buildSteps('Stop the belt.');
  await archiveSop(client, await createApprovedSop(client, { title: 'Archived', steps }));
  await deleteSop(client, await createDraftSop(client, { title: 'Deleted' }));
  await createSubmittedSop(client, { title: 'In review', documentType: 'inspection', steps });
  await returnReview(client, await createSubmittedSop(client, { title: 'Returned' }), 'Name the valve.');

  const suspendedId = await createApprovedSop(client, { title: 'Suspended' });
  await reviseSop(client, suspendedId, { purpose: 'Discarded.' });
  await discardRevision(client, suspendedId, (await loadSopState(client, suspendedId)).openRevision.id);
  await suspendApprovedRevision(client, suspendedId);
}

async function createInterviewDraft({ client }) {
  const sopId = await createDraftSop(client, { title: 'Dictated', documentType: 'maintenance' });
  await saveTypedAnswer(client, sopId, 'steps', 'Close the valve.');
  const speech = 'Lock it.';
  await recordVoiceNote(client, sopId, { answerKey: 'steps' }, { speech, liveTranscript: speech });
  return sopId;
}

/** Returns a solo device with some of everything, whose backup in `microsoft` is up to date. */
export async function createSoloHistory(microsoft: FakeMicrosoft) {
  const phone = await createSoloDevice(microsoft);
  await purgeSop(phone, await createDraftSop(phone.client, { title: 'Purged', code: 'OLD-001' }));
  await renameWorkspace(phone.client, 'Home Plant');
  await setPreference(phone.client, 'librarySort', 'code');
  await createLockoutHistory(phone);
  await createSopOfEachStatus(phone);
  const draftId = await createInterviewDraft(phone);
  await syncAll(phone);

  const tablet = await createRestoredDevice(microsoft);
  await editDraft(tablet.client, draftId, { purpose: 'Written on the tablet.' });
  phone.dependencies.clock.advance(1000);
  await editDraft(phone.client, draftId, { purpose: 'Written on the phone.' });
  await syncAll(tablet, phone);
  return phone;
}
