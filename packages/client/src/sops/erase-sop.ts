import { normalizeName, type WorkflowEventOf } from '@sop/domain';

import type { Client } from '../client';
import { storeEvents } from './event-store';

const PROJECTION_TABLES = [
  'libraryRows',
  'libraryTags',
  'reviewRows',
  'runRows',
  'problemRows',
  'problemResolutionRows',
  'sopCodes',
] as const;

/** `media` keeps its rows until `deleteOrphanedMedia` has deleted the files. */
const SYNCED_TABLES = ['drafts', 'events', 'submissionContents', ...PROJECTION_TABLES] as const;

/** The tables with rows per SOP. */
export const SOP_TABLES = [...SYNCED_TABLES, 'favourites', 'seenConflicts', 'unfinishedRuns'] as const;

async function deleteSopRows(
  { database }: Client,
  sopId: string,
  tables: readonly (typeof SOP_TABLES)[number][],
): Promise<void> {
  const row = await database
    .selectFrom('libraryRows')
    .select('rowId')
    .where('sopId', '=', sopId)
    .executeTakeFirst();
  if (row) await database.deleteFrom('searchIndex').where('rowid', '=', row.rowId).execute();
  for (const table of tables) await database.deleteFrom(table).where('sopId', '=', sopId).execute();
}

/** Takes an SOP off every list, and keeps its draft and events. */
export function hideSop(client: Client, sopId: string): Promise<void> {
  return deleteSopRows(client, sopId, PROJECTION_TABLES);
}

/** A pull from the start sends again those tombstones that the server holds and the member may see. */
export async function deleteTombstones({ database }: Client): Promise<void> {
  await database.deleteFrom('events').where('kind', '=', 'sopPurged').execute();
  await database.deleteFrom('sopCodes').where('isReserved', '=', 0).execute();
}

/** Erases an SOP that the server no longer sends. It may come back, so its favourite and unfinished run stay. */
export function eraseSop(client: Client, sopId: string): Promise<void> {
  return deleteSopRows(client, sopId, SYNCED_TABLES);
}

/** Leaves only `tombstone`, which is permanent, and an unreserved record of the code. */
export async function replaceSopWithTombstone(
  client: Client,
  tombstone: WorkflowEventOf<'sopPurged'>,
): Promise<void> {
  const { sopId, code } = tombstone;
  await deleteSopRows(client, sopId, SOP_TABLES);
  await storeEvents(client, [tombstone], { isUnsynced: false });
  await client.database
    .insertInto('sopCodes')
    .values({ sopId, normalizedCode: normalizeName(code), isReserved: 0 })
    .execute();
}
