import { createFakeTeamServer } from '../../../../../test/support/fake-team-server';
import { screen } from '../../../../../test/support/render-app';
import { createMemberDevice, openApp } from '../../../../../test/support/team';

it.each([
  ['/reviews', /^Reviews appear once this phone has reached/],
  ['/members', /^The other members appear once this phone has reached/],
  ['/settings', 'Not loaded yet'],
])('says on %s that a team has not loaded before its first sync', async (path, expectedText) => {
  const device = await createMemberDevice(createFakeTeamServer(), 'Shift Supervisor', ['approver']);
  device.setServerReachable(false);

  await openApp(device, path);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
