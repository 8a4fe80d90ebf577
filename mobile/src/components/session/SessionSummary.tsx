import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUpcomingBookings } from '../../hooks/useBookings';
import { useServerClockSelector } from '../../hooks/useClockSelector';
import { spacing } from '../../theme';
import { findCurrentBooking, getSessionPhase } from '../../timers/sessionPhase';
import { getTimerEnd } from '../../timers/timer';
import { useTimerStore } from '../../timers/timerStore';
import { BookingSummaryCard } from './BookingSummaryCard';
import { TimerSummaryCard } from './TimerSummaryCard';

/** Every timer, else the running or next booking, else `fallback`. */
export function SessionSummary({ fallback }: { fallback?: ReactNode }) {
  const timers = useTimerStore((state) => state.timers);
  const bookings = useUpcomingBookings().data ?? [];
  const booking = useServerClockSelector((now) => findCurrentBooking(bookings, now));
  const phase = useServerClockSelector((now) => booking && getSessionPhase(booking, now));
  if (timers.length === 0 && !booking) return fallback;

  // A slot that is about to be lost shows even beside timers.
  const showsBooking = timers.length === 0 || phase === 'check_in_open' || phase === 'no_show';
  const hasSeveralRooms = new Set(timers.map((timer) => timer.roomId)).size > 1;
  return (
    <View style={styles.cards}>
      {booking && phase && showsBooking && <BookingSummaryCard booking={booking} phase={phase} />}
      {[...timers]
        .sort((first, second) => getTimerEnd(first) - getTimerEnd(second))
        .map((timer) => (
          <TimerSummaryCard key={timer.applianceId} timer={timer} namesRoom={hasSeveralRooms} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.xs } });
