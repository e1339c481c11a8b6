import { randomUUID } from 'node:crypto';

import {
  addMember,
  buildJpeg,
  createFakeTranscriber,
  createUniqueEmail,
  getSignInCode,
  startTestServer,
} from '@sop/dev-server/testing';
import { ACCOUNT_ENDPOINTS, AI_ENDPOINTS, SYNC_ENDPOINTS, TEAM_ENDPOINTS } from '@sop/domain';
import { buildStep } from '@sop/fakes';
import { parseConfig, startServer } from '@sop/server';
import { afterAll, expect, it } from 'vitest';

import {
  ACTOR_NAMES,
  buildExpectedAnswers,
  createApiTeam,
  storeApprovedSop,
  storeDraft,
  uploadPhoto,
} from './support/api-team';

const server = await startTestServer({ transcriber: createFakeTranscriber() });
afterAll(() => server.close());

const team = await createApiTeam(server);
const { founder } = team;
const { workspaceId } = founder;
const draft = await storeDraft(founder);
const { photo } = await uploadPhoto(server, founder, draft.sopId);
const { sopId, revisionId } = await storeApprovedSop(team, draft, { steps: [buildStep({ photo })] });

const createInvite = () =>
  founder.call(TEAM_ENDPOINTS.createInvite, {
    params: { workspaceId },
    body: { role: 'reader', lifetimeDays: 1 },
  });
const createShareLink = () =>
  founder.call(TEAM_ENDPOINTS.createShareLink, {
    params: { workspaceId, sopId },
    body: { revisionId, lifetimeDays: 1 },
  });
const createMember = async () => addMember(founder, await server.signIn(undefined, 'Apprentice'), ['reader']);
const token = (await createShareLink()).path.split('/').at(-1);

async function requestCode() {
  const email = createUniqueEmail();
  await founder.call(ACCOUNT_ENDPOINTS.requestCode, { body: { email } });
  return { email, code: getSignInCode(server.inbox, email) };
}

const SIGNED_IN = {
  anonymous: 'token_invalid',
  ...Object.fromEntries(ACTOR_NAMES.map((name) => [name, 'ok'])),
};
const PUBLIC = { ...SIGNED_IN, anonymous: 'ok' };
const allowRoles = (...roles) => ({ anonymous: 'token_invalid', ...buildExpectedAnswers(roles, 'ok') });
const MEMBERS = allowRoles('reader', 'author', 'approver', 'owner');
const OWNERS = allowRoles('owner');
const AUTHORS = allowRoles('author', 'owner');
const APPROVERS = allowRoles('approver', 'owner');

const MEDIA_URL = '/media/:workspaceId/:sopId/:mediaId.jpg';
const defineGet = (url) => ({ method: 'GET', url });

