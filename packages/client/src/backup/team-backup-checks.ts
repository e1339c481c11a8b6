import { sql } from 'kysely';

import type { Client } from '../client';
import { getSyncState } from '../sync/sync-state';
import { downloadArchive, listUnknownSopIds, readSops } from './archive';
import { BackupError } from './backup-error';
import { updateBackupState, type BackupState } from './backup-state';
import type { StorageFile } from './backup-storage';
import { processInBatches } from './local-sops';
import type { SyncRun } from './media-sync';
import type { Snapshot } from './snapshot';

/** Returns the server's time of the latest event that this device has pulled, or 0. */
async function findLatestReceiptMs({ database }: Client): Promise<number> {
  const row = await database
    .selectFrom('events')
    .select(sql<number | null>`max(json_extract(event_json, '$.receivedAtMs'))`.as('receivedAtMs'))
    .executeTakeFirst();
  return row?.receivedAtMs ?? 0;
}

/** A team's backup is never merged. It is validated, so that only a sound one is replaced without consent. */
export async function validateStoredBackup(
  { client }: SyncRun,
  file: StorageFile,
  { entries }: Snapshot,
  { mayOverwrite }: { mayOverwrite?: boolean },
): Promise<void> {
  const archive = await downloadArchive(file);
  const latestReceiptMs = await findLatestReceiptMs(client);
  await processInBatches(await listUnknownSopIds(archive, entries), async (sopIds) => {
    const events = (await readSops(client, archive, sopIds)).flatMap((sop) => sop.events);
    // While the server is down, the owner's other phone may have stored the only copy of a later event.
    const laterEvent = events.find(({ receivedAtMs = 0 }) => receivedAtMs > latestReceiptMs);
    if (laterEvent && !mayOverwrite)
      throw new BackupError('team_not_synced', `event ${laterEvent.id} has not been pulled`);
  });
  // `syncedSha256` stays: an owner's second phone, which has the same team, must not cause an upload.
  await updateBackupState(client, { remoteTag: file.tag, byteCount: file.byteCount });
}

/** A part of a team must never replace a backup of all of it. */
export async function assertTeamComplete(client: Client): Promise<void> {
  const { cursor, lastSyncedAtMs } = await getSyncState(client);
  const unreconciled = await client.database
    .selectFrom('unreconciledSops')
    .select('sopId')
    .limit(1)
    .execute();
  if (cursor === null || lastSyncedAtMs === null || unreconciled.length > 0)
    throw new BackupError('team_not_synced', 'the pull from the start has not ended');
}

/** After a restore of the server, the stored backup may be the only copy of the work that the server lost. */
export async function assertNoLossSince(
  { database }: Client,
  { lastSyncedAtMs }: BackupState,
): Promise<void> {
  if (lastSyncedAtMs === null) return;
  const lostChange = await database
    .selectFrom('recoveredChanges')
    .select('id')
    .where('reason', '=', 'server_restored')
    .where('recoveredAtMs', '>', lastSyncedAtMs)
    .executeTakeFirst();
  if (lostChange) throw new BackupError('team_restored', `the server has lost change ${lostChange.id}`);
}
