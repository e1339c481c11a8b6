import { ANSWER_KEYS, listFieldConflicts, selectWinningFields, type FieldMap } from '@sop/domain';

import { enqueueJobs } from '../jobs/job-queue';
import { findInterview, listDraftableAnswers } from '../voice/interview';
import { computeConflictId } from './conflict-events';
import type { BackupSop } from './format';
import { getLocalPath, listRecordings, registerPendingFiles } from './media-files';
import type { MergeContext } from './merge-sops';
import { parsePersonalData, type PersonalData } from './personal-data';
import { storePersonalFields, writePersonalData } from './personal-store';

/** A typed answer that loses to another device's is offered in the interview, like a late transcript. */
function offerLosingAnswers(sopId: string, fields: FieldMap, incoming: FieldMap): PersonalData['offers'] {
  const offers: PersonalData['offers'] = {};
  for (const conflict of listFieldConflicts(fields, incoming)) {
    const answerKey = ANSWER_KEYS.find((key) => conflict.path === `answers.${key}`);
    if (!answerKey) continue;
    const getText = (fieldMap: FieldMap): string =>
      parsePersonalData(fieldMap).answers[answerKey]?.typedText ?? '';
    const text = getText({ [conflict.path]: conflict.losingField });
    const id = computeConflictId(sopId, conflict);
    const isOffered = [fields, incoming].some((fieldMap) => `offers.${id}` in fieldMap);
    if (text !== '' && getText(fields) !== getText(incoming) && !isOffered)
      offers[id] = { answerKey, fieldPath: null, voiceCaptureId: null, text, replacedText: '' };
  }
  return offers;
}

/** Merges an SOP's favourite mark, interview and voice captures. */
export async function mergePersonalFields(
  { client, workspace, obsoletePaths }: MergeContext,
  local: BackupSop | undefined,
  { sopId, personalFields: incoming }: BackupSop,
): Promise<void> {
  if (Object.keys(incoming).length === 0) return;
  const fields = local?.personalFields ?? {};
  const winningFields = selectWinningFields(fields, incoming);
  const changes = parsePersonalData(winningFields);
  const offers = { ...changes.offers, ...offerLosingAnswers(sopId, fields, incoming) };
  await writePersonalData(client, sopId, { ...changes, offers });
  await storePersonalFields(client, sopId, { ...fields, ...winningFields });
  // A winning field can hold the value that its row has already, and then no trigger reports the change.
  await client.database.deleteFrom('backupEntries').where('sopId', '=', sopId).execute();

  const recordings = listRecordings(sopId, parsePersonalData(fields));
  obsoletePaths.push(...recordings.filter(({ id }) => changes.captures[id] === null).map(getLocalPath));
  await registerPendingFiles(
    client,
    listRecordings(sopId, changes).filter(({ id }) => !recordings.some((known) => known.id === id)),
  );
  // The device that held the interview may be gone, so this one drafts what is left.
  if (local || workspace.member.isReadOnly) return;
  if (listDraftableAnswers(await findInterview(client, sopId)).length > 0)
    await enqueueJobs(client, 'draft', [sopId]);
}
