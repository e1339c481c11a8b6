import {
  createFakeServices,
  createTestDevice,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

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
