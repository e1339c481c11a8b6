import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { device } from './device';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it('keeps the screen awake while another caller still needs it', () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const releaseFirst = device.keepScreenAwake();
  device.keepScreenAwake();

  releaseFirst();

  expect(activeTags.size).toBe(1);
});

it('logs a failed haptic instead of leaving an unhandled rejection', async () => {
  const error = new Error('No vibrator');
  selectionAsync.mockRejectedValue(error);
  const warning = new Promise((resolve) => {
    jest.spyOn(console, 'warn').mockImplementation((_message, cause) => resolve(cause));
  });

  device.playHaptic('selection');

  expect(await warning).toBe(error);
});
