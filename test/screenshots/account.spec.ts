import { expect, test } from '../browser/support/fixtures';
import { scrollToTop } from '../browser/support/scroll-actions';
import {
  getVisibleText,
  launchOwner,
  openAccount,
  pressButton,
  signInAgain,
  submitName,
} from '../browser/support/team-actions';

test('signing in', async ({ page, device, capture, createEmail, readSignInCode }) => {
  const email = createEmail('supervisor');
  await device.launch('none');
  await pressButton(page, 'Sign in for team review');
  await expect(page.getByLabel('Server address')).toBeVisible();
  await capture('sign-in');
  await pressButton(page, 'Email me a code');
  await expect(page.getByText(/Enter your email address/)).toBeVisible();
  await capture('sign-in-invalid');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await device.setOffline(true);
  await pressButton(page, 'Email me a code');
  await expect(page.getByText('Team features unavailable')).toBeVisible();
  await capture('sign-in-unavailable');
  await device.setOffline(false);
  await pressButton(page, 'Email me a code');
  const code = await readSignInCode(email);
  await page.getByLabel('Six-digit code').fill('4821');
  await capture('sign-in-code');
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(/That code is wrong/)).toBeVisible();
  await capture('sign-in-code-wrong');
  await page.getByLabel('Six-digit code').fill(code);
  await expect(page.getByLabel('Full name')).toBeVisible();
  await capture('sign-in-name');
  await submitName(page, 'Shift Supervisor');
  await expect(page.getByText('You are not in a team yet')).toBeVisible();
  await capture('workspaces-empty');
  await pressButton(page, 'Back');
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  await capture('onboarding-signed-in');
});

test('the account without a sign-in', async ({ page, device, capture }) => {
  await device.launch('empty', '/account');
  await expect(page.getByText('Sign in to continue')).toBeVisible();
  await capture('account-signed-out');
});

test('the account', async ({ page, device, capture }) => {
  await launchOwner({ page, device });
  await openAccount({ page, device });
  await expect(page.getByText('You are signed in only on this phone')).toBeVisible();
  await capture('account');
  for (const [rowName, title, name] of [
    ['Sign out Unsynced', 'Sign out?', 'account-sign-out'],
    ['Sign out other devices', 'Sign out other devices?', 'account-sign-out-others'],
    ['Delete account', 'Delete your account?', 'account-delete'],
  ] as const) {
    await pressButton(page, rowName);
    await expect(page.getByText(title)).toBeVisible();
    await capture(name);
    await pressButton(page, 'Cancel');
  }
  await device.setOffline(true);
  await expect(getVisibleText(page, 'Team features unavailable')).toBeVisible();
  await scrollToTop(getVisibleText(page, 'Team features unavailable'));
  await capture('account-offline');
});

test('an ended session', async ({ page, device, capture, createDevice }) => {
  const email = await launchOwner({ page, device });
  const otherPhone = await createDevice();
  await otherPhone.device.launch('none');
  await signInAgain(otherPhone, email);
  await openAccount(otherPhone);
  await pressButton(otherPhone.page, 'Sign out other devices');
  await pressButton(otherPhone.page, 'Sign them out');
  await expect(otherPhone.page.getByText('Your other devices are signed out.')).toBeVisible();
  await openAccount({ page, device });
  await expect(page.getByText(/You were signed out/)).toBeVisible();
  await capture('account-session-ended');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await capture('sign-in-again');
});
