import { useClockSelector } from '../../hooks/useClockSelector';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../locales';
import { formatTimerEnd } from '../../timers/sessionFormat';
import {
  getOverrunMinutes,
  getTimerEnd,
  isTimerRunning,
  SNOOZE_MINUTES,
  type Timer,
} from '../../timers/timer';
import { formatDuration } from '../../utils/format';
import { Button, ListRow, useIsLargeText } from '../ui';
import { snoozeTimerWithFeedback } from './timerActions';
import { FinishedMark, TimerCountdown, TimerDial } from './TimerIndicators';

type TimerRowProps = { timer: Timer; divider: boolean; onPress?: () => void };

/** A running or finished timer. */
export function TimerRow({ timer, ...rowProps }: TimerRowProps) {
  const t = useTranslation();
  const isRunning = useClockSelector((now) => isTimerRunning(timer, now));
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const appliance = timer.applianceName;
  const time = formatTimerEnd(timer);

  if (!isRunning) {
    return (
      <ListRow
        {...rowProps}
        leading={!isNarrow && <FinishedMark />}
        title={t('session.timer.done', { appliance })}
        subtitle={t('session.timer.doneSince', { time })}
        action={
          <Button
            compact
            variant="tonal"
            label={t('session.timer.addMinutes', { minutes: SNOOZE_MINUTES })}
            accessibilityLabel={t('session.timer.addMinutesLabel', { minutes: SNOOZE_MINUTES, appliance })}
            onPress={() => snoozeTimerWithFeedback(timer.applianceId)}
          />
        }
      />
    );
  }

  const countdown = <TimerCountdown timer={timer} />;
  const overrunMinutes = getOverrunMinutes(getTimerEnd(timer), timer.slotEndsAt);
  return (
    <ListRow
      {...rowProps}
      leading={!isNarrow && <TimerDial timer={timer} />}
      title={appliance}
      subtitle={
        overrunMinutes > 0
          ? t('session.timer.overrun', { overrun: formatDuration(overrunMinutes) })
          : t('session.timer.doneAt', { time })
      }
      subtitleColor={overrunMinutes > 0 ? 'warning' : undefined}
      details={isLargeText && countdown}
      trailing={!isLargeText && countdown}
      chevron={rowProps.onPress !== undefined}
    />
  );
}
