import { act, screen } from '@testing-library/react-native';

import { readStorage, renderTab, signIn } from '../../test/accountSteps';
import { fakeServer, loseReply } from '../../test/fakeServer';
import { buildAppliance, buildBooking, buildUser } from '../../test/fixtures';
import { keychain } from '../../test/nativeModules';
import { nativeNotifications } from '../../test/nativeNotifications';
import { advanceTime } from '../../test/renderApp';
import { deferReply, pressControl } from '../../test/steps';
import { getMe } from '../api/account';
import { ApiError } from '../api/apiError';
import { setAlarm } from '../timers/alarmStore';
import { createTimerSubject } from '../timers/timer';
import { startTimer, useTimerStore } from '../timers/timerStore';

/** Matches any trace of the first user: their id, name, address, building, bookings or appliances. */
const ACCOUNT_DATA = /user-1|anna|Lindenstrasse|building-1|booking-\d|washer-1/i;

const UNAUTHORIZED = new ApiError('unauthorized', 'token expired');

/** Opens Settings for a user with a running timer, an alarm and a saved cache. */
async function renderAccountInUse() {
  const currentBooking = buildBooking({ start: '2027-01-11T08:00:00Z', status: 'checked_in' });
  const nextBooking = buildBooking({ id: 'booking-2', start: '2027-01-12T08:00:00Z' });
  await renderTab('Settings', { 'GET /bookings': { items: [currentBooking, nextBooking] } });
  await act(() => {
    startTimer(createTimerSubject(currentBooking, buildAppliance()), 45);
    setAlarm(nextBooking, 15);
  });
  expect(await readStorage()).toContain('anna@example.com');
  expect(nativeNotifications.getPendingRequests('timer')).toHaveLength(1);
}

async function expireToken() {
  fakeServer.setRoutes({ 'GET /me': UNAUTHORIZED });
  await act(() => expect(getMe()).rejects.toThrow());
  await advanceTime(100);
}

async function confirmAction(label: string) {
  await pressControl(label);
  await pressControl(label);
}

describe.each([
  { label: 'Sign out', route: 'POST /auth/sign-out' },
  { label: 'Delete account', route: 'DELETE /me' },
])('$label', ({ label, route }) => {
  beforeEach(async () => {
    fakeServer.setRoutes({ [route]: null });
    await renderAccountInUse();
  });

  test('asks before it calls the server', async () => {
    await pressControl(label);

    expect(fakeServer.getRequests(route)).toEqual([]);
  });

  test('leads to Welcome, with no note of an expired sign-in', async () => {
    await confirmAction(label);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByText(/sign in again/)).toBeNull();
  });

  test('empties the keychain', async () => {
    await confirmAction(label);

    expect(keychain.size).toBe(0);
  });

  test('leaves nothing of the account in AsyncStorage', async () => {
    await confirmAction(label);

    expect(await readStorage()).not.toMatch(ACCOUNT_DATA);
  });

  test('cancels every pending notification', async () => {
    await confirmAction(label);

    expect(nativeNotifications.getPendingRequests()).toEqual([]);
  });

  test('discards a write that is answered afterwards', async () => {
    const sendReply = deferReply('PATCH /me');
    await pressControl(/^Reminders/, 'switch');
    await confirmAction(label);
    await sendReply(buildUser({ reminderOn: false }));

    expect(await readStorage()).not.toMatch(ACCOUNT_DATA);
  });

  test('discards a read that is answered afterwards', async () => {
    const sendReply = deferReply('GET /me');
    // Opening the deletion sheet refetches the user.
    await pressControl('Delete account');
    await pressControl('Cancel');
    await confirmAction(label);
    await sendReply(buildUser());

    expect(await readStorage()).not.toMatch(ACCOUNT_DATA);
  });

  test('clears the phone when another request meets the revoked token first', async () => {
    const sendReply = deferReply(route);
    await confirmAction(label);
    await expireToken();
    await sendReply(null);

    expect(await readStorage()).not.toMatch(ACCOUNT_DATA);
  });

  test('clears the phone when its answer is lost and the token is then refused', async () => {
    fakeServer.setRoutes({ [route]: loseReply });
    await confirmAction(label);
    await expireToken();

    expect(await readStorage()).not.toMatch(ACCOUNT_DATA);
  });

  test('keeps the account on the phone when the server fails', async () => {
    fakeServer.setRoutes({ [route]: new ApiError('internal_error', 'internal error') });
    await confirmAction(label);

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    expect(keychain.size).toBe(1);
  });
});

test('signing out with a token that the server already refuses clears the phone', async () => {
  fakeServer.setRoutes({ 'POST /auth/sign-out': UNAUTHORIZED });
  await renderAccountInUse();
  await confirmAction('Sign out');

  expect(await readStorage()).not.toMatch(ACCOUNT_DATA);
});

describe('an expired token', () => {
  beforeEach(async () => {
    await renderAccountInUse();
    await expireToken();
  });

  test('leads to Welcome with a note', () => {
    expect(screen.getByText('Please sign in again. Your timers keep running.')).toBeOnTheScreen();
  });

  test("leaves the timer's notification pending", () => {
    expect(nativeNotifications.getPendingRequests('timer')).toHaveLength(1);
  });

  test('keeps the timer when the same user signs in again', async () => {
    await signIn(buildUser());

    expect(useTimerStore.getState().timers).toHaveLength(1);
  });

  test('clears everything when a different user signs in', async () => {
    fakeServer.setRoutes({ 'GET /bookings': { items: [] } });
    await signIn(
      buildUser({ id: 'user-2', email: 'marco@example.com', displayName: 'Marco', memberships: [] }),
    );

    expect(await readStorage()).not.toMatch(ACCOUNT_DATA);
    expect(nativeNotifications.getPendingRequests()).toEqual([]);
  });
});
