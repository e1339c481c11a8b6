import { createStore, type StoreApi } from 'zustand/vanilla';

import { openClient, type Client } from '../client';
import { ClientError } from '../client-error';
import type { FileStore, SessionDependencies } from '../dependencies';
import { createServerApi, type ServerApi } from '../server/server-api';
import { createSoloWorkspace } from '../workspace/workspace';
import {
  findSoloEntry,
  getAccountKey,
  loadRegistry,
  openRegistryDatabase,
  storeRegistry,
  type Account,
  type Registry,
  type RegistryDatabase,
  type WorkspaceEntry,
} from './registry';

export const REFRESH_TOKEN_KEY = 'refreshToken';

export interface OpenWorkspace extends WorkspaceEntry {
  client: Client;
}

export interface SessionState {
  account: Account | null;
  /** The account's server. It is a new object after each sign-in. */
  api: ServerApi | null;
  /** The device-only workspace, if there is one, the backup copies and the teams of `account`. */
  workspaces: OpenWorkspace[];
  /** The workspace on screen. Null before onboarding, and when signing out leaves none. */
  client: Client | null;
}

/** The app's state on one device: who is signed in, and which workspaces they can open. */
export interface Session {
  dependencies: SessionDependencies;
  store: StoreApi<SessionState>;
  registryDatabase: RegistryDatabase;
  clientsByStorageId: Map<string, Promise<Client>>;
  /** The end of the queue of `updateRegistry`. */
  lastUpdate: Promise<unknown>;
}

function scopeFileStore(fileStore: FileStore, directory: string): FileStore {
  return {
    writeFile: (path, bytes) => fileStore.writeFile(`${directory}/${path}`, bytes),
    readFile: (path) => fileStore.readFile(`${directory}/${path}`),
    deleteFile: (path) => fileStore.deleteFile(`${directory}/${path}`),
    getUri: (path) => fileStore.getUri(`${directory}/${path}`),
  };
}

/** Returns the one client of `storageId`: a second would run its transactions inside those of the first. */
export function getStorageClient(
  { dependencies, clientsByStorageId }: Session,
  storageId: string,
): Promise<Client> {
  const client =
    clientsByStorageId.get(storageId) ??
    openClient({
      ...dependencies,
      sqlConnection: dependencies.openSqlConnection(storageId),
      fileStore: scopeFileStore(dependencies.fileStore, storageId),
    });
  clientsByStorageId.set(storageId, client);
  return client;
}

function createAccountApi(session: Session, { serverUrl }: Account): ServerApi {
  const { fetch, secretStore } = session.dependencies;
  const isCurrent = (): boolean => session.store.getState().api === api;
  const api = createServerApi({
    fetch,
    serverUrl,
    // After a sign-out, the keychain may hold the token of another account on another server.
    getRefreshToken: async () => {
      const refreshToken = await secretStore.getSecret(REFRESH_TOKEN_KEY);
      return isCurrent() ? refreshToken : null;
    },
    onSessionEnded: () =>
      updateRegistry(session, (registry) =>
        isCurrent() && registry.account
          ? { ...registry, account: { ...registry.account, isSessionEnded: true } }
          : registry,
      ),
  });
  return api;
}

async function publishRegistry(
  session: Session,
  { account, entries, activeStorageId }: Registry,
  isNewSignIn: boolean,
): Promise<void> {
  const workspaces: OpenWorkspace[] = [];
  for (const entry of entries) {
    const isVisible =
      entry.team === null || (account !== null && entry.team.accountKey === getAccountKey(account));
    if (isVisible) workspaces.push({ ...entry, client: await getStorageClient(session, entry.storageId) });
  }
  const activeWorkspace = workspaces.find(({ storageId }) => storageId === activeStorageId) ?? workspaces[0];
  const previousApi = isNewSignIn ? null : session.store.getState().api;
  session.store.setState({
    account,
    api: account && (previousApi ?? createAccountApi(session, account)),
    workspaces,
    client: activeWorkspace?.client ?? null,
  });
}

/** Stores and publishes what `update` returns. Updates run one at a time, so `update` must not wait for the network. */
export function updateRegistry(
  session: Session,
  update: (registry: Registry) => Registry | Promise<Registry>,
  { isNewSignIn = false } = {},
): Promise<void> {
  const result = session.lastUpdate.then(async () => {
    const registry = await update(await loadRegistry(session.registryDatabase));
    await storeRegistry(session.registryDatabase, registry);
    await publishRegistry(session, registry, isNewSignIn);
  });
  // The caller receives the failure; the next update only waits for this one to end.
  session.lastUpdate = Promise.allSettled([result]);
  return result;
}

export async function openSession(dependencies: SessionDependencies): Promise<Session> {
  const session: Session = {
    dependencies,
    store: createStore<SessionState>(() => ({ account: null, api: null, workspaces: [], client: null })),
    registryDatabase: await openRegistryDatabase(dependencies),
    clientsByStorageId: new Map(),
    lastUpdate: Promise.resolve(),
  };
  await publishRegistry(session, await loadRegistry(session.registryDatabase), true);
  return session;
}

/** Returns the signed-in account's server, for the endpoints that need no local state. */
export function getServerApi(session: Session): ServerApi {
  const { api } = session.store.getState();
  if (!api) throw new ClientError('signed_out', 'no account is signed in');
  return api;
}

export function listTeams(session: Session): OpenWorkspace[] {
  return session.store.getState().workspaces.filter(({ team }) => team !== null);
}

export function selectWorkspace(session: Session, storageId: string): Promise<void> {
  return updateRegistry(session, (registry) => ({ ...registry, activeStorageId: storageId }));
}

/** Returns the device-only workspace, which is created if there is none. The workspace on screen stays. */
export async function getSoloWorkspace(session: Session): Promise<OpenWorkspace> {
  let storageId = session.dependencies.generateId();
  await updateRegistry(session, async (registry) => {
    const existingEntry = findSoloEntry(registry.entries);
    storageId = existingEntry?.storageId ?? storageId;
    await createSoloWorkspace(await getStorageClient(session, storageId));
    return existingEntry
      ? registry
      : { ...registry, entries: [...registry.entries, { storageId, team: null }] };
  });
  return { storageId, team: null, client: await getStorageClient(session, storageId) };
}

/** Puts the device-only workspace on screen, and returns its client. */
export async function startSoloWorkspace(session: Session): Promise<Client> {
  const { storageId, client } = await getSoloWorkspace(session);
  await selectWorkspace(session, storageId);
  return client;
}
