import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

const queriesAwaitingReload = new WeakSet<Query>();

/** Starts a read, or joins the running one. A failure is stored in `query.state`, where the observers get it. */
async function waitForRead(query: Query): Promise<void> {
  await Promise.allSettled([query.fetch()]);
}

async function reloadQuery(query: Query): Promise<void> {
  if (queriesAwaitingReload.has(query)) return;
  queriesAwaitingReload.add(query);
  while (query.state.fetchStatus !== 'idle') await waitForRead(query);
  queriesAwaitingReload.delete(query);
  query.invalidate();
  if (query.isActive()) await waitForRead(query);
}

/**
 * Reads the queries under `queryKey` again; a disabled one is read when it is enabled. A running read first
 * finishes and is shown, then repeats once. `invalidateQueries` would restart it, which starves it during a
 * burst of commits, or, if it is the query's first read, accept its outdated result as fresh.
 */
export function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) void reloadQuery(query);
}

/** The `meta` of a query that is disabled only while another screen covers its own. */
export const COVERABLE_QUERY_META = { isCoverable: true };

/** Reads the outdated queries of covered screens, which `reloadQueries` leaves until they have the focus. */
export function reloadCoveredQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey, type: 'inactive' })) {
    const isOutdated = query.isFetched() && query.state.isInvalidated;
    if (query.meta === COVERABLE_QUERY_META && isOutdated) void waitForRead(query);
  }
}
