import type { ZonedTime } from '@sop/domain';

import type { Clock } from './dependencies';

function getLocalTime(timeMs: number): ZonedTime {
  // Subtraction avoids the -0 that negation gives in UTC.
  return { timeMs, utcOffsetMinutes: 0 - new Date(timeMs).getTimezoneOffset() };
}

export const systemClock: Clock = { getTime: () => getLocalTime(Date.now()), getLocalTime };
