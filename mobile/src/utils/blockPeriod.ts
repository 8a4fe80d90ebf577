import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import type { Schema } from '../api/types';
import { translate } from '../locales';
import { addLocalDays, getDateInWeek, getIsoWeek } from './calendar';
import { capitalize, formatDate, formatTimeRange } from './format';

/** Local dates; both ends are included. */
export type DateRange = { date: string; endDate: string };

export type BlockPeriod = DateRange & Schema['SlotTime'];

export const WHOLE_DAY: Schema['SlotTime'] = { startTime: '00:00', endTime: '24:00' };

/** A later `date` extends a single day to a range; any other starts a new selection. */
export function selectDate(range: DateRange | null, date: string): DateRange {
  const canExtend = range !== null && range.date === range.endDate && date > range.date;
  return { date: canExtend ? range.date : date, endDate: date };
}

function convertToInstant(date: string, time: string, timezone: string): string {
  if (time === WHOLE_DAY.endTime)
    return convertToInstant(addLocalDays(date, 1), WHOLE_DAY.startTime, timezone);
  return fromZonedTime(`${date}T${time}`, timezone).toISOString();
}

export function convertPeriodToInterval(period: BlockPeriod, timezone: string) {
  return {
    start: convertToInstant(period.date, period.startTime, timezone),
    end: convertToInstant(period.endDate, period.endTime, timezone),
  };
}

/** Returns 'Tue 12 Jan, 09:00–11:00', 'Tue 12 Jan, all day' or 'Tue 12 Jan – Thu 14 Jan'. */
export function formatPeriod(period: BlockPeriod): string {
  const coversWholeDays = period.startTime === WHOLE_DAY.startTime && period.endTime === WHOLE_DAY.endTime;
  const firstDay = capitalize(formatDate(period.date, 'short'));
  const lastDay = formatDate(period.endDate, 'short');
  if (period.date === period.endDate) {
    return `${firstDay}, ${coversWholeDays ? translate('manage.blocks.allDay') : formatTimeRange(period)}`;
  }
  const ends = coversWholeDays
    ? [firstDay, lastDay]
    : [`${firstDay}, ${period.startTime}`, `${lastDay}, ${period.endTime}`];
  // No-break spaces inside each end make the text wrap at the dash.
  return ends.map((end) => end.replaceAll(' ', '\u00a0')).join(' – ');
}

/** Lists the weeks, Monday to Sunday, that touch `month` ('YYYY-MM'). */
export function listMonthWeeks(month: string): string[][] {
  const weeks: string[][] = [];
  let monday = getDateInWeek(getIsoWeek(`${month}-01`), 1);
  while (monday.slice(0, month.length) <= month) {
    const firstDate = monday;
    weeks.push(Array.from({ length: 7 }, (_, index) => addLocalDays(firstDate, index)));
    monday = addLocalDays(monday, 7);
  }
  return weeks;
}
