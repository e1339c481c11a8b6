import { redirectSystemPath } from './redirect-system-path';

const REDIRECT_URL = 'sopbuilder://onedrive-auth/?code=1&state=2';

it('does not navigate for the redirect of a sign-in', () => {
  expect(redirectSystemPath({ path: REDIRECT_URL, initial: false })).toBeNull();
});

it('opens the first screen when the redirect starts the app', () => {
  expect(redirectSystemPath({ path: REDIRECT_URL, initial: true })).toBe('/');
});

it('passes other links on', () => {
  expect(redirectSystemPath({ path: 'sopbuilder://join', initial: false })).toBe('sopbuilder://join');
});
