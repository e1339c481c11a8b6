import { hasPermission, type Member, type SyncPage } from '@sop/domain';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/database';
import { parseMemberRow, type MemberRow } from '../teams/require-member';
import { createWorkspaceUnknownError } from '../teams/workspace-version';
import type { Cursor } from './cursor';

export interface SyncRequest {
  workspaceId: string;
  userId: string;
  /** Null when the device sent none, or a malformed one. */
  cursor: Cursor | null;
}

interface HeadRow extends MemberRow {
  version: number;
  versionId: string;
  rosterVersion: number;
  isAwaitingImport: boolean;
  /** The id that is stored with the cursor's version. */
  cursorVersionId: string | null;
}

/** The workspace's current version, and the member who asks for it. */
export interface SyncHead extends Pick<HeadRow, 'version' | 'versionId' | 'rosterVersion'> {
  member: Member;
  /** Why the device must pull from the start. Undefined when its cursor is valid. */
  reset: SyncPage['reset'];
}

function findReset(cursor: Cursor | null, row: HeadRow, member: Member): SyncHead['reset'] {
  if (!cursor) return 'initial';
  if (row.cursorVersionId !== cursor.headVersionId) return 'restored';
  return cursor.canReadDrafts === hasPermission(member, 'readDrafts') ? undefined : 'access_changed';
}

/**
 * Checks the user's membership and the cursor. `extraQuery` has one row, and is part of the same statement,
 * so it sees the same snapshot without a transaction.
 */
export async function readSyncHead<ExtraRow>(
  database: Database,
  { workspaceId, userId, cursor }: SyncRequest,
  extraQuery: RawBuilder<ExtraRow> = sql`select`,
): Promise<SyncHead & { extraRow: ExtraRow }> {
  const { rows } = await sql<HeadRow & ExtraRow>`
    select members.id, display_name, roles, joined_at_ms, removed_at_ms,
      workspaces.version, roster_version, is_awaiting_import,
      (select version_id from workspace_versions
        where workspace_id = workspaces.id and version = workspaces.version) as version_id,
      (select version_id from workspace_versions
        where workspace_id = workspaces.id and version = ${cursor?.headVersion ?? -1}) as cursor_version_id,
      extra.*
    from members join workspaces on workspaces.id = members.workspace_id, (${extraQuery}) as extra
    where members.workspace_id = ${workspaceId} and user_id = ${userId}`.execute(database);
  const [row] = rows;
  if (!row) throw createWorkspaceUnknownError(workspaceId);
  const member = parseMemberRow(row, workspaceId);
  if (row.isAwaitingImport) throw createWorkspaceUnknownError(workspaceId);
  const { version, versionId, rosterVersion } = row;
  return { member, version, versionId, rosterVersion, reset: findReset(cursor, row, member), extraRow: row };
}
