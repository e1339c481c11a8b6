import { startTestServer } from '@sop/dev-server/testing';
import { it, onTestFinished } from 'vitest';

import { runSimulation } from './support/simulation/run-simulation';

// A longer run: SYNC_RUN_COUNT=500 SYNC_FIRST_SEED=1000 npx vitest run test/teams/convergence.test.ts
const runCount = Number(process.env.SYNC_RUN_COUNT ?? 6);
const firstSeed = Number(process.env.SYNC_FIRST_SEED ?? 0);
const seeds = Array.from({ length: runCount }, (_value, index) => firstSeed + index);

it.each(seeds)('holds invariants 1 to 6 with seed %i', async (seed) => {
  const server = await startTestServer();
  onTestFinished(() => server.close());

  await runSimulation(server, seed, (trace) =>
    console.error(`${trace}\n\nTo repeat this failure: SYNC_RUN_COUNT=1 SYNC_FIRST_SEED=${seed}`),
  );
});
