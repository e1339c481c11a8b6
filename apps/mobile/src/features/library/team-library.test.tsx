import { deleteSop } from '@sop/client';
import { createDraftSop } from '@sop/fakes';

import { press, screen } from '../../../../../test/support/render-app';
import { createMemberDevice, createTestTeam, openApp, waitForSync } from '../../../../../test/support/team';

let team;
beforeEach(async () => {
  team = await createTestTeam();
});

it('tells a reader that nothing is approved, without a way to create', async () => {
  await openApp(team.reader);

  expect(await screen.findByText('No approved procedures yet')).toBeOnTheScreen();
  expect(screen.queryByText('Blank (text)')).toBeNull();
});

it.each([
  ['reader', 0],
  ['approver', 0],
  ['author', 1],
])('gives the %s %i New SOP buttons', async (role, expectedCount) => {
  await team.approveSop();

  await openApp(team[role]);

  await screen.findByText('Pump P-3 lockout');
  expect(screen.queryAllByRole('button', { name: 'New SOP' })).toHaveLength(expectedCount);
});

it('offers a reader no draft filters', async () => {
  await team.approveSop();
  await openApp(team.reader);

  await press('Status');

  expect(screen.getByRole('radio', { name: 'Approved' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Draft|In review|Returned/ })).toBeNull();
});

it('leaves the Reviews tab when the member becomes a reader', async () => {
  await openApp(team.approver, '/reviews');
  await screen.findByText('Nothing to review');

  team.approver.setRoles(['reader']);
  await waitForSync();

  expect(await screen.findByText('No approved procedures yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Reviews/)).toBeNull();
});

it('says that it is loading before the first sync', async () => {
  const device = await createMemberDevice(team.server, 'Electrician', ['author']);
  device.state.fetch = () => new Promise(() => {});

  await openApp(device);

  expect(await screen.findByText('Loading your team’s procedures')).toBeOnTheScreen();
  expect(screen.queryByText('No procedures yet')).toBeNull();
});

it('lets an author restore only what was never approved', async () => {
  await deleteSop(team.owner.client, (await team.approveSop()).sopId);
  await deleteSop(team.author.client, await createDraftSop(team.author.client, { title: 'Belt change' }));
  await team.syncTeam();

  await openApp(team.author, '/trash');

  expect(await screen.findByRole('button', { name: 'Restore Belt change' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore Pump P-3 lockout' })).toBeNull();
});

it('tells a removed member why the Library is empty', async () => {
  await team.approveSop();
  await openApp(team.reader);

  team.reader.remove();
  await waitForSync();

  expect(await screen.findByText('You are no longer in this team')).toBeOnTheScreen();
});
