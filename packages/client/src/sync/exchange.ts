import {
  MAX_CHANGE_LENGTH,
  MAX_PUSH_CHANGE_COUNT,
  MAX_WAIT_SECONDS,
  SYNC_ENDPOINTS,
  type Change,
  type ChangeResult,
  type SyncPage,
} from '@sop/domain';
import type { SqlBool } from 'kysely';

import { subscribeToCommits, type Client } from '../client';
import { flushDraftEditors, reloadDraftEditors } from '../editor/editor-registry';
import { listJobs } from '../jobs/job-queue';
import { deleteOrphanedMedia } from '../media/media-cleanup';
import type { ServerApi } from '../server/server-api';
import { isServerError } from '../server/server-error';
import { applySyncPage } from './apply-page';
import { clearWorkspace } from './clear-workspace';
import { isOutboxEmpty, parseChangeRow } from './outbox';
import { createPagePuller, type PagePuller } from './page-puller';

/** A batch stops after the change that takes it past this length, so that a slow link can finish it. */
const TARGET_BATCH_LENGTH = 500_000;

interface Batch {
  changes: Change[];
  /** The answers for changes that the server would refuse as too large, together with the rest of their batch. */
  localResults: ChangeResult[];
}

interface SyncProgress {
  workspaceId: string;
  cursor: string | null;
  isMemberRemoved: number;
  hasUnreconciledSops: SqlBool;
  hasQueuedChanges: SqlBool;
}

function getSyncProgress({ database }: Client): Promise<SyncProgress> {
  return database
    .selectFrom(['syncState', 'workspace'])
    .select(({ exists, selectFrom }) => [
      'workspace.id as workspaceId',
      'cursor',
      'isMemberRemoved',
      exists(selectFrom('unreconciledSops').select('sopId')).as('hasUnreconciledSops'),
      exists(selectFrom('outbox').select('sequence')).as('hasQueuedChanges'),
    ])
    .executeTakeFirstOrThrow();
}

async function loadBatch({ database }: Client): Promise<Batch> {
  const batch: Batch = { changes: [], localResults: [] };
  let batchLength = 0;
  for (const row of await database
    .selectFrom('outbox')
    .select(['id', 'changeJson'])
    .orderBy('sequence')
    .limit(MAX_PUSH_CHANGE_COUNT)
    .execute()) {
    if (row.changeJson.length > MAX_CHANGE_LENGTH)
      batch.localResults.push({ id: row.id, rejection: 'too_large' });
    else batch.changes.push(parseChangeRow(row));
    batchLength += row.changeJson.length;
    if (batchLength > TARGET_BATCH_LENGTH) break;
  }
  return batch;
}

async function isExchangeNeeded(client: Client): Promise<boolean> {
  return !(await isOutboxEmpty(client)) || (await listJobs(client, 'sync')).some((job) => job.dueAtMs === 0);
}

/** Waits for the server's next change. Resolves with null if this device first queues one of its own, or calls `makeJobsDue`. */
async function waitForPage(
  client: Client,
  api: ServerApi,
  querystring: { workspaceId: string; since?: string },
  signal: AbortSignal,
): Promise<SyncPage | null> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const abortIfChanged = (): void =>
    void isExchangeNeeded(client).then((isNeeded) => isNeeded && abort(), abort);
  const unsubscribe = subscribeToCommits(client, abortIfChanged);
  signal.addEventListener('abort', abort);
  abortIfChanged();
  try {
    if (signal.aborted) return null;
    return await api.call(SYNC_ENDPOINTS.pull, {
      querystring: { ...querystring, wait: MAX_WAIT_SECONDS },
      signal: controller.signal,
    });
  } catch (error) {
    if (controller.signal.aborted) return null;
    throw error;
  } finally {
    unsubscribe();
    signal.removeEventListener('abort', abort);
  }
}

interface ExchangeResult {
  /** True when the device has stored the server's last page. */
  isUpToDate: boolean;
  /** True when a change went either way. */
  hasChanges: boolean;
}

async function exchangeOnce(
  client: Client,
  api: ServerApi,
  pullPage: PagePuller,
  { workspaceId, cursor, hasUnreconciledSops, hasQueuedChanges }: SyncProgress,
  { signal, mayWait }: { signal: AbortSignal; mayWait: boolean },
): Promise<ExchangeResult> {
  const isReconciling = cursor === null || hasUnreconciledSops;
  // Nothing is pushed during a pull from the start, which may yet queue older changes.
  const { changes, localResults } =
    hasQueuedChanges && !isReconciling ? await loadBatch(client) : { changes: [], localResults: [] };
  const target = { workspaceId, since: cursor ?? undefined };

  let answer: (SyncPage & { results?: ChangeResult[] }) | null;
  if (changes.length > 0)
    answer = await api.call(SYNC_ENDPOINTS.push, { body: { ...target, changes }, signal });
  else if (mayWait && !hasQueuedChanges) answer = await waitForPage(client, api, target, signal);
  else answer = await pullPage(target);

  if (!answer || !(await applySyncPage(client, cursor, answer, [...localResults, ...(answer.results ?? [])])))
    return { isUpToDate: false, hasChanges: false };
  const editedSops = answer.sops.filter((sop) => Object.keys(sop.fields).length > 0);
  await reloadDraftEditors(
    client,
    editedSops.map((sop) => sop.sopId),
  );
  // Only a purge and the end of a pull from the start leave photos behind.
  const hasPurge = answer.sops.some((sop) => sop.events.some((event) => event.kind === 'sopPurged'));
  if (hasPurge || ((isReconciling || answer.reset) && !answer.hasMore)) {
    // An unsaved edit may refer to one of them.
    await flushDraftEditors(client);
    await deleteOrphanedMedia(client);
  }
  return { isUpToDate: !answer.hasMore, hasChanges: changes.length + answer.sops.length > 0 };
}

/**
 * Pushes and pulls until this device and the server agree. With `mayWait`, the first pull waits for a
 * change. Resolves with null when the member has been removed and the workspace has been cleared.
 */
export async function exchangeChanges(
  client: Client,
  api: ServerApi,
  signal: AbortSignal,
  mayWait: boolean,
): Promise<{ hasChanges: boolean } | null> {
  const pullPage = createPagePuller(api, signal);
  let hasChanges = false;
  try {
    let progress = await getSyncProgress(client);
    for (let isFirst = true; !progress.isMemberRemoved; isFirst = false) {
      const result = await exchangeOnce(client, api, pullPage, progress, {
        signal,
        mayWait: mayWait && isFirst,
      });
      hasChanges ||= result.hasChanges;
      progress = await getSyncProgress(client);
      if (result.isUpToDate && progress.cursor !== null && !progress.hasQueuedChanges) return { hasChanges };
    }
  } catch (error) {
    if (!isServerError(error, 'member_removed')) throw error;
    await clearWorkspace(client, { keepOwnWork: true });
  }
  return null;
}
