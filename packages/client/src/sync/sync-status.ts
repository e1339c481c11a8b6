import type { SopEvent } from '@sop/domain';

import { runSnapshot, type Client } from '../client';
import type { JobFailureReason } from '../database/tables';
import { listJobs } from '../jobs/job-queue';
import { getSyncState } from './sync-state';

export interface SyncStatus {
  isMemberRemoved: boolean;
  /** Null until the first pull has finished. */
  lastSyncedAtMs: number | null;
  /** Why the last sync failed and when it is tried again, or null after a success. */
  failure: { reason: JobFailureReason; retryAtMs: number } | null;
  /** True from `makeJobsDue` until that sync has succeeded or failed. */
  isSyncRequested: boolean;
  waitingChangeCount: number;
  waitingUploadCount: number;
  failedUploadCount: number;
  waitingDownloadCount: number;
  /** The number of items that `listRecoveredItems` returns. */
  recoveredCount: number;
}

/** For a team workspace. */
export function getSyncStatus(client: Client): Promise<SyncStatus> {
  return runSnapshot(client, async (snapshot) => {
    const { database } = snapshot;
    const { isMemberRemoved, lastSyncedAtMs } = await getSyncState(snapshot);
    const [syncJob] = await listJobs(snapshot, 'sync');
    const jobCounts = await database
      .selectFrom('jobs')
      .select(({ fn }) => [
        'kind',
        fn.countAll<number>().as('jobCount'),
        fn.count<number>('failureReason').as('failedCount'),
      ])
      .groupBy('kind')
      .execute();
    const uploads = jobCounts.find(({ kind }) => kind === 'upload');
    const { changeCount } = await database
      .selectFrom('outbox')
      .select(({ fn }) => fn.countAll<number>().as('changeCount'))
      .executeTakeFirstOrThrow();
    const recoveredGroups = await database
      .selectFrom('recoveredChanges')
      .select(['sopId', 'reason', 'isOwn', 'groupId'])
      .distinct()
      .execute();
    return {
      isMemberRemoved: Boolean(isMemberRemoved),
      lastSyncedAtMs,
      failure: syncJob?.failureReason ? { reason: syncJob.failureReason, retryAtMs: syncJob.dueAtMs } : null,
      isSyncRequested: syncJob?.dueAtMs === 0,
      waitingChangeCount: changeCount,
      waitingUploadCount: uploads?.jobCount ?? 0,
      failedUploadCount: uploads?.failedCount ?? 0,
      waitingDownloadCount: jobCounts.find(({ kind }) => kind === 'download')?.jobCount ?? 0,
      recoveredCount: recoveredGroups.length,
    };
  });
}

/** Returns the events that the server has not accepted yet, oldest first. */
export function listUnsyncedEvents({ database }: Client): Promise<Pick<SopEvent, 'id' | 'sopId' | 'kind'>[]> {
  return database
    .selectFrom('outbox')
    .innerJoin('events', 'events.id', 'outbox.id')
    .select(['events.id', 'events.sopId', 'events.kind'])
    .orderBy('sequence')
    .execute();
}

export type WaitingKind =
  SopEvent['kind'] | 'draftEdited' | 'settingsEdited' | 'photoUpload' | 'photoDownload';

/** The queued work of one kind for one SOP. */
export interface WaitingItem {
  /** Null for the workspace's settings. */
  sopId: string | null;
  title: string | null;
  kind: WaitingKind;
  count: number;
  /** For photos. A change waits for the sync, whose failure is in SyncStatus. */
  failureReason: JobFailureReason | null;
}

export function listWaitingItems(client: Client): Promise<WaitingItem[]> {
  return runSnapshot(client, async ({ database }) => {
    const changeRows = await database
      .selectFrom('outbox')
      .leftJoin('events', 'events.id', 'outbox.id')
      .leftJoin('libraryRows', 'libraryRows.sopId', 'outbox.sopId')
      .select(({ fn }) => [
        'outbox.sopId',
        fn.coalesce('title', 'hiddenSopTitle').as('title'),
        'events.kind',
        fn.countAll<number>().as('count'),
      ])
      .groupBy(['outbox.sopId', 'events.kind'])
      .orderBy(({ fn }) => fn.min('sequence'))
      .execute();
    const photoRows = await database
      .selectFrom('jobs')
      .innerJoin('media', 'media.id', 'jobs.subjectId')
      .leftJoin('libraryRows', 'libraryRows.sopId', 'media.sopId')
      .select(({ fn }) => [
        'media.sopId',
        'title',
        'kind',
        'failureReason',
        fn.countAll<number>().as('count'),
      ])
      .groupBy(['media.sopId', 'kind', 'failureReason'])
      .execute();
    return [
      ...changeRows.map((row): WaitingItem => ({
        ...row,
        kind: row.kind ?? (row.sopId === null ? 'settingsEdited' : 'draftEdited'),
        failureReason: null,
      })),
      ...photoRows.map((row): WaitingItem => ({
        ...row,
        kind: row.kind === 'upload' ? 'photoUpload' : 'photoDownload',
      })),
    ];
  });
}
