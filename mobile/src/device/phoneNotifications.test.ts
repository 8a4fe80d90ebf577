import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from '../../test/nativeNotifications';
import type { ScheduledNotification } from './notificationAdapter';
import { phoneNotifications } from './phoneNotifications';

const target = { name: 'Booking', params: { bookingId: 'booking-1' } };
const content = { id: 'notification-1', title: 'Washer 1 is done', body: 'Laundry A', target };
const labels = {
  channels: { timers: 'Timers', alarms: 'Alarms', bookings: 'Bookings' },
  snoozeAction: '+10 min',
};
const isAndroid = Platform.OS === 'android';

async function scheduleOnChannel(channel: ScheduledNotification['channel']) {
  const fireAt = Date.now() + 3_600_000;
  await phoneNotifications.scheduleNotification({ ...content, channel, fireAt });
  return { fireAt, request: nativeNotifications.getPendingRequests()[0] };
}

describe('scheduleNotification', () => {
  test.each(['timers', 'alarms'] as const)(
    'gives %s a date trigger with alarm-clock delivery',
    async (channel) => {
      const { fireAt, request } = await scheduleOnChannel(channel);

      expect(request?.trigger).toEqual({
        type: 'date',
        timestamp: fireAt,
        channelId: channel,
        delivery: 'alarmClock',
      });
    },
  );

  test("does not make a booking deadline the phone's next alarm", async () => {
    const { request } = await scheduleOnChannel('bookings');

    expect(request?.trigger?.delivery).toBe('bestEffort');
  });

  test('is audible and time-sensitive', async () => {
    const { request } = await scheduleOnChannel('timers');

    expect(request?.content).toMatchObject({ sound: true, interruptionLevel: 'timeSensitive' });
  });

  test('gives a timer the snooze action, which opens the app', async () => {
    await phoneNotifications.registerLabels(labels);
    const { request } = await scheduleOnChannel('timers');

    expect(nativeNotifications.state.categories.get(String(request?.content.categoryIdentifier))).toEqual([
      { identifier: 'snooze', buttonTitle: '+10 min', options: { opensAppToForeground: true } },
    ]);
  });
});

test('presentNotification delivers immediately', async () => {
  await phoneNotifications.presentNotification(content);

  expect(await phoneNotifications.getDeliveredIds()).toEqual([content.id]);
});

test('registerLabels creates high-importance channels with the default sound, on Android only', async () => {
  await phoneNotifications.registerLabels(labels);

  const expectedChannels = Object.entries(isAndroid ? labels.channels : {}).map(([id, name]) => ({
    id,
    name,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  }));
  expect([...nativeNotifications.state.channels.values()]).toEqual(expectedChannels);
});

describe('getPermission', () => {
  test.each([
    ['granted', 'granted'],
    ['undetermined', 'requestable'],
    ['denied', 'denied'],
  ] as const)('reports the system state %s as %s', async (systemState, expectedStatus) => {
    nativeNotifications.state.permission = systemState;

    expect((await phoneNotifications.getPermission()).status).toBe(expectedStatus);
  });

  test('reports a blocked timer channel, on Android only', async () => {
    nativeNotifications.blockChannel('timers');

    expect((await phoneNotifications.getPermission()).status).toBe(isAndroid ? 'channel_blocked' : 'granted');
  });

  test('reports denied exact alarms, on Android only', async () => {
    nativeNotifications.state.exactAlarmsGranted = false;

    expect((await phoneNotifications.getPermission()).exactAlarmsGranted).toBe(!isAndroid);
  });
});

describe('subscribeToResponses', () => {
  const listener = jest.fn();
  let unsubscribe: () => void;

  beforeEach(async () => {
    listener.mockClear();
    await phoneNotifications.presentNotification(content);
  });
  afterEach(() => unsubscribe());

  test('reports the tap that launched the app', () => {
    nativeNotifications.tapNotification(content.id);
    unsubscribe = phoneNotifications.subscribeToResponses(listener);

    expect(listener.mock.calls).toEqual([[{ notificationId: content.id, action: 'open', target }]]);
  });

  test('reports a tap once when it arrives both stored and as an event', () => {
    nativeNotifications.tapNotification(content.id);
    unsubscribe = phoneNotifications.subscribeToResponses(listener);
    nativeNotifications.tapNotification(content.id);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not repeat a handled tap to a later subscriber', () => {
    nativeNotifications.tapNotification(content.id);
    phoneNotifications.subscribeToResponses(jest.fn())();
    unsubscribe = phoneNotifications.subscribeToResponses(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the snooze action', () => {
    unsubscribe = phoneNotifications.subscribeToResponses(listener);
    nativeNotifications.tapNotification(content.id, 'snooze');

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: 'snooze' }));
  });
});

describe('getDevicePushToken', () => {
  test('returns the token with its platform', async () => {
    nativeNotifications.state.pushToken = 'device-token';

    expect(await phoneNotifications.getDevicePushToken()).toEqual({
      token: 'device-token',
      platform: Platform.OS,
    });
  });

  test('returns null without a push service', async () => {
    expect(await phoneNotifications.getDevicePushToken()).toBeNull();
  });
});
