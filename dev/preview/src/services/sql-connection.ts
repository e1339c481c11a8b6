import type { SqlConnection } from '@sop/client';
import { wrap } from 'comlink';

import { readSettings, subscribeToSetting } from '../device/device-settings';
import type { OpenDatabasePool } from '../device/sqlite-worker';

/** The preview server bundles the worker, because sqlite-wasm must be loaded as an ES module. */
const WORKER_URL = '/preview/sqlite-worker.js';

function waitForStorageReadsChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToSetting('storageReads', () => {
      unsubscribe();
      resolve();
    });
  });
}

async function simulateReadFault(): Promise<void> {
  if (readSettings().storageReads === 'stalled') await waitForStorageReadsChange();
  if (readSettings().storageReads === 'failing') throw new Error('disk I/O error');
}

/** Starts the worker that holds this device's databases, and returns the `openSqlConnection` service. */
export async function startSqlite(shouldErase: boolean): Promise<(name: string) => SqlConnection> {
  const openDatabasePool = wrap<OpenDatabasePool>(new Worker(WORKER_URL, { type: 'module' }));
  const pool = await openDatabasePool(shouldErase);
  const connectionsByName = new Map<string, SqlConnection>();

  return (name) => {
    const connection: SqlConnection = connectionsByName.get(name) ?? {
      async execute(sql, parameters) {
        if (/^\s*select\b/i.test(sql)) await simulateReadFault();
        return pool.execute(name, { sql, parameters }, readSettings().isDiskFull);
      },
    };
    connectionsByName.set(name, connection);
    return connection;
  };
}
