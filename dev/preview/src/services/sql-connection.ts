import type { SqlConnection } from '@sop/client';
import { wrap } from 'comlink';

import { readSettings } from '../device/device-settings';
import type { OpenDatabase } from '../device/sqlite-worker';

/** The preview server bundles the worker, because sqlite-wasm must be loaded as an ES module. */
const WORKER_URL = '/preview/sqlite-worker.js';

export async function openSqlConnection(shouldErase: boolean): Promise<SqlConnection> {
  const openDatabase = wrap<OpenDatabase>(new Worker(WORKER_URL, { type: 'module' }));
  const database = await openDatabase(shouldErase);
  return { execute: (sql, parameters) => database.execute(sql, parameters, readSettings().isDiskFull) };
}
