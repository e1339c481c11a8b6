import type { SqlConnection } from '@sop/client';
import { wrap } from 'comlink';

import { readSettings } from '../device/device-settings';
import type { OpenDatabasePool } from '../device/sqlite-worker';

/** The preview server bundles the worker, because sqlite-wasm must be loaded as an ES module. */
const WORKER_URL = '/preview/sqlite-worker.js';

/** Starts the worker that holds this device's databases, and returns the `openSqlConnection` service. */
export async function startSqlite(shouldErase: boolean): Promise<(name: string) => SqlConnection> {
  const openDatabasePool = wrap<OpenDatabasePool>(new Worker(WORKER_URL, { type: 'module' }));
  const pool = await openDatabasePool(shouldErase);
  const connectionsByName = new Map<string, SqlConnection>();

  return (name) => {
    const connection: SqlConnection = connectionsByName.get(name) ?? {
      execute: (sql, parameters) => pool.execute(name, { sql, parameters }, readSettings().isDiskFull),
    };
    connectionsByName.set(name, connection);
    return connection;
  };
}
