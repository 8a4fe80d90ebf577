import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { fakeServer } from '../../../test/fakeServer';
import { buildBooking, buildInterval, buildMembership, buildRoom, buildUser } from '../../../test/fixtures';
import { advanceTime, navigateTo } from '../../../test/renderApp';
import { buildScheduleRoutes, buildWaitAlert, toInstant } from '../../../test/scheduleFixtures';
import { FRIDAY_LABEL, FRIDAY_START, renderSchedule, SCHEDULE_ROUTE } from '../../../test/scheduleSteps';
import { getButton, pressControl, queryButton, sendEvent, withholdReply } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import { navigationRef } from '../../navigation/stack';

const FREE_SLOT = `${FRIDAY_LABEL}, Free`;
const TAKEN_SLOTS = { [FRIDAY_START]: { state: 'taken', apartmentLabel: '2A' } } as const;
const fridayBooking = buildBooking({ start: toInstant(FRIDAY_START) });

describe('a free slot', () => {
  async function bookFriday(routesAfterOpening = {}) {
    await renderSchedule({}, { 'POST /bookings': fridayBooking });
    await pressControl(FREE_SLOT);
    fakeServer.setRoutes(routesAfterOpening);
    await pressControl('Book this slot');
  }

  test('shows the room, the usage and the check-in deadline', async () => {
    await renderSchedule();

    await pressControl(FREE_SLOT);

    expect(screen.getByLabelText('Laundry A, 1 washer, 1 dryer')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 2 bookings used, Your apartment, 11–17 January')).toBeOnTheScreen();
    expect(screen.getByText('Check in by 09:30')).toBeOnTheScreen();
  });

  test('is booked by its instant in two taps', async () => {
    await bookFriday();

    expect(fakeServer.getRequests('POST /bookings').map(({ body }) => body)).toEqual([
      { roomId: 'room-1', start: '2027-01-15T08:00:00.000Z' },
    ]);
  });

  test('acceptance check 3: shows as mine and in My bookings before any refetch has answered', async () => {
    await bookFriday({ [SCHEDULE_ROUTE]: withholdReply, 'GET /bookings': withholdReply });
    await pressControl('Done');

    expect(getButton(`${FRIDAY_LABEL}, Mine`)).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 bookings used')).toBeOnTheScreen();
    await navigateTo('Bookings');
    expect(getButton(`${FRIDAY_LABEL}, Laundry A`)).toBeOnTheScreen();
  });

  test('confirms the booking with a haptic', async () => {
    jest.mocked(Haptics.notificationAsync).mockClear();

    await bookFriday();

    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('offers an alarm after the booking', async () => {
    await bookFriday();

    expect(screen.getByRole('heading', { name: /alarm/i })).toBeOnTheScreen();
  });

  test('stays open with the error when the booking fails', async () => {
    await bookFriday({ 'POST /bookings': new ApiError('internal_error', 'internal error') });

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    expect(getButton('Book this slot')).toBeEnabled();
  });

  test('that has started is booked and checked in, and opens My booking', async () => {
    const booking = buildBooking({ start: toInstant('2027-01-11 09:00'), status: 'checked_in' });
    await renderSchedule({}, { 'POST /bookings': booking });
    await pressControl('Monday, 11 January, 09:00–11:00, Free');

    await pressControl('Book and check in');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Booking');
  });

  test('that starts while its sheet is open says that booking checks in', async () => {
    jest.setSystemTime(Date.parse(toInstant('2027-01-15 08:59:50')));
    await renderSchedule();
    await pressControl(FREE_SLOT);

    await advanceTime(11_000);

    expect(getButton('Book and check in')).toBeOnTheScreen();
  });

  test('tells a manager without an apartment why it cannot be booked', async () => {
    const membership = buildMembership({ role: 'manager', apartmentLabel: '' });
    await renderSchedule({}, { 'GET /me': buildUser({ memberships: [membership] }) });
    await navigateTo('Schedule');

    await pressControl(FREE_SLOT);

    expect(screen.getByText(/^Only members with an apartment can book/)).toBeOnTheScreen();
    expect(queryButton('Book this slot')).toBeNull();
    expect(queryButton('Open the list of members')).toBeOnTheScreen();
  });
});

describe('the weekly limit', () => {
  const bookings = [
    buildBooking({ id: 'booking-1', start: toInstant('2027-01-12 07:00') }),
    buildBooking({ id: 'booking-2', start: toInstant('2027-01-13 11:00') }),
  ];

  test('acceptance check 4: is explained with the bookings that use it, instead of the Book button', async () => {
    await renderSchedule({ bookings });

    await pressControl(FREE_SLOT);

    expect(screen.getByText(/^Each apartment gets 2 bookings a week/)).toBeOnTheScreen();
    expect(getButton('Tuesday, 12 January, 07:00–09:00, Laundry A')).toBeOnTheScreen();
    expect(getButton('Wednesday, 13 January, 11:00–13:00, Laundry A')).toBeOnTheScreen();
    expect(queryButton('Book this slot')).toBeNull();
  });

  test("names a flatmate's booking", async () => {
    const flatmateBooking = {
      ...buildInterval(toInstant('2027-01-12 07:00')),
      status: 'booked',
      source: 'manual',
    } as const;
    await renderSchedule({ usage: { bookingCount: 1, maxPerWeek: 1, bookings: [flatmateBooking] } });

    await pressControl(FREE_SLOT);

    expect(screen.getByText('Booked by someone in your apartment')).toBeOnTheScreen();
  });

  test('leads to the next week', async () => {
    await renderSchedule({ bookings });
    await pressControl(FREE_SLOT);

    await pressControl('Show next week');

    expect(screen.getByRole('heading', { name: '18–24 January' })).toBeOnTheScreen();
  });

  test('is explained when the server refuses a booking that the cached usage allowed', async () => {
    await renderSchedule(
      {},
      { 'POST /bookings': new ApiError('weekly_limit_reached', 'limit', { limit: 2 }) },
    );
    await pressControl(FREE_SLOT);
    fakeServer.setRoutes(buildScheduleRoutes({ bookings }));

    await pressControl('Book this slot');

    expect(screen.getByRole('heading', { name: 'Weekly limit reached' })).toBeOnTheScreen();
  });
});

describe('a taken slot', () => {
  test('acceptance check 5: a refused booking says "slot just taken", refreshes and offers the alert', async () => {
    await renderSchedule({}, { 'POST /bookings': new ApiError('slot_taken', 'slot just taken') });
    await pressControl(FREE_SLOT);
    fakeServer.setRoutes(buildScheduleRoutes({ slots: TAKEN_SLOTS }));

    await pressControl('Book this slot');

    expect(screen.getByText(/^Slot just taken/)).toBeOnTheScreen();
    expect(screen.getByText('Taken by apartment 2A')).toBeOnTheScreen();
    expect(getButton('Alert me if free')).toBeEnabled();
  });

  test('replaces an open Book sheet when a neighbour books first', async () => {
    await renderSchedule();
    await pressControl(FREE_SLOT);
    fakeServer.setRoutes(buildScheduleRoutes({ slots: TAKEN_SLOTS }));

    await sendEvent({ type: 'slot.taken', roomId: 'room-1', week: '2027-W02' });

    expect(screen.getByText(/^Slot just taken/)).toBeOnTheScreen();
  });

  test('shows a new alert in the grid at once', async () => {
    await renderSchedule({ slots: TAKEN_SLOTS }, { 'POST /wait-alerts': buildWaitAlert() });
    await pressControl(`${FRIDAY_LABEL}, Taken, Apartment 2A`);
    fakeServer.setRoutes({ [SCHEDULE_ROUTE]: withholdReply });

    await pressControl('Alert me if free');

    expect(getButton(`${FRIDAY_LABEL}, Taken, alert on, Apartment 2A`)).toBeOnTheScreen();
  });

  async function openWatchedSlot() {
    await renderSchedule(
      { slots: { [FRIDAY_START]: { state: 'taken', waitAlertId: 'alert-1' } } },
      {
        'GET /wait-alerts': { items: [buildWaitAlert({ position: 2 })] },
        'DELETE /wait-alerts/alert-1': null,
      },
    );
    await pressControl(`${FRIDAY_LABEL}, Taken, alert on`);
  }

  test('with an alert shows the position in the queue', async () => {
    await openWatchedSlot();

    expect(screen.getByText('You are second in line')).toBeOnTheScreen();
  });

  test('with an alert removes it', async () => {
    await openWatchedSlot();

    await pressControl('Remove alert');

    expect(fakeServer.getRequests('DELETE /wait-alerts/alert-1')).toHaveLength(1);
  });

  test('that has started offers no alert', async () => {
    await renderSchedule({ slots: { '2027-01-11 09:00': { state: 'taken' } } });

    await pressControl('Monday, 11 January, 09:00–11:00, Taken');

    expect(screen.getByText('This slot has begun')).toBeOnTheScreen();
    expect(queryButton('Alert me if free')).toBeNull();
  });
});

test("a blocked slot gives the manager's reason", async () => {
  await renderSchedule({ slots: { [FRIDAY_START]: { state: 'blocked', blockReason: 'Descaling' } } });

  await pressControl(`${FRIDAY_LABEL}, Blocked, Descaling`);

  expect(screen.getByLabelText('Blocked by the management, Descaling')).toBeOnTheScreen();
});

test('a slot beyond the horizon says when it opens', async () => {
  await renderSchedule({ room: buildRoom({ horizonDays: 2 }) });

  await pressControl(`${FRIDAY_LABEL}, Not open yet`);

  expect(screen.getByText('You can book it from Wednesday, 13 January.')).toBeOnTheScreen();
});
