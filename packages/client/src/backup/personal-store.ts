import {
  ANSWER_KEYS,
  createChangedFields,
  fieldMapSchema,
  type FieldChanges,
  type FieldMap,
} from '@sop/domain';
import type { Selectable } from 'kysely';

import type { Client } from '../client';
import { getAudioPath } from '../voice/audio-files';
import type { VoiceTables } from '../voice/voice-tables';
import type { Workspace } from '../workspace/workspace';
import {
  listPersonalChanges,
  parsePersonalData,
  personalDataSchema,
  type PersonalData,
} from './personal-data';

/** No SOP has this id, because an id contains no dot. */
export const WORKSPACE_DOCUMENT_ID = '.workspace';

async function loadStoredFields({ database }: Client, documentIds: string[]): Promise<Map<string, FieldMap>> {
  const rows = await database
    .selectFrom('personalFields')
    .selectAll()
    .where('documentId', 'in', documentIds)
    .execute();
  return new Map(rows.map((row) => [row.documentId, fieldMapSchema.parse(JSON.parse(row.fieldsJson))]));
}

export async function storePersonalFields(
  { database }: Client,
  documentId: string,
  fields: FieldMap,
): Promise<void> {
  await database
    .replaceInto('personalFields')
    .values({ documentId, fieldsJson: JSON.stringify(fields) })
    .execute();
}

/** Personal data is edited in its own tables, so a change gets its timestamp only when a backup reads it. */
async function recordChanges(
  client: Client,
  { deviceId }: Workspace,
  documentId: string,
  fields: FieldMap,
  changes: FieldChanges,
): Promise<FieldMap> {
  const changedFields = createChangedFields(fields, changes, {
    deviceId,
    timeMs: client.clock.getTime().timeMs,
  });
  if (Object.keys(changedFields).length === 0) return fields;
  await storePersonalFields(client, documentId, { ...fields, ...changedFields });
  return { ...fields, ...changedFields };
}

export async function loadWorkspacePersonalFields(client: Client, workspace: Workspace): Promise<FieldMap> {
  const fields = (await loadStoredFields(client, [WORKSPACE_DOCUMENT_ID])).get(WORKSPACE_DOCUMENT_ID) ?? {};
  return recordChanges(client, workspace, WORKSPACE_DOCUMENT_ID, fields, {
    displayName: workspace.member.displayName,
  });
}

/** A capture keeps its position and its audio's hash from the first time that it was read. */
async function describeCaptures(
  { fileStore, computeSha256 }: Client,
  rows: Selectable<VoiceTables['voiceCaptures']>[],
  knownCaptures: PersonalData['captures'],
): Promise<Record<string, unknown>> {
  let lastPosition = Math.max(0, ...Object.values(knownCaptures).map((capture) => capture?.position ?? 0));
  const captures: Record<string, unknown> = {};
  for (const row of rows) {
    const { id, audioFormat, state } = row;
    const known = knownCaptures[id];
    if (!known) lastPosition += 1;
    captures[id] = {
      ...row,
      position: known?.position ?? lastPosition,
      state: state === 'transcribing' ? 'recorded' : state,
      audioSha256:
        audioFormat &&
        (known?.audioSha256 ??
          (await computeSha256(await fileStore.readFile(getAudioPath(id, audioFormat))))),
    };
  }
  return captures;
}

/** Returns the personal fields of each of `sopIds`, with the changes since they were last read. Call it in a transaction. */
export async function loadPersonalFields(
  client: Client,
  workspace: Workspace,
  sopIds: string[],
): Promise<Map<string, FieldMap>> {
  const { database } = client;
  const fieldMaps = await loadStoredFields(client, sopIds);
  const favourites = await database
    .selectFrom('favourites')
    .selectAll()
    .where('sopId', 'in', sopIds)
    .execute();
  const interviews = await database
    .selectFrom('interviews')
    .selectAll()
    .where('sopId', 'in', sopIds)
    .execute();
  const answers = await database
    .selectFrom('interviewAnswers')
    .selectAll()
    .where('sopId', 'in', sopIds)
    .execute();
  const offers = await database
    .selectFrom('transcriptOffers')
    .selectAll()
    .where('sopId', 'in', sopIds)
    .execute();
  const captures = await database
    .selectFrom('voiceCaptures')
    .selectAll()
    .where('sopId', 'in', sopIds)
    .where('state', '!=', 'recording')
    .orderBy('sequence')
    .execute();

  for (const sopId of sopIds) {
    const isOfSop = (row: { sopId: string }): boolean => row.sopId === sopId;
    const fields = fieldMaps.get(sopId) ?? {};
    const data = personalDataSchema.parse({
      isFavourite: favourites.some(isOfSop),
      interview: interviews.find(isOfSop),
      answers: Object.fromEntries(answers.filter(isOfSop).map((row) => [row.answerKey, row])),
      offers: Object.fromEntries(offers.filter(isOfSop).map((row) => [row.id, row])),
      captures: await describeCaptures(client, captures.filter(isOfSop), parsePersonalData(fields).captures),
    });
    fieldMaps.set(
      sopId,
      await recordChanges(client, workspace, sopId, fields, listPersonalChanges(fields, data)),
    );
  }
  return fieldMaps;
}

async function writeCaptures(
  { database }: Client,
  sopId: string,
  captures: PersonalData['captures'],
): Promise<void> {
  const entries = Object.entries(captures).sort(
    ([, left], [, right]) => (left?.position ?? 0) - (right?.position ?? 0),
  );
  for (const [id, capture] of entries) {
    if (!capture) {
      await database.deleteFrom('voiceCaptures').where('id', '=', id).where('sopId', '=', sopId).execute();
      continue;
    }
    const { position, audioSha256, ...values } = capture;
    await database
      .insertInto('voiceCaptures')
      .values({ id, sopId, ...values })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(values).where('sopId', '=', sopId))
      .execute();
  }
}

/** Writes the rows that `data` has, and deletes those for which it has null. */
export async function writePersonalData(client: Client, sopId: string, data: PersonalData): Promise<void> {
  const { database } = client;
  const { isFavourite, interview } = data;
  if (isFavourite) await database.replaceInto('favourites').values({ sopId }).execute();
  if (isFavourite === false) await database.deleteFrom('favourites').where('sopId', '=', sopId).execute();
  if (interview)
    await database
      .replaceInto('interviews')
      .values({ sopId, ...interview })
      .execute();
  if (interview === null) await database.deleteFrom('interviews').where('sopId', '=', sopId).execute();
  for (const answerKey of ANSWER_KEYS) {
    const answer = data.answers[answerKey];
    if (answer)
      await database
        .replaceInto('interviewAnswers')
        .values({ sopId, answerKey, ...answer })
        .execute();
    if (answer === null)
      await database
        .deleteFrom('interviewAnswers')
        .where('sopId', '=', sopId)
        .where('answerKey', '=', answerKey)
        .execute();
  }
  for (const [id, offer] of Object.entries(data.offers)) {
    if (offer)
      await database
        .replaceInto('transcriptOffers')
        .values({ id, sopId, ...offer })
        .execute();
    else await database.deleteFrom('transcriptOffers').where('id', '=', id).execute();
  }
  await writeCaptures(client, sopId, data.captures);
}
