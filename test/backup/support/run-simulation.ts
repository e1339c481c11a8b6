import { getBackupProgressStore, syncBackup, type BackupStorage } from '@sop/client';
import { canEditDraft, MS_PER_DAY, MS_PER_MINUTE } from '@sop/domain';
import type { FakeMicrosoft } from '@sop/fakes';
import { expect } from 'vitest';

import { runFinalChecks } from './final-checks';
import { drawScene, runUserAction, typeInEditor } from './user-actions';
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
const EXPECTED_REASONS = [null, 'unreachable', 'throttled'];

async function syncDevice(device: SimulatedDevice, storage: BackupStorage = device.storage) {
  const error = await syncBackup(device.client, storage);
  expect(EXPECTED_REASONS, `the reason of a failed sync: ${error?.message}`).toContain(error?.reason ?? null);
  await device.finishTyping?.();
}

/** Another device syncs between this one's read and its write. With `If-Match` ignored, its upload is overwritten. */
async function syncInRace(world: World, device: SimulatedDevice) {
  let rival = world.random.drawItem(world.devices.filter((other) => other !== device));
  await syncDevice(device, {
    ...device.storage,
    async writeFile(path, ...rest) {
      if (rival && path === 'backup.zip') {
        world.trace.push(`    ${rival.name} writes first`);
        await syncDevice(rival);
        rival = undefined;
      }
      return device.storage.writeFile(path, ...rest);
    },
  });
}

/** The user types while the merge's transaction is open, so the editor's content is stale when it is saved. */
async function syncWhileTyping(world: World, device: SimulatedDevice) {
  await device.finishTyping?.();
  const scene = await drawScene(world, device);
  if (!canEditDraft(scene.state)) return;
  let type: (() => void) | undefined = await typeInEditor(scene);
  const unsubscribe = getBackupProgressStore(device.client).subscribe((progress) => {
    if (progress?.phase !== 'merging') return;
    type?.();
    type = undefined;
  });
  await syncDevice(device);
  unsubscribe();
}

async function restartDevice(device: SimulatedDevice) {
  await device.finishTyping?.();
  await device.restart();
}

function listSteps(world: World, device: SimulatedDevice) {
  const { random, drive } = world;
  return [
    { name: 'act', weight: 60, run: () => runUserAction(world, device) },
    { name: 'sync', weight: 12, run: () => syncDevice(device) },
    { name: 'sync in a race', weight: 8, run: () => syncInRace(world, device) },
    { name: 'sync while typing', weight: 6, run: () => syncWhileTyping(world, device) },
    {
      name: 'move the clock',
      weight: 6,
      run: () => device.dependencies.clock.advance(random.drawItem(CLOCK_JUMPS_MS)),
    },
    { name: 'lose a response', weight: 3, run: () => (drive.lostResponseCount = 1) },
    { name: 'fail an upload', weight: 2, run: () => drive.failures.push({ status: 503, method: 'PUT' }) },
    { name: 'switch If-Match', weight: 2, run: () => (drive.isIfMatchIgnored = !drive.isIfMatchIgnored) },
    { name: 'delete the zip', weight: 1, run: () => drive.files.delete('backup.zip') },
    { name: 'restart', weight: 2, run: () => restartDevice(device) },
  ];
}

/** Runs the scenario of `seed`. After a failure, it passes the steps that were taken to `reportTrace`. */
export async function runSimulation(
  microsoft: FakeMicrosoft,
  seed: number,
  reportTrace: (trace: string) => void,
) {
  const world = await createWorld(microsoft, seed);
  world.drive.isIfMatchIgnored = world.random.drawBoolean();
  try {
    for (let index = 0; index < STEP_COUNT; index += 1) {
      const device = world.random.drawItem(world.devices);
      const { name, run } = world.random.drawWeighted(listSteps(world, device));
      if (name !== 'act') world.trace.push(`${device.name}: ${name}`);
      await run();
    }
    await runFinalChecks(world);
  } catch (error) {
    reportTrace(world.trace.join('\n'));
    throw error;
  }
}
