import { screen, within } from '@testing-library/react-native';

import { fakeServer, type Routes } from '../../../test/fakeServer';
import { buildInterval, buildUser } from '../../../test/fixtures';
import { buildConflict } from '../../../test/manageFixtures';
import { MANAGER_MEMBERSHIP, renderManageScreen } from '../../../test/manageSteps';
import { user } from '../../../test/renderApp';
import { fillField, getRequestBodies, pressControl } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import type { Schema } from '../../api/types';

const CREATE_ROUTE = 'POST /rooms/room-1/blocks';
const BLOCK: Schema['Block'] = {
  ...buildInterval('2027-01-13T08:00:00Z'),
  id: 'block-1',
  roomId: 'room-1',
  roomName: 'Laundry A',
  endDate: '2027-01-13',
  reason: 'Dryer service',
};

function renderBlocks(routes: Routes = {}) {
  return renderManageScreen('ManageBlocks', {
    'GET /buildings/building-1/blocks': { items: [BLOCK] },
    [CREATE_ROUTE]: BLOCK,
    ...routes,
  });
}

async function openForm(routes?: Routes) {
  await renderBlocks(routes);
  await pressControl('Block a time');
  await fillField('Reason', 'Repair');
}

async function selectTime(groupLabel: string, time: string) {
  await user.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name: time }));
}

test('a block of one slot takes one start time', async () => {
  await openForm();
  await pressControl('Wednesday, 13 January', 'checkbox');
  await pressControl('Whole day', 'switch');
  await selectTime('From', '11:00');
  await pressControl('Block');

  expect(getRequestBodies(CREATE_ROUTE)).toEqual([
    {
      start: '2027-01-13T10:00:00.000Z',
      end: '2027-01-13T12:00:00.000Z',
      reason: 'Repair',
      cancelBookings: false,
    },
  ]);
});

test("whole days across two months run from midnight to midnight in the building's timezone", async () => {
  await openForm({
    'GET /me': buildUser({ memberships: [{ ...MANAGER_MEMBERSHIP, timezone: 'Asia/Tokyo' }] }),
  });
  await pressControl('Saturday, 30 January', 'checkbox');
  await pressControl('Next month');
  await pressControl('Monday, 1 February', 'checkbox');
  await pressControl('Block');

  expect(getRequestBodies(CREATE_ROUTE)).toMatchObject([
    { start: '2027-01-29T15:00:00.000Z', end: '2027-02-01T15:00:00.000Z' },
  ]);
});

test('a past day cannot be chosen', async () => {
  await openForm();

  expect(screen.getByRole('checkbox', { name: 'Sunday, 10 January' })).toBeDisabled();
});

test('a block needs a day', async () => {
  await openForm();
  await pressControl('Block');

  expect(screen.getByRole('alert', { name: 'Choose a day in the calendar.' })).toBeOnTheScreen();
  expect(getRequestBodies(CREATE_ROUTE)).toEqual([]);
});

test('an end before the start is refused at the field', async () => {
  await openForm();
  await pressControl('Wednesday, 13 January', 'checkbox');
  await pressControl('Whole day', 'switch');
  await selectTime('From', '15:00');
  await selectTime('Until', '11:00');
  await pressControl('Block');

  expect(screen.getByText('The end has to be after the start.')).toBeOnTheScreen();
  expect(getRequestBodies(CREATE_ROUTE)).toEqual([]);
});

test('affected bookings are shown before they are cancelled', async () => {
  await openForm({
    [CREATE_ROUTE]: new ApiError('block_conflict', 'booked', { conflicts: [buildConflict()] }),
  });
  await pressControl('Tuesday, 19 January', 'checkbox');
  await pressControl('Block');
  expect(screen.getByLabelText('Tue 19 Jan, 09:00–11:00, Apartment 2A')).toBeOnTheScreen();

  fakeServer.setRoutes({ [CREATE_ROUTE]: BLOCK });
  await pressControl('Cancel and block');
  expect(getRequestBodies(CREATE_ROUTE)).toMatchObject([{ cancelBookings: false }, { cancelBookings: true }]);
});

test('a building without a room offers to add one', async () => {
  await renderBlocks({ 'GET /buildings/building-1/rooms': { items: [] } });
  await pressControl('Block a time');

  expect(screen.getByRole('button', { name: 'Add a laundry room' })).toBeOnTheScreen();
});

test('a confirmed removal deletes the block', async () => {
  await renderBlocks({ 'DELETE /blocks/block-1': null });
  await pressControl('Remove block, Wed 13 Jan, 09:00–11:00');
  await pressControl('Remove block');

  expect(fakeServer.getRequests('DELETE /blocks/block-1')).toHaveLength(1);
});
