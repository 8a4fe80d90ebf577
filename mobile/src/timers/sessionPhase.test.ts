import { buildBookingAt, getInstant, laterBooking, runningBooking } from '../../test/sessionFixtures';
import {
  canReclaimBooking,
  canStartTimers,
  findCurrentBooking,
  getSessionCountdown,
  getSessionPhase,
} from './sessionPhase';

test.each([
  ['10:44:59', 'upcoming'],
  ['10:45:00', 'check_in_open'],
  ['11:30:00', 'check_in_open'],
  ['11:30:01', 'no_show'],
])('at %s a booking of 11:00 without check-in is %s', (time, expectedPhase) => {
  expect(getSessionPhase(laterBooking, getInstant(time))).toBe(expectedPhase);
});

test.each([
  ['10:59:59', 'running'],
  ['11:00:00', 'overtime'],
  ['12:00:00', 'overtime'],
  ['12:00:01', 'completed'],
])('at %s a checked-in booking that ends at 11:00 is %s', (time, expectedPhase) => {
  expect(getSessionPhase(runningBooking, getInstant(time))).toBe(expectedPhase);
});

test.each([
  ['10:41', laterBooking, { kind: 'untilStart', minutes: 19 }],
  ['11:04', laterBooking, { kind: 'untilCheckInCloses', minutes: 26 }],
  ['10:09', runningBooking, { kind: 'untilEnd', minutes: 51 }],
  ['11:12:30', runningBooking, { kind: 'overtime', minutes: 12 }],
  ['12:30', runningBooking, null],
])('the countdown at %s', (time, booking, expectedCountdown) => {
  expect(getSessionCountdown(booking, getInstant(time))).toEqual(expectedCountdown);
});

test.each([
  { time: '10:50', isOnline: true, expected: false },
  { time: '10:44', isOnline: false, expected: false },
  { time: '10:50', isOnline: false, expected: true },
  { time: '12:00', isOnline: false, expected: true },
  { time: '13:00', isOnline: false, expected: false },
])('without check-in for 11:00, canStartTimers at $time with isOnline $isOnline is $expected', (row) => {
  expect(canStartTimers(laterBooking, getInstant(row.time), row.isOnline)).toBe(row.expected);
});

test('a no-show cannot be reclaimed from its deadline on, whatever the cache says', () => {
  const noShow = { ...laterBooking, status: 'no_show', reclaimable: true } as const;

  expect(canReclaimBooking(noShow, getInstant('12:45'))).toBe(false);
});

describe('findCurrentBooking', () => {
  test('prefers an open check-in to the session before it', () => {
    expect(findCurrentBooking([runningBooking, laterBooking], getInstant('10:50'))).toBe(laterBooking);
  });

  test('skips a no-show that somebody else has taken', () => {
    const noShow = buildBookingAt('09:00', { status: 'no_show' });

    expect(findCurrentBooking([noShow, laterBooking], getInstant('09:41'))).toBe(laterBooking);
  });
});
