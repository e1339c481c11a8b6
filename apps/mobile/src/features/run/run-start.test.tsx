import { archiveSop, deleteSop, enableBackup, findUnfinishedRun } from '@sop/client';
import { MS_PER_DAY } from '@sop/domain';
import { createApprovedSop, createDraftSop, suspendApprovedRevision } from '@sop/fakes';

import {
  createTestDevice,
  enterText,
  press,
  renderApp,
  screen,
} from '../../../../../test/support/render-app';
import { pressAfterGuard } from '../../../../../test/support/runs';
import { createTestTeam, openApp } from '../../../../../test/support/team';

it('shows the PPE without creating a run', async () => {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);

  await renderApp(device, `/sop/${sopId}/run`);

  expect(await screen.findByText('Safety glasses')).toBeOnTheScreen();
  expect(await findUnfinishedRun(device.client, sopId)).toBeNull();
});

it("asks for the user's name first", async () => {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);
  await device.client.database.updateTable('members').set({ displayName: '' }).execute();
  await renderApp(device, `/sop/${sopId}/run`);

  await pressAfterGuard(/^Start/);
  await enterText('Full name', 'Dana Ruiz');
  await press('Continue');

  expect(await screen.findByText('Step 1 of 1')).toBeOnTheScreen();
});

it.each([
  [/Rev 1 is suspended: Wrong breaker/, createApprovedSop, suspendApprovedRevision],
  [/This procedure is out of use/, createApprovedSop, archiveSop],
  [/Restore this procedure/, createApprovedSop, deleteSop],
  [/once it has been approved/, createDraftSop, async () => {}],
])('refuses with %s', async (expectedText, createSop, changeStatus) => {
  const device = await createTestDevice();
  const sopId = await createSop(device.client);
  await changeStatus(device.client, sopId);

  await renderApp(device, `/sop/${sopId}/run`);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();
});

it('says at the start how long ago a team phone synced', async () => {
  const { reader, approveSop } = await createTestTeam();
  const { sopId } = await approveSop();
  reader.setServerReachable(false);
  reader.services.clock.advance(3 * MS_PER_DAY);

  await openApp(reader, `/sop/${sopId}/run`);

  expect(await screen.findByText('This phone last synced 3 days ago')).toBeOnTheScreen();
});

it('warns at the start when a solo phone has a backup that has never synced', async () => {
  const device = await createTestDevice();
  const sopId = await createApprovedSop(device.client);
  await enableBackup(device.client);

  await renderApp(device, `/sop/${sopId}/run`);

  expect(await screen.findByText('This phone has not synced yet')).toBeOnTheScreen();
});
