import { buildTimer, getInstant } from '../../test/sessionFixtures';
import { formatCountdown } from './sessionFormat';
import { getOverrunMinutes, getRemainingSeconds, isTimerRunning, parseDuration, stepDuration } from './timer';

test('the remaining time follows from the clock alone', () => {
  expect(getRemainingSeconds(buildTimer(), getInstant('10:11'))).toBe(15 * 60);
});

test('a timer is finished from its end on', () => {
  expect(isTimerRunning(buildTimer(), getInstant('10:26'))).toBe(false);
});

test.each([
  ['10:59:00', 0],
  ['11:00:30', 0],
  ['11:11:30', 11],
])('a run that ends at %s outlasts a slot that ends at 11:00 by %i minutes', (end, expectedMinutes) => {
  expect(getOverrunMinutes(getInstant(end), getInstant('11:00'))).toBe(expectedMinutes);
});

test.each([
  ['5', 5],
  ['240', 240],
  [' 47 ', 47],
  ['045', 45],
  ['4', null],
  ['241', null],
  ['', null],
  ['7.5', null],
  ['1e2', null],
  ['-10', null],
])('parseDuration(%j) is %j', (text, expectedMinutes) => {
  expect(parseDuration(text)).toBe(expectedMinutes);
});

test.each([
  [45, 1, 50],
  [47, 1, 50],
  [47, -1, 45],
  [240, 1, 240],
  [5, -1, 5],
  [999, -1, 240],
] as const)('stepDuration(%i, %i) is %i', (minutes, direction, expectedMinutes) => {
  expect(stepDuration(minutes, direction)).toBe(expectedMinutes);
});

test.each([
  [9, '0:09'],
  [1634, '27:14'],
  [3600, '1:00:00'],
])('formatCountdown(%i) is %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});
