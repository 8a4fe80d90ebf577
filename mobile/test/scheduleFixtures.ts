import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import type { Booking, Room, Schedule, Schema, Slot } from '../src/api/types';
import { addLocalDays, getDateInWeek, getLocalDate, MINUTE_MS } from '../src/utils/calendar';
import type { FakeRequest } from './fakeServer';
import { addMinutes, buildInterval, buildRoom, TIMEZONE } from './fixtures';

/** Converts a time in Zurich, such as '2027-01-15 09:00', to an instant. */
export function toInstant(localTime: string) {
  return fromZonedTime(localTime, TIMEZONE).toISOString();
}

export type ScheduleOptions = {
  room?: Room;
  /** The user's own bookings. */
  bookings?: Booking[];
  /** Changes to otherwise free slots, by local start. */
  slots?: Record<string, Partial<Slot>>;
  usage?: Schema['WeeklyUsage'];
};

function getTiming({ start, end }: Schema['LocalInterval'], horizonDate: string): Slot['timing'] {
  if (Date.parse(end) - Date.now() < 15 * MINUTE_MS) return 'past';
  if (Date.parse(start) <= Date.now()) return 'started';
  return getLocalDate(start, TIMEZONE) > horizonDate ? 'beyond_horizon' : 'future';
}

/** Builds a week as the server would at the current fake time. */
export function buildSchedule(week: string, options: ScheduleOptions = {}): Schedule {
  const { room = buildRoom(), bookings = [], slots = {} } = options;
  const horizonDate = addLocalDays(getLocalDate(Date.now(), TIMEZONE), room.horizonDays);
  const days = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    date: getDateInWeek(week, weekday),
    open: room.openWeekdays.includes(weekday),
  }));
  const weekBookings = bookings.filter((booking) => days.some(({ date }) => date === booking.date));

  function buildSlot(localStart: string): Slot {
    const interval = buildInterval(toInstant(localStart), room.slotMinutes);
    const bookingId = bookings.find(({ start }) => Date.parse(start) === Date.parse(interval.start))?.id;
    const state = slots[localStart]?.state ?? (bookingId ? 'mine' : 'free');
    const timing = getTiming(interval, horizonDate);
    const bookable = state === 'free' && (timing === 'future' || timing === 'started');
    const checkInClosesAt = addMinutes(interval.start, 30);
    return { ...interval, state, timing, bookable, checkInClosesAt, bookingId, ...slots[localStart] };
  }

  return {
    roomId: room.id,
    week,
    days,
    slots: days
      .filter(({ open }) => open)
      .flatMap(({ date }) => room.slotTimes.map(({ startTime }) => buildSlot(`${date} ${startTime}`))),
    appliances: room.appliances,
    unresolvedFaults: room.unresolvedFaults,
    usage: options.usage ?? {
      bookingCount: weekBookings.length,
      maxPerWeek: room.maxPerWeek,
      bookings: weekBookings.map((booking) => ({ ...booking, bookingId: booking.id })),
    },
    horizonDays: room.horizonDays,
    horizonDate,
  };
}

/** Returns the routes that serve any week of the room, and the user's bookings. */
export function buildScheduleRoutes(options: ScheduleOptions = {}) {
  const { room = buildRoom(), bookings = [] } = options;
  return {
    [`GET /rooms/${room.id}`]: room,
    [`GET /rooms/${room.id}/schedule`]: ({ query }: FakeRequest) =>
      buildSchedule(query.week as string, options),
    'GET /bookings': ({ query }: FakeRequest) => ({ items: query.scope === 'upcoming' ? bookings : [] }),
  };
}

export function buildWaitAlert({
  start = toInstant('2027-01-15 09:00'),
  ...overrides
}: Partial<Schema['WaitAlert']> = {}): Schema['WaitAlert'] {
  return {
    ...buildInterval(start),
    id: 'alert-1',
    membershipId: 'membership-1',
    roomId: 'room-1',
    roomName: 'Laundry A',
    buildingId: 'building-1',
    status: 'active',
    position: 1,
    ...overrides,
  };
}

export function buildFixedRequest(overrides: Partial<Schema['FixedRequest']> = {}): Schema['FixedRequest'] {
  return {
    id: 'request-1',
    membershipId: 'membership-1',
    roomId: 'room-1',
    roomName: 'Laundry A',
    buildingId: 'building-1',
    apartmentLabel: '3.2',
    displayName: 'Anna',
    weekday: 2,
    startTime: '07:00',
    endTime: '09:00',
    durationMin: 120,
    note: '',
    status: 'pending',
    createdAt: '2027-01-10T10:00:00Z',
    ...overrides,
  };
}
