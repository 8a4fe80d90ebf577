import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Room } from '../api/types';
import {
  findRangeError,
  getOpeningRange,
  moveRange,
  parseMinuteRange,
  type MinuteRange,
} from '../schedule/fixedTimes';
import { convertMinutesToTime } from '../utils/calendar';
import { useClientId } from './useClientId';
import { useCreateFixedRequest } from './useFixedRequests';

function formatMinuteRange({ start, end }: MinuteRange) {
  return { startTime: convertMinutesToTime(start), endTime: convertMinutesToTime(end) };
}

function proposeFirstSlot(room: Room) {
  return formatMinuteRange(moveRange(room, null, getOpeningRange(room).start));
}

/** The state of a fixed-time request. Another `room` proposes its own times and keeps what was entered. */
export function useFixedTimeForm(room: Room, onSent: () => void) {
  const addClientId = useClientId();
  const [chosenWeekday, setWeekday] = useState<number>();
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    values: { ...proposeFirstSlot(room), note: '' },
    resetOptions: { keepDirtyValues: true },
  });
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  const range = parseMinuteRange({ startTime, endTime });
  const weekday = room.openWeekdays.find((day) => day === chosenWeekday) ?? Math.min(...room.openWeekdays);
  const write = useCreateFixedRequest(onSent);

  function setRange(newRange: MinuteRange): void {
    const times = formatMinuteRange(newRange);
    setValue('startTime', times.startTime, { shouldDirty: true, shouldValidate: true });
    setValue('endTime', times.endTime, { shouldDirty: true, shouldValidate: true });
  }

  const submitForm = handleSubmit(({ note }) => {
    if (!range) return;
    const error = findRangeError(room, range);
    if (error) return setError(error.field, { message: error.message }, { shouldFocus: true });
    write.submit(
      addClientId({
        roomId: room.id,
        weekday,
        startTime: convertMinutesToTime(range.start),
        durationMin: range.end - range.start,
        note: note.trim(),
      }),
    );
  });

  return {
    control,
    weekday,
    setWeekday,
    range,
    setRange,
    times: range && range.end > range.start ? formatMinuteRange(range) : null,
    hasUnsavedInput: Object.keys(formState.dirtyFields).length > 0,
    write,
    submitForm,
  };
}
