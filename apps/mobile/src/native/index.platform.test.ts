import { createNativeServices } from '.';

jest.mock('@op-engineering/op-sqlite', () => ({
  open() {
    throw new Error('could not open database');
  },
}));

it('reports a database failure at the first statement, not at start-up', async () => {
  const { sqlConnection } = await createNativeServices();

  await expect(sqlConnection.execute('SELECT 1', [])).rejects.toThrow('could not open database');
});
