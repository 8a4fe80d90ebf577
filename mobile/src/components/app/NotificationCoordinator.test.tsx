import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { fakeServer } from '../../../test/fakeServer';
import { buildBooking } from '../../../test/fixtures';
import { nativeNotifications } from '../../../test/nativeNotifications';
import { advanceTime, killApp, launchApp } from '../../../test/renderApp';
import { moveClock, runningBooking } from '../../../test/sessionFixtures';
import { getTimerRequests, openBookingScreen, renderBooking, startWasher } from '../../../test/sessionSteps';
import { getButton, pressControl, setAppState, skipMinutes } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import { QUERY_CACHE_KEY } from '../../context/cachePersister';
import { selectLanguage } from '../../context/languageStore';
import { navigationRef } from '../../navigation/stack';
import { setDefaultAlarm } from '../../timers/alarmStore';
import { MINUTE_MS } from '../../utils/calendar';

const FINISHED_WASHER = 'Washer 1 is done, Since 10:26';

/** Starts the washer, and returns the instant of the tap. */
async function tapStartWasher() {
  const startedAt = Date.now();
  await fireEvent.press(getButton('Start Washer 1, 45 min'));
  await advanceTime();
  return startedAt;
}

function deliverAfterMinutes(minutes: number) {
  moveClock(minutes);
  nativeNotifications.deliverDueRequests();
  return nativeNotifications.getDeliveredRequests()[0]!.identifier;
}

beforeEach(() => renderBooking(runningBooking));

describe('acceptance check 9: a 45-minute washer timer with the app closed', () => {
  test('is pending as an alarm clock for exactly 45 minutes after its start', async () => {
    const startedAt = await tapStartWasher();
    await killApp();

    expect(getTimerRequests().map((request) => request.trigger)).toEqual([
      { type: 'date', timestamp: startedAt + 45 * MINUTE_MS, channelId: 'timers', delivery: 'alarmClock' },
    ]);
  });

  test('is delivered after 45 minutes', async () => {
    await startWasher();
    await killApp();
    deliverAfterMinutes(45);

    expect(nativeNotifications.getDeliveredRequests()).toMatchObject([
      { content: { title: 'Washer 1 is done' } },
    ]);
  });
});

test('a double tap on start and five relaunches leave one request', async () => {
  const startButton = getButton('Start Washer 1, 45 min');
  await act(async () => {
    await fireEvent.press(startButton);
    jest.setSystemTime(Date.now() + 80);
    await fireEvent.press(startButton);
  });
  for (let launchCount = 0; launchCount < 5; launchCount += 1) {
    await killApp();
    await launchApp();
  }

  expect(getTimerRequests()).toHaveLength(1);
});

describe('the OS lost its alarms and still lists them', () => {
  beforeEach(async () => {
    await startWasher();
    await pressControl('Start Dryer, 50 min');
    await killApp();
    nativeNotifications.dropAlarms();
    moveClock(47);
    await launchApp();
  });

  test('a relaunch reschedules the future timer', () => {
    deliverAfterMinutes(3);

    expect(nativeNotifications.getDeliveredRequests()).toMatchObject([
      { content: { title: 'Dryer is done' } },
    ]);
  });

  test('the timer that ended meanwhile shows as finished', async () => {
    await openBookingScreen(runningBooking);

    expect(getButton(FINISHED_WASHER)).toBeOnTheScreen();
  });
});

test('a return to the foreground reschedules lost alarms', async () => {
  await startWasher();
  await setAppState('background');
  nativeNotifications.dropAlarms();
  await setAppState('active');

  expect(nativeNotifications.state.alarms.has(getTimerRequests()[0]!.identifier)).toBe(true);
});

test('a language change translates the pending notifications', async () => {
  await startWasher();
  await act(() => selectLanguage('de'));
  await advanceTime();

  expect(getTimerRequests()).toMatchObject([{ content: { title: 'Washer 1 ist fertig' } }]);
});

