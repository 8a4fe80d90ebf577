import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

// A local date is 'YYYY-MM-DD' in a building's timezone, and a week is 'YYYY-Www'. Both sort as text.

/** An RFC 3339 string from the API, or epoch milliseconds. */
export type Instant = string | number;

export const MINUTE_MS = 60_000;

const LOCAL_DATE_PATTERN = 'yyyy-MM-dd';

/**
 * Returns the wall clock of `timezone` as 'YYYY-MM-DDTHH:MM…'. Only the offset comes from `formatInTimeZone`:
 * its other fields pass through the phone's timezone, and are an hour off inside that zone's DST gap.
 */
function formatWallClock(instant: Instant, timezone: string): string {
  const offsetMs = getTimezoneOffset(formatInTimeZone(instant, timezone, 'xxx'));
  return new Date(new Date(instant).getTime() + offsetMs).toISOString();
}

export function getLocalDate(instant: Instant, timezone: string): string {
  return formatWallClock(instant, timezone).slice(0, 10);
}

/** Returns the 24-hour time of `instant` in `timezone`, such as '10:08'. */
export function getLocalTime(instant: Instant, timezone: string): string {
  return formatWallClock(instant, timezone).slice(11, 16);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return format(addDays(parseISO(localDate), dayCount), LOCAL_DATE_PATTERN);
}

export function getIsoWeek(localDate: string): string {
  return format(parseISO(localDate), "RRRR-'W'II");
}

/** Returns the local date of `weekday` (1 is Monday) in `week`. */
export function getDateInWeek(week: string, weekday: number): string {
  return format(parseISO(`${week}-${weekday}`), LOCAL_DATE_PATTERN);
}

export function convertTimeToMinutes(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

export function convertMinutesToTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Reads a typed time such as '7', '730', '7.30' or '19h30' as 'HH:MM', or returns `null`. */
export function parseTimeOfDay(text: string): string | null {
  const match = /^(\d{1,2}?)[:.,h]?([0-5]\d)?$/i.exec(text.replace(/\s/g, ''));
  if (!match) return null;
  const minuteOfDay = Number(match[1]) * 60 + Number(match[2] ?? 0);
  return minuteOfDay <= 24 * 60 ? convertMinutesToTime(minuteOfDay) : null;
}
