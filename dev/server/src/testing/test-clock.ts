import type { Clock } from '@sop/server';

export interface TestClock extends Clock {
  advanceTime(durationMs: number): void;
}

/** Returns a clock that runs with the system's, plus the durations by which it has been advanced. */
export function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    getTimeMs: () => Date.now() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
