import type { SqlValue } from '@sop/client';
import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose, proxy, type ProxyMarked } from 'comlink';

import { DISK_FULL_MESSAGE } from './disk-full';

/** The database file, its journal and one temporary file. */
const FILE_COUNT_PER_DATABASE = 3;

interface Query {
  sql: string;
  parameters: readonly SqlValue[];
}

interface DatabasePool {
  execute(databaseName: string, query: Query, isDiskFull: boolean): Promise<Record<string, unknown>[]>;
}

/** Resolves when no other tab or unloading page has the databases open. The lock lasts as long as this worker. */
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

async function openDatabasePool(shouldErase: boolean): Promise<DatabasePool & ProxyMarked> {
  // installOpfsSAHPoolVfs deletes its directory when it fails to lock a file, so it must never race.
  await acquireDatabaseLock();
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ clearOnInit: shouldErase });
  const initialFileCount = pool.getFileCount();
  const databasesByName = new Map<string, Promise<Database>>();

  async function openDatabase(name: string): Promise<Database> {
    // The pool has a fixed number of files, and SQLite cannot add one during a statement.
    await pool.reserveMinimumCapacity(
      initialFileCount + (databasesByName.size + 1) * FILE_COUNT_PER_DATABASE,
    );
    return new pool.OpfsSAHPoolDb(`/${name}.db`);
  }

  function getDatabase(name: string): Promise<Database> {
    const database = databasesByName.get(name) ?? openDatabase(name);
    databasesByName.set(name, database);
    return database;
  }

  return proxy<DatabasePool>({
    async execute(databaseName, { sql, parameters }, isDiskFull) {
      const statement = (await getDatabase(databaseName)).prepare(sql);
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

export type OpenDatabasePool = typeof openDatabasePool;

expose(openDatabasePool);
