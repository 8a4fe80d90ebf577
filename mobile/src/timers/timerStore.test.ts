import AsyncStorage from '@react-native-async-storage/async-storage';

import { CURRENT_TIME } from '../../test/fixtures';
import {
  buildTimer,
  dryer,
  getInstant,
  laterBooking,
  moveClock,
  runningBooking,
  washer,
} from '../../test/sessionFixtures';
import { getAlarmLead, prunePastAlarms, setAlarm, setDefaultAlarm, useAlarmStore } from './alarmStore';
import { createTimerSubject } from './timer';
import {
  extendTimer,
  pruneSeenTimers,
  snoozeTimer,
  startTimer,
  takeUnseenFinishedTimers,
  useTimerStore,
} from './timerStore';

const washerSubject = createTimerSubject(runningBooking, washer);

beforeEach(() => {
  jest.useFakeTimers({ now: CURRENT_TIME });
  useTimerStore.setState(useTimerStore.getInitialState());
  useAlarmStore.setState(useAlarmStore.getInitialState());
});

describe('timers', () => {
  const getDurations = () => useTimerStore.getState().timers.map((timer) => timer.durationMin);

  test('a new run replaces the run of the same appliance only', () => {
    startTimer(washerSubject, 45);
    startTimer(createTimerSubject(runningBooking, dryer), 50);
    startTimer(washerSubject, 30);

    expect(getDurations()).toEqual([50, 30]);
  });

  test('an extension stops at 240 minutes in all', () => {
    startTimer(washerSubject, 230);
    extendTimer(washer.id, 30);

    expect(getDurations()).toEqual([240]);
  });

  test('a finished timer is not extended', () => {
    startTimer(washerSubject, 45);
    moveClock(46);
    extendTimer(washer.id, 30);

    expect(getDurations()).toEqual([45]);
  });

  test('a snooze leaves the preset unchanged', () => {
    startTimer(washerSubject, 90);
    moveClock(90);
    snoozeTimer(washer.id);

    expect(useTimerStore.getState().presets).toEqual({ [washer.id]: 90 });
  });

  test('a snoozed run is announced like any other', () => {
    useTimerStore.setState({ timers: [buildTimer({ seenAt: CURRENT_TIME })] });
    snoozeTimer(washer.id);

    expect(takeUnseenFinishedTimers(getInstant('09:51'))).toHaveLength(1);
  });

  test('pruning removes a timer seen over six hours ago and keeps one never seen', () => {
    useTimerStore.setState({ timers: [buildTimer({ seenAt: getInstant('10:30') }), buildTimer({}, dryer)] });
    pruneSeenTimers(getInstant('16:31'));

    expect(useTimerStore.getState().timers.map((timer) => timer.applianceId)).toEqual([dryer.id]);
  });
});

describe('alarms', () => {
  test('switching an alarm off overrides the default', () => {
    setDefaultAlarm(30);
    setAlarm(laterBooking, null);

    expect(getAlarmLead(useAlarmStore.getState(), laterBooking.id)).toBeNull();
  });

  test('pruning removes only the alarms of slots that have ended', () => {
    setAlarm({ ...runningBooking, id: 'ended' }, 15);
    setAlarm(laterBooking, 15);
    prunePastAlarms(getInstant('11:00'));

    expect(Object.keys(useAlarmStore.getState().alarms)).toEqual([laterBooking.id]);
  });
});

// These strings are what phones hold. A new format needs a migration, never an edit here.
describe('stored format version 1', () => {
  test('timers and presets open whole', async () => {
    await AsyncStorage.setItem(
      'oblo.timers',
      `{"version":1,"state":{"presets":{"washer-1":45},"timers":[{"applianceId":"washer-1",
        "applianceName":"Washer 1","applianceType":"washer","bookingId":"booking-1","roomId":"room-1",
        "roomName":"Laundry A","timezone":"Europe/Zurich","slotEndsAt":1799661600000,
        "startedAt":1799656860000,"durationMin":45,"seenAt":1799659560000}]}}`,
    );
    await useTimerStore.persist.rehydrate();

    expect(useTimerStore.getState()).toEqual({
      timers: [buildTimer({ seenAt: getInstant('10:26') })],
      presets: { [washer.id]: 45 },
    });
  });

  test('alarms and the default alarm open whole', async () => {
    setAlarm(laterBooking, 15);
    setDefaultAlarm(60);
    const expectedState = useAlarmStore.getState();
    useAlarmStore.setState(useAlarmStore.getInitialState());
    await AsyncStorage.setItem(
      'oblo.alarms',
      '{"version":1,"state":{"alarms":{"booking-1":{"leadMin":15,"slotEndsAt":1799668800000}},"defaultLeadMin":60}}',
    );
    await useAlarmStore.persist.rehydrate();

    expect(useAlarmStore.getState()).toEqual(expectedState);
  });
});
