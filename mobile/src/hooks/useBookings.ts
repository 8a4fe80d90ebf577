import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../api/apiError';
import { getBooking, listBookings } from '../api/bookings';
import { fetchAllPages } from '../api/pagination';
import type { Booking } from '../api/types';
import { useWrite, type WriteOptions } from './useWrite';

export const upcomingBookingsQuery = queryOptions({
  queryKey: ['bookings', 'upcoming'],
  queryFn: () => fetchAllPages((cursor) => listBookings('upcoming', cursor)),
});

function createBookingQuery(bookingId: string) {
  return queryOptions({ queryKey: ['bookings', 'detail', bookingId], queryFn: () => getBooking(bookingId) });
}

export function useUpcomingBookings() {
  return useQuery(upcomingBookingsQuery);
}

/** Returns one booking. An upcoming one comes from the cached list, so it opens with no network. */
export function useBooking(bookingId: string) {
  const upcomingBookings = useUpcomingBookings();
  const detail = useQuery(createBookingQuery(bookingId));
  const listedBooking = upcomingBookings.data?.find(({ id }) => id === bookingId);
  const isListNewer = upcomingBookings.dataUpdatedAt > detail.dataUpdatedAt;
  // A user who has left the building may no longer read the booking, and its cached state is wrong.
  const detailBooking = hasErrorCode(detail.error, 'not_found', 'forbidden') ? undefined : detail.data;
  const data = isListNewer ? (listedBooking ?? detailBooking) : detailBooking;
  return { data, error: detail.error, refetch: detail.refetch };
}

/** Puts a booking into the cache, so that every screen shows it before any refetch ends. */
function cacheBooking(queryClient: QueryClient, booking: Booking): void {
  const isUpcoming = booking.status === 'booked' || booking.status === 'checked_in';
  queryClient.setQueryData(upcomingBookingsQuery.queryKey, (bookings) =>
    bookings
      ?.filter(({ id }) => id !== booking.id)
      .concat(isUpcoming ? [booking] : [])
      .sort((first, second) => Date.parse(first.start) - Date.parse(second.start)),
  );
  queryClient.setQueryData(createBookingQuery(booking.id).queryKey, booking);
}

/** A write that answers with the changed booking: book, cancel, check in, reclaim or check out. */
export function useBookingWrite<Input = void>(options: Omit<WriteOptions<Booking, Input>, 'invalidates'>) {
  const queryClient = useQueryClient();
  return useWrite({
    ...options,
    invalidates: ['bookings', 'schedule', 'waitAlerts'],
    onSuccess: (booking, input) => {
      cacheBooking(queryClient, booking);
      return options.onSuccess?.(booking, input);
    },
  });
}
