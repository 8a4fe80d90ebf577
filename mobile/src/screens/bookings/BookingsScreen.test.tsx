import { fireEvent, screen } from '@testing-library/react-native';

import { fakeServer, type FakeRequest, type Routes } from '../../../test/fakeServer';
import { buildBooking, buildMembership, buildUser } from '../../../test/fixtures';
import { advanceTime, navigateTo } from '../../../test/renderApp';
import { buildFixedRequest, buildWaitAlert, toInstant } from '../../../test/scheduleFixtures';
import { FRIDAY_LABEL, FRIDAY_START, renderSchedule } from '../../../test/scheduleSteps';
import { getButton, pressControl, queryButton, withholdReply } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import type { Booking } from '../../api/types';
import { navigationRef } from '../../navigation/stack';
import { setAlarm } from '../../timers/alarmStore';

const fridayBooking = buildBooking({ start: toInstant(FRIDAY_START) });

async function renderBookings(bookings: Booking[] = [], routes: Routes = {}) {
  await renderSchedule({ bookings }, routes);
  await navigateTo('Bookings');
}

describe('upcoming bookings', () => {
  test('an empty list leads to the schedule', async () => {
    await renderBookings();

    await pressControl('Find a slot');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Schedule');
  });

  test('a row opens My booking', async () => {
    await renderBookings([fridayBooking]);

    await pressControl(`${FRIDAY_LABEL}, Laundry A`);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Booking',
      params: { bookingId: 'booking-1' },
    });
  });

  test('a row names a fixed time and its alarm', async () => {
    setAlarm(fridayBooking, 15);

    await renderBookings([{ ...fridayBooking, source: 'fixed' }]);

    expect(screen.getByText('Laundry A, fixed time, alarm at 08:45')).toBeOnTheScreen();
  });

  test('a row names the building for a member of several', async () => {
    const rooms = [{ id: 'room-2', name: 'Cellar' }];
    const memberships = [
      buildMembership(),
      buildMembership({ id: 'membership-2', buildingId: 'building-2', buildingName: 'Seeweg 3', rooms }),
    ];

    await renderBookings([fridayBooking], { 'GET /me': buildUser({ memberships }) });

    expect(getButton(`${FRIDAY_LABEL}, Laundry A, Lindenstrasse 12`)).toBeOnTheScreen();
  });

  test('the cancel button removes the booking after a confirmation', async () => {
    await renderBookings([fridayBooking], {
      'DELETE /bookings/booking-1': { ...fridayBooking, status: 'cancelled' },
    });
    fakeServer.setRoutes({ 'GET /bookings': withholdReply });
    await pressControl(`Cancel booking: ${FRIDAY_LABEL}`);

    await pressControl('Cancel booking');

    expect(screen.getByText('Nothing booked')).toBeOnTheScreen();
  });

  test('a checked-in booking cannot be cancelled', async () => {
    await renderBookings([buildBooking({ start: toInstant('2027-01-11 09:00'), status: 'checked_in' })]);

    expect(getButton('Monday, 11 January, 09:00–11:00, Laundry A, Checked in')).toBeOnTheScreen();
    expect(queryButton(/^Cancel booking/)).toBeNull();
  });
});

