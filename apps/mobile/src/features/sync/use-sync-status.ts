import { getSyncStatus, type SyncStatus } from '@sop/client';
import type { UseQueryResult } from '@tanstack/react-query';

import { useTeamQuery } from '../../data/use-team-query';

export function useSyncStatus(): UseQueryResult<SyncStatus> {
  return useTeamQuery(['syncStatus'], getSyncStatus);
}
