import type { Selectable } from 'kysely';

import type { Client } from '../client';
import { requireFound } from '../client-error';
import type { Tables } from '../database/tables';
import { enqueueJobs } from '../jobs/job-queue';

type SyncState = Selectable<Tables['syncState']>;

export async function getSyncState({ database }: Client): Promise<SyncState> {
  return requireFound(await database.selectFrom('syncState').selectAll().executeTakeFirst(), 'sync state');
}

export async function updateSyncState({ database }: Client, values: Partial<SyncState>): Promise<void> {
  await database.updateTable('syncState').set(values).execute();
}

/** Prepares a pull from the start, and queues the sync job, which repeats for as long as the member has access. */
export async function initializeSync(client: Client): Promise<void> {
  await client.database.deleteFrom('syncState').execute();
  await client.database
    .insertInto('syncState')
    .values({ cursor: null, isMemberRemoved: 0, isRestoring: 0, lastSyncedAtMs: null })
    .execute();
  await enqueueJobs(client, 'sync', ['workspace']);
}
