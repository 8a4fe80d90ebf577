import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { nativeNotifications } from '../../../test/nativeNotifications';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, pressControl, waitForEffects } from '../../../test/steps';
import { phoneNotifications } from '../../device/phoneNotifications';
import { en } from '../../locales/en';
import { navigationRef } from '../../navigation/stack';

const { discard } = en.common;

async function tapScheduleNotification() {
  const target = { name: 'Tabs', params: { screen: 'Schedule' } };
  await phoneNotifications.presentNotification({ id: 'freed', title: 'Free', body: 'Book it', target });
  nativeNotifications.tapNotification('freed');
  await waitForEffects();
}

describe('a screen with typed text', () => {
  beforeEach(async () => {
    await renderApp();
    await navigateTo('ReportProblem', { roomId: 'room-1' });
    await fillField('Description', 'Error F11');
  });

  test("iOS's swipe back asks before it discards typed text", async () => {
    // The native stack sends this action once it has cancelled the swipe.
    await act(() => navigationRef.dispatch(StackActions.pop()));

    expect(screen.getByText(discard.title)).toBeOnTheScreen();
  });

  test('a tap on a notification asks before it discards typed text', async () => {
    await tapScheduleNotification();

    expect(screen.getByText(discard.title)).toBeOnTheScreen();
  });

  test("discarding continues to the notification's screen", async () => {
    await tapScheduleNotification();
    await pressControl(discard.confirm);

    expect(navigationRef.getCurrentRoute()?.name).toBe('Schedule');
  });
});

describe('a tap on a notification while a sheet is open', () => {
  beforeEach(async () => {
    await renderApp();
    await navigateTo('Tabs', { screen: 'Help' });
    await pressControl(/^Write to support/);
  });

  test('keeps the typed text on screen', async () => {
    await fillField('Your message', 'Can a guest book?');
    await tapScheduleNotification();

    expect(screen.getByDisplayValue('Can a guest book?')).toBeOnTheScreen();
  });

  test("opens the notification's screen when nothing was typed", async () => {
    await tapScheduleNotification();

    expect(navigationRef.getCurrentRoute()?.name).toBe('Schedule');
  });
});
