import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { getServerTime } from '../context/serverClock';
import { MINUTE_MS } from '../utils/calendar';

/** Shorter than a second, so that interval drift never makes a countdown skip one. */
const TICK_INTERVAL_MS = 250;

const listeners = new Set<() => void>();
let interval: ReturnType<typeof setInterval> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    interval = setInterval(notifyListeners, TICK_INTERVAL_MS);
    appStateSubscription = AppState.addEventListener('change', notifyListeners);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(interval);
      appStateSubscription?.remove();
    }
  };
}

/**
 * Returns a value derived from the phone's clock, and re-renders only when that value changes.
 * `selectValue` must return a primitive or a stable reference, at a resolution of a second or coarser.
 */
export function useClockSelector<Value>(selectValue: (now: number) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}

/** Like `useClockSelector`, on the server's clock, which decides every deadline of a booking. */
export function useServerClockSelector<Value>(selectValue: (now: number) => Value): Value {
  return useClockSelector(() => selectValue(getServerTime()));
}

/** Rounds `now` down to the minute. As a selector it re-renders once a minute. */
export function floorToMinute(now: number): number {
  return now - (now % MINUTE_MS);
}
