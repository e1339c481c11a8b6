import { startRun } from '@sop/client';
import { createApprovedSop } from '@sop/fakes';
import { act } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { createTestDevice, press, renderApp, screen } from '../../../../../test/support/render-app';

const ANDROID_MATCH_COUNT = Platform.OS === 'android' ? 1 : 0;

/** Returns a function that presses Android's back button. */
async function openRun() {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);
  await startRun(device.client, sopId);
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(device, `/sop/${sopId}/run`);
  await screen.findByText('Step 1 of 1');
  return () => act(async () => addEventListener.mock.lastCall?.[1]());
}

it('offers to resume later or stop when the back button is pressed, on Android only', async () => {
  const pressBack = await openRun();

  await pressBack();

  expect(screen.queryAllByText('Leave this run?')).toHaveLength(ANDROID_MATCH_COUNT);
});

it('returns from the hazards to the step when the back button is pressed, on Android only', async () => {
  const pressBack = await openRun();
  await press('PPE and hazards');

  await pressBack();

  expect(screen.queryAllByText('Step 1 of 1')).toHaveLength(ANDROID_MATCH_COUNT);
});
