import { screen } from '@testing-library/react-native';

import { readStorage } from '../../test/accountSteps';
import { fakeServer } from '../../test/fakeServer';
import { advanceTime, killApp, launchApp, navigateTo, renderApp, user } from '../../test/renderApp';
import { buildFixedRequest, buildWaitAlert } from '../../test/scheduleFixtures';
import { moveClock, openBooking } from '../../test/sessionFixtures';
import {
  createBookingRoutes,
  openBookingScreen,
  renderBooking,
  replyWithBooking,
} from '../../test/sessionSteps';
import { deferReply, getButton, pressControl, sendEvent, setAppState } from '../../test/steps';

const CHECK_IN_ROUTE = 'POST /bookings/booking-1/checkin';
const checkedInBooking = { ...openBooking, status: 'checked_in' } as const;

async function relaunchOffline() {
  await killApp();
  fakeServer.isReachable = false;
  await launchApp();
}

describe('a check-in is stored', () => {
  beforeEach(async () => {
    await renderBooking(openBooking, { [CHECK_IN_ROUTE]: replyWithBooking(checkedInBooking) });
    await advanceTime(2000);
  });

  test('when the app is killed at once', async () => {
    await user.press(getButton('Check in'));
    await advanceTime(10);
    await relaunchOffline();
    await openBookingScreen(openBooking);

    expect(getButton('Check out')).toBeOnTheScreen();
  });

  test('when its answer arrives in the background', async () => {
    const sendReply = deferReply(CHECK_IN_ROUTE);
    await pressControl('Check in');
    await setAppState('background');
    await sendReply(replyWithBooking(checkedInBooking)());
    await screen.unmount();
    fakeServer.isReachable = false;
    await launchApp();
    await openBookingScreen(openBooking);

    expect(getButton('Check out')).toBeOnTheScreen();
  });

  test("after the phone's clock was set back", async () => {
    fakeServer.clockOffsetMs = 3_600_000;
    fakeServer.setRoutes(createBookingRoutes(checkedInBooking));
    moveClock(-60);
    await sendEvent({ type: 'booking.changed', buildingId: 'building-1' });

    expect(await readStorage()).toContain('checked_in');
  });
});

describe('offline before the first visit, Bookings shows', () => {
  beforeEach(async () => {
    await renderApp({
      'GET /wait-alerts': { items: [buildWaitAlert()] },
      'GET /fixed-requests': { items: [buildFixedRequest()] },
    });
    await relaunchOffline();
    await navigateTo('Tabs', { screen: 'Bookings' });
  });

  test('the waitlist', () => {
    expect(getButton(/^Friday, 15 January/)).toBeOnTheScreen();
  });

  test('the fixed times', () => {
    expect(getButton(/^Every Tuesday/)).toBeOnTheScreen();
  });
});
