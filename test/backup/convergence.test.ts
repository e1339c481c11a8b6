import { startFakeMicrosoftServer } from '@sop/fakes';
import { it, onTestFinished } from 'vitest';

import { runSimulation } from './support/run-simulation';

// A longer run: BACKUP_RUN_COUNT=500 BACKUP_FIRST_SEED=1000 npx vitest run test/backup/convergence.test.ts
const runCount = Number(process.env.BACKUP_RUN_COUNT ?? 8);
const firstSeed = Number(process.env.BACKUP_FIRST_SEED ?? 0);
const seeds = Array.from({ length: runCount }, (_value, index) => firstSeed + index);
const RUN_TIMEOUT_MS = 60_000;

it.each(seeds)(
  'converges and loses nothing on three devices with seed %i',
  { timeout: RUN_TIMEOUT_MS },
  async (seed) => {
    const microsoft = await startFakeMicrosoftServer();
    onTestFinished(() => microsoft.close());

    await runSimulation(microsoft, seed, (trace) =>
      console.error(`${trace}\n\nTo repeat this failure: BACKUP_RUN_COUNT=1 BACKUP_FIRST_SEED=${seed}`),
    );
  },
);
