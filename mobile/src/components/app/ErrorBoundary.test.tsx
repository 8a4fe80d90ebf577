import { screen } from '@testing-library/react-native';

import { fakeServer } from '../../../test/fakeServer';
import { buildRoom } from '../../../test/fixtures';
import { nativeNotifications } from '../../../test/nativeNotifications';
import { runningBooking } from '../../../test/sessionFixtures';
import { getTimerRequests, renderBooking, startWasher } from '../../../test/sessionSteps';
import { getButton, pressControl, sendEvent, skipMinutes, waitForEffects } from '../../../test/steps';
import { en } from '../../locales/en';

const { title: RECOVERY_TITLE, action: RECOVERY_ACTION } = en.common.recovery;

async function recoverApp() {
  fakeServer.setRoutes({ 'GET /rooms/room-1': buildRoom() });
  await pressControl(RECOVERY_ACTION);
}

beforeEach(async () => {
  await renderBooking(runningBooking);
  await startWasher();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  fakeServer.setRoutes({ 'GET /rooms/room-1': { ...buildRoom(), appliances: [null] } });
  await sendEvent({ type: 'schedule.changed', buildingId: 'building-1' });
});

afterEach(() => jest.mocked(console.error).mockRestore());

test('a render error shows the recovery screen', () => {
  expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
});

test("the timer's notification stays pending", () => {
  expect(getTimerRequests()).toHaveLength(1);
});

test("the timer's finish is announced on the recovery screen", async () => {
  await skipMinutes(45);

  expect(screen.getByText('Washer 1 is done')).toBeOnTheScreen();
});

test('one retry leads to Schedule with the running timer', async () => {
  await recoverApp();

  expect(getButton(/^Washer 1, Done at/)).toBeOnTheScreen();
});

test('after the retry, a tap on a notification opens the booking', async () => {
  await recoverApp();
  await skipMinutes(45);
  nativeNotifications.deliverDueRequests();
  nativeNotifications.tapNotification(nativeNotifications.getDeliveredRequests()[0]!.identifier);
  await waitForEffects();

  expect(getButton('Check out')).toBeOnTheScreen();
});
