import { act } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { signInTestAccount } from '../../../../../test/support/contract-server';
import {
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

const DISCARD_TITLE = 'Discard what you typed?';

async function openForm(path) {
  const device = await createTestDevice();
  await signInTestAccount(device);
  await renderApp(device, path);
}

it.each([
  ['/sign-in', 'Email'],
  ['/join', 'Invite code'],
  ['/new-team', 'Team name'],
  ['/convert-team', 'Team name'],
])('keeps the text of %s when the user declines to discard it', async (path, label) => {
  await openForm(path);
  await enterText(label, 'North');

  await press('Back');
  await press('Keep writing');

  expect(screen.getByLabelText(label, { includeHiddenElements: true })).toHaveDisplayValue('North');
});

it('leaves a form when the user discards its text', async () => {
  await openForm('/new-team');
  await enterText('Team name', 'North');

  await press('Back');
  await press('Discard');

  expect(screen).toHavePathname('/');
});

it('leaves an unchanged form without a question', async () => {
  await openForm('/new-team');

  await press('Back');

  expect(screen).toHavePathname('/');
});

it('asks before the back button discards typed text, on Android only', async () => {
  await openForm('/new-team');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await enterText('Team name', 'North');

  await act(async () => addEventListener.mock.lastCall?.[1]());

  expect(screen.queryAllByText(DISCARD_TITLE)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
