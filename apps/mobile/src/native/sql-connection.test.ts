import { open } from '@op-engineering/op-sqlite';
import { createSqlConnection } from './sql-connection';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const database = { execute: jest.fn(), executeSync: jest.fn(), close: jest.fn() };

function throwDiskError() {
  throw new Error('disk I/O error');
}

beforeEach(() => {
  jest.resetAllMocks();
  open.mockReturnValue(database);
  database.execute.mockImplementation(async (sql, parameters) => ({ rows: [{ sql, parameters }] }));
});

it('does not open the database before the first statement', () => {
  createSqlConnection();

  expect(open).not.toHaveBeenCalled();
});

it('returns the rows of a statement', async () => {
  const rows = await createSqlConnection().execute('SELECT ?', [1]);

  expect(rows).toEqual([{ sql: 'SELECT ?', parameters: [1] }]);
});

it('runs all statements on one connection', async () => {
  const connection = createSqlConnection();

  await connection.execute('BEGIN', []);
  await connection.execute('COMMIT', []);

  expect(open).toHaveBeenCalledTimes(1);
});

it('opens the database again after a failed attempt', async () => {
  open.mockImplementationOnce(throwDiskError);
  const connection = createSqlConnection();

  await expect(connection.execute('SELECT 1', [])).rejects.toThrow('disk I/O error');
  await expect(connection.execute('SELECT 1', [])).resolves.toHaveLength(1);
});

it('closes a database that it cannot configure', async () => {
  database.executeSync.mockImplementationOnce(throwDiskError);

  await expect(createSqlConnection().execute('SELECT 1', [])).rejects.toThrow('disk I/O error');

  expect(database.close).toHaveBeenCalledTimes(1);
});
