import { createDraftSop, createFakeMicrosoft, MICROSOFT_EMAIL, storeDriveFile } from '@sop/fakes';
import { act } from 'expo-router/testing-library';

import {
  configureOneDrive,
  createConnectedDevice,
  findBackupState,
  waitForBackup,
} from '../../../../../test/support/backup';
import {
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
  setAppState,
} from '../../../../../test/support/render-app';
import { createTestTeam, openApp } from '../../../../../test/support/team';

const DAMAGED_BYTES = new TextEncoder().encode('not a zip');

let microsoft;
let drive;
beforeEach(() => {
  microsoft = createFakeMicrosoft();
  drive = microsoft.getDrive();
});

async function openConnectedApp(url = '/backup') {
  const device = await createConnectedDevice(microsoft);
  await openApp(device, url);
  return device;
}

async function renameWorkspace() {
  await press('Workspace name');
  await enterText('Name', 'North Plant');
  await press('Save');
}

describe('connecting', () => {
  it('says so when the build has no client id', async () => {
    await renderApp(await createTestDevice(), '/backup');

    expect(await findBackupState('OneDrive is not set up')).toBeOnTheScreen();
  });

  it('backs up after the sign-in, and shows the account', async () => {
    await openApp(configureOneDrive(await createTestDevice(), microsoft), '/backup');

    await press('Connect OneDrive');

    expect(await findBackupState('Backed up')).toBeOnTheScreen();
    expect(screen.getByText(MICROSOFT_EMAIL)).toBeOnTheScreen();
  });

  it('stays disconnected when the user declines', async () => {
    await openApp(configureOneDrive(await createTestDevice(), microsoft, null), '/backup');

    await press('Connect OneDrive');

    expect(await findBackupState('Keep a copy in OneDrive')).toBeOnTheScreen();
  });

  it('keeps the backup in OneDrive after a disconnect', async () => {
    await openConnectedApp();
    await press('Disconnect');

    await press('Disconnect OneDrive');

    expect(await findBackupState('Keep a copy in OneDrive')).toBeOnTheScreen();
    expect(drive.files.has('backup.zip')).toBe(true);
  });

  it('is not open to a team member who is not an owner', async () => {
    await openApp((await createTestTeam()).author, '/backup');

    expect(await screen.findByText(/Only an owner can back up a team/)).toBeOnTheScreen();
  });
});

describe('automatic sync', () => {
  it('uploads after a change', async () => {
    await openConnectedApp('/settings');
    drive.uploadedPaths = [];

    await renameWorkspace();
    await waitForBackup();

    expect(drive.uploadedPaths).toEqual(['backup.zip']);
  });

  it('uploads nothing while backup is off', async () => {
    await openConnectedApp('/settings');
    await press('Backup');
    await press('Back up to OneDrive', 'switch');
    await press('Back');
    drive.uploadedPaths = [];

    await renameWorkspace();
    await waitForBackup();

    expect(drive.uploadedPaths).toEqual([]);
  });

  it('gets the changes of another device on a return to the foreground', async () => {
    const other = await createConnectedDevice(microsoft);
    await openConnectedApp('/');
    await createDraftSop(other.client, { title: 'Pump P-3 lockout' });
    await other.sync();

    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Pump P-3 lockout' })).toBeOnTheScreen();
  });

  it('says that work is safe while offline', async () => {
    const { state } = await openConnectedApp();

    await act(async () => state.setOnline(false));

    expect(await findBackupState('Offline')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('says that OneDrive is full', async () => {
    drive.isFull = true;

    await openConnectedApp();

    expect(await findBackupState('OneDrive is full')).toBeOnTheScreen();
  });

  it('shows a lasting failure in the Library', async () => {
    drive.isFull = true;

    await openConnectedApp('/');

    expect(await screen.findByText('Backup needs attention')).toBeOnTheScreen();
  });

  it('syncs again after a reconnect', async () => {
    await openConnectedApp();
    microsoft.authority.revokeTokens(MICROSOFT_EMAIL);
    await press('Sync now');

    await press('Reconnect');

    expect(await findBackupState('Backed up')).toBeOnTheScreen();
  });

  it('sends nothing to another account after a reconnect', async () => {
    const device = configureOneDrive(await createConnectedDevice(microsoft), microsoft, 'other@example.com');
    microsoft.authority.revokeTokens(MICROSOFT_EMAIL);
    await openApp(device, '/backup');

    await press('Reconnect');

    expect(await screen.findByText(/To use another account, disconnect first/)).toBeOnTheScreen();
    expect(microsoft.getDrive('other@example.com').files.size).toBe(0);
  });

  it('syncs with the wider scope after consent', async () => {
    drive.isAppFolderScopeRefused = true;
    await openConnectedApp();
    await press('Allow wider access');

    await press('Continue to Microsoft');

    expect(await findBackupState('Backed up')).toBeOnTheScreen();
  });

  it('keeps a damaged backup without consent', async () => {
    storeDriveFile(drive, 'backup.zip', DAMAGED_BYTES);
    await openConnectedApp();
    await press('Replace the backup');

    await press('Cancel');
    await press('Sync now');

    expect(drive.files.get('backup.zip').bytes).toBe(DAMAGED_BYTES);
  });

  it('replaces a damaged backup with consent', async () => {
    storeDriveFile(drive, 'backup.zip', DAMAGED_BYTES);
    await openConnectedApp();
    await press('Replace the backup');

    await press('Replace backup');

    expect(await findBackupState('Backed up')).toBeOnTheScreen();
  });
});
