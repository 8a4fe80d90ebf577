import { screen, within } from '@testing-library/react-native';

import { fakeServer } from '../../../test/fakeServer';
import { buildUser } from '../../../test/fixtures';
import { buildBuilding, buildEmptyBuilding, buildFeedback } from '../../../test/manageFixtures';
import { MANAGER_MEMBERSHIP, renderManageTab } from '../../../test/manageSteps';
import { fillField, getRequestBodies, pressControl } from '../../../test/steps';
import { ApiError } from '../../api/apiError';

const BUILDINGS = [
  buildBuilding({ openFaultCount: 2, pendingRequestCount: 1 }),
  buildBuilding({ id: 'building-2', name: 'Parkweg 3', openFaultCount: 1 }),
  buildBuilding({ id: 'building-3', name: 'Parkweg 5' }),
];

test('a building shows its counts of faults and requests', async () => {
  await renderManageTab({ 'GET /buildings': { items: BUILDINGS } });

  expect(
    screen.getByRole('button', { name: 'Lindenstrasse 12, 1 room, 24 apartments, 2 faults, 1 request' }),
  ).toBeOnTheScreen();
});

test('the totals cover every page of buildings', async () => {
  await renderManageTab({
    'GET /buildings': ({ query }) =>
      query.cursor ? { items: BUILDINGS.slice(1) } : { items: BUILDINGS.slice(0, 1), nextCursor: 'page-2' },
  });

  expect(screen.getByRole('button', { name: '3 open faults' })).toBeOnTheScreen();
});

test('a total of one building opens its list directly', async () => {
  await renderManageTab({ 'GET /buildings': { items: BUILDINGS } });
  await pressControl('1 request waiting');

  expect(screen.getByRole('heading', { name: 'Fixed times' })).toBeOnTheScreen();
});

test('a total of several buildings offers only those concerned', async () => {
  await renderManageTab({ 'GET /buildings': { items: BUILDINGS } });
  await pressControl('3 open faults');

  const rows = screen.getAllByRole('button', { name: /apartments/ });
  expect(rows).toHaveLength(2);
  expect(within(rows[1]!).getByText('Parkweg 3')).toBeOnTheScreen();
});

test('a long list is searched without regard to case and accents', async () => {
  const names = ['Zürichstrasse 4', ...Array.from({ length: 9 }, (_, index) => `Parkweg ${index + 1}`)];
  await renderManageTab({
    'GET /buildings': { items: names.map((name) => buildBuilding({ id: name, name })) },
  });
  await fillField('Find a building', 'ZUERICH');

  expect(screen.getByRole('button', { name: /apartments/ })).toHaveAccessibleName(/^Zürichstrasse 4/);
});

test('the latest feedback names its rating, building and day', async () => {
  await renderManageTab({ 'GET /feedback': { items: [buildFeedback()] } });

  expect(
    screen.getByRole('button', { name: '4 of 5 stars, Lint filter was full, Lindenstrasse 12, yesterday' }),
  ).toBeOnTheScreen();
});

test("the operator's empty building offers its setup", async () => {
  await renderManageTab({ 'GET /buildings': { items: [buildEmptyBuilding()] } });

  expect(screen.getByRole('button', { name: 'Set up the building' })).toBeOnTheScreen();
});

test('a building needs a name', async () => {
  await renderManageTab();
  await pressControl('New building');
  await pressControl('Add building');

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  expect(getRequestBodies('POST /buildings')).toEqual([]);
});

test("a new building gets a trimmed name and the manager's organisation", async () => {
  await renderManageTab();
  await pressControl('New building');
  await fillField('Name or address', ' Parkweg 3 ');
  await pressControl('Add building');

  expect(getRequestBodies('POST /buildings')).toEqual([
    { name: 'Parkweg 3', managerOrg: 'Genossenschaft am Park' },
  ]);
});

test('a new building opens on its first step', async () => {
  const building = buildEmptyBuilding({ id: 'building-2' });
  const membership = { ...MANAGER_MEMBERSHIP, id: 'membership-2', buildingId: 'building-2', rooms: [] };
  await renderManageTab({ 'POST /buildings': building, 'GET /buildings/building-2': building });
  await pressControl('New building');
  await fillField('Name or address', 'Parkweg 3');
  fakeServer.setRoutes({ 'GET /me': buildUser({ memberships: [MANAGER_MEMBERSHIP, membership] }) });
  await pressControl('Add building');

  expect(screen.getByRole('button', { name: 'Set up the laundry room' })).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  await renderManageTab({ 'POST /buildings': new ApiError('internal_error', 'failed') });
  await pressControl('New building');
  await fillField('Name or address', 'Parkweg 3');
  await pressControl('Add building');

  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name or address')).toHaveDisplayValue('Parkweg 3');
});
