import { checkIn, reclaimBooking } from '../api/bookings';
import type { Booking } from '../api/types';
import { useIsOnline } from '../context/networkStore';
import { playConfirmationHaptic } from '../device/haptics';
import { findSuggestedDryer, getBookingTimers } from '../timers/bookingTimers';
import {
  canCancelBooking,
  canReclaimBooking,
  canStartTimers,
  getOccupancyEnd,
  getSessionCountdown,
  getSessionLevel,
  getSessionPhase,
} from '../timers/sessionPhase';
import { useTimerStore } from '../timers/timerStore';
import { useBookingWrite, useUpcomingBookings } from './useBookings';
import { useClockSelector, useServerClockSelector } from './useClockSelector';
import { useRoom } from './useRoom';

/** Returns everything that decides what My booking shows. It re-renders at deadlines, not at ticks. */
export function useSession(booking: Booking) {
  const isOnline = useIsOnline();
  const roomQuery = useRoom(booking.roomId);
  const allTimers = useTimerStore((state) => state.timers);
  const timers = getBookingTimers(allTimers, booking);
  const appliances = roomQuery.data?.appliances ?? [];
  return {
    booking,
    roomQuery,
    slotEndsAt: getOccupancyEnd(booking, useUpcomingBookings().data ?? []),
    timers,
    phase: useServerClockSelector((now) => getSessionPhase(booking, now)),
    canCancel: useServerClockSelector((now) => canCancelBooking(booking, now)),
    canReclaim: useServerClockSelector((now) => canReclaimBooking(booking, now)),
    canStartTimers: useServerClockSelector((now) => canStartTimers(booking, now, isOnline)),
    suggestedDryerId: useClockSelector((now) => findSuggestedDryer(appliances, timers, now)?.id),
  };
}

export type Session = ReturnType<typeof useSession>;

/** Returns the session's countdown and the dial's level. It re-renders once a minute. */
export function useSessionCountdown(booking: Booking) {
  const kind = useServerClockSelector((now) => getSessionCountdown(booking, now)?.kind);
  const minutes = useServerClockSelector((now) => getSessionCountdown(booking, now)?.minutes ?? 0);
  const countdown = kind ? { kind, minutes } : null;
  return { countdown, level: getSessionLevel(booking, countdown) };
}

type CheckInCallbacks = { onSuccess?: () => void; onError?: (error: Error) => void };

/** Checks in, or takes a no-show back, which checks in too. */
export function useCheckIn(bookingId: string, { onSuccess, onError }: CheckInCallbacks = {}) {
  return useBookingWrite({
    write: (mode: 'check_in' | 'reclaim') =>
      mode === 'reclaim' ? reclaimBooking(bookingId) : checkIn(bookingId),
    onSuccess: () => {
      playConfirmationHaptic();
      onSuccess?.();
    },
    onError,
  });
}
