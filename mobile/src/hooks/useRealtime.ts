import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { checkConnection } from '../api/health';
import { httpClient } from '../api/httpClient';
import { useAdapters } from '../context/AdaptersContext';
import { useAuthStore } from '../context/authStore';
import { useIsOnline } from '../context/networkStore';
import { invalidateScopes } from '../context/queryCache';
import { openConnection } from '../realtime/connection';
import { getNotificationTarget, LIVE_SCOPES, refreshAfterEvent } from '../realtime/events';
import { useIsForeground } from './useIsForeground';
import { useMemberships } from './useMe';

/** Keeps the cache current from the server's events. Sockets die silently in the background, so it closes there. */
export function useRealtime(): void {
  const queryClient = useQueryClient();
  const { socket, notifications } = useAdapters();
  const token = useAuthStore((state) => state.token);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isMember = useMemberships().length > 0;
  const shouldConnect = isMember && isForeground && isOnline;

  useEffect(() => {
    if (token === null || !shouldConnect) return;
    return openConnection({
      openSocket: () => socket.open(httpClient.getUri({ url: '/ws' }).replace(/^http/, 'ws'), token),
      onOpen: () => void invalidateScopes(queryClient, LIVE_SCOPES),
      onEvent: (event) => {
        refreshAfterEvent(queryClient, event);
        if (!event.notification) return;
        const { id, title, body } = event.notification;
        void notifications.presentNotification({
          id,
          title,
          body,
          target: getNotificationTarget(event.notification),
        });
      },
      // A refused handshake hides its status. An authenticated request reveals a revoked token.
      onDrop: (wasOpen) => void (wasOpen ? checkConnection() : invalidateScopes(queryClient, ['me'])),
    });
  }, [token, shouldConnect, queryClient, socket, notifications]);
}
