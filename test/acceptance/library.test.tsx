import { createApprovedSop } from '@sop/fakes';

import { createFakeServices, createTestDevice, press, renderApp, screen } from '../support/render-app';

it('acceptance 1: choosing device only shows the empty Library with three create buttons', async () => {
  await renderApp(createFakeServices());

  await press('Use on this device only');

  expect(await screen.findByText('No procedures yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Voice interview' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo + voice' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Blank (text)' })).toBeOnTheScreen();
});

it('acceptance 12: an SOP restored from Trash returns with its status unchanged', async () => {
  const device = await createTestDevice();
  await createApprovedSop(device.client, { title: 'Pump P-3 lockout' });
  await renderApp(device);
  await press('Pump P-3 lockout');
  await press('More actions');
  await press('Delete');
  await press('Move to Trash');
  await press('Open Trash (1)');

  await press('Restore Pump P-3 lockout');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Pump P-3 lockout' })).toHaveTextContent(
    /Approved.*Rev 1/,
  );
});
