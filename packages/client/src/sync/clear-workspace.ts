import { sql } from 'kysely';

import { deleteCache } from '../backup/snapshot';
import { runTransaction, type Client } from '../client';
import { flushDraftEditors } from '../editor/editor-registry';
import { deleteOrphanedMedia } from '../media/media-cleanup';
import { SOP_TABLES } from '../sops/erase-sop';
import { getWorkspace, toMemberRow } from '../workspace/workspace';
import { listOutboxChanges } from './outbox';
import { storeRecoveredChanges } from './recovered-store';
import { updateSyncState } from './sync-state';

/** Erases a team from this device after its member was removed. With `keepOwnWork`, their own unsynced work stays under Recovered. */
export async function clearWorkspace(
  client: Client,
  { keepOwnWork }: { keepOwnWork: boolean },
): Promise<void> {
  await flushDraftEditors(client);
  await runTransaction(client, async (transaction) => {
    const { database } = transaction;
    const { member, fields } = await getWorkspace(transaction);
    await storeRecoveredChanges(transaction, await listOutboxChanges(transaction), {
      reason: 'member_removed',
      isOwn: true,
    });
    await database
      .deleteFrom('recoveredChanges')
      .where('isOwn', 'in', keepOwnWork ? [0] : [0, 1])
      .execute();
    for (const table of [
      ...SOP_TABLES,
      'outbox',
      'jobs',
      'unreconciledSops',
      'members',
      'personalFields',
      'backupState',
    ] as const)
      await database.deleteFrom(table).execute();
    await sql`insert into search_index (search_index) values ('delete-all')`.execute(database);
    await database
      .insertInto('members')
      .values(toMemberRow({ ...member, roles: ['reader'] }))
      .execute();
    await database
      .updateTable('workspace')
      .set({ fieldsJson: JSON.stringify({ name: fields.name }) })
      .execute();
    await updateSyncState(transaction, { isMemberRemoved: 1, cursor: null });
  });
  await deleteOrphanedMedia(client);
  await deleteCache(client);
  // Deleted rows stay readable in the file's free pages until it is rewritten.
  await sql`vacuum`.execute(client.database);
  await sql`pragma wal_checkpoint(truncate)`.execute(client.database);
}
