import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';

import { ClientError } from '../client-error';
import type { SqlConnection, SqlValue } from '../dependencies';

function toSqlValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  throw new TypeError(`SQL parameter has unsupported type ${typeof value}`);
}

function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await sqlConnection.execute(query.sql, query.parameters.map(toSqlValue));
      // Kysely derives Row from the query and the Tables type; a driver cannot check it.
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streamed queries');
    },
  };
  const executeStatement = async (statement: string): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(statement));
  };

  return {
    init: () => Promise.resolve(),
    // Kysely queues callers itself, because SqliteAdapter declares a single connection.
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    destroy: () => Promise.resolve(),
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    async rollbackTransaction() {
      try {
        await executeStatement('rollback');
      } catch (error) {
        // SQLite rolls back by itself on a full disk. The caller needs that error, not this one.
        if (!String(error).includes('no transaction is active')) throw error;
      }
    },
  };
}

/** Entry n of `migrations` takes the database from `user_version` n to n + 1. */
async function migrateDatabase<Tables>(database: Kysely<Tables>, migrations: string[][]): Promise<void> {
  const { rows } = await sql<{ userVersion: number }>`pragma user_version`.execute(database);
  const storedVersion = rows[0]?.userVersion ?? 0;
  if (storedVersion > migrations.length) {
    throw new ClientError(
      'database_too_new',
      `user_version ${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  if (storedVersion === migrations.length) return;

  await database.transaction().execute(async (transaction) => {
    for (const statement of migrations.slice(storedVersion).flat())
      await sql.raw(statement).execute(transaction);
    await sql.raw(`pragma user_version = ${migrations.length}`).execute(transaction);
  });
}

export async function openDatabase<Tables>(
  sqlConnection: SqlConnection,
  migrations: string[][],
): Promise<Kysely<Tables>> {
  const database = new Kysely<Tables>({
    dialect: {
      createDriver: () => createDriver(sqlConnection),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
    plugins: [new CamelCasePlugin()],
  });
  await sql`pragma journal_mode = wal`.execute(database);
  // With "normal", a commit in WAL mode can be lost when the battery dies.
  await sql`pragma synchronous = full`.execute(database);
  // The default of 2 MiB is less than one sync page writes, so SQLite would write some pages twice.
  await sql`pragma cache_size = -8192`.execute(database);
  await migrateDatabase(database, migrations);
  return database;
}
