import { SYNC_ENDPOINTS, type SyncPage } from '@sop/domain';

import type { ServerApi } from '../server/server-api';

export type PagePuller = (querystring: { workspaceId: string; since?: string }) => Promise<SyncPage>;

/** Returns a function that pulls one page. It requests the following page at once, to arrive while this one is stored. */
export function createPagePuller(api: ServerApi, signal: AbortSignal): PagePuller {
  const requestPage: PagePuller = (querystring) => api.call(SYNC_ENDPOINTS.pull, { querystring, signal });
  let prefetch: { since: string; page: Promise<SyncPage> } | null = null;

  return async (querystring) => {
    const page = await (prefetch && prefetch.since === querystring.since
      ? prefetch.page
      : requestPage(querystring));
    prefetch = page.hasMore
      ? { since: page.cursor, page: requestPage({ ...querystring, since: page.cursor }) }
      : null;
    // A failure reaches the caller who asks for that page. If none does, the page was not needed.
    if (prefetch) void Promise.allSettled([prefetch.page]);
    return page;
  };
}
