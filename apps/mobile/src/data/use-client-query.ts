import { getWorkspace, type Client, type Workspace } from '@sop/client';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { getClientQueryKey, useClient } from './client-provider';
import { COVERABLE_QUERY_META } from './reload-queries';

const PAGE_SIZE = 40;

type Read<Arguments extends unknown[], Result> = (
  client: Client,
  ...readArguments: Arguments
) => Promise<Result>;

/**
 * Observes `read(client, ...)`, again after each commit. A covered screen waits until commits pause or it has
 * the focus again. `key` names the read and its arguments.
 */
export function useClientQuery<Result>(key: unknown[], read: Read<[], Result>): UseQueryResult<Result> {
  const client = useClient();
  return useQuery({
    queryKey: [...getClientQueryKey(client), ...key],
    queryFn: () => read(client),
    enabled: useIsFocused(),
    meta: COVERABLE_QUERY_META,
  });
}

/** Observes a list that grows by a page at each `loadMore`. The old rows stay on screen while new ones load. */
export function usePagedQuery<Row>(
  key: unknown[],
  read: Read<[limit: number], Row[]>,
): { query: UseQueryResult<Row[]>; loadMore(): void } {
  const client = useClient();
  const keyText = JSON.stringify(key);
  const [paging, setPaging] = useState({ keyText, limit: PAGE_SIZE });
  const limit = paging.keyText === keyText ? paging.limit : PAGE_SIZE;
  const query = useQuery({
    queryKey: [...getClientQueryKey(client), ...key, limit],
    queryFn: () => read(client, limit),
    enabled: useIsFocused(),
    meta: COVERABLE_QUERY_META,
    placeholderData: keepPreviousData,
  });
  return {
    query,
    loadMore() {
      if (query.data?.length === limit) setPaging({ keyText, limit: limit + PAGE_SIZE });
    },
  };
}

/** The workspace layout keeps this query loaded for every screen under it. */
export function useWorkspaceQuery(): UseQueryResult<Workspace> {
  const client = useClient();
  return useQuery({
    queryKey: [...getClientQueryKey(client), 'workspace'],
    queryFn: () => getWorkspace(client),
  });
}

export function useWorkspace(): Workspace {
  const { data } = useWorkspaceQuery();
  if (!data) throw new Error('useWorkspace requires a workspace; this route must be under (workspace)');
  return data;
}

/** A team's name arrives with its first sync. */
export function formatWorkspaceName({ name, mode }: Workspace): string {
  return name || (mode === 'team' ? 'Your team' : 'On this device');
}

/** Returns the line above a tab's title. */
export function useWorkspaceCaption(): string {
  return formatWorkspaceName(useWorkspace());
}
