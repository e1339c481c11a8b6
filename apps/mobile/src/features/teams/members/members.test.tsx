import { listMembers } from '@sop/client';
import { TEAM_ENDPOINTS } from '@sop/domain';

import { press, screen } from '../../../../../../test/support/render-app';
import { createTestTeam, openApp } from '../../../../../../test/support/team';

const SUMMER_LOG_ENTRY = {
  id: 'entry-1',
  timeMs: Date.parse('2026-07-15T12:00Z'),
  action: 'joined',
  actorName: 'Operator',
  memberName: 'Operator',
  previousRoles: [],
  roles: ['reader'],
};

let owner;
beforeEach(async () => {
  ({ owner } = await createTestTeam());
  const members = (await listMembers(owner.client)).map((member) => ({ ...member, email: 'a@example.com' }));
  const roster = TEAM_ENDPOINTS.listMembers.response.parse({ members, log: [SUMMER_LOG_ENTRY] });
  const { fetch } = owner.state;
  owner.state.fetch = async (url, request) =>
    url.endsWith('/members')
      ? { status: 200, text: async () => JSON.stringify(roster) }
      : fetch(url, request);
});

it('asks before going back discards a change of roles', async () => {
  await openApp(owner, '/members');
  await press(/^Shift Supervisor/);
  await press(/^Author/, 'checkbox');

  await press('Back');

  expect(screen.getByText('Shift Supervisor stays Approver.')).toBeOnTheScreen();
});

it('prints a log entry with the UTC offset of its own day', async () => {
  owner.services.clock.getLocalTime = (timeMs) => ({ timeMs, utcOffsetMinutes: -240 });

  await openApp(owner, '/member-log');

  expect(await screen.findByText(/Jul 15, 2026, 08:00/)).toBeOnTheScreen();
});
