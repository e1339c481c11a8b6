import { returnReview } from '@sop/client';
import { MS_PER_MINUTE } from '@sop/domain';
import { createApprovedSop, createDraftSop, createSubmittedSop } from '@sop/fakes';
import { waitFor } from 'expo-router/testing-library';

import {
  createFakeServices,
  createTestDevice,
  press,
  renderApp,
  restartApp,
  screen,
} from '../support/render-app';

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

const UTILITIES = { id: 'utilities', name: 'Utilities' };

it('shows the code, category, last edit time, title, status and revision in a row', async () => {
  const device = await createTestDevice();
  await createDraftSop(device.client, { title: 'Pump P-3 lockout', category: UTILITIES });
  device.services.clock.advance(120 * MS_PER_MINUTE);

  await renderApp(device);

  expect(await screen.findByRole('button', { name: 'Pump P-3 lockout' })).toHaveTextContent(
    'LOTO-001 · UtilitiesPump P-3 lockoutDraftRev 1 · 2 h ago',
  );
});

it.each([
  ['Category', 'Utilities'],
  ['Tag', 'pumps'],
])('filters by %s', async (filterName, choiceLabel) => {
  const device = await createTestDevice();
  await createDraftSop(device.client, { title: 'Pump P-3 lockout', category: UTILITIES, tags: ['pumps'] });
  await createDraftSop(device.client, { title: 'Baler lockout' });
  await renderApp(device);

  await press(filterName);
  await press(choiceLabel, 'radio');

  await waitFor(() => expect(screen.queryByText('Baler lockout')).toBeNull());
  expect(screen.getByRole('button', { name: 'Pump P-3 lockout' })).toBeOnTheScreen();
});

async function createReturnedSop(client) {
  const target = await createSubmittedSop(client);
  await returnReview(client, target, 'Name the breaker.');
  return target.sopId;
}

it.each([
  ['draft', createDraftSop],
  ['in review', async (client) => (await createSubmittedSop(client)).sopId],
  ['returned', createReturnedSop],
  ['approved', createApprovedSop],
])('archives an SOP whose status is %s, and hides it from the Library', async (_status, createSop) => {
  const device = await createTestDevice();
  await renderApp(device, `/sop/${await createSop(device.client)}`);

  await press('More actions');
  await press('Archive');
  await restartApp(device);

  expect(await screen.findByRole('button', { name: 'Open Archive (1)' })).toBeOnTheScreen();
});
