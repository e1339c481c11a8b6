import { createNodeSqlConnection } from '@sop/fakes';
import { expect, it } from 'vitest';

import { WORKSPACE_MIGRATIONS } from './migrations';
import { openDatabase } from './open-database';

it('refuses a database of a newer release', async () => {
  const connection = createNodeSqlConnection();
  await connection.execute('pragma user_version = 999', []);

  await expect(openDatabase(connection, WORKSPACE_MIGRATIONS)).rejects.toMatchObject({
    reason: 'database_too_new',
  });
});

it('leaves no table behind when a migration fails', async () => {
  const connection = createNodeSqlConnection();
  await connection.execute('create table run_rows (id text)', []);

  await expect(openDatabase(connection, WORKSPACE_MIGRATIONS)).rejects.toThrow('already exists');
  expect(await connection.execute('select name from sqlite_master', [])).toEqual([{ name: 'run_rows' }]);
});
