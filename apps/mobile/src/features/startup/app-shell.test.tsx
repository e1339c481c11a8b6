import { render } from '@testing-library/react-native';
import { Text } from 'react-native';

import {
  createFakeServices,
  createTestDevice,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';
import { AppShell } from './app-shell';

function renderShell(createServices) {
  render(
    <AppShell createServices={createServices}>
      <Text>Started</Text>
    </AppShell>,
  );
}

beforeEach(() => jest.useFakeTimers());

it('keeps its session when it is mounted again', async () => {
  const createServices = jest.fn(async () => createFakeServices().services);
  renderShell(createServices);
  await screen.findByText('Started');

  screen.unmount();
  renderShell(createServices);
  await screen.findByText('Started');

  expect(createServices).toHaveBeenCalledTimes(1);
});

it('starts again after a failed start', async () => {
  const createServices = jest.fn(async () => createFakeServices().services);
  createServices.mockRejectedValueOnce(new Error('ENOSPC'));
  renderShell(createServices);

  await press('Try again');

  expect(await screen.findByText('Started')).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer release', async () => {
  const device = await createTestDevice();
  await device.services.openSqlConnection('registry').execute('pragma user_version = 999', []);

  await renderApp(device);

  expect(await screen.findByText(/Update the app to open them/)).toBeOnTheScreen();
});

it('shows onboarding for a link that is opened before it', async () => {
  await renderApp(createFakeServices(), '/trash');

  expect(await screen.findByRole('button', { name: 'Use on this device only' })).toBeOnTheScreen();
});

it('names a full disk when the workspace cannot be created', async () => {
  const device = createFakeServices();
  await renderApp(device);
  device.services.setDiskFull(true);

  await press('Use on this device only');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});
