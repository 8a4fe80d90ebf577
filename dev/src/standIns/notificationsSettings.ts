import type { NotificationPermission } from '../../../mobile/src/device/notificationAdapter';

/** The localStorage key of the stand-in's system settings, a JSON `Partial<NotificationSettings>`. */
export const NOTIFICATION_SETTINGS_KEY = 'preview.notifications';

export interface NotificationSettings extends NotificationPermission {
  /** The status after the system prompt. */
  promptAnswer: 'granted' | 'denied';
}
