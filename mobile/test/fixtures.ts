import type { Appliance, Booking, Membership, Room, User } from '../src/api/types';
import { getLocalDate, getLocalTime, MINUTE_MS } from '../src/utils/calendar';

export const TIMEZONE = 'Europe/Zurich';

/** Monday, 11 January 2027, 09:41 in Zurich: the time at which every screen test starts. */
export const CURRENT_TIME = Date.parse('2027-01-11T08:41:00Z');

export function addMinutes(instant: string, minutes: number) {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

export function buildInterval(start: string, durationMinutes = 120) {
  const end = addMinutes(start, durationMinutes);
  return {
    start,
    end,
    date: getLocalDate(start, TIMEZONE),
    startTime: getLocalTime(start, TIMEZONE),
    endTime: getLocalTime(end, TIMEZONE),
  };
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: 'membership-1',
    userId: 'user-1',
    buildingId: 'building-1',
    buildingName: 'Lindenstrasse 12',
    managerOrg: 'Genossenschaft am Park',
    timezone: TIMEZONE,
    role: 'tenant',
    apartmentLabel: '3.2',
    active: true,
    sharesApartment: false,
    onlyManager: false,
    rooms: [{ id: 'room-1', name: 'Laundry A' }],
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'anna@example.com',
    displayName: 'Anna',
    language: 'en',
    reminderOn: true,
    reminderLeadMin: 60,
    createdAt: '2027-01-01T10:00:00Z',
    memberships: [buildMembership()],
    ...overrides,
  };
}

export function buildAppliance(overrides: Partial<Appliance> = {}): Appliance {
  return {
    id: 'washer-1',
    roomId: 'room-1',
    name: 'Washer 1',
    type: 'washer',
    defaultTimerMin: 45,
    status: 'ok',
    ...overrides,
  };
}

export function buildRoom(overrides: Partial<Room> = {}): Room {
  const boundaries = ['07:00', '09:00', '11:00', '13:00', '15:00', '17:00', '19:00'];
  return {
    id: 'room-1',
    buildingId: 'building-1',
    name: 'Laundry A',
    openFrom: '07:00',
    openTo: '19:00',
    slotMinutes: 120,
    maxPerWeek: 2,
    horizonDays: 28,
    openWeekdays: [1, 2, 3, 4, 5, 6],
    archived: false,
    slotTimes: boundaries.slice(1).map((endTime, index) => ({ startTime: boundaries[index]!, endTime })),
    appliances: [
      buildAppliance(),
      buildAppliance({ id: 'dryer-1', name: 'Dryer', type: 'dryer', defaultTimerMin: 50 }),
    ],
    unresolvedFaults: [],
    ...overrides,
  };
}

/** Builds a two-hour booking whose deadlines follow from `start`. */
export function buildBooking({
  start = '2027-01-11T10:00:00Z',
  ...overrides
}: Partial<Booking> = {}): Booking {
  const interval = buildInterval(start);
  return {
    ...interval,
    id: 'booking-1',
    roomId: 'room-1',
    roomName: 'Laundry A',
    buildingId: 'building-1',
    buildingName: 'Lindenstrasse 12',
    timezone: TIMEZONE,
    membershipId: 'membership-1',
    status: 'booked',
    source: 'manual',
    checkInOpensAt: addMinutes(start, -15),
    checkInClosesAt: addMinutes(start, 30),
    checkOutClosesAt: addMinutes(interval.end, 60),
    reclaimClosesAt: addMinutes(interval.end, -15),
    reclaimable: false,
    ...overrides,
  };
}
