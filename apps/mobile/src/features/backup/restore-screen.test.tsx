import { createApprovedSop, createFakeMicrosoft } from '@sop/fakes';

import { configureOneDrive, createConnectedDevice } from '../../../../../test/support/backup';
import { buildPickedFile } from '../../../../../test/support/fake-services';
import {
  createFakeServices,
  createTestDevice,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';
import { createTestTeam, openApp } from '../../../../../test/support/team';

const TITLE = 'Pump P-3 lockout';

async function createBackedUpAccount() {
  const microsoft = createFakeMicrosoft();
  const oldPhone = await createConnectedDevice(microsoft);
  await createApprovedSop(oldPhone.client, { title: TITLE });
  await oldPhone.sync();
  return microsoft;
}

async function restoreFromOneDrive(microsoft) {
  await renderApp(configureOneDrive(createFakeServices(), microsoft));
  await press('Restore a backup');
  await press('From OneDrive');
}

async function exportWorkspaceFile(device) {
  await openApp(device, '/backup');
  await press('Export workspace');
  await screen.findByRole('button', { name: 'Export workspace' });
  screen.unmount();
  return device.state.sharedZips[0];
}

async function exportSoloFile() {
  const device = await createTestDevice();
  await createApprovedSop(device.client, { title: TITLE });
  return exportWorkspaceFile(device);
}

async function openTeamFile() {
  const { owner, approveSop } = await createTestTeam();
  await approveSop();
  await restoreFromFile(await exportWorkspaceFile(owner));
}

async function restoreFromFile(file) {
  const device = createFakeServices();
  device.state.pickedFiles = [file];
  await renderApp(device);
  await press('Restore a backup');
  await press('From a file');
}

describe('from OneDrive', () => {
  it('shows the restored procedures in the Library', async () => {
    await restoreFromOneDrive(await createBackedUpAccount());

    expect(await screen.findByRole('button', { name: TITLE })).toHaveTextContent(/Approved/);
  });

  it('names an account that has no backup', async () => {
    await restoreFromOneDrive(createFakeMicrosoft());

    expect(await screen.findByText(/^technician@example.com has no SOP Builder backup/)).toBeOnTheScreen();
  });

  it('gives the cause when the backup is refused', async () => {
    const microsoft = await createBackedUpAccount();
    microsoft.getDrive().isZipCorrupt = true;

    await restoreFromOneDrive(microsoft);

    expect(await screen.findByText(/This backup is incomplete/)).toBeOnTheScreen();
  });

  it('asks for the wider scope when the app folder is refused', async () => {
    const microsoft = await createBackedUpAccount();
    microsoft.getDrive().isAppFolderScopeRefused = true;
    await restoreFromOneDrive(microsoft);

    await press('Continue to Microsoft');

    expect(await screen.findByRole('button', { name: TITLE })).toBeOnTheScreen();
  });
});

describe('from a file', () => {
  it('restores an exported workspace on a new phone', async () => {
    await restoreFromFile(await exportSoloFile());

    expect(await screen.findByRole('button', { name: TITLE })).toHaveTextContent(/Approved/);
  });

  it('merges into an existing workspace after a confirmation', async () => {
    const device = await createTestDevice();
    device.state.pickedFiles = [await exportSoloFile()];
    await renderApp(device, '/settings');
    await press('Backup');
    await press('Import workspace');

    await press(/^Import$/);

    expect(await screen.findByRole('button', { name: TITLE })).toBeOnTheScreen();
  });

  it('refuses a file that is not a backup', async () => {
    await restoreFromFile(buildPickedFile('notes.zip', 'These are only some notes.'));

    expect(await screen.findByText(/is not from SOP Builder/)).toBeOnTheScreen();
  });

  it('opens a team’s file without a way to add a procedure', async () => {
    await openTeamFile();

    expect(await screen.findByText(/^Read-only backup/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New SOP' })).toBeNull();
  });

  it('returns to onboarding when the only workspace, a team’s backup, is removed', async () => {
    await openTeamFile();
    await press('Options');
    await press('Remove from this phone');

    await press(/^Remove$/);

    expect(await screen.findByRole('button', { name: 'Use on this device only' })).toBeOnTheScreen();
  });
});

it('reports a transfer that fails after its screen was closed', async () => {
  const device = await createTestDevice();
  let rejectShare;
  device.services.sharing.shareZip = () => new Promise((_resolve, reject) => (rejectShare = reject));
  await renderApp(device, '/settings');
  await press(/^Backup/);
  await press('Export workspace');
  await press('Back');

  rejectShare(new Error('ENOSPC'));

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});
