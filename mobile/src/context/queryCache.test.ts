import { dehydrate, type QueryClient } from '@tanstack/react-query';

import { CURRENT_TIME } from '../../test/fixtures';
import { createQueryClient, persistOptions, serializeCache } from './queryCache';

let queryClient: QueryClient;

function getStoredQueries() {
  const clientState = dehydrate(queryClient, persistOptions.dehydrateOptions);
  return JSON.parse(serializeCache({ timestamp: 0, buster: '', clientState })).clientState.queries;
}

function getStoredKeys() {
  return getStoredQueries().map(({ queryKey }: { queryKey: unknown }) => queryKey);
}

beforeEach(() => {
  jest.useFakeTimers({ now: CURRENT_TIME + 86_400_000 });
  queryClient = createQueryClient();
});

test('a past week is not stored', () => {
  queryClient.setQueryData(['schedule', 'room-1', '2027-W01'], {});
  queryClient.setQueryData(['schedule', 'room-1', '2027-W02'], {});

  expect(getStoredKeys()).toEqual([['schedule', 'room-1', '2027-W02']]);
});

test('transient data is not stored', () => {
  queryClient.setQueryData(['transient', 'photo'], 'data');

  expect(getStoredKeys()).toEqual([]);
});

test('data is stored after its refetch failed', async () => {
  queryClient.setQueryData(['me'], { id: 'user-1' });
  await queryClient.prefetchQuery({
    queryKey: ['me'],
    queryFn: () => Promise.reject(new Error('timeout')),
    staleTime: 0,
  });

  expect(getStoredQueries()[0].state).toMatchObject({
    status: 'success',
    error: null,
    data: { id: 'user-1' },
  });
});

test('bookings are stored ahead of newer data that exceeds the size limit', () => {
  queryClient.setQueryData(['bookings', 'upcoming'], [], { updatedAt: 1 });
  queryClient.setQueryData(['manage', 'members'], 'x'.repeat(1_000_000));

  expect(getStoredKeys()).toEqual([['bookings', 'upcoming']]);
});
