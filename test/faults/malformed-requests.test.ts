import { gzipSync } from 'node:zlib';

import { createFakeTranscriber, createTeam, startTestServer } from '@sop/dev-server/testing';
import { AI_ENDPOINTS, MAX_IMPORT_BYTE_COUNT } from '@sop/domain';
import { afterAll, expect, it } from 'vitest';

import { createApiTeam, pullPage, storeApprovedSop } from '../teams/support/api-team';

const server = await startTestServer({ transcriber: createFakeTranscriber() });
afterAll(() => server.close());

// The routes come from the server itself, so a new one is tested without a change here.
const { paths } = (await server.app.inject('/openapi.json')).json();
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { parameters = [], requestBody }]) => ({
    method: method.toUpperCase(),
    path,
    parameters,
    fieldNames: Object.keys(requestBody?.content['application/json'].schema.properties ?? {}),
  })),
);

const team = await createApiTeam(server);
const { founder } = team;
const { sopId, revisionId } = await storeApprovedSop(team);
const { workspaceId: importingWorkspaceId } = await createTeam(founder, { isAwaitingImport: true });

/** A valid value for each parameter and body field, so that a bad one beside them reaches its handler. */
const VALID_VALUES = {
  workspaceId: founder.workspaceId,
  memberId: team.reader.memberId,
  sopId,
  revisionId,
  since: (await pullPage(founder)).cursor,
  email: 'ana@example.com',
  code: '123456',
  name: 'South Plant',
  role: 'reader',
  roles: ['reader'],
  lifetimeDays: 1,
  wait: 0,
  isAwaitingImport: false,
  changes: [],
  sops: [],
  settingsFields: {},
  answers: {},
};

/** `bodyJson` maps a field's name to the JSON text that replaces its valid value. */
async function sendRequest(route, { parameters = {}, bodyJson = {}, body, headers = {} }) {
  const workspaceId = route.path.endsWith('/import') ? importingWorkspaceId : founder.workspaceId;
  const getValue = (name) => ({ ...VALID_VALUES, workspaceId })[name] ?? 'a';
  const getParameter = (name) => parameters[name] ?? encodeURIComponent(getValue(name));
  const path = route.path.replace(/\{(\w+)\}/g, (_segment, name) => getParameter(name));
  const queryPairs = route.parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => `${name}=${getParameter(name)}`);
  const fields = route.fieldNames.map(
    (name) => `"${name}":${bodyJson[name] ?? JSON.stringify(getValue(name))}`,
  );
  const payload = body ?? (fields.length > 0 ? `{${fields.join()}}` : undefined);
  await server.database.deleteFrom('rateLimits').execute();
  return server.app.inject({
    method: route.method,
    url: `${path}?${queryPairs.join('&')}`,
    headers: { ...founder.headers, ...(payload && { 'content-type': 'application/json' }), ...headers },
    payload,
  });
}

const BAD_PARAMETERS = ['%00', '%zz', '%ED%A0%80', '..%2F..', '__proto__', "'%3B--", '-1', 'a'.repeat(5000)];
const BAD_FIELD_JSONS = [
  'null',
  '""',
  '-1',
  '1e999',
  '"a\\u0000"',
  '"\\ud800"',
  '"__proto__"',
  '[null]',
  '[{"id":"a","kind":"event","event":null}]',
  '{"a":{"value":null}}',
  JSON.stringify('a'.repeat(10_000)),
  '['.repeat(5000) + ']'.repeat(5000),
];
const BAD_BODIES = {
  'truncated JSON': { body: '{"workspaceId":' },
  'a prototype key': { body: '{"__proto__":{"roles":["owner"]}}' },
  'binary data': { body: Buffer.from([0xff, 0xd8, 0x00, 0xfe]) },
  'an unknown content type': { body: '<a/>', headers: { 'content-type': 'application/xml' } },
  'corrupt gzip': { body: 'a', headers: { 'content-encoding': 'gzip' } },
  'valid gzip': { body: gzipSync('{}'), headers: { 'content-encoding': 'gzip' } },
};

const routesWithParameters = routes.filter(({ parameters }) => parameters.length > 0);
const routesWithFields = routes.filter(({ fieldNames }) => fieldNames.length > 0);
const routesWithBody = routes.filter(({ method }) => method !== 'GET');

it.each(routesWithParameters)('$method $path has no server error for a bad parameter', async (route) => {
  for (const { name } of route.parameters)
    for (const value of BAD_PARAMETERS) {
      const { statusCode } = await sendRequest(route, { parameters: { [name]: value } });
      expect(statusCode, `${name}=${value.slice(0, 20)}`).toBeLessThan(500);
    }
});

it.each(routesWithFields)('$method $path has no server error for a bad field', async (route) => {
  for (const name of route.fieldNames)
    for (const json of BAD_FIELD_JSONS) {
      const { statusCode } = await sendRequest(route, { bodyJson: { [name]: json } });
      expect(statusCode, `${name}: ${json.slice(0, 20)}`).toBeLessThan(500);
    }
});

it.each(routesWithBody)('$method $path refuses a malformed body', async (route) => {
  for (const [name, request] of Object.entries(BAD_BODIES))
    expect((await sendRequest(route, request)).json().reason, name).toBeOneOf([
      'request_invalid',
      'media_invalid',
    ]);
});

it.each(routesWithBody)('$method $path refuses an oversized body before it has arrived', async (route) => {
  const headers = {
    'content-type': route.path === AI_ENDPOINTS.transcribe.url ? 'audio/wav' : 'application/json',
    'content-length': String(MAX_IMPORT_BYTE_COUNT + 1),
  };

  expect((await sendRequest(route, { body: '{}', headers })).json().reason).toBe('too_large');
});
