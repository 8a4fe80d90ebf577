import { screen } from '@testing-library/react-native';

import { fakeServer } from '../../../test/fakeServer';
import { buildBooking, buildMembership, buildRoom, buildUser } from '../../../test/fixtures';
import { advanceTime, killApp, launchApp, navigateTo } from '../../../test/renderApp';
import { buildScheduleRoutes, toInstant } from '../../../test/scheduleFixtures';
import {
  FRIDAY_LABEL,
  FRIDAY_START,
  listRequestedWeeks,
  renderSchedule,
  SCHEDULE_ROUTE,
  setWindow,
} from '../../../test/scheduleSteps';
import { getButton, pressControl, queryButton, withholdReply } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import { navigationRef } from '../../navigation/stack';

const OFFLINE_BANNER = 'Offline, read-only. Timers still work.';

describe('the grid', () => {
  test.each([
    [{}, 'Free'],
    [{ state: 'mine', bookingId: 'booking-1' }, 'Mine'],
    [{ state: 'taken', apartmentLabel: '2A' }, 'Taken, Apartment 2A'],
    [{ state: 'taken', apartmentLabel: '2A', waitAlertId: 'alert-1' }, 'Taken, alert on, Apartment 2A'],
    [{ state: 'blocked', blockReason: 'Descaling' }, 'Blocked, Descaling'],
  ] as const)('names the slot %j "%s"', async (slot, state) => {
    await renderSchedule({ slots: { [FRIDAY_START]: slot } });

    expect(getButton(`${FRIDAY_LABEL}, ${state}`)).toBeOnTheScreen();
  });

  test('offers no slot that is over', async () => {
    await renderSchedule();

    expect(queryButton(/^Monday, 11 January, 07:00/)).toBeNull();
  });

  test('opens My booking from my slot', async () => {
    await renderSchedule({ bookings: [buildBooking({ start: toInstant(FRIDAY_START) })] });

    await pressControl(`${FRIDAY_LABEL}, Mine`);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Booking',
      params: { bookingId: 'booking-1' },
    });
  });

  test('opens on the next week when the current one has no slot left', async () => {
    jest.setSystemTime(Date.parse(toInstant('2027-01-17 10:00')));

    await renderSchedule();

    expect(screen.getByRole('heading', { name: '18–24 January' })).toBeOnTheScreen();
  });

  test("takes the week and today from the building's timezone, while it is still Sunday in UTC and Los Angeles", async () => {
    jest.setSystemTime(Date.parse('2027-01-17T15:30:00-08:00'));

    await renderSchedule();

    expect(getButton('Previous week')).toBeDisabled();
    expect(getButton('Next free slot, Today, 07:00–09:00')).toBeOnTheScreen();
    expect(getButton('Monday, 18 January, 07:00–09:00, Free')).toBeOnTheScreen();
  });
});

describe('the day list', () => {
  test.each([{ width: 320 }, { fontScale: 2 }])('replaces the grid at %j', async (window) => {
    setWindow(window);

    await renderSchedule();

    expect(screen.getByRole('radio', { name: 'Monday, 11 January, 5 free slots' })).toBeChecked();
    expect(queryButton(`${FRIDAY_LABEL}, Free`)).toBeNull();
  });

  test('shows the day chosen in the strip', async () => {
    setWindow({ width: 320 });
    await renderSchedule();

    await pressControl(/^Friday/, 'radio');

    expect(getButton(`${FRIDAY_LABEL}, Free`)).toBeOnTheScreen();
  });

  test('says that the room is closed on a closed day', async () => {
    setWindow({ width: 320 });
    await renderSchedule();

    await pressControl(/^Sunday/, 'radio');

    expect(screen.getByText('The laundry room is closed on this day.')).toBeOnTheScreen();
  });
});

describe('week paging', () => {
  test('shows the prefetched next week with no network wait', async () => {
    await renderSchedule();
    fakeServer.setRoutes({ [SCHEDULE_ROUTE]: withholdReply });

    await pressControl('Next week');

    expect(getButton('Friday, 22 January, 09:00–11:00, Free')).toBeOnTheScreen();
  });

  test('shows a week that was seen before with no network wait', async () => {
    await renderSchedule();
    for (let index = 0; index < 3; index += 1) await pressControl('Next week');
    fakeServer.setRoutes({ [SCHEDULE_ROUTE]: withholdReply });
    await advanceTime(40_000);

    await pressControl('Previous week');

    expect(getButton('Friday, 29 January, 09:00–11:00, Free')).toBeOnTheScreen();
  });

  test("ends in the horizon's week, and says why", async () => {
    await renderSchedule({ room: buildRoom({ horizonDays: 10 }) });

    await pressControl('Next week');

    expect(getButton('Next week')).toBeDisabled();
    expect(screen.getByText('Booking is open 10 days ahead, for now until 21 January.')).toBeOnTheScreen();
  });

  test('requests no week beyond the horizon', async () => {
    await renderSchedule({ room: buildRoom({ horizonDays: 3 }) });

    expect(listRequestedWeeks()).toEqual(['2027-W02']);
  });
});

