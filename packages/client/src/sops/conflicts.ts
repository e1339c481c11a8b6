import {
  conflictEventSchema,
  describeConflict,
  findContentReview,
  findRevision,
  REMOVED_FIELD_NAME,
  type ConflictDescription,
  type ConflictEvent,
} from '@sop/domain';

import { runSnapshot, runTransaction, type Client } from '../client';
import { saveDraftChanges } from './drafts';
import { loadDraft, loadSopState, loadSubmissionContent } from './stored-sop';

export interface Conflict extends ConflictDescription {
  event: ConflictEvent;
  /** True once `markConflictSeen` was called for it on this device. */
  isSeen: boolean;
}

/** Returns the values that lost to another member's edit while `revisionId` was the latest revision, oldest first. */
export function listConflicts(client: Client, sopId: string, revisionId: string): Promise<Conflict[]> {
  return runSnapshot(client, async (snapshot) => {
    const rows = await snapshot.database
      .selectFrom('events')
      .select('eventJson')
      .where('sopId', '=', sopId)
      .where('isWorkflow', '=', 0)
      .where('kind', '=', 'conflictLogged')
      .orderBy('timestampMs')
      .execute();
    const events = rows
      .map((row) => conflictEventSchema.parse(JSON.parse(row.eventJson)))
      .filter((event) => event.revisionId === revisionId);
    if (events.length === 0) return [];
    const { content: draftContent, fields } = await loadDraft(snapshot, sopId);
    const revision = findRevision(await loadSopState(snapshot, sopId), revisionId);
    const review = revision && findContentReview(revision);
    // A submitted revision keeps its step numbers, whatever the draft has become since.
    const content = review ? await loadSubmissionContent(snapshot, review.submission.id) : draftContent;
    const seenRows = await snapshot.database
      .selectFrom('seenConflicts')
      .select('eventId')
      .where('sopId', '=', sopId)
      .execute();
    const seenEventIds = new Set(seenRows.map(({ eventId }) => eventId));
    return events.map((event) => ({
      event,
      isSeen: seenEventIds.has(event.id),
      ...describeConflict(event, content, fields),
    }));
  });
}

/** The mark stays on this device: one member's check does not tell the other editor that their value lost. */
export function markConflictSeen(client: Client, { id, sopId }: ConflictEvent): Promise<void> {
  return runTransaction(client, async ({ database }) => {
    await database.insertInto('seenConflicts').orIgnore().values({ sopId, eventId: id }).execute();
  });
}

/**
 * Writes the losing value back to the draft, and brings back the step or item that holds it. The other
 * device's value that it replaces becomes a conflict in turn, so that its writer learns of it.
 */
export async function restoreConflictValue(
  client: Client,
  { sopId, fieldPath, losingValue }: ConflictEvent,
): Promise<void> {
  const segments = fieldPath.split('.');
  const itemPaths = [2, 4]
    .filter((length) => length < segments.length)
    .map((length) => segments.slice(0, length).join('.'));
  const restorations = Object.fromEntries(
    itemPaths.map((itemPath) => [`${itemPath}.${REMOVED_FIELD_NAME}`, false]),
  );
  await saveDraftChanges(client, sopId, { ...restorations, [fieldPath]: losingValue }, [fieldPath]);
}
