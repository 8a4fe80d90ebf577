import type { Schemas } from '../src/apiClient';
import type { TestServer } from './server';
import { createMember, createUser } from './users';

export type ScenarioOptions = {
  buildingName?: string;
  managerOrg?: string;
  room?: Partial<Schemas['RoomInput']>;
  appliances?: Schemas['ApplianceInput'][];
};

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

const DEFAULT_ROOM: Schemas['RoomInput'] = {
  name: 'Laundry A',
  openFrom: '07:00',
  openTo: '19:00',
  openWeekdays: [1, 2, 3, 4, 5, 6],
  slotMinutes: 120,
  maxPerWeek: 3,
  horizonDays: 28,
};

const DEFAULT_APPLIANCES: Schemas['ApplianceInput'][] = [
  { name: 'Washer 1', type: 'washer', defaultTimerMin: 45 },
  { name: 'Washer 2', type: 'washer', defaultTimerMin: 60 },
  { name: 'Dryer', type: 'dryer', defaultTimerMin: 50 },
];

/** Sets up a building with one room, a manager and two tenants, through the CLI and the production API. */
export async function createScenario(
  server: TestServer,
  language: Schemas['Language'],
  options: ScenarioOptions = {},
) {
  const { buildingName = 'Lindenstrasse 12', managerOrg = 'Genossenschaft am Park' } = options;
  const managerCode = await server.createBuilding(buildingName, managerOrg);
  const manager = await createUser(server, 'manager@example.com', language);
  const managerMembership = await manager.api.post('/invitations/redeem', {
    body: { code: managerCode, displayName: 'Regula Frei' },
  });
  const { buildingId } = managerMembership;
  const params = { path: { id: buildingId } };

  async function addRoom(settings?: ScenarioOptions['room'], appliances = DEFAULT_APPLIANCES) {
    const body = { ...DEFAULT_ROOM, ...settings };
    const { id } = await manager.api.post('/buildings/{id}/rooms', { params, body });
    for (const appliance of appliances) {
      await manager.api.post('/rooms/{id}/appliances', { params: { path: { id } }, body: appliance });
    }
    return manager.api.get('/rooms/{id}', { params: { path: { id } } });
  }

  const room = await addRoom(options.room, options.appliances);
  const invitation = await manager.api.post('/buildings/{id}/invitations', {
    params,
    body: { role: 'tenant', maxUses: 24, expiresAt: '2027-02-10T23:00:00Z' },
  });
  let tenantCount = 0;

  async function addTenant(
    apartmentLabel: string,
    displayName = `Tenant ${apartmentLabel}`,
    email = `tenant${++tenantCount}@example.com`,
  ) {
    const user = await createUser(server, email, language);
    const body = { code: invitation.code, apartmentLabel, displayName };
    return createMember(user, await user.api.post('/invitations/redeem', { body }), room.id);
  }

  function getAppliance(name: string) {
    const appliance = room.appliances.find((candidate) => candidate.name === name);
    if (!appliance) throw new Error(`Room "${room.name}" has no appliance named "${name}".`);
    return appliance;
  }

  return {
    buildingId,
    room,
    invitation,
    manager: createMember(manager, managerMembership, room.id),
    tenant: await addTenant('3B', 'Anna Keller', 'tenant@example.com'),
    neighbour: await addTenant('2A', 'Marco Rossi', 'neighbour@example.com'),
    addRoom,
    addTenant,
    getAppliance,
  };
}
