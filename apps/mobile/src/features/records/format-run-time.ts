import { formatDate, formatDateTime, formatTime, type ZonedTime } from '@sop/domain';

/** Formats `timeMs` in the zone of `referenceTime`, with its date only when that is another day. */
export function formatRunTime(timeMs: number, referenceTime: ZonedTime): string {
  const time = { ...referenceTime, timeMs };
  return formatDate(time) === formatDate(referenceTime) ? formatTime(time) : formatDateTime(time);
}
