import type { Booking } from '../api/types';
import { type AlarmLead, getAlarmLead, getAlarmTime, useAlarmStore } from '../timers/alarmStore';
import { useServerClockSelector } from './useClockSelector';

/** Returns the alarm that is still to ring for `booking`, whether its own or the default. */
export function useBookingAlarm(booking: Booking): { leadMin: number; ringsAt: number } | null {
  const leadMin = useAlarmStore((state) => getAlarmLead(state, booking.id));
  const alarm =
    leadMin !== null && booking.status === 'booked'
      ? { leadMin, ringsAt: getAlarmTime(booking, leadMin) }
      : null;
  const isAhead = useServerClockSelector((now) => alarm !== null && alarm.ringsAt > now);
  return isAhead ? alarm : null;
}

export function useDefaultAlarm(): AlarmLead {
  return useAlarmStore((state) => state.defaultLeadMin);
}
