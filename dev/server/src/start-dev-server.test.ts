import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, it } from 'vitest';

import {
  createTestDatabaseUrl,
  DatabaseUnreachableError,
  dropDatabase,
  getSignInCode,
  startDevServer,
} from './start-dev-server';

const databaseUrl = createTestDatabaseUrl();
const mediaDirectory = await mkdtemp(join(tmpdir(), 'sop-media-'));
const server = await startDevServer({ port: 0, inboxPort: 0, databaseUrl, mediaDirectory });
afterAll(async () => {
  await server.close();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});

it('creates the missing database', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

it('shows a sign-in code on the inbox page', async () => {
  await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'ana@example.com' }),
  });

  const page = await (await fetch(server.inboxUrl)).text();

  expect(page).toContain(getSignInCode(server, 'ana@example.com'));
});

it('answers the preflight request of a protected route', async () => {
  const headers = { origin: 'http://localhost:8090', 'access-control-request-method': 'PATCH' };

  expect((await fetch(`${server.url}/account`, { method: 'OPTIONS', headers })).status).toBe(204);
});

it.each([
  ['http://localhost:8090', 'http://localhost:8090'],
  ['https://example.com', null],
])('answers the origin %s with the allowed origin %s, also in an error', async (origin, expectedOrigin) => {
  const response = await fetch(`${server.url}/account`, { headers: { origin } });

  expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
});

it('says how to start PostgreSQL when it is unreachable', async () => {
  const result = startDevServer({ port: 0, inboxPort: 0, databaseUrl: 'postgres://sop@%2Fnonexistent/sop' });

  await expect(result).rejects.toBeInstanceOf(DatabaseUnreachableError);
  await expect(result).rejects.toThrow('service postgresql start');
});