describe('past bookings', () => {
  async function renderPastPages(...pages: Booking[][]) {
    const listBookings = ({ query }: FakeRequest) => {
      const pageIndex = Number(query.cursor ?? 0);
      if (query.scope === 'upcoming') return { items: [] };
      return { items: pages[pageIndex], nextCursor: pages[pageIndex + 1] && String(pageIndex + 1) };
    };
    await renderBookings([], { 'GET /bookings': listBookings });
    await pressControl('Past', 'radio');
  }

  test('load the next page at the end of the list', async () => {
    await renderPastPages(
      [buildBooking({ id: 'booking-2', start: toInstant('2027-01-05 09:00'), status: 'no_show' })],
      [buildBooking({ id: 'booking-1', start: toInstant('2026-12-29 09:00'), status: 'completed' })],
    );

    await fireEvent(screen.getByText('Missed'), 'endReached');

    await advanceTime(100);
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
    expect(getButton('Tuesday, 29 December, 09:00–11:00, Laundry A, Done')).toBeOnTheScreen();
  });

  test('render only a window of a long list', async () => {
    const start = toInstant('2027-01-05 09:00');

    await renderPastPages(
      Array.from({ length: 200 }, (_, index) =>
        buildBooking({ id: `booking-${index}`, start, status: 'completed' }),
      ),
    );

    expect(screen.getAllByRole('button', { name: /, Done$/ }).length).toBeLessThan(50);
  });
});

describe('the waitlist', () => {
  test.each([
    [1, 'You are first in line'],
    [4, 'You are number 4 in line'],
  ])('shows position %i', async (position, expectedText) => {
    await renderBookings([], { 'GET /wait-alerts': { items: [buildWaitAlert({ position })] } });

    expect(getButton(`${FRIDAY_LABEL}, ${expectedText}`)).toBeOnTheScreen();
  });

  test('loads with a retry after a failure', async () => {
    await renderBookings([], { 'GET /wait-alerts': new ApiError('internal_error', 'internal error') });
    fakeServer.setRoutes({ 'GET /wait-alerts': { items: [buildWaitAlert()] } });

    await pressControl(/Try again$/);

    expect(screen.getByText('You are first in line')).toBeOnTheScreen();
  });

  test('removes an alert after a confirmation', async () => {
    await renderBookings([], {
      'GET /wait-alerts': { items: [buildWaitAlert()] },
      'DELETE /wait-alerts/alert-1': null,
    });
    fakeServer.setRoutes({ 'GET /wait-alerts': withholdReply });
    await pressControl(/You are first in line$/);

    await pressControl('Remove alert');

    expect(screen.queryByRole('heading', { name: 'Waitlist' })).toBeNull();
  });

  test("opens the slot's sheet from a notified alert", async () => {
    await renderBookings([], { 'GET /wait-alerts': { items: [buildWaitAlert({ status: 'notified' })] } });

    await pressControl(/Became free/);

    expect(getButton('Book this slot')).toBeOnTheScreen();
  });
});

describe('fixed times', () => {
  test.each([
    [{ status: 'pending' }, 'Pending'],
    [{ status: 'approved', nextDate: '2027-01-12' }, 'Next: 12 January, Approved'],
    [{ status: 'rejected' }, 'Rejected'],
  ] as const)('a row shows %j', async (overrides, expectedText) => {
    await renderBookings([], { 'GET /fixed-requests': { items: [buildFixedRequest(overrides)] } });

    expect(getButton(`Every Tuesday, 07:00–09:00, ${expectedText}`)).toBeOnTheScreen();
  });

  test.each([
    ['pending', 'Withdraw request'],
    ['approved', 'End fixed time'],
  ] as const)('a %s request ends through "%s" and a confirmation', async (status, action) => {
    await renderBookings([], {
      'GET /fixed-requests': { items: [buildFixedRequest({ status })] },
      'POST /fixed-requests/request-1/end': buildFixedRequest({ status: 'ended' }),
    });
    fakeServer.setRoutes({ 'GET /fixed-requests': withholdReply });
    await pressControl(/^Every Tuesday/);
    await pressControl(action);

    await pressControl(action);

    expect(getButton('Every Tuesday, 07:00–09:00, Ended')).toBeOnTheScreen();
  });

  test('a manager without an apartment is offered no request', async () => {
    const memberships = [buildMembership({ role: 'manager', apartmentLabel: '' })];

    await renderBookings([], { 'GET /me': buildUser({ memberships }) });

    expect(queryButton(/^Request a fixed time/)).toBeNull();
  });
});
