import { roleSchema, type Member, type Role } from '@sop/domain';

import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/database';
import { ApiError } from '../http/api-error';
import { appendMemberLog } from './member-log';
import { requireMember, requirePermission } from './require-member';
import { advanceRosterVersion, lockWorkspace } from './workspace-version';

interface MemberTarget {
  workspaceId: string;
  memberId: string;
}

interface MembershipEnd {
  workspaceId: string;
  member: Member;
  actor: Member;
  action: 'removed' | 'left' | 'account_deleted';
  timeMs: number;
}

/** Returns the current members in the order in which they joined. */
export function listMembers(
  database: Database,
  workspaceId: string,
): Promise<(Member & { email: string })[]> {
  return database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'members.displayName', 'roles', 'joinedAtMs', 'email'])
    .where('workspaceId', '=', workspaceId)
    .where('removedAtMs', 'is', null)
    .orderBy('joinedAtMs')
    .orderBy('members.id')
    .execute();
}

/** Throws last_owner unless one of `members` other than `memberId` is an owner. */
export function requireOtherOwner(members: Member[], { workspaceId, memberId }: MemberTarget): void {
  if (members.some(({ id, roles }) => id !== memberId && roles.includes('owner'))) return;
  throw new ApiError('last_owner', `member ${memberId} is the last owner of workspace ${workspaceId}`);
}

export function setMemberRoles(
  { database, clock }: ServerContext,
  userId: string,
  target: MemberTarget,
  requestedRoles: Role[],
): Promise<void> {
  const { workspaceId, memberId } = target;
  const roles = roleSchema.options.filter((role) => requestedRoles.includes(role));
  return database.transaction().execute(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    const actor = await requireMember(transaction, workspaceId, userId, 'manageWorkspace');
    const members = await listMembers(transaction, workspaceId);
    const member = members.find(({ id }) => id === memberId);
    if (!member) throw new ApiError('not_found', `workspace ${workspaceId} has no member ${memberId}`);
    if (member.roles.join() === roles.join()) return;
    if (!roles.includes('owner')) requireOtherOwner(members, target);

    const version = await advanceRosterVersion(transaction, workspaceId);
    const hasLostRole = member.roles.some((role) => !roles.includes(role));
    await transaction
      .updateTable('members')
      // The member could otherwise regain the role by leaving and entering their earlier invite code.
      .set({ roles, ...(hasLostRole && { minInviteVersion: version }) })
      .where('workspaceId', '=', workspaceId)
      .where('id', '=', memberId)
      .execute();
    await appendMemberLog(transaction, workspaceId, {
      timeMs: clock.getTimeMs(),
      action: 'roles_changed',
      actorName: actor.displayName,
      memberName: member.displayName,
      previousRoles: member.roles,
      roles,
    });
  });
}

/** Ends a membership, with the member's invites and share links. The caller holds the workspace lock. */
export async function endMembership(transaction: DatabaseTransaction, end: MembershipEnd): Promise<void> {
  const { workspaceId, member, actor, action, timeMs } = end;
  const version = await advanceRosterVersion(transaction, workspaceId);
  await transaction
    .updateTable('members')
    // A removed member may still know a code that works, so only a later invite lets them back in.
    .set({ removedAtMs: timeMs, ...(action === 'removed' && { minInviteVersion: version }) })
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', member.id)
    .execute();
  await transaction
    .deleteFrom('invites')
    .where('workspaceId', '=', workspaceId)
    .where('creatorId', '=', member.id)
    .execute();
  await transaction
    .updateTable('shareLinks')
    .set({ revokedAtMs: timeMs })
    .where('workspaceId', '=', workspaceId)
    .where('creatorId', '=', member.id)
    .where('revokedAtMs', 'is', null)
    .execute();
  await appendMemberLog(transaction, workspaceId, {
    timeMs,
    action,
    actorName: actor.displayName,
    memberName: member.displayName,
    previousRoles: member.roles,
    roles: [],
  });
}

/** Does nothing when `target` is not a current member, so that a repeated request succeeds. */
export function removeMember(
  { database, clock }: ServerContext,
  userId: string,
  target: MemberTarget,
): Promise<void> {
  const { workspaceId, memberId } = target;
  return database.transaction().execute(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    const actor = await requireMember(transaction, workspaceId, userId);
    const action = actor.id === memberId ? 'left' : 'removed';
    if (action === 'removed') requirePermission(actor, 'manageWorkspace');
    const members = await listMembers(transaction, workspaceId);
    const member = members.find(({ id }) => id === memberId);
    if (!member) return;
    requireOtherOwner(members, target);
    await endMembership(transaction, { workspaceId, member, actor, action, timeMs: clock.getTimeMs() });
  });
}
