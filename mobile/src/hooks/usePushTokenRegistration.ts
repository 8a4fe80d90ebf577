import { useEffect } from 'react';

import { registerPushToken } from '../api/account';
import { useAdapters } from '../context/AdaptersContext';
import { useIsOnline } from '../context/networkStore';

/** Offers the device's push token to the server, if the phone ever produces one. */
export function usePushTokenRegistration(): void {
  const { notifications } = useAdapters();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    void notifications
      .getDevicePushToken()
      .then((pushToken) => (pushToken && isCurrent ? registerPushToken(pushToken) : undefined))
      // Notifications also arrive by socket and email, and the next launch or reconnection offers it again.
      .catch(() => undefined);
    return () => {
      isCurrent = false;
    };
  }, [isOnline, notifications]);
}
