import { act } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import {
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

it('asks before the back button discards typed text, on Android only', async () => {
  await renderApp(await createTestDevice(), '/categories');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await press('Add category');
  await enterText('Category name', 'Line 2');

  await act(async () => addEventListener.mock.lastCall?.[1]());

  expect(screen.queryAllByText('Discard what you typed?')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
