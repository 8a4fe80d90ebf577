import type { Booking } from '../src/api/types';
import { fakeServer, type Routes } from './fakeServer';
import { nativeNotifications } from './nativeNotifications';
import { navigateTo, renderApp } from './renderApp';
import { pressControl } from './steps';

export function createBookingRoutes(booking: Booking): Routes {
  const isUpcoming = booking.status !== 'completed' && booking.status !== 'cancelled';
  return {
    'GET /bookings': { items: isUpcoming ? [booking] : [] },
    [`GET /bookings/${booking.id}`]: booking,
  };
}

/** Returns the reply to a write after which the server holds `booking`. */
export function replyWithBooking(booking: Booking) {
  return () => {
    fakeServer.setRoutes(createBookingRoutes(booking));
    return booking;
  };
}

export async function openBookingScreen(booking: Booking) {
  await navigateTo('Booking', { bookingId: booking.id });
}

export async function renderBooking(booking: Booking, routes: Routes = {}) {
  await renderApp({ ...createBookingRoutes(booking), ...routes });
  await openBookingScreen(booking);
}

export function startWasher() {
  return pressControl('Start Washer 1, 45 min');
}

export function getTimerRequests() {
  return nativeNotifications.getPendingRequests('timer:');
}
