import type { FieldMap, SopContent } from '@sop/domain';

import { WORKSPACE_MIGRATIONS } from './database/migrations';
import { openDatabase } from './database/open-database';
import type { Database, Tables } from './database/tables';
import type { ClientDependencies } from './dependencies';

/** The first argument of every operation in this package. Inside `runTransaction`, `database` is the transaction. */
export interface Client extends Omit<ClientDependencies, 'sqlConnection'> {
  database: Database;
  commitListeners: Set<() => void>;
  /** Spares an autosave from parsing what the one before it wrote. It is used only while the stored JSON equals `fieldsJson`. */
  draftCache: { lastStored?: { fieldsJson: string; fields: FieldMap; content: SopContent } };
  /** Tells this client from the others of the running app. */
  instanceId: string;
}

export async function openClient(dependencies: ClientDependencies): Promise<Client> {
  const { sqlConnection, fileStore, clock, generateId, computeSha256 } = dependencies;
  return {
    database: await openDatabase<Tables>(sqlConnection, WORKSPACE_MIGRATIONS),
    commitListeners: new Set(),
    draftCache: {},
    instanceId: generateId(),
    fileStore,
    clock,
    generateId,
    computeSha256,
  };
}

/** Calls `listener` after each committed write. Returns the unsubscribe function. */
export function subscribeToCommits(client: Client, listener: () => void): () => void {
  client.commitListeners.add(listener);
  return () => client.commitListeners.delete(listener);
}

/** Runs `read` on one consistent state of the database. Inside a transaction, it joins that transaction. */
export function runSnapshot<Result>(
  client: Client,
  read: (client: Client) => Promise<Result>,
): Promise<Result> {
  if (client.database.isTransaction) return read(client);
  return client.database.transaction().execute((database) => read({ ...client, database }));
}

/** Commits all of the writes of `write` or none. Inside a transaction, it joins that transaction. */
export async function runTransaction<Result>(
  client: Client,
  write: (client: Client) => Promise<Result>,
): Promise<Result> {
  const result = await runSnapshot(client, write);
  if (!client.database.isTransaction) client.commitListeners.forEach((listener) => listener());
  return result;
}
