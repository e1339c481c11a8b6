import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

const DEVELOPMENT_DATABASE_NAME = 'sop_builder_dev';
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECTION_TIMEOUT_MS = 5000;

const DATABASE_MISSING_SQLSTATE = '3D000';
const PRIVILEGE_MISSING_SQLSTATE = '42501';

/**
 * Returns DATABASE_URL, or else the address that `psql` uses on a stock install: the operating system's
 * user without a password, through the Unix socket on Linux and through localhost elsewhere.
 */
export function getDevelopmentDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host = existsSync(LINUX_SOCKET_DIRECTORY) ? encodeURIComponent(LINUX_SOCKET_DIRECTORY) : 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${host}:5432/${DEVELOPMENT_DATABASE_NAME}`;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Returns the URL of a database that does not exist yet, on the PostgreSQL server that development uses. */
export function createTestDatabaseUrl(): string {
  return replaceDatabaseName(getDevelopmentDatabaseUrl(), `sop_test_${randomBytes(8).toString('hex')}`);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== DATABASE_MISSING_SQLSTATE) throw error;
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), `create database ${name}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const adminUrl = replaceDatabaseName(databaseUrl, 'postgres');
  try {
    await executeStatement(adminUrl, `drop database if exists ${name} with (force)`);
  } catch (error) {
    // "force" may not end an autovacuum worker, which belongs to no role. A plain drop ends it.
    if (!(error instanceof pg.DatabaseError) || error.code !== PRIVILEGE_MISSING_SQLSTATE) throw error;
    await executeStatement(adminUrl, `drop database if exists ${name}`);
  }
}

function describeFix(error: unknown): string[] {
  const code = error instanceof pg.DatabaseError ? (error.code ?? '') : null;
  if (code === PRIVILEGE_MISSING_SQLSTATE)
    return ['Let that role create databases: alter role <name> createdb;'];
  if (code?.startsWith('28') || String(error).includes('password')) {
    return ['On Linux, give your user a role: sudo -u postgres createuser --createdb "$USER"'];
  }
  return [
    'Install PostgreSQL 15 or newer and start it:',
    '  Linux: sudo service postgresql start',
    '  macOS: brew services start postgresql@15',
  ];
}

/** PostgreSQL cannot be used. The message says why and how to fix it. */
export class DatabaseUnreachableError extends Error {}

/** Creates the database of `databaseUrl` unless it exists, or throws a DatabaseUnreachableError. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
    const address = URL.canParse(databaseUrl)
      ? decodeURIComponent(new URL(databaseUrl).host)
      : 'DATABASE_URL';
    const lines = [
      `PostgreSQL at ${address} cannot be used: ${causes.map(String).join('; ')}`,
      ...describeFix(error),
      'Or set DATABASE_URL, such as postgres://user:password@localhost:5432/sop_builder_dev',
    ];
    throw new DatabaseUnreachableError(lines.join('\n'));
  }
}
