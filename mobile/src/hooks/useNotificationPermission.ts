import { useEffect } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { refreshPermission, requestMissingPermission, usePermissionStore } from '../timers/permissionStore';
import { useIsForeground } from './useIsForeground';

/** Returns the permission, read again on every return from the system settings, and the way to widen it. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const isForeground = useIsForeground();
  const permission = usePermissionStore((state) => state.permission);

  useEffect(() => {
    if (isForeground) void refreshPermission(notifications);
  }, [isForeground, notifications]);

  return { permission, requestPermission: () => requestMissingPermission(notifications) };
}
