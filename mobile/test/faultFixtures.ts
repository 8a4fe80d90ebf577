import type { Schema } from '../src/api/types';

export function buildFaultReport(overrides: Partial<Schema['FaultReport']> = {}): Schema['FaultReport'] {
  return {
    id: 'fault-1',
    buildingId: 'building-1',
    roomId: 'room-1',
    roomName: 'Laundry A',
    applianceName: 'Dryer',
    applianceType: 'dryer',
    category: 'door',
    description: 'It does not close.',
    status: 'open',
    date: '2027-01-04',
    createdAt: '2027-01-04T10:00:00Z',
    ...overrides,
  };
}
