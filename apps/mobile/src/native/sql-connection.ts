import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '@sop/client';

const connectionsByName = new Map<string, SqlConnection>();

function openDatabase(name: string): DB {
  // op-sqlite puts the file in `Library/` on iOS and `databases/` on Android.
  const database = open({ name: `${name}.sqlite` });
  try {
    // op-sqlite sets no temporary directory, and an Android app cannot write to SQLite's default ones.
    database.executeSync('PRAGMA temp_store = MEMORY');
  } catch (error) {
    database.close();
    throw error;
  }
  return database;
}

/** Opens the database at the first statement. If that fails, the next statement tries again. */
function createSqlConnection(name: string): SqlConnection {
  let database: DB | undefined;
  return {
    async execute(sql, parameters) {
      database ??= openDatabase(name);
      const result = await database.execute(sql, [...parameters]);
      return result.rows;
    },
  };
}

export function openSqlConnection(name: string): SqlConnection {
  const connection = connectionsByName.get(name) ?? createSqlConnection(name);
  connectionsByName.set(name, connection);
  return connection;
}
