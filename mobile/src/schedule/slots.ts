import type { Schedule, Schema, Slot } from '../api/types';

/** How a slot is shown. `watched` is a taken slot on which the user has an alert. */
export type SlotKind = Slot['state'] | 'watched' | 'past' | 'beyondHorizon';

/** Applies `now` to the server's verdict, so that a week read from the cache shows no elapsed slot as free. */
export function getSlotKind(slot: Slot, now: number): SlotKind {
  if (slot.state === 'mine') return 'mine';
  if (slot.timing === 'past' || Date.parse(slot.end) <= now) return 'past';
  if (slot.state === 'free') return slot.bookable ? 'free' : 'beyondHorizon';
  return slot.state === 'taken' && slot.waitAlertId ? 'watched' : slot.state;
}

export function hasSlotStarted(slot: Slot, now: number): boolean {
  return slot.timing === 'started' || Date.parse(slot.start) <= now;
}

export function findSlot(schedule: Schedule, start: string): Slot | undefined {
  return schedule.slots.find((slot) => Date.parse(slot.start) === Date.parse(start));
}

export function isLimitReached({ bookingCount, maxPerWeek }: Schema['WeeklyUsage']): boolean {
  return bookingCount >= maxPerWeek;
}

/** Returns the earliest free slot of `schedules` in a week whose limit is not reached. */
export function findNextFreeSlot(schedules: Schedule[], now: number): Slot | undefined {
  return schedules
    .filter(({ usage }) => !isLimitReached(usage))
    .flatMap(({ slots }) => slots)
    .find((slot) => getSlotKind(slot, now) === 'free');
}

export type GridRow = Schema['SlotTime'] & {
  /** One entry per day of the week; `slot` is absent on a closed day and in a DST gap. */
  cells: { date: string; slot: Slot | undefined }[];
};

/** Arranges the week by wall-clock start time. */
export function buildGridRows({ days, slots }: Schedule): GridRow[] {
  const endTimes = new Map(slots.map(({ startTime, endTime }) => [startTime, endTime]));
  return [...endTimes]
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([startTime, endTime]) => ({
      startTime,
      endTime,
      cells: days.map(({ date }) => ({
        date,
        slot: slots.find((slot) => slot.date === date && slot.startTime === startTime),
      })),
    }));
}
