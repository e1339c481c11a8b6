import { isFieldCovering, type Change, type FieldMap, type SopEvent } from '@sop/domain';

import type { Client } from '../client';
import type { RecoveryReason } from '../database/tables';
import { findSopTitle, getChangeSopId, parseChangeRow } from './outbox';
import { getSyncState } from './sync-state';

interface RecoveryOptions {
  reason: RecoveryReason;
  /** False for another member's change, which a restore of the server took back. */
  isOwn: boolean;
  /** Used when the SOP is no longer in the Library. */
  fallbackTitle?: string;
  /**
   * By default, the changes between two pulls from the start form a group. Such a pull takes rejected
   * values out of the draft, so a later change must not be merged over them.
   */
  groupId?: string;
}

/** Keeps `changes`, which the server does not hold, until the user dismisses them. Call it before the SOP is erased. */
export async function storeRecoveredChanges(
  client: Client,
  changes: Change[],
  { reason, isOwn, fallbackTitle = '', groupId }: RecoveryOptions,
): Promise<void> {
  const { database, clock } = client;
  for (const change of changes) {
    const sopId = getChangeSopId(change);
    const title = sopId === null ? null : await findSopTitle(client, sopId);
    await database
      .replaceInto('recoveredChanges')
      .values({
        id: change.id,
        sopId,
        title: title ?? fallbackTitle,
        reason,
        isOwn: Number(isOwn),
        recoveredAtMs: clock.getTime().timeMs,
        groupId: groupId ?? (await getSyncState(client)).resetId,
        changeJson: JSON.stringify(change),
      })
      .execute();
  }
}

/** Returns this member's recovered changes of `sopId`, where null selects the settings. */
export async function listOwnRecoveredChanges({ database }: Client, sopId: string | null): Promise<Change[]> {
  const rows = await database
    .selectFrom('recoveredChanges')
    .select('changeJson')
    .where('sopId', 'is', sopId)
    .where('isOwn', '=', 1)
    .execute();
  return rows.map(parseChangeRow);
}

/** Deletes what a restore took back from `sopId` and the server now has again, among `fields` and `events`. */
export async function deleteReturnedChanges(
  { database }: Client,
  sopId: string | null,
  fields: FieldMap,
  events: SopEvent[],
): Promise<void> {
  const rows = await database
    .selectFrom('recoveredChanges')
    .select('changeJson')
    .where('sopId', 'is', sopId)
    .where('reason', '=', 'server_restored')
    .execute();
  const hasReturned = (change: Change): boolean =>
    change.kind === 'event'
      ? events.some(({ id }) => id === change.id)
      : Object.entries(change.fields).every(([path, field]) => isFieldCovering(fields[path], field));
  for (const { id } of rows.map(parseChangeRow).filter(hasReturned))
    await database.deleteFrom('recoveredChanges').where('id', '=', id).execute();
}
