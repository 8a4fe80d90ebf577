import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

import { renderTab } from '../../../test/accountSteps';
import { fillField, goOffline, pressControl, queryButton, waitForEffects } from '../../../test/steps';
import { en } from '../../locales/en';
import { showToast } from './Toast';

const { support } = en.help;

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

/** Android asks the newest listener first. */
async function pressBackButton() {
  const [, handleBackPress] = addBackListener.mock.lastCall!;
  await act(() => void (handleBackPress as () => boolean)());
  await waitForEffects();
}

beforeEach(async () => {
  await renderTab('Help');
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await pressControl(new RegExp(`^${support.title}`));
});

test("Android's back button closes a sheet", async () => {
  await pressBackButton();

  expect(queryButton(support.send)).toBeNull();
});

test("Android's back button asks before it discards typed text", async () => {
  await fillField(support.label, 'Hello');
  await pressBackButton();

  expect(screen.getByText(en.common.discard.title)).toBeOnTheScreen();
});

test('a sheet that opens over a form closes the keyboard', async () => {
  await fillField(support.label, 'Hello');
  dismissKeyboard.mockClear();
  await pressBackButton();

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('a screen reader', () => {
  test('moves its focus into a sheet', () => {
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
  });

  test('does not reach the screen under a sheet', () => {
    expect(screen.queryByRole('tab', { name: 'Help' })).toBeNull();
  });

  test("speaks a field's error", async () => {
    await pressControl(support.send);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(en.common.validation.required);
  });

  test('speaks the loss of the connection', async () => {
    await goOffline();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(en.common.offline.banner);
  });

  test('is told of a toast only on iOS, which has no live regions', async () => {
    await act(() => showToast('Saved'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});
