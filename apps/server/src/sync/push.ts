import {
  changeSchema,
  MAX_CHANGE_LENGTH,
  type Change,
  type ChangeRejection,
  type ChangeResult,
  type SYNC_ENDPOINTS,
} from '@sop/domain';
import type { z } from 'zod';

import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/database';
import { requireMember } from '../teams/require-member';
import { lockAndAdvanceWorkspace } from '../teams/workspace-version';
import { acceptEvent } from './accept-event';
import { acceptDraftFields, acceptSettingsFields } from './accept-fields';
import { parseCursor } from './cursor';
import { isJsonTooDeep } from './json-depth';
import { preloadChanges } from './preload-changes';
import { saveWrite } from './save-write';
import { readSyncHead } from './sync-head';
import { createWrite, type MemberWrite } from './workspace-write';

interface Sender {
  workspaceId: string;
  memberId: string;
}

function parseChange(unparsedChange: unknown): Change | ChangeRejection {
  if (isJsonTooDeep(unparsedChange)) return 'change_invalid';
  if (JSON.stringify(unparsedChange).length > MAX_CHANGE_LENGTH) return 'too_large';
  return changeSchema.safeParse(unparsedChange).data ?? 'change_invalid';
}

async function acceptChange(write: MemberWrite, change: Change): Promise<ChangeRejection | null> {
  if (change.kind === 'draft') return acceptDraftFields(write, change.sopId, change.fields);
  if (change.kind === 'settings') return acceptSettingsFields(write, change.fields);
  return change.id === change.event.id ? acceptEvent(write, change.event, 'team') : 'change_invalid';
}

/**
 * Records `changeIds` as accepted, and returns those that the member has not sent before. A repeat that
 * arrives while the first request is running waits here until that one has ended.
 */
async function claimChangeIds(
  transaction: DatabaseTransaction,
  sender: Sender,
  changeIds: string[],
): Promise<Set<string>> {
  const rows = await transaction
    .insertInto('changeResults')
    // Sorted, so that two requests with the same ids cannot each wait for the other.
    .values([...changeIds].sort().map((id) => ({ ...sender, id, rejection: null })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return new Set(rows.map(({ id }) => id));
}

async function storeRejection(
  transaction: DatabaseTransaction,
  { workspaceId, memberId }: Sender,
  { id, rejection }: ChangeResult,
): Promise<void> {
  await transaction
    .updateTable('changeResults')
    .set({ rejection })
    .where('workspaceId', '=', workspaceId)
    .where('memberId', '=', memberId)
    .where('id', '=', id)
    .execute();
}

async function loadResults(
  transaction: DatabaseTransaction,
  { workspaceId, memberId }: Sender,
  changeIds: string[],
): Promise<ChangeResult[]> {
  if (changeIds.length === 0) return [];
  return transaction
    .selectFrom('changeResults')
    .select(['id', 'rejection'])
    .where('workspaceId', '=', workspaceId)
    .where('memberId', '=', memberId)
    .where('id', 'in', changeIds)
    .execute();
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
  // All that can be done before the lock is, so that an outsider cannot hold it and a member holds it briefly.
  const head = await readSyncHead(database, { workspaceId, userId, cursor: parseCursor(since ?? '') });
  if (head.reset || changes.length === 0) return [];
  const sender = { workspaceId, memberId: head.member.id };
  const changeIds = changes.map(({ id }) => id);
  const parsedChanges = changes.map((change) => ({ id: change.id, change: parseChange(change) }));

  return database.transaction().execute(async (transaction) => {
    const newIds = await claimChangeIds(transaction, sender, changeIds);
    const repeatedIds = changeIds.filter((id) => !newIds.has(id));
    const earlierResults = await loadResults(transaction, sender, repeatedIds);
    const rejectionsById = new Map(earlierResults.map(({ id, rejection }) => [id, rejection]));

    if (newIds.size > 0) {
      const { version, rosterVersion } = await lockAndAdvanceWorkspace(transaction, workspaceId);
      // Every change to a member advances `rosterVersion` under this lock.
      const member =
        rosterVersion === head.rosterVersion
          ? head.member
          : await requireMember(transaction, workspaceId, userId);
      const timeMs = clock.getTimeMs();
      const write = { ...createWrite({ transaction, workspaceId, version, timeMs }), member };
      await preloadChanges(
        write,
        parsedChanges.map(({ change }) => change).filter((change) => typeof change !== 'string'),
      );
      for (const { id, change } of parsedChanges) {
        if (rejectionsById.has(id)) continue;
        const rejection = typeof change === 'string' ? change : await acceptChange(write, change);
        rejectionsById.set(id, rejection);
        if (rejection) await storeRejection(transaction, sender, { id, rejection });
      }
      await saveWrite(write);
    }
    return changeIds.map((id) => ({ id, rejection: rejectionsById.get(id) ?? null }));
  });
}
