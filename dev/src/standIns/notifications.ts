import { createStore } from 'zustand/vanilla';

import type {
  NotificationAdapter,
  NotificationContent,
  NotificationPermission,
  NotificationResponse,
  ScheduledNotification,
} from '../../../mobile/src/device/notificationAdapter';
import { NOTIFICATION_SETTINGS_KEY, type NotificationSettings } from './notificationsSettings';

const DELIVERY_POLL_INTERVAL_MS = 500;

export interface DeliveredNotification extends NotificationContent {
  hasSnoozeAction: boolean;
}

/** What `NotificationBanners` displays. */
export const bannerStore = createStore(() => ({
  delivered: [] as DeliveredNotification[],
  snoozeLabel: '',
}));

const pendingNotifications = new Map<string, ScheduledNotification>();
const responseListeners = new Set<(response: NotificationResponse) => void>();

function readSettings(): NotificationSettings {
  const storedSettings = JSON.parse(localStorage.getItem(NOTIFICATION_SETTINGS_KEY) ?? '{}') as object;
  return { status: 'granted', exactAlarmsGranted: true, promptAnswer: 'granted', ...storedSettings };
}

function updatePermission(change: Partial<NotificationPermission>): Promise<void> {
  localStorage.setItem(NOTIFICATION_SETTINGS_KEY, JSON.stringify({ ...readSettings(), ...change }));
  return Promise.resolve();
}

export function dismissBanner(id: string): void {
  bannerStore.setState(({ delivered }) => ({ delivered: delivered.filter((banner) => banner.id !== id) }));
}

export function respondToBanner(banner: DeliveredNotification, action: NotificationResponse['action']): void {
  dismissBanner(banner.id);
  responseListeners.forEach((listener) =>
    listener({ notificationId: banner.id, action, target: banner.target }),
  );
}

function deliverNotification(notification: DeliveredNotification): void {
  if (readSettings().status !== 'granted') return;
  dismissBanner(notification.id);
  bannerStore.setState(({ delivered }) => ({ delivered: [...delivered, notification] }));
}

// Polling the clock, unlike one timeout per notification, also works when a spec sets the time.
setInterval(() => {
  for (const notification of pendingNotifications.values()) {
    if (notification.fireAt > Date.now()) continue;
    pendingNotifications.delete(notification.id);
    deliverNotification({ ...notification, hasSnoozeAction: notification.channel === 'timers' });
  }
}, DELIVERY_POLL_INTERVAL_MS);

/** Keeps notifications in memory and delivers them as banners while the page is open. */
export const browserNotifications: NotificationAdapter = {
  registerLabels({ snoozeAction }) {
    bannerStore.setState({ snoozeLabel: snoozeAction });
    return Promise.resolve();
  },

  getPermission() {
    const { status, exactAlarmsGranted } = readSettings();
    return Promise.resolve({ status, exactAlarmsGranted });
  },
  requestPermission: () => updatePermission({ status: readSettings().promptAnswer }),
  // The two system pages behave as if the user allowed everything there and came back.
  requestExactAlarmPermission: () => updatePermission({ exactAlarmsGranted: true }),
  openSystemSettings: () => updatePermission({ status: 'granted' }),

  scheduleNotification(notification) {
    pendingNotifications.set(notification.id, notification);
    return Promise.resolve();
  },
  presentNotification(notification) {
    deliverNotification({ ...notification, hasSnoozeAction: false });
    return Promise.resolve();
  },
  getPendingIds: () => Promise.resolve([...pendingNotifications.keys()]),
  getDeliveredIds: () => Promise.resolve(bannerStore.getState().delivered.map((banner) => banner.id)),
  removeNotification(id) {
    pendingNotifications.delete(id);
    dismissBanner(id);
    return Promise.resolve();
  },
  removeAllNotifications() {
    pendingNotifications.clear();
    bannerStore.setState({ delivered: [] });
    return Promise.resolve();
  },

  subscribeToResponses(listener) {
    responseListeners.add(listener);
    return () => responseListeners.delete(listener);
  },

  getDevicePushToken: () => Promise.resolve(null),
};
