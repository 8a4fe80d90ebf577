import { queryOptions, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../api/apiError';
import { createBooking } from '../api/bookings';
import { getSchedule } from '../api/schedule';
import type { Booking, Schedule, Slot } from '../api/types';
import { playConfirmationHaptic } from '../device/haptics';
import { findSlot } from '../schedule/slots';
import { useBookingWrite } from './useBookings';

export function createScheduleQuery(roomId: string, week: string) {
  return queryOptions({ queryKey: ['schedule', roomId, week], queryFn: () => getSchedule(roomId, week) });
}

/** Changes a cached slot, so that the grid shows a write's result before the refetch ends. */
export function updateCachedSlot(
  queryClient: QueryClient,
  { roomId, week }: Pick<Schedule, 'roomId' | 'week'>,
  start: string,
  changes: Partial<Slot>,
): void {
  queryClient.setQueryData(createScheduleQuery(roomId, week).queryKey, (schedule) => {
    if (!schedule) return schedule;
    const changedSlot = findSlot(schedule, start);
    const slots = schedule.slots.map((slot) => (slot === changedSlot ? { ...slot, ...changes } : slot));
    return { ...schedule, slots };
  });
}

function addToUsage(schedule: Schedule, booking: Booking): Schedule {
  const { usage } = schedule;
  // The refetch that follows the realtime event can arrive before the write's response.
  if (usage.bookings.some(({ bookingId }) => bookingId === booking.id)) return schedule;
  const bookings = [...usage.bookings, { ...booking, bookingId: booking.id }];
  return { ...schedule, usage: { ...usage, bookings, bookingCount: usage.bookingCount + 1 } };
}

export function useBookSlot(schedule: Schedule, { start }: Slot, onBooked: (booking: Booking) => void) {
  const queryClient = useQueryClient();
  const { roomId, week } = schedule;
  return useBookingWrite({
    write: () => createBooking({ roomId, start }),
    onSuccess: (booking) => {
      playConfirmationHaptic();
      updateCachedSlot(queryClient, schedule, start, {
        state: 'mine',
        bookable: false,
        bookingId: booking.id,
      });
      queryClient.setQueryData(
        createScheduleQuery(roomId, week).queryKey,
        (cachedSchedule) => cachedSchedule && addToUsage(cachedSchedule, booking),
      );
      onBooked(booking);
    },
    onError: (error) => {
      if (hasErrorCode(error, 'slot_taken')) {
        updateCachedSlot(queryClient, schedule, start, { state: 'taken', bookable: false });
      }
    },
  });
}
