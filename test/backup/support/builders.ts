import {
  acknowledgeRevision,
  addCategory,
  addComment,
  approveReview,
  archiveSop,
  deleteSop,
  loadSopState,
  purgeExpiredSops,
  renameWorkspace,
  reportProblem,
  saveTypedAnswer,
  setFavourite,
  startRun,
  stopRun,
  submitForReview,
} from '@sop/client';
import { MS_PER_DAY, TRASH_RETENTION_DAYS } from '@sop/domain';
import {
  createApprovedSop,
  createDraftSop,
  recordVoiceNote,
  reviseSop,
  type FakeMicrosoft,
} from '@sop/fakes';

import { createRestoredDevice, createSoloDevice, createSopWithPhoto, type BackupDevice } from './devices';

export async function purgeSop({ client, dependencies }: BackupDevice, sopId: string) {
  await deleteSop(client, sopId);
  dependencies.clock.advance(TRASH_RETENTION_DAYS * MS_PER_DAY);
  await purgeExpiredSops(client);
}

/** Gives the device some of everything that a backup holds. */
export async function fillWorkspace(device: BackupDevice) {
  const { client } = device;
  await purgeSop(device, await createDraftSop(client));
  await renameWorkspace(client, 'North Plant');
  await addCategory(client, 'Boilers');
  await archiveSop(client, await createApprovedSop(client));
  await deleteSop(client, await createDraftSop(client));

  const { sopId } = await createSopWithPhoto(client);
  const target = await submitForReview(client, sopId);
  await addComment(client, target, 'Check the tag.');
  await approveReview(client, target);
  await acknowledgeRevision(client, sopId, (await loadSopState(client, sopId)).approvedRevision.id);
  await startRun(client, sopId);
  const jpeg = { bytes: new TextEncoder().encode('photo of the leak'), width: 4, height: 3 };
  await reportProblem(client, sopId, { stepId: null, note: 'The seal leaks.', jpeg });
  await stopRun(client, sopId, 'Shift ended.');
  await reviseSop(client, sopId, { title: 'Pumpe Nº 3 – „Ölwechsel“ 🔧' });
  await setFavourite(client, sopId, true);
  await saveTypedAnswer(client, sopId, 'steps', 'Close the valve.');
  await recordVoiceNote(
    client,
    sopId,
    { answerKey: 'steps' },
    { speech: 'Lock it.', liveTranscript: 'Lock it.' },
  );
}

/** Two synced devices of one workspace, with the SOP that `createSop` made. */
export async function createDevicePair(microsoft: FakeMicrosoft, createSop = createDraftSop) {
  const phone = await createSoloDevice(microsoft);
  const sopId = await createSop(phone.client);
  await phone.sync();
  return { phone, tablet: await createRestoredDevice(microsoft), sopId };
}
