import type { Client } from '@sop/client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getClientQueryKey, useClient } from './client-provider';
import { COVERABLE_QUERY_META } from './reload-queries';
import { useWorkspace } from './use-client-query';

export function useIsTeam(): boolean {
  return useWorkspace().mode === 'team';
}

/** `useClientQuery` for what only a team has. In the device-only workspace, `read` never runs and there is no data. */
export function useTeamQuery<Result>(
  key: unknown[],
  read: (client: Client) => Promise<Result>,
): UseQueryResult<Result> {
  const client = useClient();
  const isTeam = useIsTeam();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [...getClientQueryKey(client), ...key],
    queryFn: () => read(client),
    enabled: isTeam && isFocused,
    meta: COVERABLE_QUERY_META,
  });
}
