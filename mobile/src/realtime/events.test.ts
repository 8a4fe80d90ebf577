import { getNotificationTarget } from './events';

const notification = { id: 'notification-1', title: 'Title', body: 'Body', buildingId: 'building-1' };

test.each([
  ['fixed_time_requested', {}, { name: 'ManageRequests', params: { buildingId: 'building-1' } }],
  ['fault_reported', {}, { name: 'ManageFaults', params: { buildingId: 'building-1' } }],
  ['reminder', { bookingId: 'booking-1' }, { name: 'Booking', params: { bookingId: 'booking-1' } }],
  ['no_show', { bookingId: 'booking-1' }, { name: 'Booking', params: { bookingId: 'booking-1' } }],
  ['fixed_time_approved', {}, { name: 'Tabs', params: { screen: 'Bookings' } }],
  [
    'fault_resolved',
    { roomId: 'room-1' },
    { name: 'Tabs', params: { screen: 'Schedule', params: { roomId: 'room-1' } } },
  ],
] as const)('the target of a %s notification', (type, fields, expectedTarget) => {
  expect(getNotificationTarget({ ...notification, type, ...fields })).toEqual(expectedTarget);
});
