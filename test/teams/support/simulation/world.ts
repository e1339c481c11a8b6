import { joinTeam, type Client, type HttpRequest } from '@sop/client';
import { addMember, createTeam, type TestServer } from '@sop/dev-server/testing';
import { TEAM_ENDPOINTS, type Role, type SopState } from '@sop/domain';

import type { DatabaseBackup } from '../database-backup';
import { createDevice, type TeamDevice } from '../team-devices';
import { createLedger } from './ledger';
import { createRandom } from './random';

export interface SimulatedDevice extends TeamDevice {
  name: string;
  memberId: string;
  /** Present while an editor holds an unsaved edit. It saves that edit. */
  finishTyping?(): Promise<void>;
  /** A reader's device drops drafts, so it cannot give them back after a restore. */
  hasBeenReader: boolean;
  /** The number of rows that its database had written when its approvals were last checked. */
  checkedWriteCount?: number;
  /** While true, its network loses, repeats and delays requests. */
  hasFaults?: boolean;
  /** Carries each request in place of the plain network. */
  carryRequest?(url: string, request: HttpRequest): Promise<Response>;
}

const MEMBERS: { name: string; roles: Role[] }[] = [
  { name: 'Plant Manager', roles: ['owner'] },
  { name: 'Maintenance Tech', roles: ['author'] },
  { name: 'Shift Supervisor', roles: ['author', 'approver'] },
];

export type World = Awaited<ReturnType<typeof createWorld>>;

/** A new team with three devices. Its administrator has no device, and only assigns roles. */
export async function createWorld(server: TestServer, seed: number) {
  const random = createRandom(`actions ${seed}`);
  const administrator = await createTeam(await server.signIn(undefined, 'Administrator'));
  const { workspaceId } = administrator;

  const world = {
    server,
    workspaceId,
    random,
    ledger: createLedger(),
    /** A reader without a device, who pulls from the start after each sync. */
    auditor: await addMember(administrator, await server.signIn(undefined, 'Auditor'), ['reader']),
    devices: [] as SimulatedDevice[],
    /** The instance that the devices reach. */
    instance: await server.startInstance(),
    backup: null as DatabaseBackup | null,
    isRestored: false,
    /** Faults that were seen inside a request, where the client would take an exception for a network failure. */
    requestFaults: [] as unknown[],
    trace: [] as string[],

    async setRoles(device: SimulatedDevice, roles: Role[]) {
      await administrator.refreshAccessToken();
      await administrator.call(TEAM_ENDPOINTS.setMemberRoles, {
        params: { workspaceId, memberId: device.memberId },
        body: { roles },
      });
      device.hasBeenReader ||= roles.join() === 'reader';
    },

    /** Signs in on a new device, as the user of `email` or as a new one. */
    async signInDevice(name: string, email?: string): Promise<SimulatedDevice> {
      const device: SimulatedDevice = Object.assign(await createDevice(server), {
        name,
        memberId: '',
        hasBeenReader: false,
      });
      device.dependencies.generateId = createRandom(`ids ${random.drawId()}`).drawId;
      device.dependencies.fetch = (url, request) =>
        (device.carryRequest ?? fetch)(url.replace(server.url, world.instance.url), request);
      await device.signIn(name, email);
      return device;
    },
  };

  const { code } = await administrator.call(TEAM_ENDPOINTS.createInvite, {
    params: { workspaceId },
    body: { role: 'author', lifetimeDays: 1 },
  });
  for (const { name, roles } of MEMBERS) {
    const device = await world.signInDevice(name);
    await joinTeam(device.session, code);
    device.memberId = await device.getMemberId();
    await world.setRoles(device, roles);
    await device.sync();
    world.devices.push(device);
  }
  return world;
}

/** One user at one SOP. */
export interface Scene {
  world: World;
  device: SimulatedDevice;
  client: Client;
  sopId: string;
  state: SopState;
}
