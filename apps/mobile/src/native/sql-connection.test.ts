import { randomUUID } from 'node:crypto';
import { open } from '@op-engineering/op-sqlite';
import { openSqlConnection } from './sql-connection';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const database = { execute: jest.fn(), executeSync: jest.fn(), close: jest.fn() };

/** A connection stays open for the life of the module, so each test needs its own database name. */
function openNewConnection() {
  return openSqlConnection(randomUUID());
}

function throwDiskError() {
  throw new Error('disk I/O error');
}

beforeEach(() => {
  jest.resetAllMocks();
  open.mockReturnValue(database);
  database.execute.mockImplementation(async (sql, parameters) => ({ rows: [{ sql, parameters }] }));
});

it('does not open the database before the first statement', () => {
  openNewConnection();

  expect(open).not.toHaveBeenCalled();
});

it('returns the rows of a statement', async () => {
  const rows = await openNewConnection().execute('SELECT ?', [1]);

  expect(rows).toEqual([{ sql: 'SELECT ?', parameters: [1] }]);
});

it('runs all statements on one connection', async () => {
  const connection = openNewConnection();

  await connection.execute('BEGIN', []);
  await connection.execute('COMMIT', []);

  expect(open).toHaveBeenCalledTimes(1);
});

it('opens the database again after a failed attempt', async () => {
  open.mockImplementationOnce(throwDiskError);
  const connection = openNewConnection();

  await expect(connection.execute('SELECT 1', [])).rejects.toThrow('disk I/O error');
  await expect(connection.execute('SELECT 1', [])).resolves.toHaveLength(1);
});

it('closes a database that it cannot configure', async () => {
  database.executeSync.mockImplementationOnce(throwDiskError);

  await expect(openNewConnection().execute('SELECT 1', [])).rejects.toThrow('disk I/O error');

  expect(database.close).toHaveBeenCalledTimes(1);
});

it('returns the same connection for the same name', () => {
  expect(openSqlConnection('solo')).toBe(openSqlConnection('solo'));
});

it('opens one file for each name', async () => {
  await openSqlConnection('team-1').execute('SELECT 1', []);
  await openSqlConnection('team-2').execute('SELECT 1', []);

  expect(open.mock.calls).toEqual([[{ name: 'team-1.sqlite' }], [{ name: 'team-2.sqlite' }]]);
});
