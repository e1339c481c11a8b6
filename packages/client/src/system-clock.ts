import type { Clock } from './dependencies';

export const systemClock: Clock = {
  getTime() {
    const now = new Date();
    // Subtraction avoids the -0 that negation gives in UTC.
    return { timeMs: now.getTime(), utcOffsetMinutes: 0 - now.getTimezoneOffset() };
  },
};
