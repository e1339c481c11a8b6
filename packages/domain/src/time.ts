import { z } from 'zod';

/** An instant with the zone of the device that recorded it, so that it prints the same everywhere. */
export interface ZonedTime {
  timeMs: number;
  /** Minutes east of UTC at `timeMs`. */
  utcOffsetMinutes: number;
}

/** The end of the year 9999. A later time cannot be printed. */
export const MAX_TIME_MS = Date.UTC(10_000, 0, 1) - 1;
export const timeMsSchema = z.int().min(0).max(MAX_TIME_MS);

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Returns a Date whose UTC fields are the wall-clock fields of `time`. */
function getWallClock(time: ZonedTime): Date {
  return new Date(time.timeMs + time.utcOffsetMinutes * MS_PER_MINUTE);
}

function formatMonthAndDay(time: ZonedTime): string {
  const wallClock = getWallClock(time);
  return `${MONTH_NAMES[wallClock.getUTCMonth()]} ${wallClock.getUTCDate()}`;
}

/** Returns text such as "Jan 8, 2027". */
export function formatDate(time: ZonedTime): string {
  return `${formatMonthAndDay(time)}, ${getWallClock(time).getUTCFullYear()}`;
}

/** Returns text such as "14:32". */
export function formatTime(time: ZonedTime): string {
  return getWallClock(time).toISOString().slice(11, 16);
}

/** Returns text such as "Jan 8, 2027, 14:32". */
export function formatDateTime(time: ZonedTime): string {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

/** Returns text such as "UTC", "UTC-5" or "UTC+5:30". */
export function formatUtcOffset({ utcOffsetMinutes }: ZonedTime): string {
  if (utcOffsetMinutes === 0) return 'UTC';
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
  const minutes = Math.abs(utcOffsetMinutes) % 60;
  return `UTC${sign}${hours}${minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`}`;
}

/** Returns text such as "Jan 8, 2027, 14:32 UTC-5". */
export function formatZonedDateTime(time: ZonedTime): string {
  return `${formatDateTime(time)} ${formatUtcOffset(time)}`;
}

/** A day without a zone, such as "2027-01-08". Text order is date order. */
export type CalendarDate = string;

const MIN_CALENDAR_DATE_MS = 0;

function toCalendarDate(utcTimeMs: number): CalendarDate {
  return new Date(Math.min(Math.max(utcTimeMs, MIN_CALENDAR_DATE_MS), MAX_TIME_MS))
    .toISOString()
    .slice(0, 10);
}

export function getCalendarDate(time: ZonedTime): CalendarDate {
  return toCalendarDate(getWallClock(time).getTime());
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const monthIndex = start.getUTCMonth() + monthCount;
  const lastDayMs = Date.UTC(year, monthIndex + 1, 0);
  return toCalendarDate(Math.min(Date.UTC(year, monthIndex, start.getUTCDate()), lastDayMs));
}

/** Returns text such as "Jan 8, 2027". */
export function formatCalendarDate(date: CalendarDate): string {
  return formatDate({ timeMs: Date.parse(date), utcOffsetMinutes: 0 });
}

/** Returns "Just now", "5 min ago", "2 h ago", "Yesterday", "Jan 4" or "Mar 2, 2026", in the zone of `now`. */
export function formatRelativeTime(timeMs: number, now: ZonedTime): string {
  const time = { ...now, timeMs };
  const elapsedMinutes = Math.floor((now.timeMs - timeMs) / MS_PER_MINUTE);
  const getDayIndex = (value: ZonedTime): number => Math.floor(getWallClock(value).getTime() / MS_PER_DAY);
  const elapsedDays = getDayIndex(now) - getDayIndex(time);

  if (elapsedMinutes < 1 && elapsedDays === 0) return 'Just now';
  if (elapsedMinutes >= 0 && elapsedMinutes < 60) return `${Math.max(1, elapsedMinutes)} min ago`;
  if (elapsedDays === 0) return `${Math.floor(elapsedMinutes / 60)} h ago`;
  if (elapsedDays === 1) return 'Yesterday';
  const isSameYear = getWallClock(time).getUTCFullYear() === getWallClock(now).getUTCFullYear();
  return isSameYear ? formatMonthAndDay(time) : formatDate(time);
}
