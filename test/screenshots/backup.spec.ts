import {
  connectOneDrive,
  expectBackupState,
  openBackup,
  pickFile,
  startOneDriveRestore,
} from '../browser/support/backup-actions';
import { expect, test } from '../browser/support/fixtures';
import { openSop, returnToLibrary } from '../browser/support/review-actions';
import {
  convertToTeam,
  expectLibrary,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
} from '../browser/support/team-actions';

const DAMAGED_FILE = {
  name: 'North Plant.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from('not a zip'),
};

test('connecting and syncing', async ({ page, device, capture, microsoftAccount }) => {
  await device.launch('samples');
  await openBackup(page);
  await expectBackupState(page, 'Keep a copy in OneDrive');
  await capture('backup-disconnected');
  await device.setOffline(true);
  await expect(page.getByRole('button', { name: 'Connect when online' })).toBeVisible();
  await capture('backup-disconnected-offline');
  await device.setOffline(false);

  let uploadCount = 0;
  await page.route('**/media/*:/content*', (route) => (++uploadCount > 3 ? undefined : route.fallback()));
  await pressButton(page, 'Connect OneDrive');
  await microsoftAccount.acceptSignIn(page);
  await expect(page.getByText(/^3 of \d+$/)).toBeVisible();
  await capture('backup-syncing');
  await device.setOffline(true);
  await expectBackupState(page, 'Offline');
  await capture('backup-offline');

  await page.unrouteAll();
  await device.setOffline(false);
  await expectBackupState(page, 'Backed up');
  await capture('backup-synced');
  await pressButton(page, 'Disconnect');
  await capture('backup-disconnect');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await capture('backup-settings');
  await pressButton(page, 'Backup');
  await page.getByRole('switch', { name: 'Back up to OneDrive' }).click();
  await expectBackupState(page, 'Backup is off');
  await capture('backup-off');
});

test('failures', async ({ page, device, createDevice, capture, microsoftAccount }) => {
  const other = await createDevice();
  await other.device.launch('empty');
  await connectOneDrive(other.page, microsoftAccount);
  await other.device.setOffline(true);
  await device.launch('samples');
  await microsoftAccount.setConditions({ isAppFolderScopeRefused: true, isZipCorrupt: true });
  await openBackup(page);
  await pressButton(page, 'Connect OneDrive');
  await microsoftAccount.acceptSignIn(page);
  await expectBackupState(page, 'OneDrive refused access');
  await capture('backup-forbidden');
  await pressButton(page, 'Allow wider access');
  await capture('backup-wider-access');

  await pressButton(page, 'Continue to Microsoft');
  await microsoftAccount.acceptSignIn(page);
  await expectBackupState(page, 'The backup is incomplete');
  await capture('backup-damaged');
  await pressButton(page, 'Replace the backup');
  await capture('backup-replace');
  await pressButton(page, 'Cancel');

  await microsoftAccount.setConditions({ isZipCorrupt: false, isFull: true });
  await pressButton(page, 'Sync now');
  await expectBackupState(page, 'OneDrive is full');
  await capture('backup-full');

  await microsoftAccount.revokeTokens();
  await pressButton(page, 'Sync now');
  await expectBackupState(page, 'Reconnect OneDrive');
  await capture('backup-reconnect');
  await pressButton(page, 'Back');
  await openTab(page, 'Library');
  await expect(getVisibleText(page, 'Backup needs attention')).toBeVisible();
  await capture('backup-library-banner');
});

test('a refused file', async ({ page, device, capture }) => {
  await device.launch('empty', '/backup');
  await pickFile(page, 'Import workspace', DAMAGED_FILE);
  await expect(page.getByText('Import this file?')).toBeVisible();
  await capture('backup-import-confirm');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('backup-import-refused');
});

test('restoring', async ({ page, device, capture, microsoftAccount }) => {
  await device.launch('none');
  await capture('backup-onboarding');
  await startOneDriveRestore(page, microsoftAccount);
  await expect(page.getByText(/has no SOP Builder backup/)).toBeVisible();
  await capture('backup-restore-missing');
  await device.restart('/restore');
  await capture('backup-restore');
  await page.route('**/approot*', () => {});
  await pressButton(page, 'From OneDrive');
  await microsoftAccount.acceptSignIn(page);
  await expect(page.getByText('Keep the app open')).toBeVisible();
  await capture('backup-restore-progress');
  await device.setOffline(true);
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await capture('backup-restore-offline');
});

test('a workspace that becomes a team', async ({ page, device, createDevice, capture, microsoftAccount }) => {
  const other = await createDevice();
  await device.launch('samples');
  await connectOneDrive(page, microsoftAccount);
  await other.device.launch('empty');
  await connectOneDrive(other.page, microsoftAccount);
  await other.device.setOffline(true);
  await other.device.restart(`/sop/${device.getSopId('SAF-002')}/edit`);
  await other.page.getByRole('tab', { name: 'Details' }).click();
  await other.page.getByRole('textbox', { name: 'Title' }).fill('Eyewash station daily flush');
  await returnToLibrary(other);

  await signIn({ page, device }, 'Plant Manager');
  await convertToTeam({ page, device });
  await openBackup(page);
  await pressButton(page, 'Sync now');
  await expectBackupState(page, 'Backed up');
  await capture('backup-team');

  await other.device.setOffline(false);
  await openBackup(other.page);
  await expectBackupState(other.page, 'This is now a team');
  await other.capture('backup-became-team');
  await other.page.getByRole('heading', { name: 'Workspace file' }).scrollIntoViewIfNeeded();
  await other.capture('backup-recovered');

  await pressButton(page, 'Open a backup');
  await pressButton(page, 'From OneDrive');
  await expect(page.getByText('Choose a backup')).toBeVisible();
  await capture('backup-choose');
  await pressButton(page, 'North Plant Team');
  await expectLibrary(page);
  await expect(getVisibleText(page, /^Read-only backup/)).toBeVisible();
  await expect(getVisibleText(page, 'Pump P-3 lockout')).toBeVisible();
  await expect(page.getByLabel('Photo not on this phone yet')).toHaveCount(0, { timeout: 30_000 });
  await capture('backup-copy-library');
  await openSop({ page, device });
  await expect(getVisibleText(page, 'From a read-only backup')).toBeVisible();
  await capture('backup-copy-detail');
  await pressButton(page, 'Back');
  await pressButton(page, 'Options');
  await capture('backup-copy-settings');
  await pressButton(page, 'Start a new team from it');
  await capture('backup-new-team');
});
