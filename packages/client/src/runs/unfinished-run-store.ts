import { MAX_RUN_NOTE_LENGTH, type ChecklistRun } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError, requireFound } from '../client-error';
import { findUnfinishedRun, type UnfinishedRun } from './run-queries';

export async function getUnfinishedRun(client: Client, sopId: string): Promise<UnfinishedRun> {
  return requireFound(await findUnfinishedRun(client, sopId), `unfinished run of sopId ${sopId}`);
}

/** A run of a suspended revision can only be stopped. One that was superseded meanwhile can go on, as locks may be on. */
export function assertNotSuspended({ revision }: Pick<UnfinishedRun, 'revision'>): void {
  if (revision.suspension)
    throw new ClientError('revision_not_runnable', `revisionId ${revision.id} is suspended`);
}

/** Returns `note` trimmed. A longer one would make the run's record invalid. */
export function normalizeNote(note: string): string {
  const trimmedNote = note.trim();
  if (trimmedNote.length > MAX_RUN_NOTE_LENGTH) {
    throw new ClientError(
      'note_too_long',
      `note length ${trimmedNote.length} exceeds MAX_RUN_NOTE_LENGTH ${MAX_RUN_NOTE_LENGTH}`,
    );
  }
  return trimmedNote;
}

export function requireNote(note: string): string {
  if (note.trim() === '') throw new ClientError('text_missing', 'note is empty');
  return normalizeNote(note);
}

/** Stores what `update` returns as the unfinished run of `sopId`, and returns it. */
export function updateRun(
  client: Client,
  sopId: string,
  update: (unfinishedRun: UnfinishedRun, timeMs: number) => ChecklistRun,
): Promise<ChecklistRun> {
  return runTransaction(client, async (transaction) => {
    const run = update(await getUnfinishedRun(transaction, sopId), transaction.clock.getTime().timeMs);
    await transaction.database
      .updateTable('unfinishedRuns')
      .set({ runJson: JSON.stringify(run) })
      .where('id', '=', run.id)
      .execute();
    return run;
  });
}
