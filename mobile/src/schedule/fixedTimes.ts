import { minutesInDay } from 'date-fns/constants';

import { limits } from '../api/limits';
import type { Room } from '../api/types';
import { translate } from '../locales';
import { convertTimeToMinutes, parseTimeOfDay } from '../utils/calendar';
import { formatDuration } from '../utils/format';

/** Minutes since midnight. */
export type MinuteRange = { start: number; end: number };

export type TypedTimes = { startTime: string; endTime: string };

const PROPOSED_SLOT_COUNTS = [1, 2, 3];

export function getOpeningRange({ openFrom, openTo }: Room): MinuteRange {
  return { start: convertTimeToMinutes(openFrom), end: convertTimeToMinutes(openTo) };
}

/** Returns `null` unless both times can be read. An end of 00:00 is the end of the day. */
export function parseMinuteRange({ startTime, endTime }: TypedTimes): MinuteRange | null {
  const start = parseTimeOfDay(startTime);
  const end = parseTimeOfDay(endTime);
  if (start === null || end === null) return null;
  return { start: convertTimeToMinutes(start), end: convertTimeToMinutes(end) || minutesInDay };
}

/** Returns the durations of whole slots that fit between `start` and closing time. */
export function listProposedDurations(room: Room, start: number): number[] {
  return PROPOSED_SLOT_COUNTS.map((slotCount) => slotCount * room.slotMinutes).filter(
    (duration) => start + duration <= getOpeningRange(room).end,
  );
}

/** Moves `range` to `start`. It keeps its duration if that is proposed there, and otherwise becomes one slot. */
export function moveRange(room: Room, range: MinuteRange | null, start: number): MinuteRange {
  const duration = listProposedDurations(room, start).find(
    (minutes) => range && minutes === range.end - range.start,
  );
  return { start, end: start + (duration ?? room.slotMinutes) };
}

/** Returns the field that makes `range` unfit for `room`, with its sentence. */
export function findRangeError(
  room: Room,
  { start, end }: MinuteRange,
): { field: keyof TypedTimes; message: string } | null {
  const opening = getOpeningRange(room);
  const beforeOpening = translate('bookings.form.errors.beforeOpening', { time: room.openFrom });
  const afterClosing = translate('bookings.form.errors.afterClosing', { time: room.openTo });
  const { minimum } = limits.FixedMinutes;

  if (start < opening.start) return { field: 'startTime', message: beforeOpening };
  if (start >= opening.end) return { field: 'startTime', message: afterClosing };
  if (end > opening.end) return { field: 'endTime', message: afterClosing };
  if (end - start >= minimum) return null;
  return {
    field: 'endTime',
    message: translate('bookings.form.errors.tooShort', { duration: formatDuration(minimum) }),
  };
}
