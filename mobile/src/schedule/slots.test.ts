import { buildRoom, CURRENT_TIME } from '../../test/fixtures';
import { buildSchedule } from '../../test/scheduleFixtures';
import { convertMinutesToTime } from '../utils/calendar';
import { buildGridRows, findNextFreeSlot } from './slots';

beforeEach(() => jest.useFakeTimers({ now: CURRENT_TIME }));

describe('buildGridRows', () => {
  test.each([1, 24])('gives one row for each of %i slots a day', (slotCount) => {
    const slotTimes = Array.from({ length: slotCount }, (_, hour) => ({
      startTime: convertMinutesToTime(hour * 60),
      endTime: convertMinutesToTime(hour * 60 + 60),
    }));

    const rows = buildGridRows(
      buildSchedule('2027-W03', { room: buildRoom({ slotMinutes: 60, slotTimes }) }),
    );

    expect(rows.map(({ startTime }) => startTime)).toEqual(slotTimes.map(({ startTime }) => startTime));
  });

  test('leaves the cells of a closed day empty', () => {
    const [firstRow] = buildGridRows(buildSchedule('2027-W03'));

    expect(firstRow?.cells.filter(({ slot }) => !slot).map(({ date }) => date)).toEqual(['2027-01-24']);
  });

  test('keeps the other slots in their rows when a day lacks one, as in a DST gap', () => {
    const schedule = buildSchedule('2027-W03');

    const rows = buildGridRows({ ...schedule, slots: schedule.slots.slice(1) });

    expect(rows.slice(0, 2).map(({ cells }) => cells[0]?.slot?.startTime)).toEqual([undefined, '09:00']);
  });
});

test('findNextFreeSlot skips a week whose limit is reached', () => {
  const fullWeek = buildSchedule('2027-W02', { usage: { bookingCount: 2, maxPerWeek: 2, bookings: [] } });

  const slot = findNextFreeSlot([fullWeek, buildSchedule('2027-W03')], CURRENT_TIME);

  expect(slot).toMatchObject({ date: '2027-01-18', startTime: '07:00' });
});
