import type { NotificationAdapter } from '../device/notificationAdapter';

export async function clearTimerData(_adapter: NotificationAdapter): Promise<void> {}
