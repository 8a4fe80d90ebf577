import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Schema } from '../api/types';
import { scheduleInvalidation } from '../context/invalidationBatch';
import { convertToKeys, type QueryScope } from '../context/queryCache';
import type { NotificationTarget } from '../device/notificationAdapter';
import { upcomingBookingsQuery } from '../hooks/useBookings';
import { waitAlertsQuery } from '../hooks/useWaitAlerts';

type RealtimeEvent = Schema['RealtimeEvent'];

/** Everything that an event can change, and so what to refetch after a gap in the connection. */
export const LIVE_SCOPES: QueryScope[] = [
  'me',
  'bookings',
  'rooms',
  'schedule',
  'waitAlerts',
  'fixedRequests',
  'faults',
  'manage',
];

const NOTIFICATION_SCOPES: Record<Schema['NotificationType'], QueryScope[]> = {
  reminder: ['bookings'],
  slot_freed: ['waitAlerts'],
  no_show: ['bookings'],
  booking_cancelled: ['bookings'],
  fixed_time_requested: ['manage'],
  fixed_time_approved: ['fixedRequests', 'bookings'],
  fixed_time_rejected: ['fixedRequests'],
  fixed_time_ended: ['fixedRequests', 'bookings'],
  fixed_time_skipped: ['fixedRequests'],
  fault_reported: ['manage'],
  fault_resolved: ['faults'],
};

/** A neighbour's booking reaches the user's own lists only through an alert or a reclaimable no-show. */
function listSlotEventKeys(queryClient: QueryClient, { roomId, week }: RealtimeEvent): QueryKey[] {
  const alerts = queryClient.getQueryData(waitAlertsQuery.queryKey);
  const bookings = queryClient.getQueryData(upcomingBookingsQuery.queryKey);
  const keys: QueryKey[] = [['schedule', roomId, week], ['manage']];
  if (alerts?.some((alert) => alert.roomId === roomId)) keys.push(['waitAlerts']);
  if (bookings?.some((booking) => booking.roomId === roomId && booking.status === 'no_show'))
    keys.push(['bookings']);
  return keys;
}

function listStaleKeys(queryClient: QueryClient, event: RealtimeEvent): QueryKey[] {
  const { roomId, week, notification } = event;
  switch (event.type) {
    case 'slot.freed':
    case 'slot.taken':
      return listSlotEventKeys(queryClient, event);
    case 'booking.changed':
      return [['bookings'], ['schedule', roomId, week]];
    case 'schedule.changed':
      return [
        roomId ? ['schedule', roomId] : ['schedule'],
        ...convertToKeys(LIVE_SCOPES.filter((scope) => scope !== 'schedule')),
      ];
    case 'notification.created':
      return convertToKeys((notification && NOTIFICATION_SCOPES[notification.type]) ?? []);
    default:
      // A newer server may send types that this version of the app does not know.
      return [];
  }
}

/** Refetches what `event` concerns. Data that no screen shows is only marked as stale. */
export function refreshAfterEvent(queryClient: QueryClient, event: RealtimeEvent): void {
  scheduleInvalidation(queryClient, listStaleKeys(queryClient, event));
}

/** Returns the screen that a tap on a server notification opens. */
export function getNotificationTarget(notification: Schema['Notification']): NotificationTarget {
  const { type, buildingId, roomId, bookingId, start } = notification;
  switch (type) {
    case 'slot_freed':
    case 'fault_resolved':
      return { name: 'Tabs', params: { screen: 'Schedule', params: { roomId, start } } };
    case 'fixed_time_requested':
      return { name: 'ManageRequests', params: { buildingId } };
    case 'fault_reported':
      return { name: 'ManageFaults', params: { buildingId } };
    default:
      return bookingId
        ? { name: 'Booking', params: { bookingId } }
        : { name: 'Tabs', params: { screen: 'Bookings' } };
  }
}
