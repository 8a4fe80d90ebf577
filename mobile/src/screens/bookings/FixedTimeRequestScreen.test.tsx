import { screen } from '@testing-library/react-native';

import { fakeServer, type Routes } from '../../../test/fakeServer';
import { buildMembership, buildRoom, buildUser } from '../../../test/fixtures';
import { navigateTo, user } from '../../../test/renderApp';
import { buildFixedRequest } from '../../../test/scheduleFixtures';
import { renderSchedule } from '../../../test/scheduleSteps';
import { getButton, pressControl, withholdReply } from '../../../test/steps';
import { ApiError } from '../../api/apiError';

const CREATE_ROUTE = 'POST /fixed-requests';
const NOTE_LABEL = 'Note to the management';

async function renderForm(routes: Routes = {}) {
  await renderSchedule({}, { [CREATE_ROUTE]: buildFixedRequest(), ...routes });
  await navigateTo('Bookings');
  await pressControl(/^Request a fixed time/);
}

async function enterTimes(startTime: string, endTime: string) {
  await user.paste(screen.getByLabelText('From'), startTime);
  await user.paste(screen.getByLabelText('Until'), endTime);
}

async function sendForm() {
  await pressControl('Send request');
  return fakeServer.getRequests(CREATE_ROUTE).at(-1)?.body;
}

test('the form proposes the first slot of the first open day', async () => {
  await renderForm();

  expect(await sendForm()).toMatchObject({
    roomId: 'room-1',
    weekday: 1,
    startTime: '07:00',
    durationMin: 120,
  });
});

test('the form offers no closed weekday', async () => {
  await renderForm();

  expect(screen.queryByRole('radio', { name: 'Sunday' })).toBeNull();
});

test('the chips choose a day, a start and a duration on the slot grid', async () => {
  await renderForm();

  for (const chip of ['Tuesday', '4 h', '13:00']) await pressControl(chip, 'radio');

  expect(await sendForm()).toMatchObject({ weekday: 2, startTime: '13:00', durationMin: 240 });
});

test('a later start shortens a duration that would pass closing time', async () => {
  await renderForm();

  for (const chip of ['6 h', '17:00']) await pressControl(chip, 'radio');

  expect(await sendForm()).toMatchObject({ startTime: '17:00', durationMin: 120 });
});

test('"Whole day" requests the opening hours', async () => {
  await renderForm();

  await pressControl('Whole day', 'radio');

  expect(await sendForm()).toMatchObject({ startTime: '07:00', durationMin: 720 });
});

test('typed times may lie off the slot grid', async () => {
  await renderForm();

  await enterTimes('8', '10.15');

  expect(await sendForm()).toMatchObject({ startTime: '08:00', durationMin: 135 });
});

test.each([
  ['6', '9', 'Opens at 07:00.'],
  ['17', '20', 'Closes at 19:00.'],
  ['9', '9:30', 'End at least 1 h after the start.'],
  ['11', '9', 'End at least 1 h after the start.'],
  ['soon', '9', 'Enter a time such as 07:30.'],
])('from "%s" until "%s" is refused at the field', async (startTime, endTime, expectedMessage) => {
  await renderForm();

  await enterTimes(startTime, endTime);

  expect(await sendForm()).toBeUndefined();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a sent request is listed as pending in My bookings', async () => {
  await renderForm();
  fakeServer.setRoutes({ 'GET /fixed-requests': withholdReply });
  await user.paste(screen.getByLabelText(NOTE_LABEL), 'Late shifts');

  await sendForm();

  expect(getButton('Every Tuesday, 07:00–09:00, Pending')).toBeOnTheScreen();
});

test('a retry after a failure sends the same id and note', async () => {
  await renderForm({ [CREATE_ROUTE]: new ApiError('internal_error', 'internal error') });
  await user.paste(screen.getByLabelText(NOTE_LABEL), ' Late shifts ');
  await sendForm();

  await sendForm();

  const [firstBody, secondBody] = fakeServer.getRequests(CREATE_ROUTE).map(({ body }) => body);
  expect(firstBody).toMatchObject({ id: expect.any(String), note: 'Late shifts' });
  expect(secondBody).toEqual(firstBody);
});

test('another room proposes its own first slot and keeps the note', async () => {
  const cellar = buildRoom({
    id: 'room-2',
    name: 'Cellar',
    openFrom: '08:00',
    slotMinutes: 180,
    openWeekdays: [3],
  });
  const memberships = [buildMembership({ rooms: [buildRoom(), cellar] })];
  await renderForm({ 'GET /me': buildUser({ memberships }), 'GET /rooms/room-2': cellar });
  await user.paste(screen.getByLabelText(NOTE_LABEL), 'Late shifts');

  await pressControl('Cellar', 'radio');

  expect(await sendForm()).toMatchObject({
    roomId: 'room-2',
    weekday: 3,
    startTime: '08:00',
    durationMin: 180,
    note: 'Late shifts',
  });
});

test('going back with a typed note asks first', async () => {
  await renderForm();
  await user.paste(screen.getByLabelText(NOTE_LABEL), 'Late shifts');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Discard your input?' })).toBeOnTheScreen();
});
