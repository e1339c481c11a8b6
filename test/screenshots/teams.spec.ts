import { expect, test } from '../browser/support/fixtures';
import {
  createTeam,
  getVisibleText,
  launchOwner,
  openTab,
  pressButton,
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
  await device.restart('/join?server=sop.example.com');
  await expect(page.getByText(/damaged or incomplete/)).toBeVisible();
  await capture('join-link-damaged');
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
  await device.restart('/new-invite');
  await pressButton(page, 'Create invite');
  await expect(page.getByText(/cannot be reached/)).toBeVisible();
  await capture('invite-new-failed');
  await device.setOffline(false);
  await device.restart('/invite/unknown');
  await expect(page.getByText('This invite has ended')).toBeVisible();
  await capture('invite-ended');
  await page.route('**/workspaces/*/invites', () => {});
  await device.restart('/invites');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('invites-loading');
});

test('a new team that cannot be created', async ({ page, device, capture }) => {
  await device.launch('none');
  await signIn({ page, device }, 'Plant Manager');
  await pressButton(page, 'Create a team');
  await page.getByLabel('Team name').fill('North Plant');
  await device.setOffline(true);
  await pressButton(page, 'Create team');
  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await capture('team-new-failed');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(getVisibleText(page, 'Add a workspace')).toBeVisible();
  await capture('workspaces-offline');
  await page.route('**/account', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), canCreateTeam: false } });
  });
  await device.setOffline(false);
  await page.getByText(/cannot create teams/).scrollIntoViewIfNeeded();
  await capture('workspaces-restricted');
});
