import { ACCOUNT_ENDPOINTS, type Membership, type User } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { createServerApi, type ServerApi } from '../server/server-api';
import { ServerError } from '../server/server-error';
import { storeProvisionalName } from '../sync/apply-settings';
import { clearWorkspace } from '../sync/clear-workspace';
import { getSyncState, initializeSync } from '../sync/sync-state';
import { findWorkspace, insertWorkspace, parseName } from '../workspace/workspace';
import { claimInstallation } from './installation';
import { getAccountKey, type Registry, type WorkspaceEntry } from './registry';
import { getServerApi, getStorageClient, REFRESH_TOKEN_KEY, updateRegistry, type Session } from './session';
import { markAsTeamWorkspace } from './solo-import';

const SIGN_OUT_TIMEOUT_MS = 5000;

function createPublicApi(session: Session, serverUrl: string): ServerApi {
  return createServerApi({ fetch: session.dependencies.fetch, serverUrl, getRefreshToken: async () => null });
}

/** `serverUrl` comes from `parseServerUrl`. */
export async function requestSignInCode(session: Session, serverUrl: string, email: string): Promise<void> {
  await createPublicApi(session, serverUrl).call(ACCOUNT_ENDPOINTS.requestCode, { body: { email } });
}

/** Signs in, in place of any other account. Call `refreshAccount` next, to fetch the account's teams. */
export async function signIn(
  session: Session,
  serverUrl: string,
  email: string,
  code: string,
): Promise<void> {
  const { refreshToken, user } = await createPublicApi(session, serverUrl).call(
    ACCOUNT_ENDPOINTS.verifyCode,
    { body: { email, code } },
  );
  const previousAccount = session.store.getState().account;
  const account = { serverUrl, user, isSessionEnded: false };
  // The previous account goes first, so that it is never stored beside the new account's token.
  if (previousAccount && getAccountKey(previousAccount) !== getAccountKey(account)) await signOut(session);
  await session.dependencies.secretStore.setSecret(REFRESH_TOKEN_KEY, refreshToken);
  await updateRegistry(
    session,
    async (registry) => ({ ...(await claimInstallation(session, registry)), account }),
    { isNewSignIn: true },
  );
}

async function prepareTeamStorage(client: Client, membership: Membership, user: User): Promise<void> {
  await runTransaction(client, async (transaction) => {
    const workspace = await findWorkspace(transaction);
    if (workspace?.mode === 'solo') return markAsTeamWorkspace(transaction);
    if (workspace && !(await getSyncState(transaction)).isMemberRemoved) return;
    if (!workspace) {
      await insertWorkspace(transaction, membership.workspaceId, 'team', {
        id: membership.memberId,
        displayName: user.displayName,
        roles: membership.roles,
      });
      await storeProvisionalName(transaction, membership.workspaceName);
    }
    await initializeSync(transaction);
  });
}

/** Returns the device-only workspace or backup copy that the team of `membership` was made from. */
async function findSourceEntry(
  session: Session,
  entries: WorkspaceEntry[],
  { workspaceId, memberId }: Membership,
): Promise<WorkspaceEntry | undefined> {
  for (const entry of entries.filter(({ team }) => team === null)) {
    const workspace = await findWorkspace(await getStorageClient(session, entry.storageId));
    if (workspace?.id === workspaceId && workspace.member.id === memberId) return entry;
  }
  return undefined;
}

/**
 * Gives each of `memberships` its storage. A team takes over the storage of the workspace that it was made
 * from. Returns the registry with their entries.
 */
export async function addTeamEntries(
  session: Session,
  registry: Registry,
  memberships: Membership[],
): Promise<Registry> {
  const { account } = registry;
  if (!account) return registry;
  const accountKey = getAccountKey(account);
  let { entries } = registry;

  for (const membership of memberships) {
    const { workspaceId } = membership;
    const knownEntry =
      entries.find(({ team }) => team?.accountKey === accountKey && team.workspaceId === workspaceId) ??
      (await findSourceEntry(session, entries, membership));
    const entry = {
      storageId: knownEntry?.storageId ?? session.dependencies.generateId(),
      team: { workspaceId, accountKey },
    };
    await prepareTeamStorage(await getStorageClient(session, entry.storageId), membership, account.user);
    entries = knownEntry
      ? entries.map((other) => (other === knownEntry ? entry : other))
      : [...entries, entry];
  }
  return { ...registry, entries };
}

export interface AccountOverview {
  memberships: Membership[];
  canCreateTeam: boolean;
  otherSessionCount: number;
}

/** Fetches the user's name and teams, and adds the teams that this device lacks. */
export async function refreshAccount(session: Session): Promise<AccountOverview> {
  const api = getServerApi(session);
  const { user, ...overview } = await api.call(ACCOUNT_ENDPOINTS.getAccount, {});
  await updateRegistry(session, (registry) => {
    if (!registry.account || session.store.getState().api !== api) return registry;
    return addTeamEntries(
      session,
      { ...registry, account: { ...registry.account, user } },
      overview.memberships,
    );
  });
  return overview;
}

export async function setAccountName(session: Session, displayName: string): Promise<void> {
  await getServerApi(session).call(ACCOUNT_ENDPOINTS.updateAccount, {
    body: { displayName: parseName(displayName) },
  });
  await refreshAccount(session);
}

async function forgetAccount(session: Session): Promise<void> {
  await updateRegistry(session, (registry) => ({ ...registry, account: null }));
  await session.dependencies.secretStore.deleteSecret(REFRESH_TOKEN_KEY);
}

/** Works offline too. The account's teams, with their unsynced work, are hidden until it signs in again. */
export async function signOut(session: Session): Promise<void> {
  try {
    await getServerApi(session).call(ACCOUNT_ENDPOINTS.signOut, { timeoutMs: SIGN_OUT_TIMEOUT_MS });
  } catch (error) {
    // The only copy of the token is deleted next, so a session that stays open on the server cannot be used.
    if (!(error instanceof ServerError)) throw error;
  }
  await forgetAccount(session);
}

/** Erases a team that the member has left or been removed from, with its recovered work, and removes it from the list. */
export async function forgetTeam(session: Session, storageId: string): Promise<void> {
  await clearWorkspace(await getStorageClient(session, storageId), { keepOwnWork: false });
  await updateRegistry(session, (registry) => ({
    ...registry,
    entries: registry.entries.filter((entry) => entry.storageId !== storageId),
  }));
}

/** Deletes the account on the server, and erases its teams from this device. */
export async function deleteAccount(session: Session): Promise<void> {
  await getServerApi(session).call(ACCOUNT_ENDPOINTS.deleteAccount, {});
  for (const { storageId, team } of session.store.getState().workspaces)
    if (team) await forgetTeam(session, storageId);
  await forgetAccount(session);
}
