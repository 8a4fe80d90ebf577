import { screen } from '@testing-library/react-native';

import { fakeServer } from '../../../test/fakeServer';
import { buildBooking } from '../../../test/fixtures';
import { nativeNotifications } from '../../../test/nativeNotifications';
import { killApp, launchApp, user } from '../../../test/renderApp';
import { getInstant, laterBooking, moveClock } from '../../../test/sessionFixtures';
import { openBookingScreen, renderBooking, replyWithBooking } from '../../../test/sessionSteps';
import { getButton, goOffline, pressControl } from '../../../test/steps';

const thursdayBooking = buildBooking({ id: 'booking-2', start: '2027-01-14T10:00:00Z' });
const cancelledBooking = { ...laterBooking, status: 'cancelled' } as const;

function getAlarmDates() {
  return nativeNotifications.getPendingRequests('alarm:').map((request) => request.trigger?.timestamp);
}

async function chooseLead(name: string) {
  await pressControl(/^Alarm,/);
  await user.press(screen.getByRole('radio', { name }));
}

async function setAlarm() {
  await chooseLead('30 min before');
  await pressControl('Set alarm');
}

beforeEach(() =>
  renderBooking(laterBooking, { 'GET /bookings': { items: [laterBooking, thursdayBooking] } }),
);

test('an alarm is scheduled at its lead time', async () => {
  await setAlarm();

  expect(getAlarmDates()).toEqual([getInstant('10:30')]);
});

test('an alarm can be set offline', async () => {
  await goOffline();
  await setAlarm();

  expect(getButton('Alarm, 30 min before')).toBeOnTheScreen();
});

test('a lead time that has passed is disabled', async () => {
  await pressControl('Alarm, Off');

  expect(screen.getByRole('radio', { name: '2 h before' })).toBeDisabled();
});

test('an alarm saved as the default covers the other bookings', async () => {
  await chooseLead('30 min before');
  await user.press(screen.getByRole('switch', { name: 'Use for all my bookings' }));
  await pressControl('Set alarm');

  expect(getAlarmDates()).toEqual([getInstant('10:30'), Date.parse('2027-01-14T09:30:00Z')]);
});

test('an alarm can be switched off', async () => {
  await setAlarm();
  await chooseLead('Off');
  await pressControl('Done');

  expect(getAlarmDates()).toEqual([]);
});

test('cancelling the booking removes its alarm', async () => {
  fakeServer.setRoutes({ 'DELETE /bookings/booking-1': replyWithBooking(cancelledBooking) });
  await setAlarm();
  await pressControl('Cancel booking');
  await pressControl('Cancel booking');

  expect(getAlarmDates()).toEqual([]);
});

test("a manager's cancellation removes the alarm at the next sync", async () => {
  await setAlarm();
  await killApp();
  replyWithBooking(cancelledBooking)();
  moveClock(5);
  await launchApp();

  expect(getAlarmDates()).toEqual([]);
});

test('an alarm is still set after a cold start with no signal', async () => {
  await setAlarm();
  await killApp();
  fakeServer.isReachable = false;
  moveClock(5);
  await launchApp();
  await openBookingScreen(laterBooking);

  expect(getButton('Alarm, 30 min before')).toBeOnTheScreen();
});
