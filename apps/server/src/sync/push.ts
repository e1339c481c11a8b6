import {
  changeSchema,
  MAX_CHANGE_LENGTH,
  type ChangeRejection,
  type ChangeResult,
  type SYNC_ENDPOINTS,
} from '@sop/domain';
import type { z } from 'zod';

import type { ServerContext } from '../context';
import { requireMember } from '../teams/require-member';
import {
  advanceWorkspaceVersion,
  createWorkspaceUnknownError,
  lockWorkspace,
} from '../teams/workspace-version';
import { acceptEvent } from './accept-event';
import { acceptDraftFields, acceptSettingsFields } from './accept-fields';
import { checkCursor } from './cursor';
import { isJsonTooDeep } from './json-depth';
import type { MemberWrite } from './sop-store';

async function acceptChange(write: MemberWrite, unparsedChange: unknown): Promise<ChangeRejection | null> {
  if (isJsonTooDeep(unparsedChange)) return 'change_invalid';
  if (JSON.stringify(unparsedChange).length > MAX_CHANGE_LENGTH) return 'too_large';
  const { data: change } = changeSchema.safeParse(unparsedChange);
  if (!change) return 'change_invalid';
  if (change.kind === 'draft') return acceptDraftFields(write, change.sopId, change.fields);
  if (change.kind === 'settings') return acceptSettingsFields(write, change.fields);
  return change.id === change.event.id ? acceptEvent(write, change.event, 'team') : 'change_invalid';
}

/**
 * Answers each change, in order, under the workspace lock. A change that the member has sent before gets
 * the same answer. With a cursor that is no longer valid, none is answered: the device must reconcile first.
 */
export function pushChanges(
  { database, clock }: ServerContext,
  userId: string,
  { workspaceId, since, changes }: z.infer<typeof SYNC_ENDPOINTS.push.body>,
): Promise<ChangeResult[]> {
  return database.transaction().execute(async (transaction) => {
    // These checks come before the lock, so that an outsider cannot hold it and a member holds it briefly.
    const { reset } = await checkCursor(
      transaction,
      workspaceId,
      await requireMember(transaction, workspaceId, userId),
      since,
    );
    if (reset || changes.length === 0) return [];

    if ((await lockWorkspace(transaction, workspaceId)).isAwaitingImport)
      throw createWorkspaceUnknownError(workspaceId);
    const member = await requireMember(transaction, workspaceId, userId);
    const answeredRows = await transaction
      .selectFrom('changeResults')
      .select(['id', 'rejection'])
      .where('workspaceId', '=', workspaceId)
      .where('memberId', '=', member.id)
      .where(
        'id',
        'in',
        changes.map(({ id }) => id),
      )
      .execute();
    const rejectionsById = new Map(answeredRows.map(({ id, rejection }) => [id, rejection]));

    const newRows = [];
    let write: MemberWrite | undefined;
    for (const change of changes) {
      if (rejectionsById.has(change.id)) continue;
      write ??= {
        transaction,
        workspaceId,
        member,
        timeMs: clock.getTimeMs(),
        version: await advanceWorkspaceVersion(transaction, workspaceId),
      };
      const rejection = await acceptChange(write, change);
      rejectionsById.set(change.id, rejection);
      newRows.push({ workspaceId, memberId: member.id, id: change.id, rejection });
    }
    if (newRows.length > 0) await transaction.insertInto('changeResults').values(newRows).execute();
    return changes.map(({ id }) => ({ id, rejection: rejectionsById.get(id) ?? null }));
  });
}
