import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { getTimerEnd, MAX_TIMER_MINUTES, type Timer } from '../../timers/timer';
import { extendTimer, removeTimers } from '../../timers/timerStore';
import { getLocalTime } from '../../utils/calendar';
import { AppText, Button, SheetContent } from '../ui';
import { TimerEndNotice } from './TimerEndNotice';
import { TimerCountdown } from './TimerIndicators';

const EXTENSIONS_MIN = [5, 10, 30];

type RunningTimerControlsProps = { timer: Timer; onRestart: () => void; onClose: () => void };

export function RunningTimerControls({ timer, onRestart, onClose }: RunningTimerControlsProps) {
  const t = useTranslation();
  const isNarrow = useIsNarrow();
  const isAtMaximum = timer.durationMin >= MAX_TIMER_MINUTES;

  function stopTimer(): void {
    onClose();
    removeTimers([timer.applianceId]);
  }

  return (
    <SheetContent
      title={timer.applianceName}
      description={t('session.timer.runningSince', {
        duration: t('common.duration.minutes', { minutes: timer.durationMin }),
        time: getLocalTime(timer.startedAt, timer.timezone),
      })}
      footer={
        <>
          <Button variant="tonal" icon="restart" label={t('session.timer.restart')} onPress={onRestart} />
          <Button variant="destructiveText" label={t('session.timer.stop')} onPress={stopTimer} />
        </>
      }
    >
      <View style={styles.content}>
        <View style={styles.countdown}>
          <TimerCountdown timer={timer} variant="hero" />
        </View>
        <TimerEndNotice subject={timer} endsAt={getTimerEnd(timer)} />
        <View style={styles.extensions}>
          {EXTENSIONS_MIN.map((minutes) => (
            <Button
              key={minutes}
              compact
              variant="tonal"
              label={isNarrow ? `+${minutes}` : t('session.timer.addMinutes', { minutes })}
              accessibilityLabel={t('session.timer.addMinutes', { minutes })}
              disabled={isAtMaximum}
              onPress={() => extendTimer(timer.applianceId, minutes)}
              style={styles.extension}
            />
          ))}
        </View>
        {isAtMaximum && (
          <AppText variant="secondary" color="onSurfaceVariant" centered>
            {t('session.timer.maximumReached', { maximum: MAX_TIMER_MINUTES })}
          </AppText>
        )}
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  countdown: { alignItems: 'center' },
  extensions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  extension: { flexGrow: 1 },
});
