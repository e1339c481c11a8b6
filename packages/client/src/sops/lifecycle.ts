import { MS_PER_DAY, normalizeName, TRASH_RETENTION_DAYS } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { deleteOrphanedMedia } from '../media/photos';
import { appendEvent } from './append-event';

const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * MS_PER_DAY;

/** The tables that lose all rows of a purged SOP. `media` keeps its rows until the files are deleted. */
const PURGED_TABLES = [
  'drafts',
  'submissionContents',
  'favourites',
  'unfinishedRuns',
  'libraryRows',
  'libraryTags',
  'reviewRows',
  'runRows',
  'sopCodes',
] as const;

export async function archiveSop(client: Client, sopId: string): Promise<void> {
  await appendEvent(client, sopId, () => ({ kind: 'sopArchived' }));
}

export async function unarchiveSop(client: Client, sopId: string): Promise<void> {
  await appendEvent(client, sopId, () => ({ kind: 'sopUnarchived' }));
}

/** Moves the SOP to Trash. */
export async function deleteSop(client: Client, sopId: string): Promise<void> {
  await appendEvent(client, sopId, () => ({ kind: 'sopDeleted' }));
}

export async function restoreSop(client: Client, sopId: string): Promise<void> {
  await appendEvent(client, sopId, () => ({ kind: 'sopRestored' }));
}

export function computeDaysUntilPurge(deletedAtMs: number, timeMs: number): number {
  return Math.max(0, Math.ceil((deletedAtMs + TRASH_RETENTION_MS - timeMs) / MS_PER_DAY));
}

/** Leaves only the `sopPurged` event, as a permanent tombstone, and an unreserved record of the code. */
function purgeSop(
  client: Client,
  sop: { sopId: string; rowId: number; code: string; title: string },
): Promise<void> {
  const { sopId, rowId, code, title } = sop;
  return runTransaction(client, async (transaction) => {
    const { database } = transaction;
    const tombstone = await appendEvent(transaction, sopId, () => ({ kind: 'sopPurged', code, title }));
    await database.deleteFrom('events').where('sopId', '=', sopId).where('id', '!=', tombstone.id).execute();
    await database.deleteFrom('searchIndex').where('rowid', '=', rowId).execute();
    for (const table of PURGED_TABLES) await database.deleteFrom(table).where('sopId', '=', sopId).execute();
    await database
      .insertInto('sopCodes')
      .values({ sopId, normalizedCode: normalizeName(code), isReserved: 0 })
      .execute();
  });
}

/** Purges the SOPs that have been in Trash for TRASH_RETENTION_DAYS, with their photos. */
export async function purgeExpiredSops(client: Client): Promise<void> {
  const expiredSops = await client.database
    .selectFrom('libraryRows')
    .select(['sopId', 'rowId', 'code', 'title'])
    .where('location', '=', 'trash')
    .where('deletedAtMs', '<=', client.clock.getTime().timeMs - TRASH_RETENTION_MS)
    .execute();
  for (const sop of expiredSops) await purgeSop(client, sop);
  await deleteOrphanedMedia(client);
}
