import { screen } from '@testing-library/react-native';

import { buildRoom } from '../../../test/fixtures';
import { renderManageScreen } from '../../../test/manageSteps';
import { user } from '../../../test/renderApp';
import { fillField, getRequestBodies, pressControl } from '../../../test/steps';
import type { Routes } from '../../../test/fakeServer';
import { ApiError } from '../../api/apiError';

const PREVIEW_ROUTE = 'POST /buildings/building-1/room-preview';
const CREATE_ROUTE = 'POST /buildings/building-1/rooms';
const PREVIEW = {
  slotTimes: buildRoom().slotTimes,
  unusedMinutes: 0,
  misfitBookingCount: 0,
  misfitFixedTimeCount: 0,
};

function renderNewRoom(routes: Routes = {}) {
  return renderManageScreen('ManageNewRoom', {
    [PREVIEW_ROUTE]: PREVIEW,
    [CREATE_ROUTE]: buildRoom(),
    ...routes,
  });
}

async function renderRoomSettings(routes: Routes = {}) {
  await renderManageScreen(
    'ManageRoomSettings',
    { [PREVIEW_ROUTE]: PREVIEW, ...routes },
    { roomId: 'room-1' },
  );
}

test('a new room proposes Monday to Saturday, 07:00–21:00', async () => {
  await renderNewRoom();
  await pressControl('Create laundry room');

  expect(getRequestBodies(CREATE_ROUTE)).toMatchObject([
    { openWeekdays: [1, 2, 3, 4, 5, 6], openFrom: '07:00', openTo: '21:00', horizonDays: 28 },
  ]);
});

test('a new room opens on its appliances', async () => {
  await renderNewRoom();
  await pressControl('Create laundry room');

  expect(screen.getByRole('button', { name: 'Add an appliance' })).toBeOnTheScreen();
});

test("the preview shows the server's slots", async () => {
  await renderNewRoom();

  expect(screen.getByText('6 slots a day')).toBeOnTheScreen();
  expect(screen.getByText('17:00–19:00')).toBeOnTheScreen();
});

test('quick changes ask for one preview', async () => {
  await renderNewRoom();
  await user.press(screen.getByRole('button', { name: 'Increase: Slot length' }));
  await pressControl('Increase: Slot length');

  expect(getRequestBodies(PREVIEW_ROUTE)).toMatchObject([{ slotMinutes: 120 }, { slotMinutes: 180 }]);
});

test.each([
  ['22.30', '22:30'],
  ['0', '24:00'],
])('the closing time "%s" is sent as %s', async (text, openTo) => {
  await renderNewRoom();
  await fillField('Closes at', text);
  await pressControl('Create laundry room');

  expect(getRequestBodies(CREATE_ROUTE)).toMatchObject([{ openTo }]);
});

test.each([
  ['closes_before_opening', 'The room has to close after it opens.'],
  ['slot_longer_than_day', 'A slot cannot be longer than the opening hours.'],
] as const)('%s is shown once and keeps the typed time', async (code, sentence) => {
  const refusal = new ApiError(code, 'invalid opening hours');
  await renderNewRoom({ [PREVIEW_ROUTE]: refusal, [CREATE_ROUTE]: refusal });
  await fillField('Closes at', '06:00');
  await pressControl('Create laundry room');

  expect(screen.getAllByText(sentence)).toHaveLength(1);
  expect(screen.getByLabelText('Closes at')).toHaveDisplayValue('06:00');
});

test.each([
  ['Opens at', 'soon', 'Enter a time such as 07:30.'],
  ['Days that can be booked ahead', '61', 'Enter a whole number from 1 to 60.'],
  ['Days that can be booked ahead', '1.5', 'Enter a whole number from 1 to 60.'],
])('"%s" refuses "%s" before sending', async (label, text, sentence) => {
  await renderNewRoom();
  await fillField(label, text);
  await pressControl('Create laundry room');

  expect(screen.getByText(sentence)).toBeOnTheScreen();
  expect(getRequestBodies(CREATE_ROUTE)).toEqual([]);
});

test('a room needs an open weekday', async () => {
  await renderRoomSettings({ 'GET /rooms/room-1': buildRoom({ openWeekdays: [1] }) });
  await pressControl('Monday', 'checkbox');
  await pressControl('Save');

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  expect(getRequestBodies('PATCH /rooms/room-1')).toEqual([]);
});

test('the preview of an existing room counts what no longer fits', async () => {
  await renderRoomSettings({
    [PREVIEW_ROUTE]: { ...PREVIEW, misfitBookingCount: 2, misfitFixedTimeCount: 1 },
  });

  expect(getRequestBodies(PREVIEW_ROUTE)).toMatchObject([{ roomId: 'room-1' }]);
  expect(screen.getByText(/^2 bookings no longer fit/)).toBeOnTheScreen();
  expect(screen.getByText(/^1 fixed time no longer fits/)).toBeOnTheScreen();
});

test('going back with changes asks first', async () => {
  await renderRoomSettings();
  await fillField('Name', 'Cellar');
  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Discard your input?' })).toBeOnTheScreen();
});
