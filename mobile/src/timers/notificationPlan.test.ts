import { addMinutes, buildBooking, CURRENT_TIME, TIMEZONE } from '../../test/fixtures';
import {
  buildBookingAt,
  buildTimer,
  dryer,
  getInstant,
  laterBooking,
  runningBooking,
} from '../../test/sessionFixtures';
import { getLocalTime } from '../utils/calendar';
import { type PlanInput, planNotifications } from './notificationPlan';

const EMPTY_INPUT: PlanInput = {
  timers: [],
  bookings: [],
  alarms: {},
  defaultLeadMin: null,
  reminderOn: true,
  serverClockOffsetMs: 0,
};

function describePlan(input: Partial<PlanInput>, now = CURRENT_TIME) {
  return planNotifications({ ...EMPTY_INPUT, ...input }, now).map(
    ({ fireAt, title }) => `${getLocalTime(fireAt, TIMEZONE)} ${title}`,
  );
}

describe('before check-in', () => {
  test('a booking has its opening and its last call', () => {
    expect(describePlan({ bookings: [laterBooking] })).toEqual([
      '10:45 Check-in is open',
      '11:20 Check in to keep your slot',
    ]);
  });

  test('with reminders off only the last call remains', () => {
    expect(describePlan({ bookings: [laterBooking], reminderOn: false })).toEqual([
      '11:20 Check in to keep your slot',
    ]);
  });

  test('an alarm in the same minute replaces the opening', () => {
    expect(describePlan({ bookings: [laterBooking], defaultLeadMin: 15 })).toEqual([
      '10:45 Laundry in 15 min',
      '11:20 Check in to keep your slot',
    ]);
  });

  test('the default alarm covers a fixed time', () => {
    const bookings = [buildBookingAt('11:00', { source: 'fixed' })];

    expect(describePlan({ bookings, defaultLeadMin: 60 })).toContain('10:00 Laundry in 1 h');
  });

  test('a phone that is five minutes slow rings five minutes earlier by its own clock', () => {
    expect(describePlan({ bookings: [laterBooking], serverClockOffsetMs: 300_000 })).toContain(
      '10:40 Check-in is open',
    );
  });

  test('a booking past its check-in has nothing', () => {
    expect(describePlan({ bookings: [laterBooking] }, getInstant('11:31'))).toEqual([]);
  });
});

describe('while checked in', () => {
  test('the slot announces its end', () => {
    expect(describePlan({ bookings: [runningBooking] })).toEqual([
      '10:45 Your slot ends in 15 min',
      '11:00 Your slot has ended',
    ]);
  });

  test("the end is silent when the user's next slot follows directly", () => {
    const bookings = [runningBooking, buildBookingAt('11:00', { id: 'booking-2' })];

    expect(describePlan({ bookings })).not.toContain('11:00 Your slot has ended');
  });

  test('a next slot in another room does not silence the end', () => {
    const bookings = [runningBooking, buildBookingAt('11:00', { id: 'booking-2', roomId: 'room-2' })];

    expect(describePlan({ bookings })).toContain('11:00 Your slot has ended');
  });
});

test('a timer rings without its booking', () => {
  expect(describePlan({ timers: [buildTimer()], bookings: undefined })).toEqual(['10:26 Washer 1 is done']);
});

describe('100 alarms and 2 timers', () => {
  const bookings = Array.from({ length: 100 }, (_, index) =>
    buildBooking({ id: `booking-${index}`, start: addMinutes(laterBooking.start, index) }),
  );
  const timers = [buildTimer({ durationMin: 239 }), buildTimer({ durationMin: 240 }, dryer)];
  const input = { bookings, timers, defaultLeadMin: 60 };

  test('give 60 requests', () => {
    expect(describePlan(input)).toHaveLength(60);
  });

  test('put both timers first, then the earliest alarm', () => {
    expect(describePlan(input).slice(0, 3)).toEqual([
      '13:40 Washer 1 is done',
      '13:41 Dryer is done',
      '10:00 Laundry in 1 h',
    ]);
  });
});
