import { act, screen } from '@testing-library/react-native';

import { fakeServer } from '../../../test/fakeServer';
import { killApp, launchApp, renderApp } from '../../../test/renderApp';
import {
  buildBookingAt,
  buildTimer,
  dryer,
  laterBooking,
  moveClock,
  openBooking,
  runningBooking,
} from '../../../test/sessionFixtures';
import {
  createBookingRoutes,
  getTimerRequests,
  replyWithBooking,
  startWasher,
} from '../../../test/sessionSteps';
import { getButton, pressControl, queryButton, skipMinutes } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import type { Timer } from '../../timers/timer';
import { useTimerStore } from '../../timers/timerStore';

const CHECK_IN_ROUTE = 'POST /bookings/booking-1/checkin';

async function setTimers(...timers: Timer[]) {
  await act(() => useTimerStore.setState({ timers }));
}

test('from opening the app inside the window, two taps start the washer', async () => {
  await renderApp({
    ...createBookingRoutes(openBooking),
    [CHECK_IN_ROUTE]: replyWithBooking({ ...openBooking, status: 'checked_in' }),
  });
  await pressControl('Check in');
  await startWasher();

  expect(getTimerRequests()).toHaveLength(1);
});

test('from a cold start with no signal inside the window, two taps start the washer', async () => {
  await renderApp(createBookingRoutes(openBooking));
  await killApp();
  fakeServer.isReachable = false;
  moveClock(5);
  await launchApp();
  await pressControl(/, Check in by 10:21$/);
  await startWasher();

  expect(getTimerRequests()).toHaveLength(1);
});

test('a refused check-in says why', async () => {
  await renderApp({
    ...createBookingRoutes(openBooking),
    [CHECK_IN_ROUTE]: new ApiError('check_in_not_open', 'not open'),
  });
  await pressControl('Check in');

  expect(screen.getByText('Check-in is not open yet.')).toBeOnTheScreen();
});

test.each([
  ['the next booking', laterBooking, 'Today, 11:00–13:00, Your next slot'],
  ['a running session', runningBooking, 'Checked in, Slot until 11:00'],
  ['overtime', buildBookingAt('07:00', { status: 'checked_in' }), 'Overtime, Please check out'],
  [
    'a booking in another room, with its name',
    { ...laterBooking, roomId: 'room-2', roomName: 'Laundry B' },
    'Today, 11:00–13:00, Your next slot, Laundry B',
  ],
  [
    'a no-show that can be reclaimed',
    buildBookingAt('09:00', { status: 'no_show', reclaimable: true }),
    'Check-in missed, You can still take the slot back',
  ],
])('Schedule shows %s', async (_description, booking, expectedLabel) => {
  await renderApp(createBookingRoutes(booking));

  expect(getButton(expectedLabel)).toBeOnTheScreen();
});

test('Schedule shows the timers of every room, each with its room', async () => {
  await renderApp();
  await setTimers(buildTimer(), buildTimer({ roomId: 'room-2', roomName: 'Laundry B' }, dryer));

  expect(getButton('Washer 1, Laundry A, Done at 10:26')).toBeOnTheScreen();
  expect(getButton('Dryer, Laundry B, Done at 10:26')).toBeOnTheScreen();
});

test('a timer does not hide an open check-in', async () => {
  await renderApp(createBookingRoutes(openBooking));
  await setTimers(buildTimer());

  expect(getButton('Check in')).toBeEnabled();
});

test('a finished timer can be dismissed on Schedule', async () => {
  await renderApp();
  await setTimers(buildTimer());
  await skipMinutes(45);
  await pressControl('Dismiss the timer of Washer 1');

  expect(queryButton(/^Washer 1 is done/)).toBeNull();
});
