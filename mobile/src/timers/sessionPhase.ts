import type { Booking } from '../api/types';
import { MINUTE_MS } from '../utils/calendar';

export type SessionPhase =
  'upcoming' | 'check_in_open' | 'running' | 'overtime' | 'no_show' | 'completed' | 'cancelled';

/** Applies the server's deadlines to its status, so that a cached booking stays correct offline. */
export function getSessionPhase(booking: Booking, now: number): SessionPhase {
  switch (booking.status) {
    case 'booked':
      if (now < Date.parse(booking.checkInOpensAt)) return 'upcoming';
      return now <= Date.parse(booking.checkInClosesAt) ? 'check_in_open' : 'no_show';
    case 'checked_in':
      if (now < Date.parse(booking.end)) return 'running';
      return now <= Date.parse(booking.checkOutClosesAt) ? 'overtime' : 'completed';
    default:
      return booking.status;
  }
}

export function isAwaitingCheckIn(phase: SessionPhase): boolean {
  return phase === 'upcoming' || phase === 'check_in_open';
}

export function isCheckedIn(phase: SessionPhase): boolean {
  return phase === 'running' || phase === 'overtime';
}

export function hasEnded(phase: SessionPhase): phase is 'no_show' | 'completed' | 'cancelled' {
  return !isAwaitingCheckIn(phase) && !isCheckedIn(phase);
}

export function canCancelBooking(booking: Booking, now: number): boolean {
  return booking.status === 'booked' && now < Date.parse(booking.start);
}

/** A booking still cached as `booked` has no verdict from the server, which decides on the attempt. */
export function canReclaimBooking(booking: Booking, now: number): boolean {
  return (
    getSessionPhase(booking, now) === 'no_show' &&
    now < Date.parse(booking.reclaimClosesAt) &&
    (booking.reclaimable || booking.status === 'booked')
  );
}

/** Check-in needs the network, so offline the timers work from the moment it opens until the slot ends. */
export function canStartTimers(booking: Booking, now: number, isOnline: boolean): boolean {
  const phase = getSessionPhase(booking, now);
  if (isCheckedIn(phase)) return true;
  const isUnconfirmed = phase === 'check_in_open' || phase === 'no_show';
  return !isOnline && isUnconfirmed && now < Date.parse(booking.end);
}

/** Returns the user's booking that starts in the same room as `booking` ends. */
export function findFollowingBooking(booking: Booking, bookings: Booking[]): Booking | undefined {
  return bookings.find(
    (next) =>
      next.roomId === booking.roomId &&
      Date.parse(next.start) === Date.parse(booking.end) &&
      (next.status === 'booked' || next.status === 'checked_in'),
  );
}

/** Returns when the user has to leave the room: the end of the last of their consecutive slots. */
export function getOccupancyEnd(booking: Booking, bookings: Booking[]): number {
  const followingBooking = findFollowingBooking(booking, bookings);
  return followingBooking ? getOccupancyEnd(followingBooking, bookings) : Date.parse(booking.end);
}

const SUMMARY_PRIORITY: SessionPhase[] = ['check_in_open', 'running', 'no_show', 'overtime', 'upcoming'];

/** Returns the booking that most needs the user's attention. `bookings` is sorted by start. */
export function findCurrentBooking(bookings: Booking[], now: number): Booking | undefined {
  const candidates = bookings.filter(
    (booking) => getSessionPhase(booking, now) !== 'no_show' || canReclaimBooking(booking, now),
  );
  return SUMMARY_PRIORITY.flatMap((phase) =>
    candidates.filter((booking) => getSessionPhase(booking, now) === phase),
  )[0];
}

export interface SessionCountdown {
  kind: 'untilStart' | 'untilCheckInCloses' | 'untilEnd' | 'overtime';
  minutes: number;
}

/** Returns what the session's dial counts at `now`, or null once the session is over. */
export function getSessionCountdown(booking: Booking, now: number): SessionCountdown | null {
  const phase = getSessionPhase(booking, now);
  const countMinutesUntil = (instant: string) => Math.ceil((Date.parse(instant) - now) / MINUTE_MS);
  if (phase === 'running') return { kind: 'untilEnd', minutes: countMinutesUntil(booking.end) };
  if (phase === 'overtime') return { kind: 'overtime', minutes: Math.abs(countMinutesUntil(booking.end)) };
  if (!isAwaitingCheckIn(phase)) return null;
  return now < Date.parse(booking.start)
    ? { kind: 'untilStart', minutes: countMinutesUntil(booking.start) }
    : { kind: 'untilCheckInCloses', minutes: countMinutesUntil(booking.checkInClosesAt) };
}

/** Returns the share of the slot that is left while checked in, else 0. An early check-in shows a full dial. */
export function getSessionLevel(booking: Booking, countdown: SessionCountdown | null): number {
  if (countdown?.kind !== 'untilEnd') return 0;
  return Math.min(1, (countdown.minutes * MINUTE_MS) / (Date.parse(booking.end) - Date.parse(booking.start)));
}
