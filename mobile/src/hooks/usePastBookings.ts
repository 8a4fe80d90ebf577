import { listBookings } from '../api/bookings';
import { usePagedQuery } from './usePagedQuery';

export function usePastBookings() {
  return usePagedQuery(['bookings', 'past'], (cursor) => listBookings('past', cursor));
}
