import type { ApplianceType, Schedule, Schema, Slot } from '../api/types';
import { translate, type TranslationKey } from '../locales';
import { getDateInWeek } from '../utils/calendar';
import { capitalize, formatDate, formatTimeRange, formatWeekday, joinLabels } from '../utils/format';
import type { SlotKind } from './slots';

const APPLIANCE_COUNT_KEYS: [ApplianceType, TranslationKey][] = [
  ['washer', 'schedule.appliances.washer'],
  ['dryer', 'schedule.appliances.dryer'],
  ['other', 'schedule.appliances.further'],
];

/** Returns 'Friday, 15 January, 09:00–11:00'. */
export function formatInterval(interval: Schema['LocalInterval']): string {
  return joinLabels(formatDate(interval.date, 'long'), formatTimeRange(interval));
}

function formatShortDate(date: string): string {
  return translate('schedule.week.shortDate', {
    day: formatDate(date, 'day'),
    month: formatDate(date, 'monthShort'),
  });
}

/** Returns '11–17 January', or '29 Mar – 4 Apr' across two months. */
export function formatWeekRange(week: string): string {
  const monday = getDateInWeek(week, 1);
  const sunday = getDateInWeek(week, 7);
  return monday.slice(0, 7) === sunday.slice(0, 7)
    ? translate('schedule.week.range', {
        firstDay: formatDate(monday, 'day'),
        lastDate: formatDate(sunday, 'dayMonth'),
      })
    : `${formatShortDate(monday)} – ${formatShortDate(sunday)}`;
}

export function formatUsage({ bookingCount, maxPerWeek }: Schema['WeeklyUsage']): string {
  return translate('schedule.usage', { used: bookingCount, count: maxPerWeek });
}

export function formatRecurrence(weekday: number): string {
  return translate('bookings.fixed.every', { weekday: formatWeekday(weekday) });
}

export function describeSlotState(slot: Slot, kind: SlotKind): string {
  return joinLabels(
    translate(`schedule.kinds.${kind}`),
    slot.apartmentLabel && translate('common.apartment', { label: slot.apartmentLabel }),
    slot.blockReason,
  );
}

/** Returns the slot's name for screen readers, which is the same in the grid and in the day list. */
export function describeSlot(slot: Slot, kind: SlotKind): string {
  return joinLabels(capitalize(formatInterval(slot)), describeSlotState(slot, kind));
}

/** Returns '2 washers, 1 dryer'. */
export function describeAppliances({ appliances }: Schedule): string {
  return joinLabels(
    ...APPLIANCE_COUNT_KEYS.map(([type, key]) => {
      const count = appliances.filter((appliance) => appliance.type === type).length;
      return count > 0 && translate(key, { count });
    }),
  );
}

/** Returns one sentence per unresolved fault of the room and of its appliances. */
export function describeFaults({ unresolvedFaults, appliances }: Schedule): string[] {
  return unresolvedFaults.flatMap(({ applianceId, category }) => {
    if (!applianceId) return translate(`schedule.faults.room.${category}`);
    const appliance = appliances.find(({ id }) => id === applianceId);
    return appliance ? translate(`schedule.faults.appliance.${category}`, { name: appliance.name }) : [];
  });
}

export function describeQueuePosition(position: number | undefined): string {
  if (position === undefined) return translate('bookings.waitlist.joined');
  if (position === 1) return translate('bookings.waitlist.first');
  if (position === 2) return translate('bookings.waitlist.second');
  return translate('bookings.waitlist.position', { position });
}
