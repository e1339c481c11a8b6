import type { SqlValue } from '@sop/client';
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy, type ProxyMarked } from 'comlink';

import { DISK_FULL_MESSAGE } from './disk-full';

interface WorkerDatabase {
  execute(sql: string, parameters: readonly SqlValue[], isDiskFull: boolean): Record<string, unknown>[];
}

/** Resolves when no other tab or unloading page has the database open. The lock lasts as long as this worker. */
function acquireDatabaseLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('sqlite', () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
}

async function openDatabase(shouldErase: boolean): Promise<WorkerDatabase & ProxyMarked> {
  // installOpfsSAHPoolVfs deletes its directory when it fails to lock a file, so it must never race.
  await acquireDatabaseLock();
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ clearOnInit: shouldErase });
  const database = new pool.OpfsSAHPoolDb('/sop-builder.db');

  return proxy<WorkerDatabase>({
    execute(sql, parameters, isDiskFull) {
      const statement = database.prepare(sql);
      try {
        // BEGIN IMMEDIATE is not read-only, but it needs no disk space.
        const isWrite = !sqlite.capi.sqlite3_stmt_readonly(statement) && !/^\s*begin\b/i.test(sql);
        if (isDiskFull && isWrite) throw new Error(DISK_FULL_MESSAGE);

        if (parameters.length > 0) statement.bind([...parameters]);
        const rows: Record<string, unknown>[] = [];
        while (statement.step()) rows.push(statement.get({}));
        return rows;
      } finally {
        statement.finalize();
      }
    },
  });
}

export type OpenDatabase = typeof openDatabase;

expose(openDatabase);
