import { hasPermission, type Member, type Permission } from '@sop/domain';

import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { createWorkspaceUnknownError } from './workspace-version';

export function requirePermission(member: Member, permission: Permission): void {
  if (hasPermission(member, permission)) return;
  throw new ApiError('role_missing', `member ${member.id} lacks the permission ${permission}`);
}

export interface MemberRow extends Member {
  removedAtMs: number | null;
}

/** Throws member_removed for a former member. */
export function parseMemberRow(row: MemberRow, workspaceId: string): Member {
  const { id, displayName, roles, joinedAtMs, removedAtMs } = row;
  if (removedAtMs !== null)
    throw new ApiError('member_removed', `member ${id} was removed from workspace ${workspaceId}`);
  return { id, displayName, roles, joinedAtMs };
}

/** Returns the user's current member record. Before a write, call this under the workspace lock. */
export async function requireMember(
  database: Database,
  workspaceId: string,
  userId: string,
  permission?: Permission,
): Promise<Member> {
  const row = await database
    .selectFrom('members')
    .select(['id', 'displayName', 'roles', 'joinedAtMs', 'removedAtMs'])
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) throw createWorkspaceUnknownError(workspaceId);
  const member = parseMemberRow(row, workspaceId);
  if (permission) requirePermission(member, permission);
  return member;
}
