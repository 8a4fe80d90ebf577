import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fakeServer } from '../../../test/fakeServer';
import { FakeSocket } from '../../../test/fakeSocket';
import { buildRoom, buildUser } from '../../../test/fixtures';
import { nativeNotifications } from '../../../test/nativeNotifications';
import { advanceTime, navigateTo } from '../../../test/renderApp';
import { buildScheduleRoutes, toInstant } from '../../../test/scheduleFixtures';
import { FRIDAY_LABEL, FRIDAY_START, listRequestedWeeks, renderSchedule } from '../../../test/scheduleSteps';
import { getButton, sendEvent, setAppState, withholdReply } from '../../../test/steps';
import { ApiError } from '../../api/apiError';

const TAKEN_SLOTS = { [FRIDAY_START]: { state: 'taken' } } as const;

async function dropSocket() {
  await act(() => FakeSocket.getLatest().close());
  await advanceTime(10);
}

async function acceptSocket() {
  await act(() => FakeSocket.getLatest().acceptConnection());
  await advanceTime(10);
}

describe('the socket', () => {
  test('carries the token in a header, not in its URL', async () => {
    await renderSchedule();

    expect(FakeSocket.instances).toMatchObject([
      { url: 'wss://oblo.test/ws', options: { headers: { Authorization: 'Bearer token-1' } } },
    ]);
  });

  test('stays closed for a user without a building', async () => {
    await renderSchedule({}, { 'GET /me': buildUser({ memberships: [] }) });

    expect(FakeSocket.instances).toEqual([]);
  });

  test('closes in the background', async () => {
    await renderSchedule();

    await setAppState('background');

    await advanceTime(2000);
    expect(FakeSocket.instances).toMatchObject([{ isClosed: true }]);
  });

  test('opens again in the foreground', async () => {
    await renderSchedule();
    await setAppState('background');

    await setAppState('active');

    expect(FakeSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  test('refetches what it missed after reconnecting', async () => {
    await renderSchedule();
    await acceptSocket();
    await dropSocket();
    fakeServer.setRoutes(buildScheduleRoutes({ slots: TAKEN_SLOTS }));
    await advanceTime(1000);

    await acceptSocket();

    expect(getButton(`${FRIDAY_LABEL}, Taken`)).toBeOnTheScreen();
  });

  test('reveals an unreachable server when it drops', async () => {
    await renderSchedule();
    await acceptSocket();
    fakeServer.isReachable = false;

    await dropSocket();

    expect(screen.getByText(/^Offline, read-only/)).toBeOnTheScreen();
  });

  test('leads to sign-in when it is refused for a revoked token', async () => {
    await renderSchedule();
    fakeServer.setRoutes({ 'GET /me': new ApiError('unauthorized', 'token is revoked') });

    await dropSocket();

    expect(getButton(/^Sign in/)).toBeOnTheScreen();
  });
});

describe('events', () => {
  test('slot.freed frees the slot with no refresh', async () => {
    await renderSchedule({ slots: TAKEN_SLOTS });
    fakeServer.setRoutes(buildScheduleRoutes());

    await sendEvent({ type: 'slot.freed', roomId: 'room-1', week: '2027-W02' });

    expect(getButton(`${FRIDAY_LABEL}, Free`)).toBeOnTheScreen();
  });

  test('slot.taken refetches only its week', async () => {
    await renderSchedule();
    const requestCount = listRequestedWeeks().length;

    await sendEvent({ type: 'slot.taken', roomId: 'room-1', week: '2027-W03' });

    expect(listRequestedWeeks().slice(requestCount)).toEqual(['2027-W03']);
  });

  test('booking.changed refetches the bookings', async () => {
    await renderSchedule();
    const requestCount = fakeServer.getRequests('GET /bookings').length;

    await sendEvent({ type: 'booking.changed', roomId: 'room-1', week: '2027-W02', bookingId: 'booking-1' });

    expect(fakeServer.getRequests('GET /bookings')).toHaveLength(requestCount + 1);
  });

  test('schedule.changed brings a new fault warning', async () => {
    await renderSchedule();
    const fault = { applianceId: 'dryer-1', category: 'door', createdAt: '2027-01-11T08:41:00Z' } as const;
    fakeServer.setRoutes(buildScheduleRoutes({ room: buildRoom({ unresolvedFaults: [fault] }) }));

    await sendEvent({ type: 'schedule.changed', roomId: 'room-1' });

    expect(screen.getByText('Dryer has a door problem')).toBeOnTheScreen();
  });
});

describe('a slot_freed notification', () => {
  const notification = {
    id: 'notification-1',
    type: 'slot_freed',
    title: 'A slot is free',
    body: 'Friday at 09:00',
    roomId: 'room-1',
    start: toInstant(FRIDAY_START),
  } as const;

  test('is presented by the phone', async () => {
    await renderSchedule();

    await sendEvent({ type: 'notification.created', notification });

    expect(nativeNotifications.getDeliveredRequests()).toMatchObject([
      { content: { title: 'A slot is free', body: 'Friday at 09:00' } },
    ]);
  });

  test("opens the slot's Book sheet from another screen", async () => {
    await renderSchedule();
    await navigateTo('FixedTimeRequest');
    await sendEvent({ type: 'notification.created', notification });

    await act(() => nativeNotifications.tapNotification('notification-1'));

    await advanceTime(300);
    expect(screen.getByText('Friday, 15 January')).toBeOnTheScreen();
    expect(getButton('Book this slot')).toBeOnTheScreen();
  });
});

describe('the push token', () => {
  test('is offered to the server', async () => {
    nativeNotifications.state.pushToken = 'device-token';

    await renderSchedule();

    expect(fakeServer.getRequests('PUT /me/push-token')).toMatchObject([
      { body: { token: 'device-token', platform: Platform.OS } },
    ]);
  });

  test('delays nothing while its request hangs', async () => {
    nativeNotifications.state.pushToken = 'device-token';

    await renderSchedule({}, { 'PUT /me/push-token': withholdReply });

    expect(getButton(`${FRIDAY_LABEL}, Free`)).toBeOnTheScreen();
  });
});
