import { openAuthSessionAsync } from 'expo-web-browser';
import appConfig from '../../app.json';
import { createOneDriveConfig } from './onedrive-config';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

beforeEach(() => {
  process.env.EXPO_PUBLIC_MICROSOFT_CLIENT_ID = 'client-1';
});
afterEach(() => delete process.env.EXPO_PUBLIC_MICROSOFT_CLIENT_ID);

it('returns null without EXPO_PUBLIC_MICROSOFT_CLIENT_ID', () => {
  delete process.env.EXPO_PUBLIC_MICROSOFT_CLIENT_ID;

  expect(createOneDriveConfig()).toBeNull();
});

it('redirects to the scheme that the app registers', () => {
  expect(new URL(createOneDriveConfig().redirectUri).protocol).toBe(`${appConfig.expo.scheme}:`);
});

it('returns the redirect URL of a completed session', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'sopbuilder://onedrive-auth/?code=1' });

  expect(await createOneDriveConfig().openAuthSession('')).toBe('sopbuilder://onedrive-auth/?code=1');
});

it.each(['cancel', 'dismiss'])('returns null for the result "%s"', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await createOneDriveConfig().openAuthSession('')).toBeNull();
});
