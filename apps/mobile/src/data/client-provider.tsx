import { subscribeToCommits, type Client, type Session, type SessionState } from '@sop/client';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { reloadCoveredQueries, reloadQueries } from './reload-queries';

/** Longer than the gaps between autosaves, so that typing does not reload the screens behind the Builder. */
export const COVERED_RELOAD_DELAY_MS = 1000;

const SessionContext = createContext<Session | null>(null);
const ClientContext = createContext<Client | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a ClientProvider ancestor');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}

/** Returns the client of the workspace on screen. Only the routes under `(workspace)` are sure to have one. */
export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('useClient requires an active workspace');
  return client;
}

/** The start of the key of every query that reads `client`, so that no workspace shows another's results. */
export function getClientQueryKey(client: Client): unknown[] {
  return ['client', client.instanceId];
}

function createQueryClient(): QueryClient {
  // Queries read the local database: only a commit makes them stale, and no screen may open on an old result.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });
}

/** Reloads the visible queries at each commit, and the covered ones once commits pause. Returns the stop function. */
function startQueryReloads(client: Client, queryClient: QueryClient): () => void {
  const queryKey = getClientQueryKey(client);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = subscribeToCommits(client, () => {
    reloadQueries(queryClient, queryKey);
    clearTimeout(timer);
    timer = setTimeout(() => reloadCoveredQueries(queryClient, queryKey), COVERED_RELOAD_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export function ClientProvider({ session, children }: { session: Session; children: ReactNode }): ReactNode {
  const client = useStore(session.store, (state) => state.client);
  const [queryClient] = useState(createQueryClient);
  useEffect(() => {
    if (!client) return;
    return startQueryReloads(client, queryClient);
  }, [client, queryClient]);
  return (
    <SessionContext value={session}>
      <ClientContext value={client}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ClientContext>
    </SessionContext>
  );
}
