import type { Appliance, Booking } from '../api/types';
import { getTimerEnd, isTimerRunning, type Timer } from './timer';

/** Returns the booking's own timers, and those of an adjacent booking that occupy its room. */
export function getBookingTimers(timers: Timer[], booking: Booking): Timer[] {
  return timers.filter(
    (timer) =>
      timer.bookingId === booking.id ||
      (timer.roomId === booking.roomId &&
        timer.startedAt < Date.parse(booking.end) &&
        getTimerEnd(timer) > Date.parse(booking.checkInOpensAt)),
  );
}

/** Returns the idle dryer to propose while a washer has finished and no dryer was started since. */
export function findSuggestedDryer(
  appliances: Appliance[],
  timers: Timer[],
  now: number,
): Appliance | undefined {
  const dryerTimers = timers.filter((timer) => timer.applianceType === 'dryer');
  const hasWetLoad = timers.some(
    (timer) =>
      timer.applianceType === 'washer' &&
      !isTimerRunning(timer, now) &&
      dryerTimers.every((dryerTimer) => dryerTimer.startedAt < getTimerEnd(timer)),
  );
  if (!hasWetLoad) return undefined;

  const idleDryers = appliances.filter(
    ({ id, type }) => type === 'dryer' && dryerTimers.every((timer) => timer.applianceId !== id),
  );
  return idleDryers.find((dryer) => dryer.status === 'ok') ?? idleDryers[0];
}
