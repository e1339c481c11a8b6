import { getBackupStatus, getSyncStatus } from '@sop/client';
import { formatDateTime, formatRelativeTime, MS_PER_DAY, type ZonedTime } from '@sop/domain';

import { useClientQuery } from '../../data/use-client-query';
import { useCurrentTime } from '../../data/use-current-time';
import { useIsTeam } from '../../data/use-team-query';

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

function describeLastSync(lastSyncedAtMs: number | null, now: ZonedTime): LastSync {
  if (lastSyncedAtMs === null) return { text: 'This phone has not synced yet', isStale: true };
  return {
    text: `This phone last synced ${formatElapsedTime(lastSyncedAtMs, now)}`,
    isStale: Math.abs(now.timeMs - lastSyncedAtMs) >= MS_PER_DAY,
  };
}

/** Uses the team's sync, or a solo workspace's backup. Returns null while loading, and when there is neither. */
export function useLastSync(): LastSync | null {
  const isTeam = useIsTeam();
  const now = useCurrentTime();
  const { data: status } = useClientQuery(['lastSync', isTeam], async (client) => {
    if (isTeam) return getSyncStatus(client);
    const backupStatus = await getBackupStatus(client);
    return backupStatus.isEnabled ? backupStatus : null;
  });
  return status ? describeLastSync(status.lastSyncedAtMs, now) : null;
}
