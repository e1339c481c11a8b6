import { expect, test } from '../browser/support/fixtures';
import {
  createTeam,
  getVisibleText,
  launchMember,
  launchOwner,
  openTab,
  pressButton,
  removeMember,
  signIn,
} from '../browser/support/team-actions';

test('creating, switching and converting', async ({ page, device, capture }) => {
  await device.launch('samples');
  await signIn({ page, device }, 'Plant Manager');
  await pressButton(page, 'Create a team');
  await expect(page.getByLabel('Team name')).toBeVisible();
  await capture('team-new');
  await pressButton(page, 'Back');
  await createTeam({ page, device }, 'South Plant');
  await capture('team-library-switchable');
  await pressButton(page, 'South Plant, switch workspace');
  await expect(page.getByText('Only on this phone')).toBeVisible();
  await capture('workspace-switcher');
  await pressButton(page, 'Join or create a team');
  await expect(getVisibleText(page, 'Add a workspace')).toBeVisible();
  await capture('workspaces');
  await pressButton(page, 'Turn this phone’s workspace into a team');
  await expect(page.getByLabel('Team name')).toHaveValue('North Plant');
  await capture('team-convert');
  // Unanswered uploads hold the progress still.
  await page.route('**/media/**', () => {});
  await pressButton(page, 'Upload and create team');
  await expect(page.getByText(/Uploading photo 1 of/)).toBeVisible();
  await capture('team-convert-progress');
  // The light theme, which `capture` restores, must reach the app before the error renders.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await device.setOffline(true);
  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await capture('team-convert-failed');
});

test('joining', async ({ page, device, capture }) => {
  await device.launch('none', '/join?server=sop.example.com&code=K7MQ2-XW9RD&role=author');
  await expect(page.getByText('Invited as Author')).toBeVisible();
  await capture('join-link');
  await signIn({ page, device }, 'Maintenance Tech');
  await pressButton(page, 'Join a team');
  await page.getByLabel('Invite code').fill('K7MQ2-XW9RD');
  await capture('join');
  await pressButton(page, 'Join team');
  await expect(page.getByText(/That invite code is wrong/)).toBeVisible();
  await capture('join-code-wrong');
  await device.setCameraPermission('blocked');
  await pressButton(page, 'Scan QR code');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture('join-camera-denied');
  await device.setCameraPermission('granted');
  await expect(page.getByText(/Point the camera/)).toBeVisible();
  await capture('join-scanner');
  await device.scanQrCode('sopbuilder://join?server=sop.example.com&code=K7MQ2-XW9RD&role=approver');
  await expect(page.getByText('This is not your current server')).toBeVisible();
  await capture('join-other-server');
});

test('invites', async ({ page, device, capture }) => {
  await launchOwner({ page, device });
  await openTab(page, 'Settings');
  await pressButton(page, 'Invites');
  await expect(page.getByText('No open invites')).toBeVisible();
  await capture('invites-empty');
  await pressButton(page, 'New invite');
  await expect(page.getByText('People join as')).toBeVisible();
  await capture('invite-new');
  await pressButton(page, 'Create invite');
  await expect(page.getByLabel('QR code of this invite')).toBeVisible();
  await capture('invite');
  await pressButton(page, 'Back');
  await expect(page.getByText('Reader invite')).toBeVisible();
  await capture('invites');
  await device.setOffline(true);
  await expect(getVisibleText(page, 'Team features unavailable')).toBeVisible();
  await capture('invites-offline');
});

test('members', async ({ page, device, capture, createDevice }) => {
  const owner = { page, device };
  const reader = await createDevice();
  await launchOwner(owner);
  await launchMember(owner, await createDevice(), 'Shift Supervisor', 'Approver');
  await launchMember(owner, reader, 'Line Operator', 'Reader');
  await openTab(reader.page, 'Settings');
  await expect(reader.page.getByText('3 members')).toBeVisible();
  await reader.capture('settings-reader');
  await pressButton(reader.page, 'Leave team');
  await expect(reader.page.getByText('Leave North Plant?')).toBeVisible();
  await reader.capture('team-leave');
  await reader.device.restart('/teams');

  await openTab(page, 'Settings');
  await capture('settings-owner');
  await pressButton(page, 'Members');
  await expect(page.getByText(/line-operator-/)).toBeVisible();
  await capture('members');
  await pressButton(page, 'Shift Supervisor');
  await page.getByRole('checkbox', { name: /^Author/ }).click();
  await capture('member');
  await pressButton(page, 'Remove from team');
  await expect(page.getByText('Remove Shift Supervisor?')).toBeVisible();
  await capture('member-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Save roles');
  await expect(page.getByText(/Shift Supervisor is now/)).toBeVisible();
  await device.restart();
  await removeMember(owner, 'Line Operator');
  await device.restart('/member-log');
  await expect(page.getByText('Plant Manager removed Line Operator')).toBeVisible();
  await capture('member-log');
  await expect(reader.page.getByText('You are no longer a member')).toBeVisible();
  await reader.capture('workspaces-removed');
});
