import {
  approveReview,
  openSession,
  refreshAccount,
  signIn,
  storePhoto,
  syncTeams,
  updateDraft,
} from '@sop/client';
import { updateItem, type Role, type SopContent } from '@sop/domain';
import { buildStep, createSubmittedSop } from '@sop/fakes';

import { createFakeServices, JPEG_BYTES } from './fake-services';
import { createFakeTeamServer } from './fake-team-server';
import { advanceTime, renderApp } from './render-app';

/** Outlasts the pause between two exchanges of the app's background sync. */
const SYNC_TIMEOUT_MS = 1100;

type FakeTeamServer = ReturnType<typeof createFakeTeamServer>;
export type MemberDevice = Awaited<ReturnType<typeof createMemberDevice>>;

/** Returns a signed-in device that has not synced. Its `client` shares the app's database, for use before `openApp`. */
export async function createMemberDevice(server: FakeTeamServer, displayName: string, roles: Role[]) {
  const { services, state } = createFakeServices();
  const { fetch, setRoles, remove } = server.addMember(displayName, roles);
  const failingFetch = state.fetch;
  state.fetch = fetch;
  const session = await openSession(services);
  await signIn(session, 'https://team.example.com', 'member@example.com', '123456');
  await refreshAccount(session);
  const { client } = session.store.getState();
  if (!client) throw new Error('the device has no workspace');
  return {
    services,
    state,
    client,
    setRoles,
    remove,
    sync: () => syncTeams(session),
    setServerReachable: (isReachable: boolean) => void (state.fetch = isReachable ? fetch : failingFetch),
  };
}

export async function syncAll(...devices: MemberDevice[]) {
  for (const device of devices) await device.sync();
}

export const waitForSync = () => advanceTime(SYNC_TIMEOUT_MS);

export async function openApp(device: MemberDevice, url = '/') {
  await renderApp(device, url);
  // The background sync repeats by the device's clock, so that clock must move with Jest's timers.
  const { clock } = device.services;
  const time = clock.getTime();
  const offsetMs = time.timeMs - Date.now();
  clock.getTime = () => ({ ...time, timeMs: Date.now() + offsetMs });
  await waitForSync();
}

/** Returns the steps "wait" and "lock". */
export function buildTeamSteps() {
  return [buildStep({ id: 'wait', text: 'Wait 2 minutes.' }), buildStep({ id: 'lock', text: 'Lock DS-12.' })];
}

export function setStepText({ client }: MemberDevice, sopId: string, text: string) {
  return updateDraft(client, sopId, (content) => updateItem(content, 'steps', 'wait', { text }));
}

export async function addStepPhoto({ client }: MemberDevice, sopId: string) {
  const photo = await storePhoto(client, sopId, { bytes: JPEG_BYTES, width: 3, height: 2 });
  await updateDraft(client, sopId, (content) => updateItem(content, 'steps', 'wait', { photo }));
}

/** Returns a synced team with one member of each role. */
export async function createTestTeam() {
  const server = createFakeTeamServer();
  const owner = await createMemberDevice(server, 'Plant Manager', ['owner']);
  const author = await createMemberDevice(server, 'Maintenance Tech', ['author']);
  const approver = await createMemberDevice(server, 'Shift Supervisor', ['approver']);
  const reader = await createMemberDevice(server, 'Operator', ['reader']);
  const syncTeam = () => syncAll(owner, author, approver, reader, owner, author);
  await syncTeam();

  async function submitSop(overrides: Partial<SopContent> = {}) {
    const target = await createSubmittedSop(author.client, { steps: buildTeamSteps(), ...overrides });
    await syncTeam();
    return target;
  }

  async function approveSop() {
    const target = await submitSop();
    await approveReview(approver.client, target);
    await syncTeam();
    return target;
  }

  return { server, owner, author, approver, reader, syncTeam, submitSop, approveSop };
}

export function getReviewUrl({ sopId, submissionId }: { sopId: string; submissionId: string }) {
  return `/sop/${sopId}/review?submissionId=${submissionId}`;
}
