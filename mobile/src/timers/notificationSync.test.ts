import { CURRENT_TIME } from '../../test/fixtures';
import { nativeNotifications } from '../../test/nativeNotifications';
import { buildTimer, dryer, getInstant, laterBooking, moveClock, washer } from '../../test/sessionFixtures';
import { phoneNotifications } from '../device/phoneNotifications';
import { setAlarm, useAlarmStore } from './alarmStore';
import { clearTimerData } from './clearTimerData';
import { type AccountInput, syncNotifications } from './notificationSync';
import type { Timer } from './timer';
import { extendTimer, removeTimers, takeUnseenFinishedTimers, useTimerStore } from './timerStore';

function runSync(account: Partial<AccountInput> = {}, adapter = phoneNotifications) {
  return syncNotifications(adapter, { bookings: [], reminderOn: true, serverClockOffsetMs: 0, ...account });
}

function syncTimers(...timers: Timer[]) {
  useTimerStore.setState({ timers });
  return runSync();
}

function getPendingDates(idPrefix?: string) {
  return nativeNotifications.getPendingRequests(idPrefix).map((request) => request.trigger?.timestamp);
}

beforeEach(() => {
  jest.useFakeTimers({ now: CURRENT_TIME });
  useTimerStore.setState(useTimerStore.getInitialState());
  useAlarmStore.setState(useAlarmStore.getInitialState());
});

describe('a washer and a dryer that end a minute apart', () => {
  beforeEach(() => syncTimers(buildTimer(), buildTimer({ durationMin: 46 }, dryer)));

  test('have two requests with exact dates', () => {
    expect(getPendingDates()).toEqual([getInstant('10:26'), getInstant('10:27')]);
  });

  test('keep the other request when one is stopped', async () => {
    removeTimers([washer.id]);
    await runSync();

    expect(getPendingDates()).toEqual([getInstant('10:27')]);
  });
});

test('extending a timer moves its one request', async () => {
  await syncTimers(buildTimer());
  extendTimer(washer.id, 10);
  await runSync();

  expect(getPendingDates()).toEqual([getInstant('10:36')]);
});

test('a timer that ends within two seconds is not scheduled', async () => {
  jest.setSystemTime(getInstant('10:25:58.500'));
  await syncTimers(buildTimer());

  expect(getPendingDates()).toEqual([]);
});

describe('an overdue request that the OS has not delivered', () => {
  beforeEach(async () => {
    await syncTimers(buildTimer());
    moveClock(45);
  });

  test('stays while the finish is unseen', async () => {
    moveClock(20);
    await runSync();

    expect(getPendingDates()).toEqual([getInstant('10:26')]);
  });

  test('stays at the moment that the open app sees the finish, so that it still sounds', async () => {
    takeUnseenFinishedTimers(Date.now());
    await runSync();

    expect(getPendingDates()).toEqual([getInstant('10:26')]);
  });

  test('is removed once the finish was seen', async () => {
    moveClock(1);
    takeUnseenFinishedTimers(Date.now());
    await runSync();

    expect(getPendingDates()).toEqual([]);
  });
});

test('dismissing a timer removes its delivered notification and no other', async () => {
  await phoneNotifications.presentNotification({
    id: 'server-1',
    title: 'Free',
    body: '',
    target: { name: 'Tabs' },
  });
  await syncTimers(buildTimer());
  moveClock(45);
  nativeNotifications.deliverDueRequests();
  await syncTimers();

  expect(await phoneNotifications.getDeliveredIds()).toEqual(['server-1']);
});

describe('an alarm', () => {
  beforeEach(() => {
    setAlarm(laterBooking, 30);
    return runSync({ bookings: [laterBooking] });
  });

  test('stays while the bookings are not loaded', async () => {
    await runSync({ bookings: undefined });

    expect(getPendingDates('alarm:')).toEqual([getInstant('10:30')]);
  });

  test('loses its request when it is moved into the past', async () => {
    setAlarm(laterBooking, 120);
    await runSync({ bookings: [laterBooking] });

    expect(getPendingDates('alarm:')).toEqual([]);
  });
});

test('a refused request does not keep the others from being scheduled', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const scheduleNotification = jest
    .fn(phoneNotifications.scheduleNotification)
    .mockRejectedValueOnce(new Error('refused'));
  useTimerStore.setState({ timers: [buildTimer(), buildTimer({ durationMin: 46 }, dryer)] });
  await runSync({}, { ...phoneNotifications, scheduleNotification });

  expect(getPendingDates()).toEqual([getInstant('10:27')]);
});

test('a timer stopped while its request is being scheduled leaves none', async () => {
  let secondSync: Promise<void> | undefined;
  const scheduleNotification: typeof phoneNotifications.scheduleNotification = async (notification) => {
    secondSync = syncTimers();
    await jest.advanceTimersByTimeAsync(100);
    await phoneNotifications.scheduleNotification(notification);
  };
  useTimerStore.setState({ timers: [buildTimer()] });
  await runSync({}, { ...phoneNotifications, scheduleNotification });
  await secondSync;

  expect(getPendingDates()).toEqual([]);
});

describe('clearTimerData', () => {
  test('leaves no request, even with a sync under way', async () => {
    const runningSync = runSync({ bookings: [laterBooking] });
    await Promise.all([clearTimerData(phoneNotifications), runningSync]);

    expect(getPendingDates()).toEqual([]);
  });

  test('deletes timers, presets and alarms', async () => {
    useTimerStore.setState({ timers: [buildTimer()], presets: { [washer.id]: 45 } });
    setAlarm(laterBooking, 30);
    await clearTimerData(phoneNotifications);

    expect({ ...useTimerStore.getState(), ...useAlarmStore.getState() }).toEqual({
      timers: [],
      presets: {},
      alarms: {},
      defaultLeadMin: null,
    });
  });
});