test('an expired token leaves a running timer alone', async () => {
  await startWasher();
  await killApp();
  fakeServer.setRoutes({ 'GET /me': new ApiError('unauthorized', 'token expired') });
  moveClock(5);
  await launchApp();

  expect(getTimerRequests()).toHaveLength(1);
});

describe('a finish', () => {
  beforeEach(async () => {
    await startWasher();
    jest.mocked(Haptics.notificationAsync).mockClear();
  });

  test('is announced with one haptic, also across a relaunch', async () => {
    await skipMinutes(45);
    await killApp();
    await launchApp();

    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('is not announced in the background', async () => {
    await setAppState('background');
    await skipMinutes(45);

    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });
});

describe('a delivered timer notification', () => {
  const getMinutesUntilRing = () => (getTimerRequests()[0]!.trigger!.timestamp! - Date.now()) / MINUTE_MS;

  beforeEach(startWasher);

  test('opens the booking from a cold start with no signal', async () => {
    await killApp();
    nativeNotifications.tapNotification(deliverAfterMinutes(45));
    fakeServer.isReachable = false;
    await launchApp();

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Booking',
      params: { bookingId: 'booking-1' },
    });
  });

  test('opens the booking once the account has loaded, when nothing is cached', async () => {
    await killApp();
    await AsyncStorage.removeItem(QUERY_CACHE_KEY);
    nativeNotifications.tapNotification(deliverAfterMinutes(45));
    await launchApp();

    expect(navigationRef.getCurrentRoute()?.name).toBe('Booking');
  });

  test('rings 10 minutes from now when "+10 min" is tapped 15 minutes late, in the background', async () => {
    await setAppState('background');
    const notificationId = deliverAfterMinutes(60);
    await act(() => nativeNotifications.tapNotification(notificationId, 'snooze'));
    await advanceTime();

    expect(getMinutesUntilRing()).toBe(10);
  });

  test('rings 10 minutes from now when "+10 min" launches the killed app', async () => {
    await killApp();
    nativeNotifications.tapNotification(deliverAfterMinutes(60), 'snooze');
    await launchApp();

    expect(getMinutesUntilRing()).toBeCloseTo(10, 1);
  });

  test('does not snooze again when the response is delivered to a later launch', async () => {
    await killApp();
    nativeNotifications.tapNotification(deliverAfterMinutes(45), 'snooze');
    const { lastResponse } = nativeNotifications.state;
    await launchApp();
    await killApp();
    moveClock(6);
    nativeNotifications.state.lastResponse = lastResponse;
    await launchApp();

    expect(getMinutesUntilRing()).toBeCloseTo(4, 0);
  });
});

describe('a failed refetch, then a cold start two days later with no signal', () => {
  const thursdayBooking = buildBooking({ id: 'booking-2', start: '2027-01-14T10:00:00Z' });

  beforeEach(async () => {
    await startWasher();
    await act(() => setDefaultAlarm(30));
    for (const reply of [
      { items: [runningBooking, thursdayBooking] },
      new ApiError('internal_error', 'failed'),
    ]) {
      await killApp();
      fakeServer.setRoutes({ 'GET /bookings': reply });
      moveClock(5);
      await launchApp();
    }
    await killApp();
    nativeNotifications.dropAlarms();
    moveClock(2 * 24 * 60);
    fakeServer.isReachable = false;
    await launchApp();
  });

  test('keeps the booking with its appliances', async () => {
    await openBookingScreen(thursdayBooking);

    expect(screen.getByLabelText('Washer 1, 45 min')).toBeOnTheScreen();
  });

  test('keeps the alarm', () => {
    expect([...nativeNotifications.state.alarms.keys()]).toContainEqual(
      expect.stringMatching(/^alarm:booking-2/),
    );
  });

  test('keeps the timer', async () => {
    await openBookingScreen(runningBooking);

    expect(getButton(FINISHED_WASHER)).toBeOnTheScreen();
  });
});
