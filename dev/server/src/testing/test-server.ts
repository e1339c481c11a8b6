import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  parseConfig,
  sendDueMail,
  startServer,
  type Database,
  type Environment,
  type RunningServer,
} from '@sop/server';

import { createTestDatabaseUrl, dropDatabase, prepareDatabase } from '../local-database';
import { startSmtpInbox, type SmtpInbox } from '../smtp-inbox';
import { createTestClock, type TestClock } from './test-clock';
import { createUniqueEmail, signIn, type TestUser } from './test-users';

export interface TestServer extends RunningServer {
  database: Database;
  clock: TestClock;
  inbox: SmtpInbox;
  /** The JSON log lines of every instance. */
  logLines: string[];
  /** With these variables, apps/server/src/main.ts starts one more instance in a process of its own. */
  environment: Environment;
  /** Signs in by emailed code. A user without a name gets `displayName`, unless that is empty. */
  signIn(email?: string, displayName?: string): Promise<TestUser>;
  /** Sends what is due in the mail outbox without waiting for the sender's next poll. */
  sendDueMail(): Promise<void>;
  /** Starts another instance with the same database, media directory, inbox and clock. */
  startInstance(environment?: Environment): Promise<RunningServer>;
  /** Closes every instance, and deletes the database and the media directory. */
  close(): Promise<void>;
}

/** Starts the real server on a new database, with real SMTP. `environment` overrides its variables. */
export async function startTestServer(options: { environment?: Environment } = {}): Promise<TestServer> {
  const databaseUrl = createTestDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const inbox = await startSmtpInbox();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'sop-media-'));
  const clock = createTestClock();
  const logLines: string[] = [];
  const environment: Environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'sop-builder@example.com',
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
    ...options.environment,
  };

  const instances: RunningServer[] = [];
  async function startInstance(overrides: Environment = {}): Promise<RunningServer> {
    const logStream = { write: (line: string) => logLines.push(line) };
    const instance = await startServer(parseConfig({ ...environment, ...overrides }), { clock, logStream });
    instances.push(instance);
    return instance;
  }

  async function close(): Promise<void> {
    await Promise.all(instances.map((instance) => instance.close()));
    await Promise.all([inbox.close(), dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true })]);
  }

  const { url, app, context } = await startInstance().catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return {
    url,
    app,
    context,
    database: context.database,
    clock,
    inbox,
    logLines,
    environment,
    signIn: (email = createUniqueEmail(), displayName = 'Team Member') =>
      signIn(app, inbox, email, displayName),
    sendDueMail: () => sendDueMail(context, app.log),
    startInstance,
    close,
  };
}
