import type { SqlConnection } from '@sop/client';
import Database from 'libsql';

export interface NodeSqlConnection extends SqlConnection {
  /** While true, every write fails with the error that SQLite gives on a full disk. */
  setDiskFull(isDiskFull: boolean): void;
  close(): void;
}

const WRITE_STATEMENT_PATTERN = /^(insert|update|delete|replace)\b/i;

function isRow(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Opens real SQLite at `databasePath`, or in memory. */
export function createNodeSqlConnection(databasePath = ':memory:'): NodeSqlConnection {
  const database = new Database(databasePath);
  let isDiskFull = false;

  return {
    async execute(sql, parameters) {
      await Promise.resolve();
      if (isDiskFull && WRITE_STATEMENT_PATTERN.test(sql)) {
        // SQLite may roll the transaction back by itself after SQLITE_FULL, which is the harder case.
        if (database.inTransaction) database.exec('rollback');
        throw new Error('database or disk is full');
      }
      return database
        .prepare(sql)
        .all([...parameters])
        .filter(isRow);
    },
    setDiskFull(value) {
      isDiskFull = value;
    },
    close() {
      database.close();
    },
  };
}
