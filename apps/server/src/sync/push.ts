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
import { advanceWorkspaceVersion, lockWorkspace } from '../teams/workspace-version';
import { acceptEvent } from './accept-event';
import { acceptDraftFields, acceptSettingsFields } from './accept-fields';
import { parseCursor } from './cursor';
import { isJsonTooDeep } from './json-depth';
import type { MemberWrite } from './sop-store';
import { readSyncHead } from './sync-head';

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
export async function pushChanges(
  { database, clock }: ServerContext,
  userId: string,
  { workspaceId, since, changes }: z.infer<typeof SYNC_ENDPOINTS.push.body>,
): Promise<ChangeResult[]> {
  // These checks come before the lock, so that an outsider cannot hold it and a member holds it briefly.
  const head = await readSyncHead(database, { workspaceId, userId, cursor: parseCursor(since ?? '') });
  if (head.reset || changes.length === 0) return [];

  return database.transaction().execute(async (transaction) => {
    const { rosterVersion } = await lockWorkspace(transaction, workspaceId);
    // Every change to a member advances `rosterVersion` under this lock.
    const member =
      rosterVersion === head.rosterVersion
        ? head.member
        : await requireMember(transaction, workspaceId, userId);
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
