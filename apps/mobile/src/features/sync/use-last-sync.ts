import { formatDateTime, formatRelativeTime, MS_PER_DAY, type ZonedTime } from '@sop/domain';

import { useCurrentTime } from '../../data/use-current-time';
import { useSyncStatus } from './use-sync-status';

export interface LastSync {
  /** A sentence without its full stop, such as "This phone last synced 5 min ago". */
  text: string;
  /** True after a day without a sync, or without any: the phone may not know of a newer revision. */
  isStale: boolean;
}

function formatElapsedTime(timeMs: number, now: ZonedTime): string {
  const elapsedMs = now.timeMs - timeMs;
  // The clock has gone back, so only the recorded time is known.
  if (elapsedMs < 0) return `on ${formatDateTime({ ...now, timeMs })}`;
  const dayCount = Math.floor(elapsedMs / MS_PER_DAY);
  if (dayCount > 0) return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
  const hourCount = Math.floor(elapsedMs / (MS_PER_DAY / 24));
  return hourCount > 0 ? `${hourCount} h ago` : formatRelativeTime(timeMs, now).toLowerCase();
}

export function describeLastSync(lastSyncedAtMs: number | null, now: ZonedTime): LastSync {
  if (lastSyncedAtMs === null) return { text: 'This phone has not synced yet', isStale: true };
  return {
    text: `This phone last synced ${formatElapsedTime(lastSyncedAtMs, now)}`,
    isStale: Math.abs(now.timeMs - lastSyncedAtMs) >= MS_PER_DAY,
  };
}

/** Returns null while loading, and for a workspace that syncs with nothing. */
export function useLastSync(): LastSync | null {
  const { data: status } = useSyncStatus();
  const now = useCurrentTime();
  return status ? describeLastSync(status.lastSyncedAtMs, now) : null;
}
