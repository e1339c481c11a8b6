import { MS_PER_DAY, type Invite, type Membership, type User } from '@sop/domain';
import type { Selectable } from 'kysely';

import { consumeRateLimits, getNetworkKey } from '../auth/rate-limits';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/database';
import type { Tables } from '../database/tables';
import { ApiError } from '../http/api-error';
import { createRandomId } from '../random-id';
import { createInviteCode, normalizeInviteCode } from './invite-code';
import { appendMemberLog } from './member-log';
import { createMembership, lockUser, requireDisplayName } from './membership';
import { requireMember } from './require-member';
import { advanceRosterVersion, lockWorkspace } from './workspace-version';

type InviteRow = Selectable<Tables['invites']>;
type MemberRow = Selectable<Tables['members']>;

const INVITE_COLUMNS = ['id', 'code', 'role', 'expiresAtMs', 'useCount'] as const;

export function listInvites({ database, clock }: ServerContext, workspaceId: string): Promise<Invite[]> {
  return database
    .selectFrom('invites')
    .select(INVITE_COLUMNS)
    .where('workspaceId', '=', workspaceId)
    .where('expiresAtMs', '>', clock.getTimeMs())
    .orderBy('expiresAtMs', 'desc')
    .execute();
}

export function createInvite(
  { database, clock }: ServerContext,
  userId: string,
  { workspaceId, role, lifetimeDays }: { workspaceId: string; role: Invite['role']; lifetimeDays: number },
): Promise<Invite> {
  return database.transaction().execute(async (transaction) => {
    const workspace = await lockWorkspace(transaction, workspaceId);
    const creator = await requireMember(transaction, workspaceId, userId, 'manageWorkspace');
    if (workspace.isAwaitingImport) {
      throw new ApiError('request_invalid', `workspace ${workspaceId} is awaiting its import`);
    }
    return transaction
      .insertInto('invites')
      .values({
        id: createRandomId(),
        workspaceId,
        code: createInviteCode(),
        role,
        creatorId: creator.id,
        createdVersion: workspace.version,
        expiresAtMs: clock.getTimeMs() + lifetimeDays * MS_PER_DAY,
      })
      .returning(INVITE_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function revokeInvite(
  { database }: ServerContext,
  userId: string,
  { workspaceId, inviteId }: { workspaceId: string; inviteId: string },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    await requireMember(transaction, workspaceId, userId, 'manageWorkspace');
    await transaction
      .deleteFrom('invites')
      .where('workspaceId', '=', workspaceId)
      .where('id', '=', inviteId)
      .execute();
  });
}

async function requireInvite(
  transaction: DatabaseTransaction,
  code: string,
  timeMs: number,
): Promise<InviteRow> {
  const invite = await transaction
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', normalizeInviteCode(code))
    .where('expiresAtMs', '>', timeMs)
    .executeTakeFirst();
  if (!invite) throw new ApiError('invite_invalid', 'code is unknown, expired or revoked');
  return invite;
}

/** A former member gets their old id back, so that the rule against self-approval still knows them. */
async function addMember(
  transaction: DatabaseTransaction,
  user: User,
  { id: inviteId, workspaceId, role }: InviteRow,
  timeMs: number,
): Promise<MemberRow> {
  const values = { displayName: user.displayName, roles: [role], joinedAtMs: timeMs, removedAtMs: null };
  const member = await transaction
    .insertInto('members')
    .values({ ...values, workspaceId, id: createRandomId(), userId: user.id })
    .onConflict((conflict) => conflict.columns(['userId', 'workspaceId']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('invites')
    .set((eb) => ({ useCount: eb('useCount', '+', 1) }))
    .where('id', '=', inviteId)
    .execute();
  await advanceRosterVersion(transaction, workspaceId);
  await appendMemberLog(transaction, workspaceId, {
    timeMs,
    action: 'joined',
    actorName: user.displayName,
    memberName: user.displayName,
    previousRoles: [],
    roles: [role],
  });
  return member;
}

export async function acceptInvite(
  context: ServerContext,
  userId: string,
  code: string,
  ip: string,
): Promise<Membership> {
  await consumeRateLimits(context, [
    { name: 'inviteGuessesPerUser', subject: userId },
    { name: 'inviteGuessesPerNetwork', subject: getNetworkKey(ip) },
  ]);
  const timeMs = context.clock.getTimeMs();
  return context.database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    requireDisplayName(user);
    const { workspaceId } = await requireInvite(transaction, code, timeMs);
    const workspace = await lockWorkspace(transaction, workspaceId);
    // The invite may have been revoked while this transaction waited for the lock.
    const invite = await requireInvite(transaction, code, timeMs);

    const member = await transaction
      .selectFrom('members')
      .selectAll()
      .where('workspaceId', '=', workspaceId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (member?.removedAtMs === null) return createMembership(workspace, member);
    if (member && invite.createdVersion < member.minInviteVersion) {
      throw new ApiError(
        'invite_invalid',
        `the invite predates the removal or role loss of member ${member.id}`,
      );
    }
    return createMembership(workspace, await addMember(transaction, user, invite, timeMs));
  });
}
