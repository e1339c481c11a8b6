import type { JobFailureReason, SyncStatus } from '@sop/client';

import { useSessionState } from '../../data/client-provider';
import { useIsOnline } from '../../services/use-is-online';

export type SyncPhase =
  | 'removed'
  | 'signed_out'
  | 'offline'
  | 'unreachable'
  | 'failed'
  | 'loading'
  | 'sending'
  | 'downloading'
  | 'synced';

const UNREACHABLE_REASONS: JobFailureReason[] = ['unreachable', 'unavailable', 'response_invalid'];

/** Counts what only this device holds. */
export function countUnsentChanges(status: SyncStatus): number {
  return status.waitingChangeCount + status.waitingUploadCount;
}

/** Returns the one thing that the user most needs to know about `status`. */
export function useSyncPhase(status: SyncStatus): SyncPhase {
  const { account } = useSessionState();
  const isOnline = useIsOnline();
  if (status.isMemberRemoved) return 'removed';
  if (account?.isSessionEnded) return 'signed_out';
  if (!isOnline) return 'offline';
  if (status.failure) return UNREACHABLE_REASONS.includes(status.failure.reason) ? 'unreachable' : 'failed';
  if (status.lastSyncedAtMs === null) return 'loading';
  if (countUnsentChanges(status) > 0) return 'sending';
  return status.waitingDownloadCount > 0 ? 'downloading' : 'synced';
}
