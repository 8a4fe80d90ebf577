import { minutesInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import type { Booking } from '../api/types';
import { translate } from '../locales';
import { getLocalDate, getLocalTime } from '../utils/calendar';
import { capitalize, formatDuration, formatRelativeDate, formatTimeRange } from '../utils/format';
import type { AlarmLead } from './alarmStore';
import type { SessionCountdown } from './sessionPhase';
import { getTimerEnd, type Timer } from './timer';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns '27:14', or '1:27:14' from one hour on. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const seconds = padTwoDigits(totalSeconds % secondsInMinute);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatTimerEnd(timer: Timer): string {
  return getLocalTime(getTimerEnd(timer), timer.timezone);
}

/** Returns '19 min', '1 h 19', '3 days' or, in overtime, '+12 min'. */
export function formatSessionCountdown({ kind, minutes }: SessionCountdown): string {
  if (minutes >= minutesInDay)
    return translate('common.dayCount', { count: Math.round(minutes / minutesInDay) });
  return kind === 'overtime' ? `+${formatDuration(minutes)}` : formatDuration(minutes);
}

export function formatAlarmLead(leadMin: AlarmLead): string {
  return leadMin === null
    ? translate('session.alarm.off')
    : translate('session.alarm.lead', { lead: formatDuration(leadMin) });
}

/** Returns 'Today, 09:00–11:00' or 'Fri 15 Jan, 09:00–11:00', with today taken in the building's timezone. */
export function formatSlot(booking: Booking, now: number): string {
  const date = formatRelativeDate(booking.date, getLocalDate(now, booking.timezone), 'short');
  return `${capitalize(date)}, ${formatTimeRange(booking)}`;
}
