import { once } from 'node:events';
import { request } from 'node:http';

import { spawnServer, startTestServer } from '@sop/dev-server/testing';
import { afterAll, expect, it, onTestFinished } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

function spawnTestServer(environment) {
  const serverProcess = spawnServer(environment);
  onTestFinished(() => serverProcess.kill('SIGKILL'));
  return serverProcess;
}

it('exits with the names of the missing variables', async () => {
  expect(await spawnTestServer({}).waitForExit()).toEqual({
    exitCode: 1,
    output: expect.stringContaining('SIGNING_SECRET: not set'),
  });
});

it('exits without printing the password when the database cannot be used', async () => {
  const DATABASE_URL = 'postgres://sop:secret-password@%2Fnonexistent/sop';

  const { exitCode, output } = await spawnTestServer({ ...server.environment, DATABASE_URL }).waitForExit();

  expect(exitCode).toBe(1);
  expect(output).toContain('The server could not start');
  expect(output).not.toContain('secret-password');
});

it('finishes a request in progress at SIGTERM, then exits', async () => {
  const { kill, waitForExit, waitForOutput, waitForUrl } = spawnTestServer(server.environment);
  const url = await waitForUrl();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const pendingRequest = request(`${url}/auth/code`, { method: 'POST', headers });
  await once(pendingRequest, 'continue');

  kill('SIGTERM');
  await waitForOutput(/shutting down/);
  const [response] = await once(pendingRequest.end('{"email":"ana@example.com"}'), 'response');

  expect(response.statusCode).toBe(200);
  expect((await waitForExit()).exitCode).toBe(0);
});
