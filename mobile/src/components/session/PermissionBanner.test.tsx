import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { nativeNotifications } from '../../../test/nativeNotifications';
import { advanceTime, killApp, launchApp, user } from '../../../test/renderApp';
import { runningBooking } from '../../../test/sessionFixtures';
import { openBookingScreen, renderBooking, startWasher } from '../../../test/sessionSteps';
import { getButton, pressControl, queryButton, setAppState, skipMinutes } from '../../../test/steps';

const EXPLANATION = /^Oblo needs notifications/;
const OFF_BANNER = /^Notifications are off/;
const INEXACT_BANNER = /^Timers may ring late/;
const FINISHED_WASHER = 'Washer 1 is done, Since 10:26';
const { state } = nativeNotifications;
const isAndroid = Platform.OS === 'android';

describe('on a fresh install', () => {
  beforeEach(async () => {
    state.permission = 'undetermined';
    await renderBooking(runningBooking);
    await startWasher();
  });

  test('the first timer explains why before any prompt', () => {
    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    expect(state.promptCount).toBe(0);
  });

  test('continuing shows the system prompt', async () => {
    await pressControl('Continue');

    expect(state.promptCount).toBe(1);
  });

  test('"Not now" leaves a banner that shows the prompt', async () => {
    await pressControl('Not now');
    await pressControl(OFF_BANNER);

    expect(state.promptCount).toBe(1);
  });

  test('the explanation does not return after a relaunch', async () => {
    await pressControl('Not now');
    await killApp();
    await launchApp();
    await openBookingScreen(runningBooking);
    await pressControl('Start Dryer, 50 min');

    expect(screen.queryByText(EXPLANATION)).toBeNull();
  });

  describe('a timer that ends while the prompt is open', () => {
    beforeEach(async () => {
      let answerPrompt = (_answer: 'granted') => {};
      state.promptAnswer = new Promise((resolve) => (answerPrompt = resolve));
      await pressControl('Continue');
      await skipMinutes(45);
      answerPrompt('granted');
      await advanceTime(100);
    });

    test('causes no request in the past', () => {
      expect(state.rejected).toEqual([]);
    });

    test('shows as finished', () => {
      expect(getButton(FINISHED_WASHER)).toBeOnTheScreen();
    });
  });
});

describe('with notifications denied', () => {
  beforeEach(() => {
    state.permission = 'denied';
    return renderBooking(runningBooking);
  });

  test('the banner opens the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await pressControl(OFF_BANNER);

    expect(openSettings).toHaveBeenCalled();
  });

  test('the banner goes on the return from the settings', async () => {
    await setAppState('background');
    state.permission = 'granted';
    await setAppState('active');

    expect(queryButton(OFF_BANNER)).toBeNull();
  });

  test('a finish shows on any screen of the open app', async () => {
    await startWasher();
    await pressControl('Back');
    await user.press(screen.getByRole('tab', { name: 'Help' }));
    await skipMinutes(45);

    expect(screen.getByText('Washer 1 is done')).toBeOnTheScreen();
  });
});

test('a blocked timer channel shows a banner, on Android only', async () => {
  nativeNotifications.blockChannel('timers');
  await renderBooking(runningBooking);

  expect(screen.queryAllByText(/^Timer or alarm notifications are off/)).toHaveLength(isAndroid ? 1 : 0);
});

// iOS has no such permission, so there these tests are not defined.
if (isAndroid) {
  describe('with exact alarms denied', () => {
    beforeEach(async () => {
      state.exactAlarmsGranted = false;
      await renderBooking(runningBooking);
      await startWasher();
    });

    test('a banner says that timers may ring late', () => {
      expect(getButton(INEXACT_BANNER)).toBeOnTheScreen();
    });

    test('granting them reschedules every future notification as exact', async () => {
      await pressControl(INEXACT_BANNER);

      expect([...state.alarms.values()]).toEqual(Array(3).fill({ isExact: true }));
    });
  });
}
