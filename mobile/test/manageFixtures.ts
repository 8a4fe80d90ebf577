import type { Schema } from '../src/api/types';
import { buildInterval, TIMEZONE } from './fixtures';

export function buildBuilding(overrides: Partial<Schema['Building']> = {}): Schema['Building'] {
  return {
    id: 'building-1',
    name: 'Lindenstrasse 12',
    managerOrg: 'Genossenschaft am Park',
    timezone: TIMEZONE,
    roomCount: 1,
    applianceCount: 2,
    apartmentCount: 24,
    memberCount: 30,
    activeInvitationCount: 1,
    openFaultCount: 0,
    pendingRequestCount: 0,
    ...overrides,
  };
}

/** A building as `oblo create-building` leaves it, once its first manager has joined. */
export function buildEmptyBuilding(overrides: Partial<Schema['Building']> = {}) {
  const counts = {
    roomCount: 0,
    applianceCount: 0,
    apartmentCount: 0,
    memberCount: 1,
    activeInvitationCount: 0,
  };
  return buildBuilding({ ...counts, ...overrides });
}

export function buildInvitation(overrides: Partial<Schema['Invitation']> = {}): Schema['Invitation'] {
  return {
    id: 'invitation-1',
    code: 'ABCD2345',
    buildingId: 'building-1',
    role: 'tenant',
    maxUses: 20,
    usedCount: 3,
    expiresAt: '2027-02-10T22:59:59Z',
    revoked: false,
    status: 'active',
    ...overrides,
  };
}

export function buildConflict(overrides: Partial<Schema['Conflict']> = {}): Schema['Conflict'] {
  return {
    ...buildInterval('2027-01-19T08:00:00Z'),
    type: 'booking',
    apartmentLabel: '2A',
    bookingId: 'booking-1',
    bookingStatus: 'booked',
    ...overrides,
  };
}

export function buildFeedback(overrides: Partial<Schema['Feedback']> = {}): Schema['Feedback'] {
  return {
    id: 'feedback-1',
    bookingId: 'booking-1',
    buildingId: 'building-1',
    buildingName: 'Lindenstrasse 12',
    roomName: 'Laundry A',
    apartmentLabel: '3B',
    date: '2027-01-10',
    rating: 4,
    roomClean: true,
    machinesEmptied: true,
    comment: 'Lint filter was full',
    createdAt: '2027-01-10T10:00:00Z',
    ...overrides,
  };
}
