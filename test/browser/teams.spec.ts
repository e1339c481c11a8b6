import jsQR from 'jsqr';
import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import {
  convertToTeam,
  createInvite,
  createTeam,
  expectLibrary,
  getVisibleText,
  joinTeam,
  launchMember,
  launchOwner,
  openMember,
  openTab,
  pressButton,
  removeMember,
  signIn,
  submitName,
  submitSignIn,
} from './support/team-actions';

test('a new phone joins by QR code with the role of the invite', async ({ createDevice, createEmail }) => {
  const [owner, { page, device }] = [await createDevice(), await createDevice()];
  await launchOwner(owner);
  const { link } = await createInvite(owner, 'Approver');
  await device.launch('none');
  await device.setCameraPermission('granted');

  await pressButton(page, 'Sign in for team review');
  await pressButton(page, 'Scan an invite');
  await device.scanQrCode(link);
  await pressButton(page, 'Sign in to join');
  await submitSignIn(page, createEmail('supervisor'));
  await submitName(page, 'Shift Supervisor');
  await pressButton(page, 'Join team');

  await expectLibrary(page, 'North Plant');
  await openTab(page, 'Settings');
  await expect(page.getByText('You: Approver')).toBeVisible();
});

test('the drawn QR code decodes to the shared link in the dark theme', async ({ page, device }) => {
  await launchOwner({ page, device });
  const { link } = await createInvite({ page, device }, 'Author');
  await page.emulateMedia({ colorScheme: 'dark' });
  await device.restart('/invites');
  await pressButton(page, 'Author invite');

  const screenshot = await page.getByLabel('QR code of this invite').screenshot();

  const { data, info } = await sharp(screenshot).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const qrCode = jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  });
  expect(qrCode?.data).toBe(link);
});

test('an invite link that starts the app leads to the team', async ({ createDevice }) => {
  const [owner, member] = [await createDevice(), await createDevice()];
  await launchOwner(owner);
  const { path } = await createInvite(owner, 'Reader');
  await member.device.launch('empty');
  await signIn(member, 'Line Operator');

  await member.device.restart(path);
  await pressButton(member.page, 'Join team');

  await expectLibrary(member.page, 'North Plant');
});

test('a revoked invite is refused', async ({ createDevice }) => {
  const [owner, member] = [await createDevice(), await createDevice()];
  await launchOwner(owner);
  const { code } = await createInvite(owner, 'Reader');
  await owner.device.restart('/invites');
  await pressButton(owner.page, 'Reader invite');
  await pressButton(owner.page, 'Revoke invite');
  await pressButton(owner.page, 'Revoke');
  await expect(owner.page.getByText('No open invites')).toBeVisible();
  await member.device.launch('none');
  await signIn(member, 'Line Operator');

  await pressButton(member.page, 'Join a team');
  await member.page.getByLabel('Invite code').fill(code);
  await pressButton(member.page, 'Join team');

  await expect(member.page.getByText(/wrong, has expired or was revoked/)).toBeVisible();
});

test('several roles reach the member’s phone and the log', async ({ createDevice }) => {
  const [owner, member] = [await createDevice(), await createDevice()];
  await launchOwner(owner);
  await launchMember(owner, member, 'Shift Supervisor', 'Author');

  await openMember(owner, 'Shift Supervisor');
  await owner.page.getByRole('checkbox', { name: /^Approver/ }).click();
  await pressButton(owner.page, 'Save roles');

  await openTab(member.page, 'Settings');
  await expect(member.page.getByText('You: Approver, Author')).toBeVisible();
  await pressButton(owner.page, 'Back');
  await pressButton(owner.page, 'Member log');
  await expect(owner.page.getByText(/From Author to Approver, Author/)).toBeVisible();
});

test('a reader sees names and roles offline, and no emails', async ({ createDevice }) => {
  const [owner, member] = [await createDevice(), await createDevice()];
  await launchOwner(owner);
  await launchMember(owner, member, 'Line Operator', 'Reader');
  await expect(member.page.getByText('No approved procedures yet')).toBeVisible();
  await member.device.setOffline(true);

  await member.device.restart('/members');

  await expect(member.page.getByText('Plant Manager')).toBeVisible();
  await expect(member.page.getByText(/@example\.com/).filter({ visible: true })).toHaveCount(0);
});

test('a removed member sees the team marked, and removes it from the phone', async ({ createDevice }) => {
  const [owner, member] = [await createDevice(), await createDevice()];
  await launchOwner(owner);
  await launchMember(owner, member, 'Line Operator', 'Reader');
  await member.device.restart('/teams');

  await removeMember(owner, 'Line Operator');
  await pressButton(member.page, 'North Plant You are no longer a member');
  await pressButton(member.page, 'Remove team');

  await expect(member.page.getByRole('button', { name: 'Join or create a team' })).toBeVisible();
});

test('a member leaves the team', async ({ createDevice }) => {
  const [owner, member] = [await createDevice(), await createDevice()];
  await launchOwner(owner);
  await launchMember(owner, member, 'Line Operator', 'Reader');

  await openTab(member.page, 'Settings');
  await pressButton(member.page, 'Leave team');
  await pressButton(member.page, 'Leave this team');

  await expect(member.page.getByRole('button', { name: 'Join or create a team' })).toBeVisible();
  await owner.device.restart('/member-log');
  await expect(owner.page.getByText('Line Operator left')).toBeVisible();
});

test('the last owner is told why they cannot leave', async ({ page, device }) => {
  await launchOwner({ page, device });

  await openTab(page, 'Settings');
  await pressButton(page, 'Leave team');

  await expect(page.getByText(/You are the only owner of North Plant/)).toBeVisible();
});

test('a converted workspace reaches a member with its procedures', async ({ createDevice }) => {
  const [owner, member] = [await createDevice(), await createDevice()];
  await owner.device.launch('samples');
  await signIn(owner, 'Plant Manager');

  await convertToTeam(owner);
  await launchMember(owner, member, 'Line Operator', 'Reader');

  await expect(member.page.getByText('Pump P-3 lockout')).toBeVisible();
});

test('a conversion that failed offline succeeds at the next try', async ({ page, device }) => {
  await device.launch('empty');
  await signIn({ page, device }, 'Plant Manager');
  await pressButton(page, 'Turn this phone’s workspace into a team');
  await page.getByLabel('Team name').fill('South Plant');
  await device.setOffline(true);
  await pressButton(page, 'Upload and create team');
  await expect(getVisibleText(page, 'Team features unavailable')).toBeVisible();

  await device.setOffline(false);
  await pressButton(page, 'Try again');

  await expectLibrary(page, 'South Plant');
});

test('the caption above a tab switches workspaces', async ({ page, device }) => {
  await device.launch('samples');
  await signIn({ page, device }, 'Plant Manager');
  await createTeam({ page, device }, 'South Plant');
  await openTab(page, 'Settings');

  await pressButton(page, 'South Plant, switch workspace');
  await page.getByRole('radio', { name: /^North Plant/ }).click();

  await expectLibrary(page, 'North Plant');
  await expect(page.getByText('Pump P-3 lockout')).toBeVisible();
});

test('a team that is joined by typed code shows none of the phone’s own procedures', async ({
  createDevice,
}) => {
  const [owner, member] = [await createDevice(), await createDevice()];
  await launchOwner(owner);
  await member.device.launch('samples');
  await signIn(member, 'Maintenance Tech');

  await joinTeam(owner, member, 'Author');

  await expect(member.page.getByText('No procedures yet')).toBeVisible();
});
