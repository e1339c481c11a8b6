import { refreshAccount, type AccountOverview } from '@sop/client';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSession, useSessionState } from '../../data/client-provider';
import { useServices } from '../../services/services-context';

const SERVER_QUERY_KEY = ['server'];

/** Reads from the account's server, again at each focus, reconnect and return to the foreground. */
export function useServerQuery<Result>(
  key: unknown[],
  read: () => Promise<Result>,
  { isEnabled = true } = {},
): UseQueryResult<Result> {
  const { network } = useServices();
  const { account } = useSessionState();
  const isActive = useIsFocused() && isEnabled && account !== null;
  const query = useQuery({
    queryKey: [...SERVER_QUERY_KEY, account?.serverUrl, account?.user.id, ...key],
    queryFn: read,
    enabled: isActive,
    staleTime: 0,
  });

  const { refetch } = query;
  useEffect(() => {
    if (!isActive) return;
    const reload = (): void => void refetch({ cancelRefetch: false });
    const unsubscribe = network.subscribe(reload);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reload();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [isActive, network, refetch]);
  return query;
}

/** Returns a function to call after a change on the server. It resolves when the screen in focus has reloaded. */
export function useReloadServerQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: SERVER_QUERY_KEY });
}

export function useAccountOverview(): UseQueryResult<AccountOverview> {
  const session = useSession();
  return useServerQuery(['account'], () => refreshAccount(session));
}
