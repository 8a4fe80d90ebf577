import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

export const QUERY_CACHE_KEY = 'oblo.queryCache';

/** One refetch changes the cache many times, and the changes of this period are saved together. */
const SAVE_DELAY_MS = 1000;

export type CachePersister = Persister & { flushPendingSave: () => void };

/**
 * Stores the query cache in AsyncStorage. TanStack's own persister cannot be flushed before the app is
 * killed, and throttles by the wall clock, so that setting the phone's clock back suspends its saves.
 */
export function createCachePersister(serialize: (client: PersistedClient) => string): CachePersister {
  let pendingClient: PersistedClient | null = null;
  let saveTimeout: ReturnType<typeof setTimeout> | undefined;

  function cancelPendingSave(): void {
    clearTimeout(saveTimeout);
    saveTimeout = undefined;
    pendingClient = null;
  }

  function flushPendingSave(): void {
    const client = pendingClient;
    cancelPendingSave();
    if (client === null) return;
    AsyncStorage.setItem(QUERY_CACHE_KEY, serialize(client)).catch((error: unknown) =>
      console.warn('Saving the query cache failed; its next change saves it again.', error),
    );
  }

  return {
    flushPendingSave,
    persistClient(client) {
      pendingClient = client;
      // Timeouts do not run in the background.
      if (AppState.currentState === 'background') flushPendingSave();
      else saveTimeout ??= setTimeout(flushPendingSave, SAVE_DELAY_MS);
    },
    async restoreClient() {
      const json = await AsyncStorage.getItem(QUERY_CACHE_KEY);
      return json === null ? undefined : (JSON.parse(json) as PersistedClient);
    },
    removeClient() {
      cancelPendingSave();
      return AsyncStorage.removeItem(QUERY_CACHE_KEY);
    },
  };
}
