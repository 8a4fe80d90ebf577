import { convertPeriodToInterval, formatPeriod, listMonthWeeks, selectDate, WHOLE_DAY } from './blockPeriod';

const SINGLE_DAY = { date: '2027-01-13', endDate: '2027-01-13' };
const THREE_DAYS = { date: '2027-01-13', endDate: '2027-01-15' };

test('a later date extends a single day', () => {
  expect(selectDate(SINGLE_DAY, '2027-01-15')).toEqual(THREE_DAYS);
});

test.each([
  [SINGLE_DAY, '2027-01-12'],
  [THREE_DAYS, '2027-01-20'],
])('%j starts over at %s', (range, date) => {
  expect(selectDate(range, date)).toEqual({ date, endDate: date });
});

test('the day on which summer time begins lasts 23 hours', () => {
  const period = { date: '2027-03-28', endDate: '2027-03-28', ...WHOLE_DAY };

  expect(convertPeriodToInterval(period, 'Europe/Zurich')).toEqual({
    start: '2027-03-27T23:00:00.000Z',
    end: '2027-03-28T22:00:00.000Z',
  });
});

test.each([
  [{ ...SINGLE_DAY, ...WHOLE_DAY }, 'Wed 13 Jan, all day'],
  [{ ...THREE_DAYS, ...WHOLE_DAY }, 'Wed 13 Jan – Fri 15 Jan'],
  [{ ...THREE_DAYS, startTime: '15:00', endTime: '11:00' }, 'Wed 13 Jan, 15:00 – Fri 15 Jan, 11:00'],
])('%j reads "%s"', (period, expectedText) => {
  expect(formatPeriod(period).replaceAll('\u00a0', ' ')).toBe(expectedText);
});

test('a month that begins in the last week of the previous year has all its weeks', () => {
  const mondays = listMonthWeeks('2027-01').map(([monday]) => monday);

  expect(mondays).toEqual(['2026-12-28', '2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25']);
});
