import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { floorToMinute, useClockSelector } from '../../hooks/useClockSelector';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES, parseDuration } from '../../timers/timer';
import { removeTimers } from '../../timers/timerStore';
import { MINUTE_MS } from '../../utils/calendar';
import { Button, ChipGrid, Notice, SheetContent, useIsLargeText } from '../ui';
import { DurationStepper } from './DurationStepper';
import { startTimerWithFeedback } from './timerActions';
import { TimerEndNotice } from './TimerEndNotice';
import type { TimerSheetTarget } from './TimerSheet';

const COMMON_DURATIONS_MIN = [30, 45, 60, 90, 120];

type TimerFormProps = TimerSheetTarget & { isFinished: boolean; onClose: () => void };

export function TimerForm({ subject, presetMin, warning, isFinished, onClose }: TimerFormProps) {
  const t = useTranslation();
  const isLargeText = useIsLargeText();
  const [durationText, setDurationText] = useState(String(presetMin));
  const currentMinute = useClockSelector(floorToMinute);
  const durationMin = parseDuration(durationText);

  function submitDuration(): void {
    if (durationMin === null) return;
    onClose();
    startTimerWithFeedback(subject, durationMin);
  }

  function dismissTimer(): void {
    onClose();
    removeTimers([subject.applianceId]);
  }

  return (
    <SheetContent
      title={subject.applianceName}
      description={t('session.timer.question')}
      footer={
        <>
          <Button label={t('session.timer.start')} disabled={durationMin === null} onPress={submitDuration} />
          {isFinished && <Button variant="text" label={t('session.timer.dismiss')} onPress={dismissTimer} />}
        </>
      }
    >
      <View style={styles.content}>
        {warning ? <Notice message={warning} /> : null}
        <DurationStepper text={durationText} onChangeText={setDurationText} onSubmit={submitDuration} />
        <ChipGrid
          columnCount={isLargeText ? 3 : COMMON_DURATIONS_MIN.length}
          label={t('session.timer.question')}
          options={COMMON_DURATIONS_MIN.map((minutes) => ({
            value: minutes,
            label: String(minutes),
            accessibilityLabel: t('common.duration.minutes', { minutes }),
          }))}
          value={durationMin}
          onChange={(minutes) => setDurationText(String(minutes))}
        />
        {durationMin === null ? (
          <Notice
            tone="error"
            message={t('session.timer.durationInvalid', {
              minimum: MIN_TIMER_MINUTES,
              maximum: MAX_TIMER_MINUTES,
            })}
          />
        ) : (
          <TimerEndNotice subject={subject} endsAt={currentMinute + durationMin * MINUTE_MS} />
        )}
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
