import { getSyncStatus } from '@sop/client';
import type { TestServer } from '@sop/dev-server/testing';
import { MAX_TIME_MS, MS_PER_DAY, MS_PER_MINUTE, TRASH_RETENTION_DAYS, type Role } from '@sop/domain';
import { purgeExpiredSops } from '@sop/server';
import { expect } from 'vitest';

import { pullPage } from '../api-team';
import { backUpDatabaseAndMedia } from '../database-backup';
import { runFinalChecks } from './final-checks';
import {
  assertApprovalsCurrent,
  assertApprovalsGenuine,
  assertOnlyApprovedReceived,
  recordAcceptedKeys,
  recordPublishedTokens,
} from './invariants';
import { attachNetwork } from './network';
import { approveFirstSop, runUserAction } from './user-actions';
import { createWorld, type SimulatedDevice, type World } from './world';

const STEP_COUNT = 120;
const CLOCK_JUMPS_MS = [
  1,
  1000,
  MS_PER_MINUTE,
  -MS_PER_MINUTE,
  MS_PER_DAY,
  -MS_PER_DAY,
  400 * MS_PER_DAY,
  -400 * MS_PER_DAY,
];
const ROLE_SETS: Role[][] = [
  ['reader'],
  ['reader'],
  ['approver'],
  ['author'],
  ['author', 'approver'],
  ['owner'],
  ['owner'],
];
/** Larger than a page, so that each SOP gets a page of its own. */
const INFLATED_BYTE_COUNT = 10_000_000;

async function syncDevice(world: World, device: SimulatedDevice) {
  await device.sync();
  await device.finishTyping?.();
  const { failure } = await getSyncStatus(device.client);
  expect([undefined, 'unreachable'], 'the reason of a failed sync').toContain(failure?.reason);
  if (!failure) await assertApprovalsCurrent(world, device);
  await assertOnlyApprovedReceived(world, await pullPage(world.auditor), world.auditor.headers.authorization);
}

async function restartDevice(device: SimulatedDevice) {
  await device.finishTyping?.();
  await device.restart();
}

async function restartServer(world: World) {
  await world.instance.close();
  world.instance = await world.server.startInstance();
}

function changeRoles(world: World, device: SimulatedDevice) {
  const roles = world.random.drawItem(ROLE_SETS);
  world.trace.push(`    ${roles.join()}`);
  return world.setRoles(device, roles);
}

async function splitPages({ server, workspaceId }: World) {
  await server.database
    .updateTable('sops')
    .set({ byteCount: INFLATED_BYTE_COUNT })
    .where('workspaceId', '=', workspaceId)
    .execute();
}

/** A purge rightly destroys what the server had accepted for the SOP. */
async function purgeTrash(world: World, waitMs: number) {
  const { server, ledger, workspaceId } = world;
  await recordPublishedTokens(world);
  server.clock.advanceTime(waitMs);
  await purgeExpiredSops(server.context);
  // The devices stay signed in however far the clock has moved.
  await server.database.updateTable('sessions').set({ expiresAtMs: MAX_TIME_MS }).execute();
  await world.auditor.refreshAccessToken();
  const rows = await server.database
    .selectFrom('sops')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('isPurged', '=', true)
    .execute();
  for (const saved of [ledger.savedValues, ledger.savedEvents])
    for (const [key, { sopId }] of saved)
      if (rows.some(({ id }) => id === sopId) && ledger.acceptedKeys.has(key)) saved.delete(key);
}

async function backUpOrRestore(world: World) {
  const { ledger, server } = world;
  if (!world.backup || world.random.drawBoolean(0.3)) {
    world.trace.push('    backup');
    world.backup = await backUpDatabaseAndMedia(server);
    return;
  }
  world.trace.push('    restore');
  await world.backup.restore();
  world.isRestored = true;
  const heldKeys = await recordAcceptedKeys(world);
  // A photo's upload may be later than the backup even when the edit that refers to it is not.
  for (const key of ledger.acceptedKeys)
    if (!heldKeys.has(key) || ledger.photoHashes.has(key)) ledger.takenBackKeys.add(key);
  // The server purges when it starts, as it does after a restore.
  await purgeTrash(world, 0);
}

async function runStep(world: World, seed: number) {
  const { random } = world;
  const device = random.drawItem(world.devices);
  const { name, run } = random.drawWeighted([
    { name: 'act', weight: 40, run: () => runUserAction(world, device) },
    { name: 'sync', weight: 32, run: () => syncDevice(world, device) },
    { name: 'go offline', weight: 2, run: () => (device.network.isOnline = false) },
    { name: 'go online', weight: 8, run: () => (device.network.isOnline = true) },
    {
      name: 'move clock',
      weight: 8,
      run: () => device.dependencies.clock.advance(random.drawItem(CLOCK_JUMPS_MS)),
    },
    { name: 'restart', weight: 2, run: () => restartDevice(device) },
    { name: 'restart server', weight: 1, run: () => restartServer(world) },
    { name: 'split pages', weight: 1, run: () => splitPages(world) },
    { name: 'change roles', weight: seed % 2 === 0 ? 5 : 0, run: () => changeRoles(world, device) },
    {
      name: 'purge',
      weight: seed % 5 === 0 ? 3 : 0,
      run: () => purgeTrash(world, (TRASH_RETENTION_DAYS + 1) * MS_PER_DAY),
    },
    { name: 'back up or restore', weight: seed % 3 === 0 ? 4 : 0, run: () => backUpOrRestore(world) },
  ]);
  if (name !== 'act') world.trace.push(`${device.name}: ${name}`);
  await run();
  // Only an edit that is typed during a request stays unsaved, so the autosave timer never decides the order.
  await device.finishTyping?.();
  if (world.requestFaults.length > 0) throw world.requestFaults[0];
  await assertApprovalsGenuine(world, device);
}

/** Runs the scenario of `seed`. Even seeds change roles, every third restores the database, and every fifth purges Trash. */
export async function runSimulation(server: TestServer, seed: number, onFailure: (trace: string) => void) {
  const world = await createWorld(server, seed);
  try {
    if (world.random.drawBoolean()) await approveFirstSop(world);
    for (const device of world.devices) attachNetwork(world, device);
    for (let step = 0; step < STEP_COUNT; step += 1) await runStep(world, seed);
    await runFinalChecks(world);
  } catch (error) {
    onFailure(world.trace.join('\n'));
    throw error;
  }
}
