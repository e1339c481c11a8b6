import { createHash, randomUUID } from 'node:crypto';

import type { ClientDependencies, Clock, FileStore } from '@sop/client';

import { createNodeSqlConnection, type NodeSqlConnection } from './node-sql-connection';

interface FakeClock extends Clock {
  /** A negative `durationMs` sets the clock back. */
  advance(durationMs: number): void;
}

/** Stands still at Jan 10, 2027, 09:00 in UTC-5 until it is advanced. */
function createFakeClock(): FakeClock {
  let timeMs = Date.UTC(2027, 0, 10, 14);
  return {
    getTime: () => ({ timeMs, utcOffsetMinutes: -300 }),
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

/** Opening a second client on the same result is a restart of the app. */
export function createFakeDependencies(databasePath?: string): FakeDependencies {
  return {
    sqlConnection: createNodeSqlConnection(databasePath),
    fileStore: createFakeFileStore(),
    clock: createFakeClock(),
    generateId: () => randomUUID(),
    computeSha256: (bytes) => Promise.resolve(createHash('sha256').update(bytes).digest('hex')),
  };
}
