import { createHash, randomUUID } from 'node:crypto';
import { join } from 'node:path';

import type { ClientDependencies, Clock, FileStore, SessionDependencies } from '@sop/client';

import { createNodeSqlConnection, type NodeSqlConnection } from './node-sql-connection';

interface FakeClock extends Clock {
  /** A negative `durationMs` sets the clock back. */
  advance(durationMs: number): void;
}

/** Stands still at Jan 10, 2027, 09:00 in UTC-5 until it is advanced. */
function createFakeClock(): FakeClock {
  let timeMs = Date.UTC(2027, 0, 10, 14);
  const getLocalTime: Clock['getLocalTime'] = (instantMs) => ({ timeMs: instantMs, utcOffsetMinutes: -300 });
  return {
    getTime: () => getLocalTime(timeMs),
    getLocalTime,
    advance(durationMs) {
      timeMs += durationMs;
    },
  };
}

interface FakeFileStore extends FileStore {
  files: Map<string, Uint8Array>;
}

function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    writeFile(path, bytes) {
      files.set(path, bytes);
      return Promise.resolve();
    },
    readFile(path) {
      const bytes = files.get(path);
      return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`path ${path} does not exist`));
    },
    deleteFile(path) {
      files.delete(path);
      return Promise.resolve();
    },
    getUri: (path) => `file:///documents/${path}`,
  };
}

export interface FakeDependencies extends ClientDependencies {
  sqlConnection: NodeSqlConnection;
  fileStore: FakeFileStore;
  clock: FakeClock;
}

function createCommonDependencies(): Omit<FakeDependencies, 'sqlConnection'> {
  return {
    fileStore: createFakeFileStore(),
    clock: createFakeClock(),
    generateId: () => randomUUID(),
    computeSha256: (bytes) => Promise.resolve(createHash('sha256').update(bytes).digest('hex')),
  };
}

/** One workspace. Opening a second client on the same result is a restart of the app. */
export function createFakeDependencies(databasePath?: string): FakeDependencies {
  return { ...createCommonDependencies(), sqlConnection: createNodeSqlConnection(databasePath) };
}

export interface FakeSessionDependencies extends SessionDependencies {
  fileStore: FakeFileStore;
  clock: FakeClock;
  sqlConnections: Map<string, NodeSqlConnection>;
  secrets: Map<string, string>;
  setDiskFull(isDiskFull: boolean): void;
}

/**
 * A whole device. Opening a second session on the same result is a restart of the app. Its databases are in
 * memory, or in `databaseDirectory`.
 */
export function createFakeSessionDependencies(
  fetch: SessionDependencies['fetch'],
  databaseDirectory?: string,
): FakeSessionDependencies {
  const sqlConnections = new Map<string, NodeSqlConnection>();
  const secrets = new Map<string, string>();
  let isDiskFull = false;
  return {
    ...createCommonDependencies(),
    fetch,
    oneDrive: null,
    sqlConnections,
    secrets,
    openSqlConnection(name) {
      const connection =
        sqlConnections.get(name) ??
        createNodeSqlConnection(databaseDirectory && join(databaseDirectory, `${name}.db`));
      connection.setDiskFull(isDiskFull);
      sqlConnections.set(name, connection);
      return connection;
    },
    setDiskFull(value) {
      isDiskFull = value;
      sqlConnections.forEach((connection) => connection.setDiskFull(value));
    },
    secretStore: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
  };
}
