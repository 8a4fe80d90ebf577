import { QueryObserver, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { BATCH_WINDOW_MS, scheduleInvalidation } from './invalidationBatch';
import { createQueryClient } from './queryCache';

let queryClient: QueryClient;

/** Mounts a query with fresh data, and returns its fetch function. */
function observeQuery(queryKey: QueryKey) {
  const queryFn = jest.fn(() => 'refetched');
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: 'cached' }).subscribe(() => {});
  return queryFn;
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
});

test('overlapping keys in one window refetch a query once', async () => {
  const fetchWeek = observeQuery(['schedule', 'room-1', '2027-W02']);

  scheduleInvalidation(queryClient, [['schedule']]);
  scheduleInvalidation(queryClient, [['schedule', 'room-1']]);
  await jest.advanceTimersByTimeAsync(BATCH_WINDOW_MS);

  expect(fetchWeek).toHaveBeenCalledTimes(1);
});

test('a key added during the window is refetched with it', async () => {
  const fetchBookings = observeQuery(['bookings', 'upcoming']);

  scheduleInvalidation(queryClient, [['schedule']]);
  scheduleInvalidation(queryClient, [['bookings']]);
  await jest.advanceTimersByTimeAsync(BATCH_WINDOW_MS);

  expect(fetchBookings).toHaveBeenCalledTimes(1);
});

test('a key that arrives after the window is refetched again', async () => {
  const fetchBookings = observeQuery(['bookings', 'upcoming']);
  scheduleInvalidation(queryClient, [['bookings']]);
  await jest.advanceTimersByTimeAsync(BATCH_WINDOW_MS);

  scheduleInvalidation(queryClient, [['bookings']]);
  await jest.advanceTimersByTimeAsync(BATCH_WINDOW_MS);

  expect(fetchBookings).toHaveBeenCalledTimes(2);
});
