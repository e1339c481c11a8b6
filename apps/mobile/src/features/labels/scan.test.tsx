import {
  approveReview,
  archiveSop,
  deleteSop,
  getRevisionView,
  getSoloWorkspace,
  openSession,
  purgeExpiredSops,
  setDisplayName,
  submitForReview,
} from '@sop/client';
import { createPrintedCopy, formatSopLink, MS_PER_DAY, TRASH_RETENTION_DAYS } from '@sop/domain';
import {
  approveNextRevision,
  createApprovedSop,
  createDraftSop,
  reviseSop,
  suspendApprovedRevision,
} from '@sop/fakes';

import {
  advanceTime,
  createTestDevice,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';
import { createTestTeam, openApp, waitForSync } from '../../../../../test/support/team';

const approveRevision = (client, sopId) => approveNextRevision(client, sopId, { scope: 'All' });

function formatLabelLink(sopId) {
  return formatSopLink({ sopId, copy: null });
}

async function formatPageLink(client, sopId) {
  const { revision } = await getRevisionView(client, sopId);
  return formatSopLink({ sopId, copy: createPrintedCopy(revision.number, revision.approval) });
}

async function scanCode({ state }, text) {
  state.qrCodeText = text;
  await press('Scan a QR code');
  await advanceTime(100);
}

async function purgeSop(client, sopId) {
  await deleteSop(client, sopId);
  client.clock.advance((TRASH_RETENTION_DAYS + 1) * MS_PER_DAY);
  await purgeExpiredSops(client);
}

it('opens the approved revision from a label, not the draft after it', async () => {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);
  await reviseSop(device.client, sopId, { title: 'Unapproved title' });
  await renderApp(device);

  await scanCode(device, formatLabelLink(sopId));

  expect(await screen.findByText('LOTO-001 · Rev 1')).toBeOnTheScreen();
  expect(screen).toHavePathname(`/sop/${sopId}`);
});

it('returns to the Library from the SOP that a label opened', async () => {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);
  await renderApp(device);
  await scanCode(device, formatLabelLink(sopId));

  await press('Back');

  expect(screen).toHavePathname('/');
});

it.each([
  ['This copy is current', createApprovedSop, async () => {}],
  ['This copy is superseded', createApprovedSop, approveRevision],
  ['This copy is suspended', createApprovedSop, suspendApprovedRevision],
  ['This procedure is archived', createApprovedSop, archiveSop],
  ['This procedure is in Trash', createApprovedSop, deleteSop],
  ['This procedure was deleted', createApprovedSop, purgeSop],
  ['This copy is a draft', createDraftSop, async () => {}],
])('says "%s" of a printed page', async (expectedTitle, createSop, changeSop) => {
  const device = await createTestDevice();
  const sopId = await createSop(device.client);
  const link = await formatPageLink(device.client, sopId);
  await changeSop(device.client, sopId);
  await renderApp(device);

  await scanCode(device, link);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('opens the current revision from a superseded page that the system camera scanned', async () => {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);
  const link = await formatPageLink(device.client, sopId);
  await approveRevision(device.client, sopId);
  await renderApp(device, link.replace('sopbuilder:/', ''));

  await press('Open current Rev 2');

  expect(await screen.findByText('LOTO-001 · Rev 2')).toBeOnTheScreen();
});

it('gives the reason when a label leads to a suspended revision', async () => {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);
  await suspendApprovedRevision(device.client, sopId);
  await renderApp(device);

  await scanCode(device, formatLabelLink(sopId));

  expect(await screen.findByText('This procedure is suspended')).toBeOnTheScreen();
  expect(screen.getByText(/Wrong breaker/)).toBeOnTheScreen();
});

it('says that an unknown SOP is not on this phone', async () => {
  const device = await createTestDevice();
  await renderApp(device);

  await scanCode(device, formatLabelLink('unknown'));

  expect(await screen.findByText('This procedure is not on this phone')).toBeOnTheScreen();
});

it('explains a damaged link', async () => {
  await renderApp(await createTestDevice(), '/scan/sop-1?rev=x');

  expect(await screen.findByText('This code cannot be read')).toBeOnTheScreen();
});

it('keeps scanning after a foreign code', async () => {
  const device = await createTestDevice();
  await renderApp(device);

  await scanCode(device, 'https://example.com/menu');

  expect(await screen.findByText('That QR code is not from a SOP Builder label or page.')).toBeOnTheScreen();
  expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
});

it('offers the settings when the camera is denied', async () => {
  const device = await createTestDevice();
  device.state.cameraPermission = 'blocked';
  await renderApp(device);
  await press('Scan a QR code');

  await press('Open settings');

  expect(device.services.device.openSettings).toHaveBeenCalled();
});

describe('in a team', () => {
  it('tells an offline reader when the phone last synced', async () => {
    const { reader, approveSop } = await createTestTeam();
    const { sopId } = await approveSop();
    const link = await formatPageLink(reader.client, sopId);
    reader.setServerReachable(false);
    await openApp(reader);

    await scanCode(reader, link);

    expect(await screen.findByText('This copy is current')).toBeOnTheScreen();
    expect(screen.getByText(/This phone last synced/)).toBeOnTheScreen();
  });

  it('checks a copy that is newer than the phone once the phone has synced', async () => {
    const { reader, author, approver, approveSop } = await createTestTeam();
    const { sopId } = await approveSop();
    await reviseSop(author.client, sopId, { scope: 'All' });
    const target = await submitForReview(author.client, sopId, 'Wider scope.');
    await author.sync();
    await approver.sync();
    await approveReview(approver.client, target);
    await approver.sync();
    const link = await formatPageLink(approver.client, sopId);
    reader.setServerReachable(false);
    await openApp(reader);
    await scanCode(reader, link);
    await screen.findByText('This copy is newer than this phone');

    reader.setServerReachable(true);
    await press('Sync now');
    await waitForSync();

    expect(await screen.findByText('This copy is current')).toBeOnTheScreen();
  });

  it('switches to the workspace that holds the SOP', async () => {
    const { reader } = await createTestTeam();
    const { client } = await getSoloWorkspace(await openSession(reader.services));
    await setDisplayName(client, 'Operator');
    const sopId = await createApprovedSop(client, { title: 'Home workshop lockout' });
    await openApp(reader);
    await scanCode(reader, formatLabelLink(sopId));

    await press('Switch workspace');

    expect(await screen.findByText('LOTO-001 · Rev 1')).toBeOnTheScreen();
    expect(screen).toHavePathname(`/sop/${sopId}`);
  });
});