describe('the summary', () => {
  test('opens the Book sheet of the next free slot', async () => {
    await renderSchedule({ slots: { '2027-01-11 09:00': { state: 'taken' } } });

    await pressControl('Next free slot, Today, 11:00–13:00');

    expect(screen.getByText('Check in by 11:30')).toBeOnTheScreen();
  });

  test('warns of a faulty appliance and of a fault in the room', async () => {
    const createdAt = '2027-01-10T10:00:00Z';
    const unresolvedFaults = [
      { applianceId: 'washer-1', category: 'not_working', createdAt },
      { category: 'leak', createdAt },
    ] as const;

    await renderSchedule({ room: buildRoom({ unresolvedFaults: [...unresolvedFaults] }) });

    expect(screen.getByText('Washer 1 is not working')).toBeOnTheScreen();
    expect(screen.getByText('There is a leak in the room')).toBeOnTheScreen();
  });

  test('moves three or more warnings into a sheet', async () => {
    const unresolvedFaults = (['leak', 'door', 'dirty'] as const).map((category) => ({
      category,
      createdAt: '2027-01-10T10:00:00Z',
    }));
    await renderSchedule({ room: buildRoom({ unresolvedFaults }) });

    await pressControl(/^3 problems reported/);

    expect(screen.getByText('The room needs cleaning')).toBeOnTheScreen();
  });

  test('opens Report problem for the shown room', async () => {
    await renderSchedule();

    await pressControl('Report a problem');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ReportProblem',
      params: { roomId: 'room-1' },
    });
  });
});

describe('rooms', () => {
  const cellar = buildRoom({ id: 'room-2', buildingId: 'building-2', name: 'Cellar', maxPerWeek: 5 });
  const secondMembership = buildMembership({
    id: 'membership-2',
    buildingId: 'building-2',
    buildingName: 'Seeweg 3',
    rooms: [cellar],
  });
  const twoBuildingRoutes = {
    ...buildScheduleRoutes({ room: cellar }),
    'GET /me': buildUser({ memberships: [buildMembership(), secondMembership] }),
  };

  test('the selector shows a room of another building', async () => {
    await renderSchedule({}, twoBuildingRoutes);
    await pressControl('Laundry A, change laundry room');

    await pressControl('Cellar', 'radio');

    expect(screen.getByText('Seeweg 3')).toBeOnTheScreen();
    expect(screen.getByText('0 of 5 bookings used')).toBeOnTheScreen();
  });

  test('route params open the sheet of a slot in another room and week', async () => {
    await renderSchedule({}, twoBuildingRoutes);

    await navigateTo('Schedule', { roomId: 'room-2', start: '2027-01-27T12:00:00Z' });
    await advanceTime(100);

    expect(screen.getByText('Wednesday, 27 January')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cellar, 1 washer, 1 dryer')).toBeOnTheScreen();
  });

  test('the same route params open the sheet a second time', async () => {
    const params = { roomId: 'room-1', start: toInstant(FRIDAY_START) };
    await renderSchedule();
    await navigateTo('Schedule', params);
    await pressControl('Close');

    await navigateTo('Schedule', params);

    expect(getButton('Book this slot')).toBeOnTheScreen();
  });

  test('a building with no room names who sets one up', async () => {
    await renderSchedule({}, { 'GET /me': buildUser({ memberships: [buildMembership({ rooms: [] })] }) });

    expect(screen.getByText(/^Genossenschaft am Park has not set up a room/)).toBeOnTheScreen();
  });

  test('a building with no room leads its manager to the setup', async () => {
    const membership = buildMembership({ role: 'manager', rooms: [] });
    await renderSchedule({}, { 'GET /me': buildUser({ memberships: [membership] }) });

    await pressControl('Set up the laundry room');

    expect(navigationRef.getCurrentRoute()?.name).toBe('ManageNewRoom');
  });
});

describe('loading', () => {
  test('shows a skeleton on the first load', async () => {
    await renderSchedule({}, { [SCHEDULE_ROUTE]: withholdReply });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('recovers from an error with a retry', async () => {
    await renderSchedule({}, { [SCHEDULE_ROUTE]: new ApiError('internal_error', 'internal error') });
    fakeServer.setRoutes(buildScheduleRoutes());

    await pressControl('Try again');

    expect(getButton(`${FRIDAY_LABEL}, Free`)).toBeOnTheScreen();
  });

  async function relaunchOffline(localTime: string) {
    await renderSchedule();
    await killApp();
    jest.setSystemTime(Date.parse(toInstant(localTime)));
    fakeServer.isReachable = false;
    await launchApp();
  }

  test('shows the cached week under the offline banner after a cold start', async () => {
    await relaunchOffline('2027-01-13 12:00');

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(getButton(`${FRIDAY_LABEL}, Free`)).toBeOnTheScreen();
  });

  test('shows no slot as free that has ended since the week was cached', async () => {
    await relaunchOffline('2027-01-13 12:00');

    expect(queryButton(/^Wednesday, 13 January, 09:00/)).toBeNull();
    expect(getButton('Wednesday, 13 January, 11:00–13:00, Free')).toBeOnTheScreen();
  });

  test('disables booking offline, with the reason', async () => {
    await relaunchOffline('2027-01-13 12:00');

    await pressControl(`${FRIDAY_LABEL}, Free`);

    expect(getButton('Book this slot')).toBeDisabled();
    expect(screen.getByText('You can do this once you are back online')).toBeOnTheScreen();
  });
});
