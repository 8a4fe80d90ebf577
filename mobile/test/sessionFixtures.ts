import type { Booking } from '../src/api/types';
import { createTimerSubject, type Timer } from '../src/timers/timer';
import { MINUTE_MS } from '../src/utils/calendar';
import { buildAppliance, buildBooking, CURRENT_TIME } from './fixtures';

export const washer = buildAppliance();
export const dryer = buildAppliance({ id: 'dryer-1', name: 'Dryer', type: 'dryer', defaultTimerMin: 50 });

/** Returns the epoch milliseconds of `timeOfDay` in Zurich, on the day of `CURRENT_TIME`. */
export function getInstant(timeOfDay: string) {
  return Date.parse(`2027-01-11T${timeOfDay}+01:00`);
}

export function buildBookingAt(timeOfDay: string, overrides: Partial<Booking> = {}) {
  return buildBooking({ start: new Date(getInstant(timeOfDay)).toISOString(), ...overrides });
}

/** 09:00–11:00, checked in. */
export const runningBooking = buildBookingAt('09:00', {
  status: 'checked_in',
  checkedInAt: '2027-01-11T07:55:00Z',
});

/** 09:51–11:51: it starts 10 minutes after `CURRENT_TIME`, so check-in is open. */
export const openBooking = buildBookingAt('09:51');

/** 11:00–13:00. */
export const laterBooking = buildBookingAt('11:00');

/** Builds a 45-minute washer timer that starts at `CURRENT_TIME`. */
export function buildTimer(overrides: Partial<Timer> = {}, appliance = washer): Timer {
  return {
    ...createTimerSubject(runningBooking, appliance),
    startedAt: CURRENT_TIME,
    durationMin: 45,
    ...overrides,
  };
}

/** Moves the clock without running any timer, as when the app is suspended or closed. */
export function moveClock(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
}
