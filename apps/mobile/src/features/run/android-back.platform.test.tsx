import { startRun } from '@sop/client';
import { createApprovedSop } from '@sop/fakes';
import { act } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { createTestDevice, renderApp, screen } from '../../../../../test/support/render-app';

it('offers to resume later or stop when the back button is pressed, on Android only', async () => {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);
  await startRun(device.client, sopId);
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(device, `/sop/${sopId}/run`);
  await screen.findByText('Step 1 of 1');

  await act(async () => addEventListener.mock.lastCall?.[1]());

  expect(screen.queryAllByText('Leave this run?')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
