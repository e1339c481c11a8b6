import { MS_PER_DAY, TRASH_RETENTION_DAYS } from '@sop/domain';

import { recordPurgeCoverage } from '../backup/coverage';
import { runTransaction, type Client } from '../client';
import { deleteOrphanedMedia } from '../media/media-cleanup';
import { findWorkspace } from '../workspace/workspace';
import { appendEvent } from './append-event';
import { loadSopState } from './stored-sop';

const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * MS_PER_DAY;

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

/** Purges the SOPs that have been in Trash for TRASH_RETENTION_DAYS, with their photos. In a team, the server does. */
export async function purgeExpiredSops(client: Client): Promise<void> {
  const workspace = await findWorkspace(client);
  if (workspace?.mode !== 'solo' || workspace.member.isReadOnly) return;
  const expiredSops = await client.database
    .selectFrom('libraryRows')
    .select(['sopId', 'code', 'title'])
    .where('location', '=', 'trash')
    .where('deletedAtMs', '<=', client.clock.getTime().timeMs - TRASH_RETENTION_MS)
    .execute();
  for (const { sopId, code, title } of expiredSops) {
    await runTransaction(client, async (transaction) => {
      // A backup sync may have restored or purged it since the query.
      if (!(await loadSopState(transaction, sopId)).deletion) return;
      await recordPurgeCoverage(transaction, sopId);
      await appendEvent(transaction, sopId, () => ({ kind: 'sopPurged', code, title }));
    });
  }
  await deleteOrphanedMedia(client);
}
