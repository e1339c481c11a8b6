import {
  createTeam,
  getServerApi,
  getWorkspace,
  joinTeam,
  openSession,
  refreshAccount,
  requestSignInCode,
  setAccountName,
  signIn,
  syncTeams,
  type SessionDependencies,
} from '@sop/client';
import { createUniqueEmail, getSignInCode, type TestServer } from '@sop/dev-server/testing';
import { TEAM_ENDPOINTS, type Role } from '@sop/domain';
import { createFakeSessionDependencies } from '@sop/fakes';

export type TeamDevice = Awaited<ReturnType<typeof createDevice>>;

/** A real client that reaches `server` over HTTP. Its `network` can fail in the ways that a phone's does. */
export async function createDevice(server: TestServer) {
  const network = {
    isOnline: true,
    isLosingResponses: false,
    /** The number of pushes and pulls that still get through. */
    remainingExchangeCount: Infinity,
    /** The instance that the server's address leads to. */
    instanceUrl: server.url,
  };
  const fetchThroughNetwork: SessionDependencies['fetch'] = async (url, request) => {
    const isCutOff = url.includes('/sync/') && (network.remainingExchangeCount -= 1) < 0;
    if (!network.isOnline || isCutOff) throw new TypeError('Network request failed');
    const response = await fetch(url.replace(server.url, network.instanceUrl), request);
    if (!network.isLosingResponses) return response;
    await response.arrayBuffer();
    throw new TypeError('Network request failed');
  };
  const dependencies = createFakeSessionDependencies(fetchThroughNetwork);

  const device = {
    network,
    dependencies,
    session: await openSession(dependencies),
    email: '',
    /** The workspace on screen. */
    get client() {
      const { client } = device.session.store.getState();
      if (!client) throw new Error('the device has no workspace');
      return client;
    },
    sync: () => syncTeams(device.session),
    async restart() {
      device.session = await openSession(dependencies);
    },
    async signIn(displayName: string, email = createUniqueEmail()) {
      // Every device has the same address here, so the set-up of many would meet the limit per address.
      await server.database.deleteFrom('rateLimits').execute();
      await requestSignInCode(device.session, server.url, email);
      await signIn(device.session, server.url, email, getSignInCode(server.inbox, email));
      await setAccountName(device.session, displayName);
      await refreshAccount(device.session);
      device.email = email;
    },
    getMemberId: async () => (await getWorkspace(device.client)).member.id,
  };
  return device;
}

export async function createOwnerDevice(server: TestServer, displayName = 'Plant Manager') {
  const device = await createDevice(server);
  await device.signIn(displayName);
  await createTeam(device.session, 'North Plant');
  await device.sync();
  return device;
}

async function getMemberParams(owner: TeamDevice, device: TeamDevice) {
  return { workspaceId: (await getWorkspace(owner.client)).id, memberId: await device.getMemberId() };
}

export async function setRoles(owner: TeamDevice, device: TeamDevice, roles: Role[]) {
  await getServerApi(owner.session).call(TEAM_ENDPOINTS.setMemberRoles, {
    params: await getMemberParams(owner, device),
    body: { roles },
  });
}

export async function removeMember(owner: TeamDevice, device: TeamDevice) {
  await getServerApi(owner.session).call(TEAM_ENDPOINTS.removeMember, {
    params: await getMemberParams(owner, device),
  });
}

export async function createMemberDevice(
  server: TestServer,
  owner: TeamDevice,
  displayName: string,
  roles: Role[],
) {
  const device = await createDevice(server);
  await device.signIn(displayName);
  const params = { workspaceId: (await getWorkspace(owner.client)).id };
  const { code } = await getServerApi(owner.session).call(TEAM_ENDPOINTS.createInvite, {
    params,
    body: { role: 'reader', lifetimeDays: 1 },
  });
  await joinTeam(device.session, code);
  await setRoles(owner, device, roles);
  await device.sync();
  return device;
}

/** Syncs each device twice, so that each ends with the changes of all. */
export async function syncAll(...devices: TeamDevice[]) {
  for (const device of [...devices, ...devices]) await device.sync();
}
