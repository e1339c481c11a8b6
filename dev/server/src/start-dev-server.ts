import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import cors from '@fastify/cors';
import { parseConfig, startServer } from '@sop/server';
import type { FastifyInstance } from 'fastify';

import { createInboxApp } from './inbox-page';
import { getDevelopmentDatabaseUrl, prepareDatabase } from './local-database';
import { startSmtpInbox, type ReceivedMail } from './smtp-inbox';

export { createTestDatabaseUrl, DatabaseUnreachableError, dropDatabase } from './local-database';
export { getSignInCode, type ReceivedMail } from './smtp-inbox';

const DEFAULT_MEDIA_DIRECTORY = fileURLToPath(new URL('../.media', import.meta.url));
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(([\w-]+\.)?localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PREFLIGHT_CACHE_SECONDS = 600;

export interface DevServerOptions {
  port: number;
  inboxPort: number;
  /** DATABASE_URL by default, or else the local development database. It is created if it is missing. */
  databaseUrl?: string;
  mediaDirectory?: string;
  /** Loopback by default. The inbox is always on loopback. */
  host?: string;
}

export interface DevServer {
  url: string;
  inboxUrl: string;
  /** The mail received so far, oldest first. */
  messages: ReceivedMail[];
  close(): Promise<void>;
}

/** The browser preview has another origin than the server. A phone sends no origin. */
async function allowPreviewOrigin(app: FastifyInstance): Promise<void> {
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
}

/** Starts the real server with a local inbox. Throws a DatabaseUnreachableError when PostgreSQL cannot be used. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const databaseUrl = options.databaseUrl ?? getDevelopmentDatabaseUrl();
  await prepareDatabase(databaseUrl);

  const inbox = await startSmtpInbox();
  const inboxApp = createInboxApp(inbox);
  async function closeInbox(): Promise<void> {
    await Promise.all([inboxApp.close(), inbox.close()]);
  }

  try {
    const inboxUrl = await inboxApp.listen({ host: '127.0.0.1', port: options.inboxPort });
    const config = parseConfig({
      // Browser tests give each device an address of its own, for the rate limits.
      TRUST_PROXY: 'loopback',
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'sop-builder@example.com',
      // Sessions survive a new secret: a client only has to refresh its access token.
      SIGNING_SECRET: randomBytes(32).toString('hex'),
      MEDIA_DIRECTORY: options.mediaDirectory ?? DEFAULT_MEDIA_DIRECTORY,
      HOST: options.host,
      PORT: String(options.port),
      TEAM_CREATORS: process.env.TEAM_CREATORS,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    });
    const server = await startServer(config, { registerPlugins: allowPreviewOrigin });
    return {
      url: server.url,
      inboxUrl,
      messages: inbox.messages,
      async close() {
        await server.close();
        await closeInbox();
      },
    };
  } catch (error) {
    await closeInbox();
    throw error;
  }
}
