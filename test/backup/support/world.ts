import type { FakeMicrosoft } from '@sop/fakes';

import { createLedger } from '../../teams/support/simulation/ledger';
import { createRandom } from '../../teams/support/simulation/random';
import { createSoloDevice, type BackupDevice } from './devices';

export interface SimulatedDevice extends BackupDevice {
  name: string;
  /** Present while an editor holds an unsaved edit. It saves that edit. */
  finishTyping?(): Promise<void>;
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Three devices that start as separate solo workspaces, and share one OneDrive. */
export async function createWorld(microsoft: FakeMicrosoft, seed: number) {
  const devices: SimulatedDevice[] = [];
  for (const name of ['A', 'B', 'C'])
    devices.push(
      Object.assign(await createSoloDevice(microsoft, createRandom(`${name} ${seed}`).drawId), { name }),
    );
  return {
    microsoft,
    drive: microsoft.getDrive(),
    devices,
    random: createRandom(`actions ${seed}`),
    ledger: createLedger(),
    trace: [] as string[],
  };
}
