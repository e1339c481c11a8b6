import {
  changeSchema,
  MAX_CHANGE_LENGTH,
  MAX_PUSH_CHANGE_COUNT,
  type Change,
  type ChangeRejection,
  type ChangeResult,
  type SYNC_ENDPOINTS,
} from '@sop/domain';
import type { z } from 'zod';

import type { ServerContext } from '../context';
import { isDatabaseUnavailable } from '../database/database';
import { requireMember } from '../teams/require-member';
import { lockAndAdvanceWorkspace } from '../teams/workspace-version';
import { acceptEvent } from './accept-event';
import { acceptDraftFields, acceptSettingsFields } from './accept-fields';
import { createBatchQueue } from './batch-queue';
import {
  claimChanges,
  getResultKey,
  storeRejection,
  type ChangeResults,
  type SentChange,
} from './change-results';
import { parseCursor } from './cursor';
import { isJsonTooDeep } from './json-depth';
import { preloadChanges } from './preload-changes';
import { saveWrite } from './save-write';
import { readSyncHead, type SyncHead } from './sync-head';
import { createWrite, type MemberWrite } from './workspace-write';

interface Push {
  userId: string;
  /** Read before the lock. */
  head: SyncHead;
  changes: (SentChange & { parsed: Change | ChangeRejection })[];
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

/** Answers each change of `pushes`, in order, in one transaction under the workspace lock. */
function acceptPushes(
  { database, clock }: ServerContext,
  workspaceId: string,
  pushes: Push[],
): Promise<ChangeResults> {
  const allChanges = pushes.flatMap(({ changes }) => changes);
  return database.transaction().execute(async (transaction) => {
    const results = await claimChanges(transaction, workspaceId, allChanges);
    const newChanges = allChanges.filter((change) => !results.has(getResultKey(change)));
    if (newChanges.length === 0) return results;

    const { version, rosterVersion } = await lockAndAdvanceWorkspace(transaction, workspaceId);
    const write = createWrite({ transaction, workspaceId, version, timeMs: clock.getTimeMs() });
    await preloadChanges(
      write,
      newChanges.map(({ parsed }) => parsed).filter((parsed) => typeof parsed !== 'string'),
    );
    for (const { userId, head, changes } of pushes) {
      // Every change to a member advances `rosterVersion` under this lock.
      const member =
        rosterVersion === head.rosterVersion
          ? head.member
          : await requireMember(transaction, workspaceId, userId);
      for (const change of changes) {
        if (results.has(getResultKey(change))) continue;
        const { parsed } = change;
        const rejection =
          typeof parsed === 'string' ? parsed : await acceptChange({ ...write, member }, parsed);
        results.set(getResultKey(change), rejection);
        if (rejection) await storeRejection(transaction, workspaceId, change, rejection);
      }
    }
    await saveWrite(write);
    return results;
  });
}

type PushHandler = (
  userId: string,
  body: z.infer<typeof SYNC_ENDPOINTS.push.body>,
) => Promise<ChangeResult[]>;

/**
 * Returns the function that answers a push. With a cursor that is no longer valid, no change is answered: the
 * device must reconcile first. A workspace's waiting pushes hold no connection, and share the next commit.
 */
export function createPushHandler(context: ServerContext): PushHandler {
  const enqueuePush = createBatchQueue({
    processBatch: (workspaceId, pushes: Push[]) => acceptPushes(context, workspaceId, pushes),
    getItemSize: ({ changes }) => changes.length,
    maxBatchSize: MAX_PUSH_CHANGE_COUNT,
    isSharedError: isDatabaseUnavailable,
  });

  return async (userId, { workspaceId, since, changes: unparsedChanges }) => {
    // All that can be done before the lock is, so that an outsider cannot hold it and a member holds it briefly.
    const head = await readSyncHead(context.database, {
      workspaceId,
      userId,
      cursor: parseCursor(since ?? ''),
    });
    if (head.reset || unparsedChanges.length === 0) return [];
    const changes = unparsedChanges.map((change) => ({
      memberId: head.member.id,
      id: change.id,
      parsed: parseChange(change),
    }));
    const results = await enqueuePush(workspaceId, { userId, head, changes });
    return changes.map((change) => ({ id: change.id, rejection: results.get(getResultKey(change)) ?? null }));
  };
}
