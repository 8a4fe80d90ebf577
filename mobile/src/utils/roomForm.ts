import type { Room, Schema } from '../api/types';
import { translate } from '../locales';
import { parseTimeOfDay } from './calendar';

/** The form holds typed numbers and times as text. */
export type RoomValues = Required<Omit<Schema['RoomInput'], 'horizonDays'>> & { horizonDays: string };

type HoursValues = Pick<RoomValues, 'openFrom' | 'openTo' | 'slotMinutes' | 'openWeekdays'>;

/** Proposes what most Swiss house rules say: Monday to Saturday, 07:00–21:00. */
export function getDefaultRoomValues(existingRoomCount: number): RoomValues {
  const name = translate('manage.rooms.defaultName');
  return {
    name: existingRoomCount === 0 ? name : `${name} ${existingRoomCount + 1}`,
    openWeekdays: [1, 2, 3, 4, 5, 6],
    openFrom: '07:00',
    openTo: '21:00',
    slotMinutes: 120,
    maxPerWeek: 2,
    horizonDays: '28',
  };
}

export function getRoomValues(room: Room): RoomValues {
  const { name, openWeekdays, openFrom, openTo, slotMinutes, maxPerWeek } = room;
  return {
    name,
    openWeekdays,
    openFrom,
    openTo,
    slotMinutes,
    maxPerWeek,
    horizonDays: String(room.horizonDays),
  };
}

/** Returns `null` while a time is unreadable or no weekday is chosen. */
export function parseOpeningHours(values: HoursValues): HoursValues | null {
  const { slotMinutes, openWeekdays } = values;
  const openFrom = parseTimeOfDay(values.openFrom);
  const openTo = parseTimeOfDay(values.openTo);
  if (openFrom === null || openTo === null || openWeekdays.length === 0) return null;
  // People type 00:00 for a room that closes at midnight.
  return { openFrom, openTo: openTo === '00:00' ? '24:00' : openTo, slotMinutes, openWeekdays };
}

/** Converts values that have passed the form's validation. */
export function buildRoomInput(values: RoomValues): Schema['RoomInput'] {
  return {
    ...values,
    ...parseOpeningHours(values),
    name: values.name.trim(),
    horizonDays: Number(values.horizonDays),
  };
}
