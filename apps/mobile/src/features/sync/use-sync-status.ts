import { getSyncStatus, type SyncStatus } from '@sop/client';
import type { UseQueryResult } from '@tanstack/react-query';

import { useTeamQuery } from '../../data/use-team-query';

export function useSyncStatus(): UseQueryResult<SyncStatus> {
  return useTeamQuery(['syncStatus'], getSyncStatus);
}

/** Returns true in a team that has never synced on this device, where an empty list is not known to be empty. */
export function useIsAwaitingFirstSync(): boolean {
  return useSyncStatus().data?.lastSyncedAtMs === null;
}
