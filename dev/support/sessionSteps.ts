import type { Page } from '@playwright/test';

import type { Translate } from '../../mobile/src/locales/catalog';
import { NOTIFICATION_SETTINGS_KEY, type NotificationSettings } from '../src/standIns/notificationsSettings';

/** The options of `openApp` for a phone with these notification settings. */
export function createNotificationOptions(settings: Partial<NotificationSettings>) {
  return { localStorage: { [NOTIFICATION_SETTINGS_KEY]: JSON.stringify(settings) } };
}

/** Locates the stand-in's banners, which play the part of the phone's notifications. */
export function getSystemNotifications(page: Page) {
  return page.getByTestId('system-notification');
}

export function getStartButton(page: Page, t: Translate, appliance: string, minutes: number) {
  return page.getByRole('button', { name: t('session.timer.startLabel', { appliance, minutes }) });
}
