import { createNativeServices } from '.';

jest.mock('@op-engineering/op-sqlite', () => ({
  open() {
    throw new Error('could not open database');
  },
}));
jest.mock('react-native-keychain', () => ({}));

afterEach(() => delete process.env.EXPO_PUBLIC_SERVER_URL);

it('reports a database failure at the first statement, not at start-up', async () => {
  const { openSqlConnection } = await createNativeServices();

  await expect(openSqlConnection('solo').execute('SELECT 1', [])).rejects.toThrow('could not open database');
});

it('takes defaultServerUrl from EXPO_PUBLIC_SERVER_URL', async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://sop.example.com';

  expect((await createNativeServices()).defaultServerUrl).toBe('https://sop.example.com');
});

it('has an empty defaultServerUrl without EXPO_PUBLIC_SERVER_URL', async () => {
  expect((await createNativeServices()).defaultServerUrl).toBe('');
});
