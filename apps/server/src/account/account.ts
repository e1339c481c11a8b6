import type { ACCOUNT_ENDPOINTS } from '@sop/domain';
import type { z } from 'zod';

import type { SessionIdentity } from '../auth/access-tokens';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/database';
import { ApiError } from '../http/api-error';
import { canCreateTeam } from '../teams/create-team';
import { endMembership, listMembers, requireOtherOwner } from '../teams/members';
import { createMembership, lockUser } from '../teams/membership';
import { requireMember } from '../teams/require-member';
import { advanceRosterVersion, lockWorkspace } from '../teams/workspace-version';

type Account = z.infer<typeof ACCOUNT_ENDPOINTS.getAccount.response>;

export async function getAccount(
  { config, database, clock }: ServerContext,
  { userId, sessionId }: SessionIdentity,
): Promise<Account> {
  const user = await database
    .selectFrom('users')
    .select(['id', 'email', 'displayName'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) throw new ApiError('session_ended', `user ${userId} has been deleted`);

  const teams = await database
    .selectFrom('members')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['workspaces.id', 'fieldsJson', 'members.id as memberId', 'roles'])
    .where('userId', '=', userId)
    .where('removedAtMs', 'is', null)
    .where('isAwaitingImport', '=', false)
    .orderBy('joinedAtMs')
    .execute();
  const { otherSessionCount } = await database
    .selectFrom('sessions')
    .select((eb) => eb.fn.countAll<number>().as('otherSessionCount'))
    .where('userId', '=', userId)
    .where('id', '!=', sessionId)
    .where('expiresAtMs', '>', clock.getTimeMs())
    .executeTakeFirstOrThrow();

  return {
    user,
    memberships: teams.map((team) => createMembership(team, { id: team.memberId, roles: team.roles })),
    canCreateTeam: canCreateTeam(config, user.email),
    otherSessionCount,
  };
}

/** Locks the workspaces of the user's current memberships, in id order, and returns those memberships. */
async function lockUserWorkspaces(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<{ workspaceId: string; memberId: string }[]> {
  const query = transaction
    .selectFrom('members')
    .select(['workspaceId', 'id as memberId'])
    .where('userId', '=', userId)
    .where('removedAtMs', 'is', null)
    .orderBy('workspaceId');
  for (const { workspaceId } of await query.execute()) await lockWorkspace(transaction, workspaceId);
  // An owner may have removed the user while this transaction waited for a lock.
  return query.execute();
}

export function setDisplayName(
  { database }: ServerContext,
  userId: string,
  displayName: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.displayName === displayName) return;
    await transaction.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
    for (const { workspaceId, memberId } of await lockUserWorkspaces(transaction, userId)) {
      await transaction
        .updateTable('members')
        .set({ displayName })
        .where('workspaceId', '=', workspaceId)
        .where('id', '=', memberId)
        .execute();
      await advanceRosterVersion(transaction, workspaceId);
    }
  });
}

/**
 * Throws last_owner when a team would keep members but no owner. A team whose only member is the user
 * keeps its records, and nobody can open it any more.
 */
export function deleteAccount({ database, clock }: ServerContext, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    for (const target of await lockUserWorkspaces(transaction, userId)) {
      const members = await listMembers(transaction, target.workspaceId);
      if (members.length > 1) requireOtherOwner(members, target);
      const member = await requireMember(transaction, target.workspaceId, userId);
      await endMembership(transaction, {
        workspaceId: target.workspaceId,
        member,
        actor: member,
        action: 'account_deleted',
        timeMs: clock.getTimeMs(),
      });
    }
    await transaction.deleteFrom('mailOutbox').where('recipient', '=', user.email).execute();
    // The foreign keys delete the sessions and set members.user_id to null.
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}
