import { applyFieldChanges, type Membership, type Role, type TEAM_ENDPOINTS } from '@sop/domain';
import type { z } from 'zod';

import type { ServerConfig } from '../config';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/database';
import { ApiError } from '../http/api-error';
import { appendMemberLog } from './member-log';
import { createMembership, lockUser, requireDisplayName } from './membership';
import { createVersionId } from './workspace-version';

type CreateTeamRequest = z.infer<typeof TEAM_ENDPOINTS.createTeam.body>;

const CREATOR_ROLES: Role[] = ['owner'];

export function canCreateTeam({ teamCreators }: ServerConfig, email: string): boolean {
  const domain = email.slice(email.lastIndexOf('@'));
  return teamCreators === null || teamCreators.includes(email) || teamCreators.includes(domain);
}

/** Returns the result of an earlier request with the same ids from the same user. */
async function findCreatedMembership(
  transaction: DatabaseTransaction,
  userId: string,
  { workspaceId, memberId }: CreateTeamRequest,
): Promise<Membership | null> {
  const row = await transaction
    .selectFrom('members')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['workspaces.id', 'fieldsJson', 'roles'])
    .where('workspaceId', '=', workspaceId)
    .where('members.id', '=', memberId)
    .where('userId', '=', userId)
    .where('removedAtMs', 'is', null)
    .executeTakeFirst();
  return row ? createMembership(row, { id: memberId, roles: row.roles }) : null;
}

export function createTeam(
  context: ServerContext,
  userId: string,
  request: CreateTeamRequest,
): Promise<Membership> {
  const { workspaceId, memberId, name, isAwaitingImport } = request;
  return context.database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const createdMembership = await findCreatedMembership(transaction, userId, request);
    if (createdMembership) return createdMembership;
    if (!canCreateTeam(context.config, user.email)) {
      throw new ApiError('team_creation_restricted', `user ${userId} is not in TEAM_CREATORS`);
    }
    requireDisplayName(user);

    const timeMs = context.clock.getTimeMs();
    // The name has the earliest timestamp, so that a rename wins whatever the device's clock says.
    const fieldsJson = JSON.stringify(applyFieldChanges({}, { name }, { deviceId: 'server', timeMs: 0 }));
    const workspace = await transaction
      .insertInto('workspaces')
      .values({
        id: workspaceId,
        version: 0,
        rosterVersion: 0,
        isAwaitingImport,
        fieldsJson,
        createdAtMs: timeMs,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!workspace) throw new ApiError('workspace_exists', `workspace ${workspaceId} already exists`);

    await transaction
      .insertInto('workspaceVersions')
      .values({ workspaceId, version: 0, versionId: createVersionId() })
      .execute();
    const member = { id: memberId, displayName: user.displayName, roles: CREATOR_ROLES, joinedAtMs: timeMs };
    await transaction
      .insertInto('members')
      .values({ ...member, workspaceId, userId })
      .execute();
    await appendMemberLog(transaction, workspaceId, {
      timeMs,
      action: 'team_created',
      actorName: user.displayName,
      memberName: user.displayName,
      previousRoles: [],
      roles: CREATOR_ROLES,
    });
    return createMembership(workspace, member);
  });
}
