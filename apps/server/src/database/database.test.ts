import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { createTestDatabaseUrl, dropDatabase } from '@sop/dev-server';
import { createApiCaller, prepareDatabase, startTestServer } from '@sop/dev-server/testing';
import { ACCOUNT_ENDPOINTS, MS_PER_DAY } from '@sop/domain';
import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { isDatabaseUnavailable } from './database';
import { deleteExpiredRows } from './expired-rows';

const server = await startTestServer();
afterAll(() => server.close());

/** Starts an instance that reaches PostgreSQL through a TCP proxy, which a test can stop and start. */
async function startInstanceBehindProxy() {
  const { host, port } = new pg.Client(server.environment.DATABASE_URL);
  const sockets = [];
  const proxy = createServer((socket) => {
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const [source, target] of [
      [socket, upstream],
      [upstream, socket],
    ]) {
      source.pipe(target).on('error', () => source.destroy());
      sockets.push(source);
    }
  });
  const startProxy = (proxyPort) => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
  await startProxy(0);
  const proxyPort = proxy.address().port;
  const url = new URL(server.environment.DATABASE_URL);
  url.host = `127.0.0.1:${proxyPort}`;
  const instance = await server.startInstance({ DATABASE_URL: url.href });
  onTestFinished(() => instance.close().then(() => void proxy.close()));

  function disconnectDatabase() {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  }
  return { ...instance, disconnectDatabase, reconnectDatabase: () => startProxy(proxyPort) };
}

it('migrates an empty database when two instances start together', async () => {
  const DATABASE_URL = createTestDatabaseUrl();
  await prepareDatabase(DATABASE_URL);
  onTestFinished(() => dropDatabase(DATABASE_URL));

  const instances = await Promise.all([1, 2].map(() => server.startInstance({ DATABASE_URL })));
  onTestFinished(() => Promise.all(instances.map((instance) => instance.close())));

  expect(await instances[1].context.database.selectFrom('users').selectAll().execute()).toEqual([]);
});

it('answers unavailable, and not session_ended, while the database is unreachable', async () => {
  const { headers } = await server.signIn();
  const { app, disconnectDatabase } = await startInstanceBehindProxy();

  disconnectDatabase();

  const response = await createApiCaller(app, { getHeaders: () => headers }).send(
    ACCOUNT_ENDPOINTS.getAccount,
  );
  expect(response.json().reason).toBe('unavailable');
});

it('is healthy again when the database is back', async () => {
  const { app, disconnectDatabase, reconnectDatabase } = await startInstanceBehindProxy();
  disconnectDatabase();
  expect((await app.inject('/health')).statusCode).toBe(503);

  await reconnectDatabase();

  expect((await app.inject('/health')).statusCode).toBe(200);
});

it('survives a connection that PostgreSQL ends inside a transaction', async () => {
  const result = server.database
    .transaction()
    .execute((transaction) => sql`select pg_terminate_backend(pg_backend_pid())`.execute(transaction));

  await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
  expect((await server.app.inject('/health')).statusCode).toBe(200);
});

it('deletes expired sessions only', async () => {
  await server.signIn();
  server.clock.advanceTime(90 * MS_PER_DAY);
  const { user } = await server.signIn();

  await deleteExpiredRows(server.context);

  expect(await server.database.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId: user.id },
  ]);
});
