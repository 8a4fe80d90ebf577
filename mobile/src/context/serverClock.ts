import { createPersistedStore } from './createPersistedStore';

/** A smaller change of the offset is network latency. */
const OFFSET_TOLERANCE_MS = 2000;

export const useServerClockStore = createPersistedStore('oblo.serverClock', { offsetMs: 0 });

export function recordServerTime(serverTime: string): void {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) > OFFSET_TOLERANCE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}

/** Returns the server's current time in epoch milliseconds. */
export function getServerTime(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}
