import { randomUUID } from 'node:crypto';

import { createTeam, startTestServer } from '@sop/dev-server/testing';
import { ACCOUNT_ENDPOINTS, TEAM_ENDPOINTS } from '@sop/domain';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer({ environment: { TEAM_CREATORS: '@example.com, Lead@example.org' } });
afterAll(() => server.close());

function buildBody(overrides = {}) {
  return {
    workspaceId: randomUUID(),
    memberId: randomUUID(),
    name: 'North Plant',
    isAwaitingImport: false,
    ...overrides,
  };
}

it('gives a repeated request the same result', async () => {
  const user = await server.signIn();
  const body = buildBody();

  const memberships = await Promise.all([1, 2].map(() => user.call(TEAM_ENDPOINTS.createTeam, { body })));

  const expected = {
    workspaceId: body.workspaceId,
    memberId: body.memberId,
    workspaceName: 'North Plant',
    roles: ['owner'],
  };
  expect(memberships).toEqual([expected, expected]);
});

it("rejects the ids of another user's team", async () => {
  const { workspaceId, memberId } = await createTeam(await server.signIn());
  const stranger = await server.signIn();

  const response = await stranger.send(TEAM_ENDPOINTS.createTeam, {
    body: buildBody({ workspaceId, memberId }),
  });

  expect(response.json().reason).toBe('workspace_exists');
});

it('requires a display name', async () => {
  const user = await server.signIn(undefined, '');

  await expect(createTeam(user)).rejects.toMatchObject({ reason: 'name_missing' });
});

it.each([
  ['anyone@example.com', true],
  ['lead@example.org', true],
  ['other@example.org', false],
  ['anyone@not-example.com', false],
])('applies TEAM_CREATORS to %s: %s', async (email, isAllowed) => {
  const user = await server.signIn(email);

  const response = await user.send(TEAM_ENDPOINTS.createTeam, { body: buildBody() });

  expect(response.json().reason).toBe(isAllowed ? undefined : 'team_creation_restricted');
  expect((await user.call(ACCOUNT_ENDPOINTS.getAccount)).canCreateTeam).toBe(isAllowed);
});
