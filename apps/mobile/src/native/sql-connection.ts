import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '@sop/client';

/** op-sqlite puts it in `Library/` on iOS and `databases/` on Android. Another name would start an empty database. */
const DATABASE_NAME = 'sop-builder.sqlite';

function openDatabase(): DB {
  const database = open({ name: DATABASE_NAME });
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
export function createSqlConnection(): SqlConnection {
  let database: DB | undefined;
  return {
    async execute(sql, parameters) {
      database ??= openDatabase();
      const result = await database.execute(sql, [...parameters]);
      return result.rows;
    },
  };
}
