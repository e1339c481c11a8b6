import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { fileURLToPath } from 'node:url';

import { startTestServer } from '@sop/dev-server/testing';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

const MAIN_PATH = fileURLToPath(new URL('main.ts', import.meta.url));

const server = await startTestServer();
afterAll(() => server.close());

function spawnServer(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return {
    child,
    waitForExit: () => once(child, 'close').then(([exitCode]) => ({ exitCode, output })),
    waitForOutput: (pattern) => vi.waitUntil(() => pattern.exec(output), { timeout: 50_000 }),
  };
}

it('exits with the names of the missing variables', async () => {
  expect(await spawnServer({}).waitForExit()).toEqual({
    exitCode: 1,
    output: expect.stringContaining('SIGNING_SECRET: not set'),
  });
});

it('exits without printing the password when the database cannot be used', async () => {
  const DATABASE_URL = 'postgres://sop:secret-password@%2Fnonexistent/sop';

  const { exitCode, output } = await spawnServer({ ...server.environment, DATABASE_URL }).waitForExit();

  expect(exitCode).toBe(1);
  expect(output).toContain('The server could not start');
  expect(output).not.toContain('secret-password');
});

it('finishes a request in progress at SIGTERM, then exits', async () => {
  const { child, waitForExit, waitForOutput } = spawnServer(server.environment);
  const [url] = await waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const pendingRequest = request(`${url}/auth/code`, { method: 'POST', headers });
  await once(pendingRequest, 'continue');
  const exit = waitForExit();

  child.kill('SIGTERM');
  await waitForOutput(/shutting down/);
  const [response] = await once(pendingRequest.end('{"email":"ana@example.com"}'), 'response');

  expect(response.statusCode).toBe(200);
  expect((await exit).exitCode).toBe(0);
});
