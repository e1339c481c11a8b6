import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { TestServer } from '@sop/dev-server/testing';
import { sql } from 'kysely';

export interface DatabaseBackup {
  /** Replaces every row of the database with those of the backup. The media directory stays as it is. */
  restore(): Promise<void>;
}

export async function backUpDatabase({ database }: TestServer): Promise<DatabaseBackup> {
  // In the order of their creation, each table follows those that it references.
  const { rows: tables } = await sql<{ name: string }>`
    select relname as name from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace order by oid`.execute(database);
  const dumps: { name: string; rowsJson: string }[] = [];
  for (const { name } of tables) {
    const { rows } = await sql<{ rowsJson: string }>`
      select coalesce(json_agg(source), '[]')::text as rows_json from ${sql.table(name)} as source`.execute(
      database,
    );
    dumps.push({ name, rowsJson: rows[0].rowsJson });
  }

  return {
    restore: () =>
      database.transaction().execute(async (transaction) => {
        for (const { name } of dumps.toReversed())
          await sql`delete from ${sql.table(name)}`.execute(transaction);
        for (const { name, rowsJson } of dumps) {
          await sql`insert into ${sql.table(name)} overriding system value
            select * from json_populate_recordset(null::${sql.table(name)}, ${rowsJson}::json)`.execute(
            transaction,
          );
        }
      }),
  };
}

/** Also copies the photos back, as docs/server.md does, so a restore undoes a purge completely. */
export async function backUpDatabaseAndMedia(server: TestServer): Promise<DatabaseBackup> {
  const databaseBackup = await backUpDatabase(server);
  const { mediaDirectory } = server.context.config;
  const files = new Map<string, Buffer>();
  for (const name of await readdir(mediaDirectory, { recursive: true }))
    if (name.endsWith('.jpg'))
      files.set(join(mediaDirectory, name), await readFile(join(mediaDirectory, name)));

  return {
    async restore() {
      await databaseBackup.restore();
      for (const [path, bytes] of files) {
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, bytes);
      }
    },
  };
}
