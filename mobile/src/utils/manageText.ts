import type { Room, Schema } from '../api/types';
import { getServerTime } from '../context/serverClock';
import { translate } from '../locales';
import { getLocalDate } from './calendar';
import { capitalize, formatDate, formatRelativeDate, formatTimeRange, formatWeekday } from './format';

/** `label` is absent once the author's account is deleted, and empty for a manager without an apartment. */
export function formatApartment(label: string | undefined): string {
  if (label === undefined) return translate('manage.formerMember');
  return label === '' ? translate('common.roles.manager') : translate('common.apartment', { label });
}

/** Returns 'today', 'yesterday' or '4 January', and adds the year to a date in another year. */
export function formatPastDate(date: string, timezone: string): string {
  const today = getLocalDate(getServerTime(), timezone);
  return formatRelativeDate(
    date,
    today,
    date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear',
  );
}

export function formatShortInterval(interval: Schema['LocalInterval']): string {
  return `${capitalize(formatDate(interval.date, 'short'))}, ${formatTimeRange(interval)}`;
}

/** Returns 'Mon–Sat' for three or more consecutive days, and otherwise 'Mon, Wed'. */
function formatWeekdays(weekdays: number[]): string {
  const names = [...weekdays].sort().map((weekday) => formatWeekday(weekday, 'weekdayShort'));
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) + 1 === weekdays.length;
  return capitalize(isConsecutive && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', '));
}

export function formatOpeningHours({ openWeekdays, openFrom, openTo }: Room): string {
  return `${formatWeekdays(openWeekdays)}, ${formatTimeRange({ startTime: openFrom, endTime: openTo })}`;
}

export function formatMemberName({ displayName }: Schema['Member']): string {
  return displayName || translate('manage.members.unnamed');
}
