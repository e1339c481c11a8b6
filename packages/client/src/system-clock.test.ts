import { afterEach, expect, it, vi } from 'vitest';

import { systemClock } from './system-clock';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['2027-01-15T12:00Z', -360],
  ['2027-07-15T12:00Z', -300],
])('gives %s the UTC offset that the zone has on that day', (isoTime, expectedOffsetMinutes) => {
  vi.stubEnv('TZ', 'America/Chicago');

  expect(systemClock.getLocalTime(Date.parse(isoTime)).utcOffsetMinutes).toBe(expectedOffsetMinutes);
});
