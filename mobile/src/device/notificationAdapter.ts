/** The screen that a tap on a notification opens: a route name with its params. */
export interface NotificationTarget {
  name: string;
  params?: object;
}

/**
 * `timers` and `alarms` ring like an alarm clock. `bookings` carries deadlines and server
 * notifications. On Android each is a channel that the user can switch off.
 */
export type NotificationChannel = 'timers' | 'alarms' | 'bookings';

export interface NotificationContent {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends NotificationContent {
  channel: NotificationChannel;
  /** Epoch milliseconds on the phone's clock. */
  fireAt: number;
}

export interface NotificationResponse {
  notificationId: string;
  /** `open` is a tap on the notification; `snooze` is the "+10 min" button of a timer. */
  action: 'open' | 'snooze';
  target: NotificationTarget;
}

export interface NotificationPermission {
  /**
   * `requestable`: not granted, and the system prompt can still be shown.
   * `denied`: only the system settings can grant it.
   * `channel_blocked`: granted, but the timer or alarm channel is switched off (Android).
   */
  status: 'granted' | 'requestable' | 'denied' | 'channel_blocked';
  /** False when Android may delay notifications to save power. Always true on iOS. */
  exactAlarmsGranted: boolean;
}

/** Translated text that the operating system stores and shows outside the app. */
interface NotificationLabels {
  channels: Record<NotificationChannel, string>;
  snoozeAction: string;
}

interface DevicePushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface NotificationAdapter {
  /** Creates or renames the channels and the timer action. Call it before prompting or scheduling. */
  registerLabels(labels: NotificationLabels): Promise<void>;

  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, and resolves once it is answered. */
  requestPermission(): Promise<void>;
  /** Opens Android's "Alarms & reminders" page, and resolves when the user returns. */
  requestExactAlarmPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;

  /** `notification.fireAt` must be in the future. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Shows a notification now, on the `bookings` channel. */
  presentNotification(notification: NotificationContent): Promise<void>;
  getPendingIds(): Promise<string[]>;
  /** The ids of delivered notifications that are still in the notification centre. */
  getDeliveredIds(): Promise<string[]>;
  /** Removes the notification, whether pending or delivered. */
  removeNotification(id: string): Promise<void>;
  removeAllNotifications(): Promise<void>;

  /**
   * Calls `listener` once per response, beginning with the one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;

  /** Resolves to null without a push service. It may never settle on iOS, so nothing may wait on it. */
  getDevicePushToken(): Promise<DevicePushToken | null>;
}
