import type { Booking } from '../api/types';
import { createPersistedStore } from '../context/createPersistedStore';
import { MINUTE_MS } from '../utils/calendar';

/** Minutes before the slot's start, or null for no alarm. */
export type AlarmLead = number | null;

export interface AlarmState {
  /** The choice made for one booking, by booking id. It overrides `defaultLeadMin`, even when null. */
  alarms: Record<string, { leadMin: AlarmLead; slotEndsAt: number }>;
  defaultLeadMin: AlarmLead;
}

export const useAlarmStore = createPersistedStore<AlarmState>('oblo.alarms', {
  alarms: {},
  defaultLeadMin: null,
});

export function getAlarmLead({ alarms, defaultLeadMin }: AlarmState, bookingId: string): AlarmLead {
  const alarm = alarms[bookingId];
  return alarm ? alarm.leadMin : defaultLeadMin;
}

export function getAlarmTime(booking: Pick<Booking, 'start'>, leadMin: number): number {
  return Date.parse(booking.start) - leadMin * MINUTE_MS;
}

export function setAlarm(booking: Pick<Booking, 'id' | 'end'>, leadMin: AlarmLead): void {
  useAlarmStore.setState(({ alarms }) => ({
    alarms: { ...alarms, [booking.id]: { leadMin, slotEndsAt: Date.parse(booking.end) } },
  }));
}

export function setDefaultAlarm(leadMin: AlarmLead): void {
  useAlarmStore.setState({ defaultLeadMin: leadMin });
}

/**
 * Prunes by date, because a cached list can lack a booking that was just made.
 * Until then the entry of a cancelled booking is inert: only listed bookings are planned.
 */
export function prunePastAlarms(now: number): void {
  const entries = Object.entries(useAlarmStore.getState().alarms);
  const currentEntries = entries.filter(([, alarm]) => alarm.slotEndsAt > now);
  if (currentEntries.length < entries.length) {
    useAlarmStore.setState({ alarms: Object.fromEntries(currentEntries) });
  }
}
