import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { checkOut } from '../../api/bookings';
import { limits } from '../../api/limits';
import { useBookingWrite } from '../../hooks/useBookings';
import type { Session } from '../../hooks/useSession';
import { useTranslation } from '../../locales';
import { isTimerRunning, type Timer } from '../../timers/timer';
import { removeTimers } from '../../timers/timerStore';
import {
  CheckboxRow,
  FieldError,
  FormTextField,
  SectionHeading,
  Sheet,
  SheetContent,
  SheetDiscardGuard,
  WriteButton,
} from '../ui';
import { RatingInput } from './RatingInput';
import { RunningTimersSheet } from './RunningTimersSheet';

const EMPTY_FEEDBACK = { rating: 0, roomClean: false, machinesEmptied: false, comment: '' };
const CHECKBOX_NAMES = ['roomClean', 'machinesEmptied'] as const;

type CheckOutProps = { session: Session; onClose: () => void };

function CheckOutForm({ session: { booking, phase, timers }, onClose }: CheckOutProps) {
  const t = useTranslation();
  const { control, handleSubmit, getValues, formState } = useForm({ defaultValues: EMPTY_FEEDBACK });
  const [timersToConfirm, setTimersToConfirm] = useState<Timer[]>([]);

  const write = useBookingWrite({
    write: (_options: { keepsRunningTimers: boolean }) => {
      const feedback = getValues();
      return checkOut(booking.id, { ...feedback, comment: feedback.comment.trim() });
    },
    onSuccess: (_booking, { keepsRunningTimers }) => {
      const endedTimers = timers.filter((timer) => !keepsRunningTimers || !isTimerRunning(timer, Date.now()));
      removeTimers(endedTimers.map((timer) => timer.applianceId));
      onClose();
    },
  });

  function submitCheckOut(keepsRunningTimers: boolean): void {
    setTimersToConfirm([]);
    write.submit({ keepsRunningTimers });
  }

  function askOrSubmit(): void {
    const runningTimers = timers.filter((timer) => isTimerRunning(timer, Date.now()));
    if (runningTimers.length > 0) setTimersToConfirm(runningTimers);
    else submitCheckOut(false);
  }

  return (
    <SheetContent
      title={t('session.checkOut.title')}
      description={t(
        phase === 'running' ? 'session.checkOut.releasesSlot' : 'session.checkOut.feedbackRecipient',
      )}
      footer={
        <WriteButton
          write={write}
          label={t('session.checkOut.action')}
          offlineReason={t('session.checkOut.offline')}
          onPress={() => void handleSubmit(askOrSubmit)()}
        />
      }
    >
      <SectionHeading isFirst title={t('session.checkOut.rating')} />
      <Controller
        control={control}
        name="rating"
        rules={{ min: { value: limits.Rating.minimum, message: t('session.checkOut.ratingRequired') } }}
        render={({ field }) => (
          <RatingInput label={t('session.checkOut.rating')} value={field.value} onChange={field.onChange} />
        )}
      />
      <FieldError message={formState.errors.rating?.message} />
      {CHECKBOX_NAMES.map((name, index) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <CheckboxRow
              title={t(`session.checkOut.${name}`)}
              divider={index > 0}
              checked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      <FormTextField
        control={control}
        name="comment"
        label={t('session.checkOut.comment')}
        placeholder={t('session.checkOut.comment')}
        isLabelHidden
        multiline
        limits={limits.Comment}
      />
      <SheetDiscardGuard hasUnsavedInput={formState.dirtyFields.comment === true} />
      <RunningTimersSheet
        runningTimers={timersToConfirm}
        onAnswer={submitCheckOut}
        onClose={() => setTimersToConfirm([])}
      />
    </SheetContent>
  );
}

export function CheckOutSheet({ visible, ...formProps }: CheckOutProps & { visible: boolean }) {
  return (
    <Sheet visible={visible} onClose={formProps.onClose}>
      <CheckOutForm {...formProps} />
    </Sheet>
  );
}
