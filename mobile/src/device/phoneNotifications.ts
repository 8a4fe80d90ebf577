import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  NotificationAdapter,
  NotificationChannel,
  NotificationContent,
  NotificationPermission,
  NotificationResponse,
  NotificationTarget,
} from './notificationAdapter';

const TIMER_CATEGORY_ID = 'timer';
const SNOOZE_ACTION_ID = 'snooze';
const ALARM_CLOCK_CHANNELS: readonly string[] = ['timers', 'alarms'] satisfies NotificationChannel[];

async function createAndroidChannels(names: Record<NotificationChannel, string>): Promise<void> {
  for (const [channelId, name] of Object.entries(names)) {
    // Importance cannot be raised after creation. Omitting `sound` selects the default sound;
    // any string, 'default' included, is read as a file name.
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

async function isAlarmClockChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channels = await Notifications.getNotificationChannelsAsync();
  return channels.some(
    ({ id, importance }) =>
      ALARM_CLOCK_CHANNELS.includes(id) && importance === Notifications.AndroidImportance.NONE,
  );
}

async function getPermissionStatus(): Promise<NotificationPermission['status']> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) {
    return (await isAlarmClockChannelBlocked()) ? 'channel_blocked' : 'granted';
  }
  // Android 13+ reports `denied` on a fresh install, and `granted: true` with status `denied`
  // when the app's notifications are switched off; no prompt can change the latter.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

function buildContent({ title, body, target }: NotificationContent) {
  return { title, body, data: { target }, sound: true };
}

function parseResponse(response: Notifications.NotificationResponse): NotificationResponse | null {
  const { identifier, content } = response.notification.request;
  const target = content.data?.target as NotificationTarget | undefined;
  if (!target) return null;
  const action = response.actionIdentifier === SNOOZE_ACTION_ID ? 'snooze' : 'open';
  return { notificationId: identifier, action, target };
}

export const phoneNotifications: NotificationAdapter = {
  async registerLabels({ channels, snoozeAction }) {
    if (Platform.OS === 'android') await createAndroidChannels(channels);
    // A background action reaches no listener once the app has been killed, so this one opens the app.
    await Notifications.setNotificationCategoryAsync(TIMER_CATEGORY_ID, [
      {
        identifier: SNOOZE_ACTION_ID,
        buttonTitle: snoozeAction,
        options: { opensAppToForeground: true },
      },
    ]);
  },

  async getPermission() {
    const [status, exactAlarms] = await Promise.all([
      getPermissionStatus(),
      Notifications.getExactAlarmPermissionsAsync(),
    ]);
    return { status, exactAlarmsGranted: exactAlarms.granted };
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async requestExactAlarmPermission() {
    await Notifications.requestExactAlarmPermissionsAsync();
  },

  openSystemSettings: () => Linking.openSettings(),

  async scheduleNotification(notification) {
    const { id, channel, fireAt } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        ...buildContent(notification),
        interruptionLevel: 'timeSensitive',
        ...(channel === 'timers' && { categoryIdentifier: TIMER_CATEGORY_ID }),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: channel,
        // `alarmClock` is never deferred, but Android shows it as the phone's next alarm,
        // which suits only what the user set.
        delivery: ALARM_CLOCK_CHANNELS.includes(channel) ? 'alarmClock' : 'bestEffort',
      },
    });
  },

  async presentNotification(notification) {
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: buildContent(notification),
      // A trigger with `channelId` and no `type` fires immediately.
      trigger: { channelId: 'bookings' satisfies NotificationChannel },
    });
  },

  async getPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async getDeliveredIds() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map((notification) => notification.request.identifier);
  },

  async removeNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async removeAllNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToResponses(listener) {
    let lastResponseKey: string | undefined;

    // The response that launched the app can arrive both as the stored one and as an event.
    function handleResponse(nativeResponse: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const { notification, actionIdentifier } = nativeResponse;
      const responseKey = [notification.request.identifier, notification.date, actionIdentifier].join();
      if (responseKey === lastResponseKey) return;
      lastResponseKey = responseKey;

      const response = parseResponse(nativeResponse);
      if (response) listener(response);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  async getDevicePushToken() {
    try {
      const token = await Notifications.getDevicePushTokenAsync();
      return { token: String(token.data), platform: token.type === 'ios' ? 'ios' : 'android' };
    } catch {
      // The call rejects in a build without Firebase or an APNs entitlement.
      return null;
    }
  },
};
