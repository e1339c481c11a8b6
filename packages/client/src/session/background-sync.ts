import type { Client } from '../client';
import { runSyncJobsOnce, runSyncJobsUntilAborted } from '../sync/sync-jobs';
import { getServerApi, listTeams, type Session } from './session';

/** Syncs every team once, with its photos. `getSyncStatus` then tells how it went. */
export async function syncTeams(session: Session): Promise<void> {
  const api = getServerApi(session);
  for (const { client } of listTeams(session)) await runSyncJobsOnce(client, api);
}

export interface BackgroundSync {
  /** Abandons requests in flight and retries every job at once: after a reconnect, or a return to the foreground. */
  restart(): void;
  stop(): void;
}

/** Keeps the teams of whichever account is signed in up to date, while its session is valid. */
export function startBackgroundSync(session: Session): BackgroundSync {
  const runs = new Map<Client, { api: unknown; controller: AbortController }>();

  function stopRuns(shouldStop: (client: Client, api: unknown) => boolean): void {
    for (const [client, { api, controller }] of runs) {
      if (!shouldStop(client, api)) continue;
      controller.abort();
      runs.delete(client);
    }
  }

  function updateRuns(): void {
    const { account, api } = session.store.getState();
    const clients = api && !account?.isSessionEnded ? listTeams(session).map(({ client }) => client) : [];
    stopRuns((client, runApi) => runApi !== api || !clients.includes(client));
    for (const client of clients) {
      if (!api || runs.has(client)) continue;
      const controller = new AbortController();
      runs.set(client, { api, controller });
      void runSyncJobsUntilAborted(client, api, controller.signal);
    }
  }

  const unsubscribe = session.store.subscribe(updateRuns);
  updateRuns();
  return {
    restart() {
      stopRuns(() => true);
      updateRuns();
    },
    stop() {
      unsubscribe();
      stopRuns(() => true);
    },
  };
}
