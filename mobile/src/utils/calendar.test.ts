import {
  addLocalDays,
  getDateInWeek,
  getIsoWeek,
  getLocalDate,
  getLocalTime,
  parseTimeOfDay,
} from './calendar';

test('the local date is that of the given timezone', () => {
  expect(getLocalDate('2027-01-10T23:30:00Z', 'Europe/Zurich')).toBe('2027-01-11');
});

test('the local time follows daylight saving time', () => {
  expect(getLocalTime('2027-03-30T06:00:00Z', 'Europe/Zurich')).toBe('08:00');
});

test("a local time that the phone's own timezone skips is kept", () => {
  expect(getLocalTime('2027-03-14T01:30:00Z', 'Europe/Zurich')).toBe('02:30');
});

test.each([
  ['2027-10-31T00:30:00Z', '02:30'],
  ['2027-10-31T01:30:00Z', '02:30'],
  ['2027-03-28T00:59:00Z', '01:59'],
  ['2027-03-28T01:00:00Z', '03:00'],
])('%s, beside a clock change in Zurich, is %s', (instant, expected) => {
  expect(getLocalTime(instant, 'Europe/Zurich')).toBe(expected);
});

test('2 January 2027 belongs to the last ISO week of 2026', () => {
  expect(getIsoWeek('2027-01-02')).toBe('2026-W53');
});

test('a week starts on Monday', () => {
  expect(getDateInWeek('2027-W02', 1)).toBe('2027-01-11');
});

test('adding days crosses a year boundary', () => {
  expect(addLocalDays('2026-12-30', 3)).toBe('2027-01-02');
});

test.each([
  ['7', '07:00'],
  ['19', '19:00'],
  ['730', '07:30'],
  ['0730', '07:30'],
  [' 7.30 ', '07:30'],
  ['19h30', '19:30'],
  ['24:00', '24:00'],
  ['24:30', null],
  ['7:75', null],
  ['', null],
])('typed time %j is read as %j', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});
