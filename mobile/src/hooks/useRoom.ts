import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';

import { getRoom } from '../api/rooms';
import { useUpcomingBookings } from './useBookings';

export function createRoomQuery(roomId: string) {
  return queryOptions({ queryKey: ['rooms', roomId], queryFn: () => getRoom(roomId) });
}

export function useRoom(roomId: string) {
  return useQuery(createRoomQuery(roomId));
}

/** Keeps the room of every upcoming booking cached, so that its appliances open with no signal. */
export function useBookedRoomsPrefetch(): void {
  const roomIds = new Set(useUpcomingBookings().data?.map(({ roomId }) => roomId));
  useQueries({ queries: Array.from(roomIds, createRoomQuery) });
}
