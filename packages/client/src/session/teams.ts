import { TEAM_ENDPOINTS, type Membership } from '@sop/domain';

import type { Client } from '../client';
import { requireFound } from '../client-error';
import { clearWorkspace } from '../sync/clear-workspace';
import { getSyncStatus } from '../sync/sync-status';
import { getWorkspace, parseName, writeWorkspaceSettings } from '../workspace/workspace';
import { addTeamEntries, forgetTeam, refreshAccount } from './account';
import { getAccountKey } from './registry';
import { getServerApi, listTeams, updateRegistry, type OpenWorkspace, type Session } from './session';
import { importSoloWorkspace, type ImportProgress } from './solo-import';

/** Adds the team to this device, puts it on screen and returns its client. Its content arrives with the next sync. */
async function openTeam(session: Session, membership: Membership): Promise<Client> {
  await updateRegistry(session, async (registry) => {
    const updated = await addTeamEntries(session, registry, [membership]);
    const accountKey = updated.account && getAccountKey(updated.account);
    const entry = updated.entries.find(
      ({ team }) => team?.workspaceId === membership.workspaceId && team.accountKey === accountKey,
    );
    return { ...updated, activeStorageId: entry?.storageId ?? updated.activeStorageId };
  });
  return requireFound(
    listTeams(session).find(({ team }) => team?.workspaceId === membership.workspaceId),
    `workspaceId ${membership.workspaceId}`,
  ).client;
}

/** Pass the same `workspaceId` when trying again, so that a lost answer does not create a second team. */
export async function createTeam(
  session: Session,
  name: string,
  workspaceId = session.dependencies.generateId(),
): Promise<Client> {
  const body = { workspaceId, memberId: workspaceId, name: parseName(name), isAwaitingImport: false };
  return openTeam(session, await getServerApi(session).call(TEAM_ENDPOINTS.createTeam, { body }));
}

export async function joinTeam(session: Session, inviteCode: string): Promise<Client> {
  return openTeam(
    session,
    await getServerApi(session).call(TEAM_ENDPOINTS.acceptInvite, { body: { code: inviteCode } }),
  );
}

/** Turns `soloClient`, the device-only workspace or a backup copy, into a team named `name`. After a failure it can be called again. */
export async function convertToTeam(
  session: Session,
  soloClient: Client,
  name: string,
  onProgress: (progress: ImportProgress) => void = () => {},
): Promise<Client> {
  const api = getServerApi(session);
  const { id: workspaceId, member } = await getWorkspace(soloClient);
  // An earlier call may have succeeded without its answer arriving.
  const existingMembership = (await refreshAccount(session)).memberships.find(
    (membership) => membership.workspaceId === workspaceId,
  );
  if (existingMembership) return openTeam(session, existingMembership);

  const membership = await api.call(TEAM_ENDPOINTS.createTeam, {
    body: { workspaceId, memberId: member.id, name: parseName(name), isAwaitingImport: true },
  });
  await writeWorkspaceSettings(soloClient, (settings) => ({ ...settings, name: parseName(name) }));
  await importSoloWorkspace(soloClient, api, onProgress);
  return openTeam(session, membership);
}

/** The team stays in the list only if the member has unsynced or recovered work in it. */
export async function leaveTeam(session: Session, { storageId, client }: OpenWorkspace): Promise<void> {
  const { id: workspaceId, member } = await getWorkspace(client);
  await getServerApi(session).call(TEAM_ENDPOINTS.removeMember, {
    params: { workspaceId, memberId: member.id },
  });
  await clearWorkspace(client, { keepOwnWork: true });
  if ((await getSyncStatus(client)).recoveredCount === 0) await forgetTeam(session, storageId);
}
