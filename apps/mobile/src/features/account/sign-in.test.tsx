import { systemClock } from '@sop/client';
import { ACCOUNT_ENDPOINTS } from '@sop/domain';
import { TEST_MEMBER_NAME } from '@sop/fakes';

import {
  answerRequests,
  SERVER_URL,
  USER,
  VERIFIED_SESSION,
} from '../../../../../test/support/contract-server';
import {
  advanceTime,
  createFakeServices,
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';

const { requestCode, verifyCode } = ACCOUNT_ENDPOINTS;

async function submitAddress(email = USER.email, serverAddress = 'sop.example.com') {
  await enterText('Email', email);
  await enterText('Server address', serverAddress);
  await press('Email me a code');
}

async function openSignIn(answers, device = createFakeServices()) {
  const requests = answerRequests(device, answers);
  await renderApp(device, '/sign-in');
  return requests;
}

async function openCodeStep(verifyAnswer, device?) {
  const requests = await openSignIn(
    [
      [requestCode, {}],
      [verifyCode, verifyAnswer],
    ],
    device,
  );
  await submitAddress();
  return requests;
}

it('starts with the default server address', async () => {
  const device = createFakeServices();
  device.services.defaultServerUrl = SERVER_URL;

  await openSignIn([], device);

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('sop.example.com');
});

it.each([
  ['an invalid email', 'supervisor', 'sop.example.com', /Enter your email address/],
  ['an invalid server address', USER.email, 'north plant', /Enter the server’s address/],
  ['plain HTTP in a release build', USER.email, 'http://sop.example.com', /only to secure addresses/],
])('explains %s and sends nothing', async (_case, email, serverAddress, expectedMessage) => {
  const requests = await openSignIn([]);

  await submitAddress(email, serverAddress);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it.each([
  ['is unreachable', [], /cannot be reached/],
  ['cannot send mail', [[requestCode, 'unavailable']], /not available right now/],
  ['limits the rate', [[requestCode, 'rate_limited']], /Too many tries/],
])(
  'shows "Team features unavailable" with the cause when the server %s',
  async (_case, answers, expectedCause) => {
    await openSignIn(answers);

    await submitAddress();

    expect(screen.getByText('Team features unavailable')).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  },
);

it('continues on the device only after a failed sign-in', async () => {
  await openSignIn([]);
  await submitAddress();

  await press('Use on this device only');

  expect(await screen.findByText('No procedures yet')).toBeOnTheScreen();
});

it('returns to onboarding from a sign-in that was opened by a link', async () => {
  await openSignIn([]);

  await press('Back');

  expect(await screen.findByText('Write the procedure where the work is.')).toBeOnTheScreen();
});

it('submits the digits of a pasted code', async () => {
  const requests = await openCodeStep('code_invalid');

  await enterText('Six-digit code', 'Code: 482 193');

  expect(requests.at(-1)?.body).toEqual({ email: USER.email, code: '482193' });
});

it('empties the field after a wrong code', async () => {
  await openCodeStep('code_invalid');

  await enterText('Six-digit code', '482193');

  expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('says how long to wait after too many codes', async () => {
  await openCodeStep('rate_limited');

  await enterText('Six-digit code', '482193');

  expect(screen.getByText(/Wait 10 minutes/)).toBeOnTheScreen();
});

it('sends a new code only after 30 seconds', async () => {
  const device = createFakeServices();
  device.services.clock = systemClock;
  const requests = await openCodeStep('code_invalid', device);
  expect(screen.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();

  await advanceTime(31_000);
  await press('Send a new code');

  expect(requests.filter(({ url }) => url.endsWith(requestCode.url))).toHaveLength(2);
});

it('offers the name from the device-only workspace to a new account', async () => {
  await openCodeStep({ ...VERIFIED_SESSION, user: { ...USER, displayName: '' } }, await createTestDevice());

  await enterText('Six-digit code', '482193');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(TEST_MEMBER_NAME);
});

it('offers a retry when the connection fails just after the code was accepted', async () => {
  await openCodeStep(VERIFIED_SESSION);

  await enterText('Six-digit code', '482193');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
