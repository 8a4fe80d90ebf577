import NetInfo from '@react-native-community/netinfo';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { checkConnection } from '../api/health';
import { useIsOnline, useNetworkStore } from '../context/networkStore';
import { useIsForeground } from './useIsForeground';

const PROBE_INTERVAL_MS = 5000;

// By default NetInfo probes a third party's URL; only Oblo's server matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the online state current, and refetches when the server or the app comes back. */
export function useConnectionMonitor(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => NetInfo.addEventListener(() => void checkConnection()), []);

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    if (isOnline || !isForeground) return;
    const interval = setInterval(() => void checkConnection(), PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOnline, isForeground]);

  useEffect(() => {
    let refetchedAt = -Infinity;
    return useNetworkStore.subscribe((state, previousState) => {
      const isBackOnline = state.isOnline && !previousState.isOnline;
      // One request that keeps failing beside others that succeed would otherwise refetch in a tight loop.
      if (!isBackOnline || performance.now() - refetchedAt < PROBE_INTERVAL_MS) return;
      refetchedAt = performance.now();
      void queryClient.invalidateQueries();
    });
  }, [queryClient]);
}
