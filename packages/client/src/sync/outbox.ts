import { changeSchema, isSameWrite, type Change, type FieldMap } from '@sop/domain';

import type { Client } from '../client';
import type { Tables } from '../database/tables';
import { recordLatestWrite } from './latest-writes';

/** Returns null for a change of the workspace's settings. */
export function getChangeSopId(change: Change): string | null {
  if (change.kind === 'settings') return null;
  return change.kind === 'draft' ? change.sopId : change.event.sopId;
}

export function parseChangeRow({ changeJson }: Pick<Tables['outbox'], 'changeJson'>): Change {
  return changeSchema.parse(JSON.parse(changeJson));
}

/** Returns one change of the draft of `sopId`, or of the settings for null. Returns none when `fields` is empty. */
export function createFieldChanges(client: Client, sopId: string | null, fields: FieldMap): Change[] {
  if (Object.keys(fields).length === 0) return [];
  const id = client.generateId();
  return [sopId === null ? { id, kind: 'settings', fields } : { id, kind: 'draft', sopId, fields }];
}

export async function enqueueChange(client: Client, change: Change): Promise<void> {
  if (change.kind !== 'event') await recordLatestWrite(client, getChangeSopId(change), change.fields);
  await client.database
    .insertInto('outbox')
    .values({
      id: change.id,
      sopId: getChangeSopId(change),
      kind: change.kind,
      changeJson: JSON.stringify(change),
    })
    .execute();
}

/**
 * Queues `changedFields`, which were written over `previousFields`. Consecutive edits of a draft become
 * one change under a new id; sending a field twice is harmless.
 */
export async function enqueueDraftFields(
  client: Client,
  sopId: string,
  changedFields: FieldMap,
  previousFields: FieldMap,
): Promise<void> {
  if (Object.keys(changedFields).length === 0) return;
  const lastRow = await client.database
    .selectFrom('outbox')
    .select('changeJson')
    .where('sopId', '=', sopId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  const lastChange = lastRow && parseChangeRow(lastRow);
  // A queued value that lost to a synced one must still reach the server, which logs the conflict.
  const isMergeable =
    lastChange?.kind === 'draft' &&
    Object.entries(lastChange.fields).every(
      ([path, field]) => !(path in changedFields) || isSameWrite(previousFields[path], field),
    );
  if (isMergeable) await deleteOutboxChanges(client, [lastChange.id]);
  await enqueueChange(client, {
    id: client.generateId(),
    kind: 'draft',
    sopId,
    fields: isMergeable ? { ...lastChange.fields, ...changedFields } : changedFields,
  });
}

/** Returns the queued changes in order: all of them, or those of `sopId`, where null selects the settings. */
export async function listOutboxChanges({ database }: Client, sopId?: string | null): Promise<Change[]> {
  const query = database.selectFrom('outbox').select('changeJson').orderBy('sequence');
  return (await (sopId === undefined ? query : query.where('sopId', 'is', sopId)).execute()).map(
    parseChangeRow,
  );
}

export async function findOutboxChange({ database }: Client, changeId: string): Promise<Change | null> {
  const row = await database
    .selectFrom('outbox')
    .select('changeJson')
    .where('id', '=', changeId)
    .executeTakeFirst();
  return row ? parseChangeRow(row) : null;
}

/** Returns the title that the Library shows for `sopId`, or showed before the SOP was hidden. */
export async function findSopTitle({ database }: Client, sopId: string): Promise<string | null> {
  const row = await database
    .selectFrom('libraryRows')
    .select('title')
    .where('sopId', '=', sopId)
    .unionAll(
      database
        .selectFrom('outbox')
        .select((eb) => eb.ref('hiddenSopTitle').$notNull().as('title'))
        .where('sopId', '=', sopId)
        .where('hiddenSopTitle', 'is not', null),
    )
    .executeTakeFirst();
  return row?.title ?? null;
}

/** Copies the title of `sopId` to its queued changes. Call it before the SOP is hidden. */
export async function keepSopTitle(client: Client, sopId: string): Promise<void> {
  const hiddenSopTitle = await findSopTitle(client, sopId);
  await client.database.updateTable('outbox').set({ hiddenSopTitle }).where('sopId', '=', sopId).execute();
}

export async function isOutboxEmpty({ database }: Client): Promise<boolean> {
  return (await database.selectFrom('outbox').select('id').limit(1).executeTakeFirst()) === undefined;
}

export async function deleteOutboxChanges({ database }: Client, changeIds: string[]): Promise<void> {
  if (changeIds.length > 0) await database.deleteFrom('outbox').where('id', 'in', changeIds).execute();
}
