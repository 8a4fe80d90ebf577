import type { NotificationAdapter } from '../device/notificationAdapter';
import { useAlarmStore } from './alarmStore';
import { removeAllNotifications } from './notificationSync';
import { useTimerStore } from './timerStore';

/** Deletes the timers, presets, alarms and notifications of the account that is leaving this phone. */
export async function clearTimerData(adapter: NotificationAdapter): Promise<void> {
  useTimerStore.setState(useTimerStore.getInitialState());
  useAlarmStore.setState(useAlarmStore.getInitialState());
  await removeAllNotifications(adapter);
}
