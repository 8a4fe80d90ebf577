import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Raise it together with a `migrate` option whenever the shape of a stored state changes. */
const STORAGE_FORMAT_VERSION = 1;

/**
 * Creates a store that is written to AsyncStorage on every change and restored at launch.
 * `restoration` resolves once that read has finished, whether or not it succeeded.
 */
export function createPersistedStore<State extends object>(storageKey: string, initialState: State) {
  let finishRestoration = () => {};
  const restoration = new Promise<void>((resolve) => {
    finishRestoration = resolve;
  });
  const store = create<State>()(
    persist(() => initialState, {
      name: storageKey,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => finishRestoration(),
    }),
  );
  return Object.assign(store, { restoration });
}
