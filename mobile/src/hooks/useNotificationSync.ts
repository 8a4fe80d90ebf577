import { useEffect } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { useLanguage } from '../context/languageStore';
import { getServerTime, useServerClockStore } from '../context/serverClock';
import { prunePastAlarms, useAlarmStore } from '../timers/alarmStore';
import { syncNotifications } from '../timers/notificationSync';
import { pruneSeenTimers, useTimerStore } from '../timers/timerStore';
import { useUpcomingBookings } from './useBookings';
import { useIsForeground } from './useIsForeground';
import { useMe } from './useMe';
import { useNotificationPermission } from './useNotificationPermission';

/** Syncs the pending notifications at launch and whenever anything that they depend on changes. */
export function useNotificationSync(): void {
  const { notifications } = useAdapters();
  const bookings = useUpcomingBookings().data;
  const reminderOn = useMe().data?.reminderOn ?? true;
  const serverClockOffsetMs = useServerClockStore((state) => state.offsetMs);
  const timers = useTimerStore((state) => state.timers);
  const alarms = useAlarmStore();
  const language = useLanguage();
  const { permission } = useNotificationPermission();
  const isForeground = useIsForeground();

  useEffect(() => {
    pruneSeenTimers(Date.now());
    prunePastAlarms(getServerTime());
  }, [isForeground]);

  useEffect(() => {
    void syncNotifications(notifications, { bookings, reminderOn, serverClockOffsetMs });
  }, [
    notifications,
    bookings,
    reminderOn,
    serverClockOffsetMs,
    timers,
    alarms,
    language,
    permission,
    isForeground,
  ]);
}
