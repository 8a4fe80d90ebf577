import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { fakeServer } from '../../../test/fakeServer';
import { buildRoom } from '../../../test/fixtures';
import { advanceTime, killApp, launchApp, user } from '../../../test/renderApp';
import {
  buildBookingAt,
  moveClock,
  openBooking,
  runningBooking,
  washer,
} from '../../../test/sessionFixtures';
import {
  createBookingRoutes,
  getTimerRequests,
  openBookingScreen,
  renderBooking,
  startWasher,
} from '../../../test/sessionSteps';
import { getButton, goOffline, pressControl, queryButton, skipMinutes } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import { QUERY_CACHE_KEY } from '../../context/cachePersister';
import * as theme from '../../theme/themes';

const RUNNING_WASHER = 'Washer 1, Done at 10:26';

async function typeDuration(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Duration in minutes'), text);
}

describe('an idle appliance', () => {
  beforeEach(() => renderBooking(runningBooking));

  test('starts at its preset with one tap', async () => {
    await startWasher();

    expect(screen.getByText('45:00')).toBeOnTheScreen();
  });

  test('starts with a typed duration', async () => {
    await pressControl('Washer 1, Ready');
    await typeDuration('37');
    await pressControl('Start timer');

    expect(getButton('Washer 1, Done at 10:18')).toBeOnTheScreen();
  });

  test('steps its duration by five minutes', async () => {
    await pressControl('Washer 1, Ready');
    await pressControl('Increase: Duration in minutes');

    expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue('50');
  });

  test.each(['4', '241', ''])('cannot start with the duration %j', async (text) => {
    await pressControl('Washer 1, Ready');
    await typeDuration(text);

    expect(screen.getByText('Enter 5 to 240 minutes.')).toBeOnTheScreen();
    expect(getButton('Start timer')).toBeDisabled();
  });

  test('says by how much a duration would outlast the slot', async () => {
    await pressControl('Dryer, Ready');
    await user.press(screen.getByRole('radio', { name: '90 min' }));

    expect(screen.getByText('Done at 11:11, 11 min after your slot ends')).toBeOnTheScreen();
  });

  test('takes the duration last used as its preset', async () => {
    await pressControl('Washer 1, Ready');
    await typeDuration('37');
    await pressControl('Start timer');
    await pressControl(/^Washer 1, Done/);
    await pressControl('Stop timer');

    expect(getButton('Start Washer 1, 37 min')).toBeOnTheScreen();
  });
});

describe('a running timer', () => {
  beforeEach(async () => {
    await renderBooking(runningBooking);
    await startWasher();
  });

  test('has 15 of 45 minutes left after the clock moved 30 minutes with no tick', async () => {
    await skipMinutes(30);

    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  test('re-renders only its countdown on a tick', async () => {
    await advanceTime(2000);
    // Every component that draws anything reads the colors once per render.
    const useColors = jest.spyOn(theme, 'useColors');
    const countdownCount = screen.getAllByText(/^44:5\d$/, { includeHiddenElements: true }).length;
    await advanceTime(1000);

    expect(useColors).toHaveBeenCalledTimes(countdownCount);
    useColors.mockRestore();
  });

  test('can be extended', async () => {
    await pressControl(RUNNING_WASHER);
    await pressControl('+10 min');

    expect(screen.getByText('Done at 10:36')).toBeOnTheScreen();
  });

  test('can be restarted from now', async () => {
    await skipMinutes(20);
    await pressControl(RUNNING_WASHER);
    await pressControl('Restart');
    await pressControl('Start timer');

    expect(getButton('Washer 1, Done at 10:46')).toBeOnTheScreen();
  });

  test('loses its notification when it is stopped', async () => {
    await pressControl(RUNNING_WASHER);
    await pressControl('Stop timer');

    expect(getTimerRequests()).toEqual([]);
  });

  test('says by how much it outlasts the slot', async () => {
    await skipMinutes(40);
    await pressControl('Start Dryer, 50 min');

    expect(getButton('Dryer, 11 min past your slot')).toBeOnTheScreen();
  });

  test('shows after a cold start with no signal', async () => {
    await killApp();
    moveClock(10);
    fakeServer.isReachable = false;
    await launchApp();
    await openBookingScreen(runningBooking);

    expect(getButton(RUNNING_WASHER)).toBeOnTheScreen();
  });

  test('shows when its booking can no longer be loaded', async () => {
    await killApp();
    await AsyncStorage.removeItem(QUERY_CACHE_KEY);
    fakeServer.setRoutes({
      'GET /bookings': { items: [] },
      'GET /bookings/booking-1': new ApiError('not_found', 'gone'),
    });
    await launchApp();
    await openBookingScreen(runningBooking);

    expect(getButton(RUNNING_WASHER)).toBeOnTheScreen();
  });
});

describe('a finished timer', () => {
  beforeEach(async () => {
    await renderBooking(runningBooking);
    await startWasher();
    await skipMinutes(60);
  });

  test('runs for 10 minutes from now after "+10 min"', async () => {
    await pressControl('+10 min for Washer 1');

    expect(getButton('Washer 1, Done at 10:51')).toBeOnTheScreen();
  });

  test("makes the idle dryer's button the prominent one", () => {
    expect(getButton('Start Dryer, 50 min')).toHaveStyle({
      backgroundColor: theme.lightTheme.colors.primary,
    });
  });

  test('can be dismissed', async () => {
    await pressControl('Washer 1 is done, Since 10:26');
    await pressControl('Laundry taken out');

    expect(queryButton(/^Washer 1 is done/)).toBeNull();
  });
});

describe('a faulty appliance', () => {
  const room = buildRoom({
    appliances: [{ ...washer, status: 'faulty' }],
    unresolvedFaults: [{ applianceId: washer.id, category: 'leak', createdAt: '2027-01-10T10:00:00Z' }],
  });
  beforeEach(() => renderBooking(runningBooking, { 'GET /rooms/room-1': room }));

  test('warns', () => {
    expect(screen.getByText('Reported: leak')).toBeOnTheScreen();
  });

  test('still starts', async () => {
    await startWasher();

    expect(getButton(RUNNING_WASHER)).toBeOnTheScreen();
  });
});

test("a timer that runs into the user's own next slot does not warn", async () => {
  const items = [runningBooking, buildBookingAt('11:00', { id: 'booking-2' })];
  await renderBooking(runningBooking, { 'GET /bookings': { items } });
  await skipMinutes(40);
  await pressControl('Start Dryer, 50 min');

  expect(getButton('Dryer, Done at 11:11')).toBeOnTheScreen();
});

test('a timer started offline outlives the no-show', async () => {
  await renderBooking(openBooking);
  await goOffline();
  await startWasher();
  await skipMinutes(41);
  fakeServer.setRoutes(createBookingRoutes({ ...openBooking, status: 'no_show' }));
  fakeServer.isReachable = true;
  await advanceTime(6000);

  expect(getButton(RUNNING_WASHER)).toBeOnTheScreen();
});
