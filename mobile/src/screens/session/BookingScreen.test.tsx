import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { fakeServer } from '../../../test/fakeServer';
import { buildRoom } from '../../../test/fixtures';
import { advanceTime, renderApp, user } from '../../../test/renderApp';
import { buildBookingAt, laterBooking, openBooking, runningBooking } from '../../../test/sessionFixtures';
import { openBookingScreen, renderBooking, replyWithBooking } from '../../../test/sessionSteps';
import { getButton, goOffline, pressControl, queryButton, skipMinutes } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import { navigationRef } from '../../navigation/stack';

const CHECK_IN_ROUTE = 'POST /bookings/booking-1/checkin';
const START_WASHER = 'Start Washer 1, 45 min';

describe('before the check-in window', () => {
  test('the dial counts down to the slot', async () => {
    await renderBooking(laterBooking);

    expect(screen.getByRole('timer', { name: '1 h 19 until your slot' })).toBeOnTheScreen();
  });

  test('the disabled button says when check-in opens', async () => {
    await renderBooking(laterBooking);

    expect(getButton('Check in from 10:45')).toBeDisabled();
  });

  test('the button is enabled when the window opens', async () => {
    await renderBooking(laterBooking);
    await skipMinutes(64);

    expect(getButton('Check in')).toBeEnabled();
  });

  test("the button follows the server's clock", async () => {
    fakeServer.clockOffsetMs = 70 * 60_000;
    await renderBooking(laterBooking);

    expect(getButton('Check in')).toBeEnabled();
  });

  test('a confirmed cancellation shows the booking as cancelled', async () => {
    await renderBooking(laterBooking, {
      'DELETE /bookings/booking-1': replyWithBooking({ ...laterBooking, status: 'cancelled' }),
    });
    await pressControl('Cancel booking');
    await pressControl('Cancel booking');

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('inside the check-in window', () => {
  const routes = { [CHECK_IN_ROUTE]: replyWithBooking({ ...openBooking, status: 'checked_in' }) };

  test('timers cannot be started before check-in', async () => {
    await renderBooking(openBooking);

    expect(queryButton(START_WASHER)).toBeNull();
  });

  test('acceptance check 7: checking in 10 minutes before the start enables the timer controls', async () => {
    await renderBooking(openBooking, routes);
    await pressControl('Check in');

    expect(getButton(START_WASHER)).toBeEnabled();
  });

  test("check-in starts the countdown to the slot's end", async () => {
    await renderBooking(openBooking, routes);
    await pressControl('Check in');

    expect(screen.getByRole('timer', { name: '2 h 10 left in your slot' })).toBeOnTheScreen();
  });

  test('a haptic confirms the check-in', async () => {
    await renderBooking(openBooking, routes);
    jest.mocked(Haptics.notificationAsync).mockClear();
    await pressControl('Check in');

    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('a second tap sends no second check-in', async () => {
    await renderBooking(openBooking, { [CHECK_IN_ROUTE]: () => new Promise(() => {}) });
    await user.press(getButton('Check in'));
    await user.press(getButton('Check in'));

    expect(fakeServer.getRequests(CHECK_IN_ROUTE)).toHaveLength(1);
  });

  test('a refused check-in says why', async () => {
    await renderBooking(openBooking, { [CHECK_IN_ROUTE]: new ApiError('check_in_not_open', 'not open') });
    await pressControl('Check in');

    expect(screen.getByText('Check-in is not open yet.')).toBeOnTheScreen();
  });

  test('a started slot can no longer be cancelled', async () => {
    await renderBooking(openBooking);
    await skipMinutes(10);

    expect(queryButton('Cancel booking')).toBeNull();
  });
});

describe('offline inside the check-in window', () => {
  beforeEach(async () => {
    await renderBooking(openBooking);
    await goOffline();
  });

  test('the timer controls work', () => {
    expect(getButton(START_WASHER)).toBeEnabled();
  });

  test('the screen says by when to check in', () => {
    expect(screen.getByText(/not checked in.*by 10:21/)).toBeOnTheScreen();
  });

  test('check-in is disabled', () => {
    expect(getButton('Check in')).toBeDisabled();
  });

  test('reconnecting in time offers check-in', async () => {
    fakeServer.isReachable = true;
    await advanceTime(6000);

    expect(getButton('Check in')).toBeEnabled();
  });

  test('reconnecting too late offers to reclaim the slot', async () => {
    await skipMinutes(41);
    replyWithBooking({ ...openBooking, status: 'no_show', reclaimable: true })();
    fakeServer.isReachable = true;
    await advanceTime(6000);

    expect(getButton('Take back and check in')).toBeEnabled();
  });
});

describe('while checked in', () => {
  test("the dial shows overtime after the slot's end", async () => {
    await renderBooking(runningBooking);
    await skipMinutes(91);

    expect(screen.getByRole('timer', { name: '+12 min past your slot' })).toBeOnTheScreen();
  });

  test('the booking completes by itself when check-out closes', async () => {
    await renderBooking(runningBooking);
    await skipMinutes(140);

    expect(screen.getByText('You were checked out automatically.')).toBeOnTheScreen();
  });

  test("the header opens a report for the booking's room", async () => {
    await renderBooking(runningBooking);
    await pressControl('Report a problem');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ReportProblem',
      params: { roomId: 'room-1' },
    });
  });

  test('a room without appliances says so', async () => {
    await renderBooking(runningBooking, { 'GET /rooms/room-1': buildRoom({ appliances: [] }) });

    expect(screen.getByText(/not listed any appliances/)).toBeOnTheScreen();
  });
});

describe('a no-show', () => {
  const noShow = buildBookingAt('09:00', { status: 'no_show', reclaimable: true });

  test('is reclaimed as checked in with one tap', async () => {
    await renderBooking(noShow, { 'POST /bookings/booking-1/reclaim': replyWithBooking(runningBooking) });
    await pressControl('Take back and check in');

    expect(getButton('Check out')).toBeEnabled();
  });

  test('that somebody else has taken leads back to Schedule', async () => {
    await renderBooking({ ...noShow, reclaimable: false });
    await pressControl('Back to the schedule');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Schedule');
  });
});

test('a completed booking shows the time of its check-out', async () => {
  await renderBooking({ ...runningBooking, status: 'completed', checkedOutAt: '2027-01-11T08:35:00Z' });

  expect(screen.getByLabelText('Checked out, 09:35')).toBeOnTheScreen();
});

test("a manager's cancellation shows its reason", async () => {
  await renderBooking({ ...laterBooking, status: 'cancelled', cancellationReason: 'Burst pipe' });

  expect(screen.getByText(/Burst pipe/)).toBeOnTheScreen();
});

test('a booking that is loading shows a skeleton', async () => {
  await renderApp({ 'GET /bookings/booking-1': () => new Promise(() => {}) });
  await openBookingScreen(laterBooking);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a booking that failed to load appears after a retry', async () => {
  await renderApp({ 'GET /bookings/booking-1': new ApiError('internal_error', 'failed') });
  await openBookingScreen(laterBooking);
  fakeServer.setRoutes({ 'GET /bookings/booking-1': laterBooking });
  await pressControl('Try again');

  expect(screen.getByText('Today, 11:00–13:00')).toBeOnTheScreen();
});

test('a booking that no longer exists leads back to the schedule', async () => {
  await renderApp({ 'GET /bookings/booking-1': new ApiError('not_found', 'not found') });
  await openBookingScreen(laterBooking);
  await pressControl('Back to the schedule');

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
});
