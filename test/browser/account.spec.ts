import { expect, test } from './support/fixtures';
import {
  convertToTeam,
  expectLibrary,
  getVisibleText,
  launchMember,
  launchOwner,
  openAccount,
  openTab,
  pressButton,
  signIn,
  signInAgain,
  signOut,
  submitName,
  submitSignIn,
  type Phone,
} from './support/team-actions';

async function addCategory({ page, device }: Phone, name: string) {
  await device.restart('/categories');
  await pressButton(page, 'Add category');
  await page.getByLabel('Category name').fill(name);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('button', { name: `Rename ${name}` })).toBeVisible();
  await pressButton(page, 'Back');
}

test('a second phone of the same account opens its only team', async ({ createDevice }) => {
  const [first, second] = [await createDevice(), await createDevice()];
  const email = await launchOwner(first);
  await second.device.launch('none');

  await signInAgain(second, email);

  await expectLibrary(second.page, 'North Plant');
});

test('the right code works after a wrong one', async ({ page, device, createEmail, readSignInCode }) => {
  const email = createEmail('technician');
  await device.launch('none', '/sign-in');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Email me a code');
  const code = await readSignInCode(email);
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(/That code is wrong or has expired/)).toBeVisible();

  await page.getByLabel('Six-digit code').fill(code);

  await expect(page.getByText('What is your name?')).toBeVisible();
});

test('a signed-in user without a workspace has a way on after a restart', async ({ page, device }) => {
  await device.launch('none');
  await signIn({ page, device }, 'Plant Manager');

  await device.restart();
  await pressButton(page, 'Join or create a team');

  await expect(page.getByText('You are not in a team yet')).toBeVisible();
});

test('a user who skipped their name is asked before creating a team', async ({
  page,
  device,
  createEmail,
}) => {
  await device.launch('none', '/sign-in');
  await submitSignIn(page, createEmail('manager'));
  await expect(page.getByLabel('Full name')).toBeVisible();
  await device.restart('/new-team');
  await page.getByLabel('Team name').fill('North Plant');

  await pressButton(page, 'Create team');
  await submitName(page, 'Plant Manager');

  await expectLibrary(page, 'North Plant');
});

test('a new name reaches the other members', async ({ createDevice }) => {
  const [owner, member] = [await createDevice(), await createDevice()];
  await launchOwner(owner);
  await launchMember(owner, member, 'Line Operator', 'Reader');
  await owner.device.restart('/members');

  await openAccount(member);
  await pressButton(member.page, 'Your name');
  await member.page.getByLabel('Full name').fill('Line Lead');
  await pressButton(member.page, 'Save');

  await expect(owner.page.getByText('Line Lead')).toBeVisible();
});

test('on a shared phone, unsynced work is hidden from the next account and kept for its own', async ({
  page,
  device,
  createEmail,
}) => {
  const phone = { page, device };
  await device.launch('samples');
  const email = await signIn(phone, 'Plant Manager');
  await convertToTeam(phone);
  await device.setOffline(true);
  await addCategory(phone, 'Boiler house');
  await openAccount(phone);
  await pressButton(page, 'Sign out Unsynced');
  await expect(page.getByText(/Not synced yet: 1 change\./)).toBeVisible();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Sign in for team review' })).toBeVisible();
  await device.setOffline(false);

  await signInAgain(phone, createEmail('operator'));
  await submitName(page, 'Line Operator');
  await expect(page.getByText('You are not in a team yet')).toBeVisible();
  await expect(page.getByText(/North Plant|Pump P-3 lockout/)).toHaveCount(0);
  await pressButton(page, 'Account');
  await signOut(phone);

  await signInAgain(phone, email);
  await expectLibrary(page, 'North Plant');
  await device.restart('/categories');
  await expect(page.getByText('Boiler house')).toBeVisible();
});

test('a phone that was signed out elsewhere signs in again, returns and syncs its work', async ({
  createDevice,
}) => {
  const [first, second] = [await createDevice(), await createDevice()];
  const email = await launchOwner(first);
  await second.device.launch('none');
  await signInAgain(second, email);
  await expectLibrary(second.page, 'North Plant');
  await openAccount(second);
  await pressButton(second.page, 'Sign out other devices');
  await pressButton(second.page, 'Sign them out');
  await expect(second.page.getByText('You are signed in only on this phone')).toBeVisible();
  await addCategory(first, 'Boiler house');
  await openTab(first.page, 'Settings');
  await pressButton(first.page, 'Invites');

  await pressButton(first.page, 'Sign in');
  await expect(first.page.getByLabel('Email', { exact: true })).toHaveValue(email);
  await submitSignIn(first.page, email);

  await expect(first.page.getByText('No open invites')).toBeVisible();
  await second.device.restart('/categories');
  await expect(second.page.getByText('Boiler house')).toBeVisible();
});

test('deleting an account clears the phone and stays in the team’s log', async ({ createDevice }) => {
  const [owner, member] = [await createDevice(), await createDevice()];
  await launchOwner(owner);
  await launchMember(owner, member, 'Line Operator', 'Reader');

  await openAccount(member);
  await pressButton(member.page, 'Delete account');
  await pressButton(member.page, 'Delete my account');

  await expect(member.page.getByRole('button', { name: 'Sign in for team review' })).toBeVisible();
  await owner.device.restart('/member-log');
  await expect(owner.page.getByText('Line Operator deleted their account')).toBeVisible();
});

test('the last owner of a team with members cannot delete their account', async ({ createDevice }) => {
  const [owner, member] = [await createDevice(), await createDevice()];
  await launchOwner(owner);
  await launchMember(owner, member, 'Line Operator', 'Reader');
  await openTab(owner.page, 'Settings');
  await expect(getVisibleText(owner.page, '2 members')).toBeVisible();

  await pressButton(owner.page, 'Account');
  await pressButton(owner.page, 'Delete account');

  await expect(owner.page.getByText(/You are the only owner of North Plant/)).toBeVisible();
});
