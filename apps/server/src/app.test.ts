import {
  addMember,
  createApiCaller,
  createTeam,
  getSignInCode,
  startTestServer,
} from '@sop/dev-server/testing';
import { ACCOUNT_ENDPOINTS, TEAM_ENDPOINTS } from '@sop/domain';
import { afterAll, describe, expect, it } from 'vitest';

const ENDPOINTS = [...Object.values(ACCOUNT_ENDPOINTS), ...Object.values(TEAM_ENDPOINTS)];

const server = await startTestServer();
afterAll(() => server.close());

describe('access', async () => {
  const owner = await createTeam(await server.signIn());
  const callers = { 'another team': await createTeam(await server.signIn()) };
  for (const role of ['reader', 'author', 'approver'])
    callers[role] = await addMember(owner, await server.signIn(), [role]);
  callers.removed = await addMember(owner, await server.signIn(), ['owner']);
  await owner.call(TEAM_ENDPOINTS.removeMember, { params: callers.removed });

  const params = {
    workspaceId: owner.workspaceId,
    memberId: owner.memberId,
    sopId: 'a',
    inviteId: 'a',
    shareLinkId: 'a',
  };
  const body = { roles: ['reader'], role: 'reader', lifetimeDays: 1, revisionId: 'a' };
  const sendRequest = (caller, endpoint) => caller.send(endpoint, { params, body: endpoint.body && body });
  const workspaceEndpoints = ENDPOINTS.filter(({ url }) => url.includes(':workspaceId'));

  it.each(ENDPOINTS.filter(({ isPublic }) => !isPublic))(
    'requires a token for $method $url',
    async (endpoint) => {
      expect((await sendRequest(createApiCaller(server.app), endpoint)).json().reason).toBe('token_invalid');
    },
  );

  describe.each([
    ['another team', 'workspace_unknown', workspaceEndpoints],
    ['removed', 'member_removed', workspaceEndpoints],
    ['reader', 'role_missing', workspaceEndpoints],
    ['author', 'role_missing', workspaceEndpoints],
    ['approver', 'role_missing', workspaceEndpoints.filter(({ url }) => !url.includes('share-links'))],
  ])('caller "%s" gets %s', (callerName, expectedReason, endpoints) => {
    it.each(endpoints)('from $method $url', async (endpoint) => {
      expect((await sendRequest(callers[callerName], endpoint)).json().reason).toBe(expectedReason);
    });
  });
});

describe('bad requests', () => {
  it.each([
    ['malformed JSON', { body: '{' }, 'request_invalid'],
    ['an empty body', { body: '' }, 'request_invalid'],
    ['a NUL character', { body: '{"email":"a\\u0000@example.com"}' }, 'request_invalid'],
    ['another content type', { body: 'a', headers: { 'content-type': 'image/jpeg' } }, 'request_invalid'],
    [
      'corrupt gzip',
      { body: '{}', headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' } },
      'request_invalid',
    ],
    ['a large body', { body: JSON.stringify('a'.repeat(20_000)) }, 'too_large'],
    ['a malformed URL', { url: '/workspaces/%zz/invites' }, 'request_invalid'],
    ['an unknown URL', { url: '/other', body: '{}' }, 'not_found'],
  ])('names the reason for %s', async (_description, overrides, expectedReason) => {
    const headers = { 'content-type': 'application/json' };

    const response = await server.app.inject({ method: 'POST', url: '/auth/code', headers, ...overrides });

    expect(response.json()).toEqual({ reason: expectedReason, message: expect.any(String) });
  });
});

describe('responses', () => {
  it.each(['br', 'gzip'])('compresses a large response with %s', async (encoding) => {
    const response = await server.app.inject({
      url: '/openapi.json',
      headers: { 'accept-encoding': encoding },
    });

    expect(response.headers['content-encoding']).toBe(encoding);
  });

  it('does not compress a small response', async () => {
    const response = await server.app.inject({ url: '/health', headers: { 'accept-encoding': 'br' } });

    expect(response.body).toBe('{"status":"ok"}');
  });

  it('allows no other origin', async () => {
    const response = await server.app.inject({
      url: '/health',
      headers: { origin: 'http://localhost:8090' },
    });

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('describes every endpoint in OpenAPI', async () => {
    const { paths } = (await server.app.inject('/openapi.json')).json();

    const summaries = ENDPOINTS.map(
      ({ method, url }) => paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary,
    );

    expect(summaries).toEqual(ENDPOINTS.map(({ summary }) => summary));
  });
});

it('logs a sign-in without its code, tokens or email', async () => {
  const { user, headers, refreshToken, refreshAccessToken } = await server.signIn();
  await refreshAccessToken();
  const code = getSignInCode(server.inbox, user.email);

  // A timestamp or a process id can contain any six digits.
  const log = JSON.stringify(server.logLines.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 })));

  expect(log).toContain('/auth/verify');
  for (const secret of [code, refreshToken, headers.authorization.split('.').at(-1), user.email]) {
    expect(log).not.toContain(secret);
  }
});
