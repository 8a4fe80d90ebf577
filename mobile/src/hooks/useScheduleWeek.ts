import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Schedule } from '../api/types';
import { getSlotKind } from '../schedule/slots';
import { addLocalDays, getDateInWeek, getIsoWeek, getLocalDate, MINUTE_MS } from '../utils/calendar';
import { floorToMinute, useServerClockSelector } from './useClockSelector';
import { createScheduleQuery } from './useSchedule';

function getNextMonday(week: string): string {
  return addLocalDays(getDateInWeek(week, 7), 1);
}

function isNextWeekBookable(week: string, horizonDate: string | undefined): boolean {
  return horizonDate !== undefined && getNextMonday(week) <= horizonDate;
}

/** Returns the first day with a slot left, so that a closed Sunday opens on the week that follows. */
function getDefaultDate(schedule: Schedule | undefined, now: number): string | undefined {
  if (!schedule) return undefined;
  const firstSlot = schedule.slots.find((slot) => getSlotKind(slot, now) !== 'past');
  if (firstSlot) return firstSlot.date;
  return isNextWeekBookable(schedule.week, schedule.horizonDate) ? getNextMonday(schedule.week) : undefined;
}

/** Keeps the week after `week` loaded, unless it lies beyond the horizon. */
function useNextWeek(roomId: string, week: string, horizonDate: string | undefined) {
  const query = createScheduleQuery(roomId, getIsoWeek(getNextMonday(week)));
  return useQuery({ ...query, enabled: isNextWeekBookable(week, horizonDate) }).data;
}

/** Holds the day and week that Schedule shows, between the current week and the booking horizon. */
export function useScheduleWeek(roomId: string, timezone: string) {
  const now = useServerClockSelector(floorToMinute);
  const today = getLocalDate(now, timezone);
  const currentWeek = getIsoWeek(today);
  const [chosenDate, selectDate] = useState<string | null>(null);

  // Slots start, end and enter the horizon with no realtime event.
  const currentSchedule = useQuery({
    ...createScheduleQuery(roomId, currentWeek),
    refetchInterval: MINUTE_MS,
  }).data;
  const isChoiceCurrent = chosenDate !== null && getIsoWeek(chosenDate) >= currentWeek;
  const selectedDate = isChoiceCurrent ? chosenDate : (getDefaultDate(currentSchedule, now) ?? today);
  const week = getIsoWeek(selectedDate);
  const query = useQuery(createScheduleQuery(roomId, week));

  const horizonDate = (currentSchedule ?? query.data)?.horizonDate;
  const nextSchedule = useNextWeek(roomId, currentWeek, horizonDate);
  useNextWeek(roomId, week, horizonDate);

  function showPreviousWeek(): void {
    const monday = addLocalDays(getDateInWeek(week, 1), -7);
    selectDate(monday < today ? today : monday);
  }

  return {
    now,
    today,
    week,
    selectedDate,
    selectDate,
    query,
    currentSchedule,
    nextSchedule,
    showPreviousWeek: week > currentWeek ? showPreviousWeek : undefined,
    showNextWeek: isNextWeekBookable(week, horizonDate) ? () => selectDate(getNextMonday(week)) : undefined,
  };
}

export type ScheduleWeek = ReturnType<typeof useScheduleWeek>;
