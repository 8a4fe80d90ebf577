import { limits } from '../api/limits';
import type { Appliance, Booking } from '../api/types';
import { MINUTE_MS } from '../utils/calendar';

export const MIN_TIMER_MINUTES = limits.TimerMinutes.minimum;
export const MAX_TIMER_MINUTES = limits.TimerMinutes.maximum;
export const SNOOZE_MINUTES = 10;
const STEP_MINUTES = 5;

/**
 * The appliance and booking that a timer is for. These are copies, so that a timer shows and rings
 * without the query cache and outlives its booking. Instants are epoch milliseconds.
 */
export interface TimerSubject {
  applianceId: string;
  applianceName: string;
  applianceType: Appliance['type'];
  bookingId: string;
  roomId: string;
  roomName: string;
  timezone: string;
  /** The end of the slot, or of the last one where the user has several in a row. */
  slotEndsAt: number;
}

/** One run of an appliance's timer. */
export interface Timer extends TimerSubject {
  startedAt: number;
  durationMin: number;
  /** When the open app announced the finish. */
  seenAt?: number;
}

export function getBookingFields(booking: Booking, slotEndsAt: number) {
  const { id: bookingId, roomId, roomName, timezone } = booking;
  return { bookingId, roomId, roomName, timezone, slotEndsAt };
}

export function createTimerSubject(
  booking: Booking,
  appliance: Appliance,
  slotEndsAt = Date.parse(booking.end),
): TimerSubject {
  const { id: applianceId, name: applianceName, type: applianceType } = appliance;
  return { applianceId, applianceName, applianceType, ...getBookingFields(booking, slotEndsAt) };
}

export function getTimerEnd(timer: Timer): number {
  return timer.startedAt + timer.durationMin * MINUTE_MS;
}

export function isTimerRunning(timer: Timer, now: number): boolean {
  return now < getTimerEnd(timer);
}

export function isUnseenFinish(timer: Timer, now: number): boolean {
  return !isTimerRunning(timer, now) && timer.seenAt === undefined;
}

export function getRemainingSeconds(timer: Timer, now: number): number {
  return Math.max(0, Math.ceil((getTimerEnd(timer) - now) / 1000));
}

/** Returns the whole minutes by which a run that ends at `endsAt` outlasts the slot, or 0. */
export function getOverrunMinutes(endsAt: number, slotEndsAt: number): number {
  return Math.max(0, Math.floor((endsAt - slotEndsAt) / MINUTE_MS));
}

/** Reads typed minutes, or returns null unless they are a whole number within the limits. */
export function parseDuration(text: string): number | null {
  const minutes = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return minutes >= MIN_TIMER_MINUTES && minutes <= MAX_TIMER_MINUTES ? minutes : null;
}

/** Returns the next multiple of `STEP_MINUTES` above or below `minutes`, within the limits. */
export function stepDuration(minutes: number, direction: 1 | -1): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  const steppedMinutes = (round(minutes / STEP_MINUTES) + direction) * STEP_MINUTES;
  return Math.min(MAX_TIMER_MINUTES, Math.max(MIN_TIMER_MINUTES, steppedMinutes));
}
