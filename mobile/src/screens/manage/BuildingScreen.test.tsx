import { screen } from '@testing-library/react-native';

import { buildBuilding, buildEmptyBuilding } from '../../../test/manageFixtures';
import { renderManageScreen } from '../../../test/manageSteps';
import { fillField, getRequestBodies, pressControl } from '../../../test/steps';

test.each([
  [{}, 'Set up the laundry room'],
  [{ roomCount: 1 }, 'Add the appliances'],
  [{ roomCount: 1, applianceCount: 1 }, 'Invite tenants'],
])('with the counts %j the next step is "%s"', async (counts, expectedLabel) => {
  await renderManageScreen('ManageBuilding', { 'GET /buildings/building-1': buildEmptyBuilding(counts) });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a building in use shows no setup, even without appliances or an active code', async () => {
  await renderManageScreen('ManageBuilding', {
    'GET /buildings/building-1': buildBuilding({ applianceCount: 0, activeInvitationCount: 0 }),
  });

  expect(screen.getByRole('button', { name: '0 open faults' })).toBeOnTheScreen();
  expect(screen.queryByText(/to go/)).toBeNull();
});

test('a room is listed with its opening hours', async () => {
  await renderManageScreen('ManageBuilding');

  expect(await screen.findByRole('button', { name: 'Laundry A, Mon–Sat, 07:00–19:00' })).toBeOnTheScreen();
});

test('renaming sends the new name', async () => {
  await renderManageScreen('ManageBuilding', { 'PATCH /buildings/building-1': buildBuilding() });
  await pressControl('Rename building');
  await fillField('Name or address', 'Lindenstrasse 12a');
  await pressControl('Save');

  expect(getRequestBodies('PATCH /buildings/building-1')).toEqual([
    { name: 'Lindenstrasse 12a', managerOrg: 'Genossenschaft am Park' },
  ]);
});

test('a building that the user does not manage says so', async () => {
  await renderManageScreen('ManageFaults', {}, { buildingId: 'building-9' });

  expect(screen.getByText('You do not manage this building')).toBeOnTheScreen();
});
