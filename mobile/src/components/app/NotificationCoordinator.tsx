import { useFinishAnnouncements } from '../../hooks/useFinishAnnouncements';
import { useNotificationResponses } from '../../hooks/useNotificationResponses';
import { useNotificationSync } from '../../hooks/useNotificationSync';

/** Connects timers, alarms and bookings to the phone's notifications. Mounted once while signed in. */
export function NotificationCoordinator() {
  useNotificationResponses();
  useFinishAnnouncements();
  useNotificationSync();
  return null;
}
