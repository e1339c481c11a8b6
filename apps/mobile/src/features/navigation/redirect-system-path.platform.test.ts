import { Linking, Platform } from 'react-native';

import { redirectSystemPath } from './redirect-system-path';

jest.mock('expo-linking', () => ({ createURL: (path) => `sopbuilder://${path}` }));

const ROOT_URL = 'sopbuilder:///';
const REDIRECT_URL = 'sopbuilder://onedrive-auth/?code=1&state=2';
const SCAN_URL = 'sopbuilder://scan/sop-1?rev=3';

it('does not navigate for the redirect of a sign-in', () => {
  expect(redirectSystemPath({ path: REDIRECT_URL, initial: false })).toBeNull();
});

it('opens the first screen when the redirect starts the app', () => {
  expect(redirectSystemPath({ path: REDIRECT_URL, initial: true })).toBe('/');
});

it.each([true, false])('passes other links on, with initial %s', (initial) => {
  expect(redirectSystemPath({ path: SCAN_URL, initial })).toBe(SCAN_URL);
});

it('opens a start link that arrives after the timeout of the router, on Android only', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(SCAN_URL);

  const path = await redirectSystemPath({ path: ROOT_URL, initial: true });

  expect(path).toBe(Platform.OS === 'android' ? SCAN_URL : ROOT_URL);
});

it('opens the first screen when no link started the app', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);

  const path = await redirectSystemPath({ path: ROOT_URL, initial: true });

  expect(path).toBe(Platform.OS === 'android' ? '/' : ROOT_URL);
});