/** `createInput` returns the request's input. `isFinal` marks a route that changes who its caller is, so it gets its own team. */
const ROUTES = [
  { route: defineGet('/health'), expected: PUBLIC },
  { route: defineGet('/openapi.json'), expected: PUBLIC },
  { route: defineGet('/fonts/plex-sans-400.ttf'), expected: PUBLIC },
  { route: defineGet('/fonts/plex-sans-700.ttf'), expected: PUBLIC },
  { route: defineGet('/share/:token'), expected: PUBLIC },
  { route: defineGet('/share/:token/photos/:mediaId.jpg'), expected: PUBLIC },
  { route: defineGet('/share/:token/document.docx'), expected: PUBLIC },
  {
    route: defineGet('/share/:token/*'),
    expected: Object.fromEntries(Object.keys(PUBLIC).map((name) => [name, '404'])),
  },
  {
    route: ACCOUNT_ENDPOINTS.requestCode,
    expected: PUBLIC,
    createInput: () => ({ body: { email: createUniqueEmail() } }),
  },
  {
    route: ACCOUNT_ENDPOINTS.verifyCode,
    expected: PUBLIC,
    createInput: async () => ({ body: await requestCode() }),
  },
  {
    route: ACCOUNT_ENDPOINTS.refreshToken,
    expected: PUBLIC,
    createInput: () => ({ body: { refreshToken: founder.refreshToken } }),
  },
  { route: ACCOUNT_ENDPOINTS.signOut, expected: SIGNED_IN, isFinal: true },
  { route: ACCOUNT_ENDPOINTS.signOutOthers, expected: SIGNED_IN },
  { route: ACCOUNT_ENDPOINTS.getAccount, expected: SIGNED_IN },
  {
    route: ACCOUNT_ENDPOINTS.updateAccount,
    expected: SIGNED_IN,
    createInput: () => ({ body: { displayName: 'Planner' } }),
  },
  { route: ACCOUNT_ENDPOINTS.deleteAccount, expected: SIGNED_IN, isFinal: true },
  {
    route: TEAM_ENDPOINTS.createTeam,
    expected: SIGNED_IN,
    createInput: () => ({
      body: { workspaceId: randomUUID(), memberId: 'founder', name: 'South Plant', isAwaitingImport: false },
    }),
  },
  {
    route: TEAM_ENDPOINTS.acceptInvite,
    expected: SIGNED_IN,
    isFinal: true,
    createInput: async () => ({ body: { code: (await createInvite()).code } }),
  },
  { route: TEAM_ENDPOINTS.listMembers, expected: OWNERS },
  {
    route: TEAM_ENDPOINTS.setMemberRoles,
    expected: OWNERS,
    createInput: async () => ({ params: await createMember(), body: { roles: ['owner'] } }),
  },
  {
    route: TEAM_ENDPOINTS.removeMember,
    expected: OWNERS,
    createInput: async () => ({ params: await createMember() }),
  },
  { route: TEAM_ENDPOINTS.listInvites, expected: OWNERS },
  {
    route: TEAM_ENDPOINTS.createInvite,
    expected: OWNERS,
    createInput: () => ({ body: { role: 'reader', lifetimeDays: 1 } }),
  },
  {
    route: TEAM_ENDPOINTS.revokeInvite,
    expected: OWNERS,
    createInput: async () => ({ params: { inviteId: (await createInvite()).id } }),
  },
  { route: TEAM_ENDPOINTS.listShareLinks, expected: APPROVERS },
  {
    route: TEAM_ENDPOINTS.createShareLink,
    expected: APPROVERS,
    createInput: () => ({ body: { revisionId, lifetimeDays: 1 } }),
  },
  {
    route: TEAM_ENDPOINTS.revokeShareLink,
    expected: APPROVERS,
    createInput: async () => ({ params: { shareLinkId: (await createShareLink()).id } }),
  },
  { route: SYNC_ENDPOINTS.pull, expected: MEMBERS, createInput: () => ({ query: { workspaceId } }) },
  {
    route: SYNC_ENDPOINTS.push,
    expected: MEMBERS,
    createInput: () => ({ body: { workspaceId, changes: [] } }),
  },
  {
    route: SYNC_ENDPOINTS.importWorkspace,
    expected: { ...OWNERS, owner: 'workspace_not_empty' },
    createInput: () => ({ body: { settingsFields: {}, sops: [] } }),
  },
  {
    route: AI_ENDPOINTS.transcribe,
    expected: AUTHORS,
    createInput: () => ({
      query: { workspaceId },
      body: Buffer.from('recording'),
      headers: { 'content-type': 'audio/wav' },
    }),
  },
  {
    route: AI_ENDPOINTS.draft,
    expected: AUTHORS,
    createInput: () => ({ body: { workspaceId, answers: { steps: 'close the valve' } } }),
  },
  { route: defineGet(MEDIA_URL), expected: MEMBERS },
  {
    route: { method: 'PUT', url: MEDIA_URL },
    expected: AUTHORS,
    createInput: async () => ({
      params: { mediaId: randomUUID() },
      body: await buildJpeg(),
      headers: { 'content-type': 'image/jpeg' },
    }),
  },
].map((row) => ({ ...row, name: `${row.route.method} ${row.route.url}` }));

/** Returns "ok", the API's reason, or the status of an HTML page. */
async function sendRequest({ method, url }, { params, headers, ...input }, actor) {
  const values = { workspaceId, sopId, token, mediaId: photo.mediaId, ...params };
  const response = await server.app.inject({
    ...input,
    method,
    url: url.replace(/:(\w+)/g, (_segment, name) => values[name]),
    headers: { ...headers, ...actor?.headers },
  });
  if (response.statusCode === 200) return 'ok';
  return response.headers['content-type'].includes('json')
    ? response.json().reason
    : String(response.statusCode);
}

it('lists every route of the server', async () => {
  const routeNames = [];
  const instance = await startServer(parseConfig(server.environment), {
    ai: server.context.ai,
    logStream: { write: (line) => server.logLines.push(line) },
    async registerPlugins(app) {
      app.addHook('onRoute', ({ method, url }) => void routeNames.push(`${method} ${url}`));
    },
  });
  await instance.close();

  // Fastify answers HEAD with the hooks and the handler of GET.
  expect(routeNames.filter((name) => !name.startsWith('HEAD ')).sort()).toEqual(
    ROUTES.map(({ name }) => name).sort(),
  );
});

it.each(ROUTES)('$name answers each role as specified', async ({ route, expected, createInput, isFinal }) => {
  const actors = isFinal ? await createApiTeam(server) : team;

  const answers = {};
  for (const name of ['anonymous', ...ACTOR_NAMES]) {
    await server.database.deleteFrom('rateLimits').execute();
    answers[name] = await sendRequest(route, (await createInput?.()) ?? {}, actors[name]);
  }

  expect(answers).toEqual(expected);
});
