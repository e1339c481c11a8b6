import { signInTestAccount } from '../../../../../test/support/contract-server';
import {
  advanceTime,
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

const OTHER_SERVER_QUERY = 'server=https%3A%2F%2Fother.example.com&code=K7MQ2-XW9RD&role=author';

let device;
beforeEach(async () => {
  device = await createTestDevice();
});

it('says so when the account cannot create teams', async () => {
  await signInTestAccount(device, { canCreateTeam: false });

  await renderApp(device, '/teams');

  expect(await screen.findByText(/cannot create teams on this server/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Create a team|into a team/ })).toBeNull();
});

it('sends the same workspace id at each try to create a team', async () => {
  const requests = await signInTestAccount(device);
  await renderApp(device, '/new-team');
  await enterText('Team name', 'North Plant');

  await press('Create team');
  await press('Try again');

  const [firstTry, secondTry] = requests.filter(({ url }) => url.endsWith('/workspaces'));
  expect(firstTry.body).toMatchObject({ name: 'North Plant' });
  expect(secondTry.body).toEqual(firstTry.body);
});

it('shows the server and role of a link, and sends nothing to that server', async () => {
  const requests = await signInTestAccount(device);

  await renderApp(device, `/join?${OTHER_SERVER_QUERY}`);
  await advanceTime(1000);

  expect(screen.getByText('other.example.com')).toBeOnTheScreen();
  expect(screen.getByText('Invited as Author')).toBeOnTheScreen();
  expect(requests.filter(({ url }) => url.includes('other.example.com'))).toEqual([]);
});

it('warns before a sign-in to another server replaces the account', async () => {
  await signInTestAccount(device);
  await renderApp(device, `/join?${OTHER_SERVER_QUERY}`);

  await press('Sign in to join');

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('other.example.com');
  expect(screen.getByText(/This signs out supervisor@example.com on sop.example.com/)).toBeOnTheScreen();
});

it('refuses a link to a plain HTTP server in a release build', async () => {
  await renderApp(device, `/join?${OTHER_SERVER_QUERY.replace('https', 'http')}`);

  expect(await screen.findByText(/only to secure addresses/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in to join' })).toBeNull();
});

it('says that a link without a code is damaged', async () => {
  await renderApp(device, '/join?server=sop.example.com');

  expect(await screen.findByText(/damaged or incomplete/)).toBeOnTheScreen();
});

it('opens an invite message that is pasted into the code field', async () => {
  await signInTestAccount(device);
  await renderApp(device, '/join');

  await enterText('Invite code', `Open this link: sopbuilder://join?${OTHER_SERVER_QUERY} Or sign in`);

  expect(await screen.findByText('Invited as Author')).toBeOnTheScreen();
});

it('keeps scanning after a QR code that is not an invite', async () => {
  device.state.qrCodeText = 'https://example.com/pump-manual';
  await renderApp(device, '/join');

  await press('Scan QR code');

  expect(await screen.findByText(/not a SOP Builder invite/)).toBeOnTheScreen();
  expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
});

it('opens the system settings from the scanner when the camera is blocked', async () => {
  device.state.cameraPermission = 'blocked';
  await renderApp(device, '/join');
  await press('Scan QR code');

  await press('Open settings');

  expect(device.services.device.openSettings).toHaveBeenCalled();
});
