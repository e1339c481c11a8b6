import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';

import type { ServerConfig } from '../config';
import { createPreparingPool } from './prepared-statements';
import type { Tables } from './tables';

/** A transaction is a Database too. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;
/** Bounds how long an instance that hangs inside a transaction can hold a workspace lock. */
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 60_000;

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention, and the timeout above. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P|25P03)/;
const SOCKET_SYSCALLS = ['connect', 'getaddrinfo'];
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH'];
/** pg and pg-pool throw these as plain errors, without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function createDatabase(config: ServerConfig, onConnectionError: (error: Error) => void): Database {
  // Every bigint here is a time in milliseconds or a counter, far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // An "error" event without a listener ends the process. The pool emits it for an idle connection,
  // and a connection that is in use emits its own.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return (
    ('syscall' in error && SOCKET_SYSCALLS.includes(String(error.syscall))) ||
    ('code' in error && SOCKET_ERROR_CODES.includes(String(error.code))) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}

/** Returns true when PostgreSQL refused a value, such as text with a NUL character (SQLSTATE class 22). */
export function isDataException(error: unknown): boolean {
  return error instanceof pg.DatabaseError && (error.code ?? '').startsWith('22');
}
