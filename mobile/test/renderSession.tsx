import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { Booking } from '../src/api/types';
import { setOnline } from '../src/context/networkStore';
import { fakeServer, type Routes } from './fakeServer';
import { nativeNotifications } from './nativeNotifications';
import { advanceTime, navigateTo, renderApp, user } from './renderApp';
import { moveClock } from './sessionFixtures';

/** Longer than one tick of the clock, and than a sheet's exit animation. */
const SETTLE_DELAY_MS = 300;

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

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  await user.press(getButton(name));
  await advanceTime(SETTLE_DELAY_MS);
}

export function startWasher() {
  return pressButton('Start Washer 1, 45 min');
}

/** Moves the clock in one jump, then lets the open app notice. */
export async function skipMinutes(minutes: number) {
  moveClock(minutes);
  await advanceTime(SETTLE_DELAY_MS);
}

export async function setAppState(state: AppStateStatus) {
  Object.assign(AppState, { currentState: state });
  await act(() => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'change') listener(state);
    }
  });
  await advanceTime(SETTLE_DELAY_MS);
}

export function getTimerRequests() {
  return nativeNotifications.getPendingRequests('timer:');
}

export async function goOffline() {
  fakeServer.isReachable = false;
  await act(() => setOnline(false));
}

afterEach(() => {
  Object.assign(AppState, { currentState: 'active' });
});
