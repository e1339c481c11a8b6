import { sql, type Selectable } from 'kysely';

import type { DatabaseTransaction } from '../database/database';
import type { Tables } from '../database/tables';
import { ApiError } from '../http/api-error';
import { createRandomId } from '../random-id';

export type WorkspaceRow = Selectable<Tables['workspaces']>;

/** The NOTIFY channel whose payload is the id of a workspace with a new version. */
export const WORKSPACE_CHANGED_CHANNEL = 'workspace_changed';

export function createVersionId(): string {
  return createRandomId(6);
}

/**
 * Locks the workspace row until `transaction` ends, so that version order equals commit order.
 * A transaction that also locks a user locks the user first, and several workspaces in id order.
 */
export async function lockWorkspace(
  transaction: DatabaseTransaction,
  workspaceId: string,
): Promise<WorkspaceRow> {
  const workspace = await transaction
    .selectFrom('workspaces')
    .selectAll()
    .where('id', '=', workspaceId)
    // A full lock would also wait for each transaction that has inserted a row which refers to this one.
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!workspace) throw createWorkspaceUnknownError(workspaceId);
  return workspace;
}

/** The message is the same for a workspace that does not exist and for one that is not the user's. */
export function createWorkspaceUnknownError(workspaceId: string): ApiError {
  return new ApiError('workspace_unknown', `the user has no workspace ${workspaceId}`);
}

/** Locks the workspace row and gives it the next version, in one statement. Every instance is notified at the commit. */
export function lockAndAdvanceWorkspace(
  transaction: DatabaseTransaction,
  workspaceId: string,
): Promise<Pick<WorkspaceRow, 'version' | 'rosterVersion'>> {
  return transaction
    .with('advanced', (query) =>
      query
        .updateTable('workspaces')
        .set((eb) => ({ version: eb('version', '+', 1) }))
        .where('id', '=', workspaceId)
        .returning(['id', 'version', 'rosterVersion']),
    )
    .with('recorded', (query) =>
      query
        .insertInto('workspaceVersions')
        .columns(['workspaceId', 'version', 'versionId'])
        .expression((eb) =>
          eb.selectFrom('advanced').select(['id', 'version', eb.val(createVersionId()).as('versionId')]),
        ),
    )
    .selectFrom('advanced')
    .select(['version', 'rosterVersion', sql`pg_notify(${WORKSPACE_CHANGED_CHANNEL}, id)`.as('notification')])
    .executeTakeFirstOrThrow();
}

/** Returns the next version. */
export async function advanceWorkspaceVersion(
  transaction: DatabaseTransaction,
  workspaceId: string,
): Promise<number> {
  return (await lockAndAdvanceWorkspace(transaction, workspaceId)).version;
}

/** Advances the version for a change to a member, a role or a member's name. */
export async function advanceRosterVersion(
  transaction: DatabaseTransaction,
  workspaceId: string,
): Promise<number> {
  const rosterVersion = await advanceWorkspaceVersion(transaction, workspaceId);
  await transaction.updateTable('workspaces').set({ rosterVersion }).where('id', '=', workspaceId).execute();
  return rosterVersion;
}
