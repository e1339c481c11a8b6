import type { Clock } from '@sop/client';
import { MS_PER_DAY, MS_PER_MINUTE } from '@sop/domain';

import type { SampleMoment } from './sample-sop';

export interface ReplayClock extends Clock {
  setMoment(moment: SampleMoment): void;
  advance(durationMs: number): void;
}

/** Returns a clock that moves only when told to, with moments relative to today's date on `presentClock`. */
export function createReplayClock(presentClock: Clock): ReplayClock {
  const { timeMs: presentMs, utcOffsetMinutes } = presentClock.getTime();
  const midnightMs = presentMs - ((presentMs + utcOffsetMinutes * MS_PER_MINUTE) % MS_PER_DAY);
  let timeMs = presentMs;

  return {
    getTime: () => ({ timeMs, utcOffsetMinutes }),
    getLocalTime: presentClock.getLocalTime,
    setMoment({ daysAgo, time }) {
      timeMs = midnightMs - daysAgo * MS_PER_DAY + Date.parse(`1970-01-01T${time}Z`);
    },
    advance(durationMs) {
      timeMs += durationMs;
    },
  };
}
