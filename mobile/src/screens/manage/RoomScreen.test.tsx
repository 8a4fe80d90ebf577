import { screen } from '@testing-library/react-native';

import { fakeServer, type Routes } from '../../../test/fakeServer';
import { buildAppliance } from '../../../test/fixtures';
import { buildConflict } from '../../../test/manageFixtures';
import { renderManageScreen } from '../../../test/manageSteps';
import { fillField, getRequestBodies, pressControl } from '../../../test/steps';
import { ApiError } from '../../api/apiError';

const BOOKED_ROOM: Routes = {
  'DELETE /rooms/room-1': ({ query }) =>
    query.cancelBookings ? null : new ApiError('block_conflict', 'booked', { conflicts: [buildConflict()] }),
};

function renderRoom(routes: Routes = {}) {
  return renderManageScreen('ManageRoom', routes, { roomId: 'room-1' });
}

test('a second washer is proposed as "Washer 2"', async () => {
  await renderRoom({ 'POST /rooms/room-1/appliances': buildAppliance() });
  await pressControl('Add an appliance');
  await pressControl('Add');

  expect(getRequestBodies('POST /rooms/room-1/appliances')).toEqual([
    { name: 'Washer 2', type: 'washer', defaultTimerMin: 60 },
  ]);
});

test('the proposed name follows the type', async () => {
  await renderRoom();
  await pressControl('Add an appliance');
  await pressControl('Dryer', 'radio');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dryer 2');
});

test('a typed name stays when the type changes', async () => {
  await renderRoom();
  await pressControl('Add an appliance');
  await fillField('Name', 'Secomat');
  await pressControl('Other', 'radio');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Secomat');
});

test("an appliance's timer can be changed", async () => {
  await renderRoom({ 'PATCH /appliances/washer-1': buildAppliance() });
  await pressControl(/^Washer 1/);
  await pressControl('Increase: Timer');
  await pressControl('Save');

  expect(getRequestBodies('PATCH /appliances/washer-1')).toEqual([
    { name: 'Washer 1', type: 'washer', defaultTimerMin: 50 },
  ]);
});

test('an appliance is archived only after a confirmation', async () => {
  await renderRoom({ 'DELETE /appliances/washer-1': null });
  await pressControl(/^Washer 1/);
  await pressControl('Archive appliance');
  expect(fakeServer.getRequests('DELETE /appliances/washer-1')).toHaveLength(0);

  await pressControl('Archive appliance');
  expect(fakeServer.getRequests('DELETE /appliances/washer-1')).toHaveLength(1);
});

test('archiving a booked room lists its bookings first', async () => {
  await renderRoom(BOOKED_ROOM);
  await pressControl('Archive laundry room');
  await pressControl('Archive laundry room');

  expect(screen.getByLabelText('Tue 19 Jan, 09:00–11:00, Apartment 2A')).toBeOnTheScreen();
});

test('bookings are cancelled only by the second confirmation', async () => {
  await renderRoom(BOOKED_ROOM);
  await pressControl('Archive laundry room');
  await pressControl('Archive laundry room');
  await pressControl('Cancel and archive');

  const queries = fakeServer.getRequests('DELETE /rooms/room-1').map(({ query }) => query);
  expect(queries).toEqual([{ cancelBookings: false }, { cancelBookings: true }]);
});
