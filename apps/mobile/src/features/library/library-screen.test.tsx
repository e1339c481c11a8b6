import { archiveSop, deleteSop, getRevisionView, setFavourite, suspendRevision } from '@sop/client';
import { MS_PER_DAY } from '@sop/domain';
import { createApprovedSop, createDraftSop, reviseSop } from '@sop/fakes';
import { act } from 'expo-router/testing-library';

import {
  advanceTime,
  createTestDevice,
  enterText,
  press,
  renderApp,
  restartApp,
  screen,
  setAppState,
} from '../../../../../test/support/render-app';

let device;
beforeEach(async () => {
  device = await createTestDevice();
  await createApprovedSop(device.client, { title: 'Pump P-3 lockout' });
});

const findRow = (title: string) => screen.findByRole('button', { name: title });

it('shows a placeholder in a title as other screens do', async () => {
  await createDraftSop(device.client, { title: '⟦equipment name⟧ lockout' });

  await renderApp(device);

  expect(await screen.findByText('[equipment name] lockout')).toBeOnTheScreen();
});

it('narrows the list as the user types', async () => {
  await createDraftSop(device.client, { title: 'Boiler startup' });
  await renderApp(device);

  await enterText('Search', 'p3');

  expect(await findRow('Pump P-3 lockout')).toBeOnTheScreen();
  expect(screen.queryByText('Boiler startup')).toBeNull();
});

it('offers all procedures when nothing matches', async () => {
  await renderApp(device);
  await enterText('Search', 'turbine');

  await press('Show all procedures');

  expect(await findRow('Pump P-3 lockout')).toBeOnTheScreen();
});

it('shows an archived SOP under the Archived filter', async () => {
  await archiveSop(device.client, await createDraftSop(device.client, { title: 'Old press' }));
  await renderApp(device);

  await press('Status');
  await press('Archived', 'radio');

  expect(await findRow('Old press')).toBeOnTheScreen();
});

it('shows only favourites under that filter', async () => {
  await setFavourite(device.client, await createDraftSop(device.client, { title: 'Boiler startup' }), true);
  await renderApp(device);

  await press('Favourites', 'checkbox');

  expect(await findRow('Boiler startup')).toBeOnTheScreen();
  expect(screen.queryByText('Pump P-3 lockout')).toBeNull();
});

it('remembers the sort order after a restart', async () => {
  await renderApp(device);
  await press('Sort by: Last edited');
  await press('Code', 'radio');

  await restartApp(device);

  expect(await screen.findByRole('button', { name: 'Sort by: Code' })).toBeOnTheScreen();
});

it('says "Do not use" for a suspended revision while the next is a draft', async () => {
  const sopId = await createApprovedSop(device.client, { title: 'Baler lockout' });
  await suspendRevision(
    device.client,
    sopId,
    (await getRevisionView(device.client, sopId)).revision.id,
    'Wrong breaker.',
  );
  await reviseSop(device.client, sopId, { scope: 'Corrected' });

  await renderApp(device);

  expect(await findRow('Baler lockout')).toHaveTextContent(/Do not useRev 1 is suspended/);
});

it('suggests the next code of the chosen document type', async () => {
  await createDraftSop(device.client, { code: 'MNT-020' });
  await renderApp(device);
  await press('New SOP');
  await press('Maintenance', 'radio');

  await press('Blank (text)');

  expect(await screen.findByText('MNT-021')).toBeOnTheScreen();
});

it('says that work is saved while offline', async () => {
  await renderApp(device);
  await findRow('Pump P-3 lockout');

  act(() => device.state.setOnline(false));

  expect(screen.getByText('Offline. Your work is saved on this phone.')).toBeOnTheScreen();
});

it('empties expired SOPs from Trash on return to the foreground', async () => {
  await deleteSop(device.client, await createDraftSop(device.client, { title: 'Old press' }));
  await renderApp(device, '/trash');
  await screen.findByText('Erased in 30 days');
  device.services.clock.advance(30 * MS_PER_DAY);

  await setAppState('active');
  await advanceTime(10);

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});
