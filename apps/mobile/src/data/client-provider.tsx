import { subscribeToCommits, type Client } from '@sop/client';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('useClient requires a ClientProvider ancestor');
  return client;
}

function createQueryClient(): QueryClient {
  // Queries read the local database: only a commit makes them stale, and no screen may open on an old result.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });
}

export function ClientProvider({ client, children }: { client: Client; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () =>
      subscribeToCommits(client, () => {
        // Invalidation alone would let a first read that began before the commit finish as fresh.
        void queryClient.cancelQueries();
        void queryClient.invalidateQueries();
      }),
    [client, queryClient],
  );
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ClientContext>
  );
}
