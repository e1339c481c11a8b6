import { expect, it } from 'vitest';

import { formatDateTime, formatRelativeTime, formatUtcOffset } from './time';

it('formats a time in the zone where it was recorded', () => {
  expect(formatDateTime({ timeMs: Date.UTC(2027, 0, 9, 2, 32), utcOffsetMinutes: -300 })).toBe(
    'Jan 8, 2027, 21:32',
  );
});

it.each([
  [0, 'UTC'],
  [-300, 'UTC-5'],
  [330, 'UTC+5:30'],
])('formats the offset %i as %s', (utcOffsetMinutes, expectedText) => {
  expect(formatUtcOffset({ timeMs: 0, utcOffsetMinutes })).toBe(expectedText);
});

it.each([
  ['2027-01-10T09:00:00-05:00', 'Just now'],
  ['2027-01-10T08:55:00-05:00', '5 min ago'],
  ['2027-01-10T07:00:00-05:00', '2 h ago'],
  ['2027-01-09T23:00:00-05:00', 'Yesterday'],
  ['2027-01-04T12:00:00-05:00', 'Jan 4'],
  ['2026-03-02T12:00:00-05:00', 'Mar 2, 2026'],
  ['2027-02-01T12:00:00-05:00', 'Feb 1'],
])('describes %s as "%s"', (isoTime, expectedText) => {
  const now = { timeMs: Date.parse('2027-01-10T09:00:00-05:00'), utcOffsetMinutes: -300 };

  expect(formatRelativeTime(Date.parse(isoTime), now)).toBe(expectedText);
});
