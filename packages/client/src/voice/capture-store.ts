import type { Selectable, Updateable } from 'kysely';

import { runTransaction, type Client } from '../client';
import type { JobFailureReason } from '../database/tables';
import type { VoiceTables } from './voice-tables';

export type VoiceCapture = Selectable<VoiceTables['voiceCaptures']> & {
  /** Why the last attempt at transcription failed, while another is queued. */
  failureReason: JobFailureReason | null;
};

async function selectCaptures(
  { database }: Client,
  column: 'id' | 'sopId',
  value: string,
): Promise<VoiceCapture[]> {
  return database
    .selectFrom('voiceCaptures')
    .leftJoin('jobs', (join) => join.onRef('subjectId', '=', 'id').on('kind', '=', 'transcribe'))
    .selectAll('voiceCaptures')
    .select('failureReason')
    .where(column, '=', value)
    .orderBy('sequence')
    .execute();
}

/** Returns the captures of `sopId`, oldest first. */
export function listVoiceCaptures(client: Client, sopId: string): Promise<VoiceCapture[]> {
  return selectCaptures(client, 'sopId', sopId);
}

export async function findVoiceCapture(client: Client, id: string): Promise<VoiceCapture | null> {
  return (await selectCaptures(client, 'id', id))[0] ?? null;
}

export function updateVoiceCapture(
  client: Client,
  id: string,
  values: Updateable<VoiceTables['voiceCaptures']>,
): Promise<void> {
  return runTransaction(client, async ({ database }) => {
    await database.updateTable('voiceCaptures').set(values).where('id', '=', id).execute();
  });
}

export function isAwaitingTranscription({ state }: VoiceCapture): boolean {
  return state === 'recorded' || state === 'transcribing';
}
