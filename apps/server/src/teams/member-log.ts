import type { MemberLogEntry } from '@sop/domain';

import type { Database, DatabaseTransaction } from '../database/database';

export async function appendMemberLog(
  transaction: DatabaseTransaction,
  workspaceId: string,
  entry: Omit<MemberLogEntry, 'id'>,
): Promise<void> {
  await transaction
    .insertInto('memberLog')
    .values({ workspaceId, ...entry })
    .execute();
}

/** Returns the log, newest first. */
export async function listMemberLog(database: Database, workspaceId: string): Promise<MemberLogEntry[]> {
  const rows = await database
    .selectFrom('memberLog')
    .select(['id', 'timeMs', 'action', 'actorName', 'memberName', 'previousRoles', 'roles'])
    .where('workspaceId', '=', workspaceId)
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, id: String(row.id) }));
}
