import { EventEmitter, setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import pg from 'pg';

import { WORKSPACE_CHANGED_CHANNEL } from '../teams/workspace-version';

const RECONNECT_DELAY_MS = 1000;

export interface ChangeListener {
  /** Calls `onChange` when `workspaceId` may have a new version. Returns the unsubscribe function. */
  subscribe(workspaceId: string, onChange: () => void): () => void;
  /** Aborts when the server shuts down. */
  shutdownSignal: AbortSignal;
}

/** Listens for the commits of every instance, on one connection outside the pool, and reconnects when it is lost. */
export function registerChangeListener(app: FastifyInstance, databaseUrl: string): ChangeListener {
  const emitter = new EventEmitter().setMaxListeners(0);
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  // The prefix keeps a workspace id such as "error" from naming one of EventEmitter's own events.
  const getEventName = (workspaceId: string): string => `workspace ${workspaceId}`;

  async function listenUntilDisconnected(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
      connectionTimeoutMillis: 10_000,
    });
    const disconnect = (): void => void client.end();
    const ended = new Promise((resolve) => client.once('end', resolve));
    client.on('error', (error) => app.log.warn({ err: error }, 'change listener lost its connection'));
    client.on('notification', ({ payload = '' }) => emitter.emit(getEventName(payload)));
    try {
      await client.connect();
      await client.query(`listen ${WORKSPACE_CHANGED_CHANNEL}`);
      // Commits while there was no connection were not announced.
      for (const eventName of emitter.eventNames()) emitter.emit(eventName);
      shutdown.signal.addEventListener('abort', disconnect);
      if (!shutdown.signal.aborted) await ended;
    } finally {
      shutdown.signal.removeEventListener('abort', disconnect);
      await client.end();
    }
  }

  async function listenUntilShutdown(): Promise<void> {
    while (!shutdown.signal.aborted) {
      await listenUntilDisconnected().catch((error: unknown) =>
        app.log.warn({ err: error }, 'change listener could not connect'),
      );
      if (!shutdown.signal.aborted) await sleep(RECONNECT_DELAY_MS);
    }
  }

  let listening = Promise.resolve();
  app.addHook('onReady', async () => {
    listening = listenUntilShutdown();
  });
  app.addHook('preClose', async () => {
    shutdown.abort();
    await listening;
  });

  return {
    shutdownSignal: shutdown.signal,
    subscribe(workspaceId, onChange) {
      emitter.on(getEventName(workspaceId), onChange);
      return () => emitter.off(getEventName(workspaceId), onChange);
    },
  };
}
