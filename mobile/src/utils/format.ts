import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { frCH } from 'date-fns/locale/fr-CH';
import { itCH } from 'date-fns/locale/it-CH';
import { parseISO } from 'date-fns/parseISO';

import type { Language, Schema } from '../api/types';
import { getLanguage } from '../context/languageStore';
import { translate } from '../locales';
import type { common } from '../locales/en/common';
import { addLocalDays, getDateInWeek } from './calendar';

const DATE_LOCALES: Record<Language, Locale> = { de, fr: frCH, it: itCH, en: enGB };

/** Any week serves to name the weekdays. */
const REFERENCE_WEEK = '2024-W01';

export type DateStyle = keyof typeof common.datePatterns;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats a local date for use inside a sentence; French and Italian names stay in lower case. */
export function formatDate(localDate: string, style: DateStyle, language = getLanguage()): string {
  const pattern = translate(`common.datePatterns.${style}`, { locale: language });
  return format(parseISO(localDate), pattern, { locale: DATE_LOCALES[language] });
}

/** Like `formatDate`, but says yesterday, today or tomorrow where that applies. */
export function formatRelativeDate(localDate: string, today: string, style: DateStyle = 'long'): string {
  if (localDate === today) return translate('common.today');
  if (localDate === addLocalDays(today, 1)) return translate('common.tomorrow');
  if (localDate === addLocalDays(today, -1)) return translate('common.yesterday');
  return formatDate(localDate, style);
}

/** Names a weekday; 1 is Monday. */
export function formatWeekday(weekday: number, style: 'weekday' | 'weekdayShort' = 'weekday'): string {
  return formatDate(getDateInWeek(REFERENCE_WEEK, weekday), style);
}

export function formatTimeRange({ startTime, endTime }: Schema['SlotTime']): string {
  return `${startTime}–${endTime}`;
}

/** Returns '45 min', '2 h' or '1 h 19'. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return translate('common.duration.minutes', { minutes });
  if (minutes === 0) return translate('common.duration.hours', { hours });
  return translate('common.duration.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** Counts Unicode code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Joins the parts that are present with commas. */
export function joinLabels(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
