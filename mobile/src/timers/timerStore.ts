import { createPersistedStore } from '../context/createPersistedStore';
import { MINUTE_MS } from '../utils/calendar';
import {
  isTimerRunning,
  isUnseenFinish,
  MAX_TIMER_MINUTES,
  SNOOZE_MINUTES,
  type Timer,
  type TimerSubject,
} from './timer';

/** How long a finished timer stays on screen after the user first saw it. */
const SEEN_TIMER_RETENTION_MS = 6 * 60 * MINUTE_MS;

interface TimerState {
  /** At most one per appliance. A stopped timer is removed. */
  timers: Timer[];
  /** The duration last used on each appliance, by appliance id. */
  presets: Record<string, number>;
}

export const useTimerStore = createPersistedStore<TimerState>('oblo.timers', { timers: [], presets: {} });

/** Starts a run from now. It replaces the appliance's current run, and `durationMin` becomes its preset. */
export function startTimer(subject: TimerSubject, durationMin: number): void {
  const timer: Timer = { ...subject, startedAt: Date.now(), durationMin, seenAt: undefined };
  useTimerStore.setState(({ timers, presets }) => ({
    timers: [...timers.filter(({ applianceId }) => applianceId !== subject.applianceId), timer],
    presets: { ...presets, [subject.applianceId]: durationMin },
  }));
}

function updateTimer(applianceId: string, getUpdatedTimer: (timer: Timer) => Timer): void {
  useTimerStore.setState(({ timers }) => ({
    timers: timers.map((timer) => (timer.applianceId === applianceId ? getUpdatedTimer(timer) : timer)),
  }));
}

/** Lengthens a running timer, to `MAX_TIMER_MINUTES` in all. */
export function extendTimer(applianceId: string, extraMinutes: number): void {
  updateTimer(applianceId, (timer) =>
    isTimerRunning(timer, Date.now())
      ? { ...timer, durationMin: Math.min(MAX_TIMER_MINUTES, timer.durationMin + extraMinutes) }
      : timer,
  );
}

/** Replaces a finished timer with a run of `SNOOZE_MINUTES` from now. The preset is unchanged. */
export function snoozeTimer(applianceId: string): void {
  updateTimer(applianceId, (timer) => ({
    ...timer,
    startedAt: Date.now(),
    durationMin: SNOOZE_MINUTES,
    seenAt: undefined,
  }));
}

/** Stops running timers and dismisses finished ones. */
export function removeTimers(applianceIds: string[]): void {
  useTimerStore.setState(({ timers }) => ({
    timers: timers.filter((timer) => !applianceIds.includes(timer.applianceId)),
  }));
}

/** Marks the finished timers that have not been announced as seen, and returns them. */
export function takeUnseenFinishedTimers(now: number): Timer[] {
  const unseenTimers = useTimerStore.getState().timers.filter((timer) => isUnseenFinish(timer, now));
  for (const { applianceId } of unseenTimers) {
    updateTimer(applianceId, (timer) => ({ ...timer, seenAt: now }));
  }
  return unseenTimers;
}

export function pruneSeenTimers(now: number): void {
  const expiredTimers = useTimerStore
    .getState()
    .timers.filter(({ seenAt }) => seenAt !== undefined && now - seenAt > SEEN_TIMER_RETENTION_MS);
  if (expiredTimers.length > 0) removeTimers(expiredTimers.map((timer) => timer.applianceId));
}
