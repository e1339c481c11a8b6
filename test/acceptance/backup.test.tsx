import { updateDraft } from '@sop/client';
import { createDraftSop, createFakeMicrosoft } from '@sop/fakes';

import { createConnectedDevice, findBackupState } from '../support/backup';
import { press, renderApp, screen } from '../support/render-app';

it('acceptance 11: an edit on device 1 appears on device 2 after Sync now', async () => {
  const microsoft = createFakeMicrosoft();
  const first = await createConnectedDevice(microsoft);
  const sopId = await createDraftSop(first.client, { title: 'Pump P-3 lockout' });
  await first.sync();
  await renderApp(await createConnectedDevice(microsoft), '/backup');
  await findBackupState('Backed up');
  await updateDraft(first.client, sopId, (content) => ({ ...content, title: 'Pump P-4 lockout' }));
  await first.sync();

  await press('Sync now');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Pump P-4 lockout' })).toBeOnTheScreen();
});

it('shows the time of the last sync in Settings', async () => {
  const device = await createConnectedDevice(createFakeMicrosoft());
  await device.sync();

  await renderApp(device, '/settings');

  expect(await screen.findByText(/Last sync: Just now/)).toBeOnTheScreen();
});
