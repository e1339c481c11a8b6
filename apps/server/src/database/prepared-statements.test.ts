import { startTestServer } from '@sop/dev-server/testing';
import { sql } from 'kysely';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createDatabase } from './database';

const server = await startTestServer();
afterAll(() => server.close());

function openSingleConnection() {
  const database = createDatabase({ ...server.context.config, databasePoolSize: 1 }, console.error);
  onTestFinished(() => database.destroy());
  return database;
}

async function countPreparedStatements(database) {
  return (await sql`select from pg_prepared_statements`.execute(database)).rows.length;
}

it('prepares a repeated statement once', async () => {
  const database = openSingleConnection();

  for (const value of ['a', 'b']) await sql`select ${value}`.execute(database);

  expect(await countPreparedStatements(database)).toBe(1);
});

it('does not prepare a statement with a long list', async () => {
  const database = openSingleConnection();

  await sql`select 'a' in (${sql.join(Array(100).fill('a'))})`.execute(database);

  expect(await countPreparedStatements(database)).toBe(0);
});

it('replaces a connection whose statement a migration has made stale', async () => {
  const database = openSingleConnection();
  const selectUser = () => database.selectFrom('users').selectAll().where('id', '=', 'none').execute();
  await selectUser();
  await sql`alter table users add column nickname text`.execute(server.database);

  await expect(selectUser()).rejects.toMatchObject({ code: '0A000' });

  await expect(selectUser()).resolves.toEqual([]);
});
