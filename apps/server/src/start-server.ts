import { access, constants, mkdir } from 'node:fs/promises';

import type { FastifyInstance } from 'fastify';

import { createApp, registerFeatures } from './app';
import { createAccessTokenKey } from './auth/access-tokens';
import type { ServerConfig } from './config';
import type { Clock, ServerContext } from './context';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { LogStream } from './http/logging';
import { createSmtpMailer } from './mail/mailer';

export interface ServerOptions {
  clock?: Clock;
  /** Standard output by default. */
  logStream?: LogStream;
  /** Runs before the server adds its own hooks and routes. */
  registerPlugins?(app: FastifyInstance): Promise<void>;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: ServerContext;
  /** Finishes the requests in progress, then disconnects from the database. */
  close(): Promise<void>;
}

/** Checks the media directory, migrates the database and listens. */
export async function startServer(config: ServerConfig, options: ServerOptions = {}): Promise<RunningServer> {
  const app = createApp(config, options.logStream);
  const context: ServerContext = {
    config,
    database: createDatabase(config, (error) => app.log.warn({ err: error }, 'database connection lost')),
    clock: options.clock ?? { getTimeMs: Date.now },
    mailer: createSmtpMailer(config),
    accessTokenKey: await createAccessTokenKey(config),
  };

  async function close(): Promise<void> {
    await app.close();
    await context.database.destroy();
  }

  try {
    await mkdir(config.mediaDirectory, { recursive: true });
    await access(config.mediaDirectory, constants.W_OK);
    await migrateDatabase(context.database);
    await options.registerPlugins?.(app);
    await registerFeatures(app, context);
    return { url: await app.listen({ host: config.host, port: config.port }), app, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
