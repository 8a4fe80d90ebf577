import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../src/App';
import { hideToast } from '../src/components/ui/Toast';
import { useAccountStore } from '../src/context/accountStore';
import { useAuthStore } from '../src/context/authStore';
import type { createPersistedStore } from '../src/context/createPersistedStore';
import { useLanguageStore } from '../src/context/languageStore';
import { setOnline } from '../src/context/networkStore';
import { cachePersister } from '../src/context/queryCache';
import { useServerClockStore } from '../src/context/serverClock';
import { phoneAdapters } from '../src/device/phoneAdapters';
import { navigationRef } from '../src/navigation/stack';
import { useAlarmStore } from '../src/timers/alarmStore';
import { useExplanationStore, usePermissionStore } from '../src/timers/permissionStore';
import { useTimerStore } from '../src/timers/timerStore';
import { fakeAppState } from './fakeAppState';
import { fakeServer, type Routes } from './fakeServer';
import { FakeSocket } from './fakeSocket';
import { CURRENT_TIME } from './fixtures';
import { keychain } from './nativeModules';

const API_URL = 'https://oblo.test';

const PERSISTED_STORES = [
  useAccountStore,
  useLanguageStore,
  useServerClockStore,
  useTimerStore,
  useAlarmStore,
  useExplanationStore,
] as unknown as ReturnType<typeof createPersistedStore<object>>[];

export const user = userEvent.setup({ advanceTimers: (delayMs) => jest.advanceTimersByTime(delayMs) });

/** Lets `durationMs` pass, with every timer and the promises that follow from them. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function navigateTo(...parameters: [name: string, params?: object]) {
  await act(() => navigationRef.navigate(...(parameters as [never])));
  await advanceTime(100);
}

/** Forgets what the process holds in memory and keeps what is on disk, as when the app is killed. */
async function resetMemory() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useAuthStore.setState(useAuthStore.getInitialState());
  usePermissionStore.setState(usePermissionStore.getInitialState());
  for (const store of PERSISTED_STORES) store.setState(store.getInitialState());
  fakeAppState.reset();
  setOnline(true);
  hideToast();
  await AsyncStorage.clear();
  for (const [key, value] of storedEntries) await AsyncStorage.setItem(key, value!);
  for (const store of PERSISTED_STORES) await store.persist.rehydrate();
}

/** Starts the app on whatever the phone has stored. */
export async function launchApp() {
  await resetMemory();
  await render(<App adapters={phoneAdapters} apiUrl={API_URL} />);
  // Each round renders what the previous one loaded: local state, the user, then the screen's data.
  for (let round = 0; round < 4; round += 1) await advanceTime(10);
}

/** Sends the app to the background and ends it there, with no time for any timeout to run. */
export async function killApp() {
  await act(() => fakeAppState.setState('background'));
  await screen.unmount();
}

/** Starts the real app with its phone adapters against `fakeServer`, signed in unless told otherwise. */
export async function renderApp(routes: Routes = {}, { isSignedIn = true } = {}) {
  fakeServer.setRoutes(routes);
  if (isSignedIn) {
    await phoneAdapters.tokenStore.save('token-1');
    useAccountStore.setState({ userId: 'user-1' });
  }
  await launchApp();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: CURRENT_TIME });
  Object.assign(globalThis, { WebSocket: FakeSocket });
  FakeSocket.instances = [];
  fakeServer.reset();
  keychain.clear();
  await cachePersister.removeClient();
  await AsyncStorage.clear();
  await resetMemory();
});
