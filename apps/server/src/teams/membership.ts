import {
  assembleFields,
  fieldMapSchema,
  workspaceSettingsSchema,
  type Member,
  type Membership,
  type User,
} from '@sop/domain';

import type { DatabaseTransaction } from '../database/database';
import { ApiError } from '../http/api-error';
import type { WorkspaceRow } from './workspace-version';

export function getWorkspaceName({ fieldsJson }: Pick<WorkspaceRow, 'fieldsJson'>): string {
  return workspaceSettingsSchema.parse(assembleFields(fieldMapSchema.parse(JSON.parse(fieldsJson)))).name;
}

export function createMembership(
  workspace: Pick<WorkspaceRow, 'id' | 'fieldsJson'>,
  member: Pick<Member, 'id' | 'roles'>,
): Membership {
  return {
    workspaceId: workspace.id,
    workspaceName: getWorkspaceName(workspace),
    memberId: member.id,
    roles: member.roles,
  };
}

/** Locks the user row, so that joining a team cannot overlap a rename or the deletion of the account. */
export async function lockUser(transaction: DatabaseTransaction, userId: string): Promise<User> {
  const user = await transaction
    .selectFrom('users')
    .select(['id', 'email', 'displayName'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!user) throw new ApiError('session_ended', `user ${userId} has been deleted`);
  return user;
}

export function requireDisplayName(user: User): void {
  if (user.displayName === '') throw new ApiError('name_missing', `user ${user.id} has no displayName`);
}
