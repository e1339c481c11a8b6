import {
  getDraftContent,
  getSyncStatus,
  getWorkspace,
  listConflicts,
  listRecoveredItems,
  loadSopState,
} from '@sop/client';
import { expect } from 'vitest';

import { dumpDeviceState } from '../device-state';
import { assertApprovalsCurrent, assertApprovalsGenuine, assertPhotosIntact } from './invariants';
import { listTokens } from './ledger';
import type { SimulatedDevice, World } from './world';

/** After a restore, one round returns the changes, the next the photos, and the last delivers them. */
const SYNC_ROUND_COUNT = 3;
const PROBLEM_MEDIA_ID_PATTERN = /problem-[\w-]+/g;

async function syncEveryDevice(world: World) {
  for (let round = 0; round < SYNC_ROUND_COUNT; round += 1)
    for (const device of world.devices) await device.sync();
  for (const device of world.devices)
    expect(await getSyncStatus(device.client), `invariant 5: the sync of ${device.name}`).toMatchObject({
      failure: null,
      waitingChangeCount: 0,
    });
}

/** Invariant 5: `device` equals a new device of its member. Returns that new device. */
async function assertEqualToNewDevice(world: World, device: SimulatedDevice) {
  const newDevice = await world.signInDevice(device.name, device.email);
  await newDevice.sync();
  expect(await dumpDeviceState(device.client), `invariant 5: the state of ${device.name}`).toEqual(
    await dumpDeviceState(newDevice.client),
  );
  await assertApprovalsGenuine(world, device);
  await assertApprovalsCurrent(world, device);
  return newDevice;
}

/** Returns the tokens and event ids that the app shows on `device`, outside Recovered. */
async function listSharedKeys({ client }: SimulatedDevice) {
  const values: unknown[] = [(await getWorkspace(client)).categories];
  for (const { sopId } of await client.database.selectFrom('libraryRows').select('sopId').execute()) {
    values.push({ ...(await getDraftContent(client, sopId)), category: null });
    for (const { id } of (await loadSopState(client, sopId)).revisions)
      values.push(
        (await listConflicts(client, sopId, id)).map(({ losingText, losingPhoto }) => [
          losingText,
          losingPhoto,
        ]),
      );
  }
  const events = await client.database.selectFrom('events').select('id').execute();
  return [...listTokens(values), ...events.map(({ id }) => id)];
}

/** Invariants 1 and 6: whatever nobody knowingly replaced is in the team's state, or under its author's Recovered. */
async function assertNothingLost(world: World, newDevice: SimulatedDevice) {
  const { ledger } = world;
  const sharedKeys = await listSharedKeys(newDevice);
  const events = await newDevice.client.database.selectFrom('events').select('eventJson').execute();
  await assertPhotosIntact(world, newDevice, JSON.stringify(events).match(PROBLEM_MEDIA_ID_PATTERN) ?? []);
  for (const device of world.devices) {
    const items = await listRecoveredItems(device.client);
    const recoveredKeys = [...listTokens(items), ...items.flatMap((item) => item.changeIds)];
    const ownKeys = [...ledger.savedValues, ...ledger.savedEvents]
      .filter(([, saved]) => saved.device === device)
      .map(([key]) => key)
      .filter((key) => !(device.hasBeenReader && ledger.takenBackKeys.has(key)));
    const unsharedKeys = ownKeys.filter((key) => !sharedKeys.includes(key));

    expect(
      unsharedKeys.filter((key) => !recoveredKeys.includes(key)),
      `invariants 1 and 6: lost work of ${device.name}`,
    ).toEqual([]);
    await assertPhotosIntact(world, device, unsharedKeys);
    await assertPhotosIntact(
      world,
      newDevice,
      ownKeys.filter((key) => sharedKeys.includes(key)),
    );
    if (!world.isRestored)
      expect(
        items.filter((item) => item.reason === 'server_restored'),
        'a restore was reported that never happened',
      ).toEqual([]);
  }
}

/** Ends the faults, lets the devices converge, and checks the result: first with their roles, then as owners. */
export async function runFinalChecks(world: World) {
  for (const device of world.devices) {
    await device.finishTyping?.();
    device.hasFaults = false;
  }
  await syncEveryDevice(world);
  for (const device of world.devices) await assertEqualToNewDevice(world, device);

  // A photo waits on its device for as long as the member may not upload it.
  for (const device of world.devices) await world.setRoles(device, ['owner']);
  await syncEveryDevice(world);
  await assertNothingLost(world, await assertEqualToNewDevice(world, world.random.drawItem(world.devices)));
  expect(world.requestFaults).toEqual([]);
}
