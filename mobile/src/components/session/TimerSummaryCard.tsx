import { useClockSelector } from '../../hooks/useClockSelector';
import { useTranslation } from '../../locales';
import { formatTimerEnd } from '../../timers/sessionFormat';
import { isTimerRunning, type Timer } from '../../timers/timer';
import { removeTimers } from '../../timers/timerStore';
import { RoundButton } from '../ui';
import { SummaryCard } from './SummaryCard';
import { FinishedMark, TimerCountdown, TimerDial } from './TimerIndicators';

/** `namesRoom` tells apart timers that run in several rooms. */
export function TimerSummaryCard({ timer, namesRoom }: { timer: Timer; namesRoom: boolean }) {
  const t = useTranslation();
  const isRunning = useClockSelector((now) => isTimerRunning(timer, now));
  const appliance = timer.applianceName;
  const timing = t(isRunning ? 'session.timer.doneAt' : 'session.timer.doneSince', {
    time: formatTimerEnd(timer),
  });
  const cardProps = {
    bookingId: timer.bookingId,
    emphasis: 'filled',
    subtitle: namesRoom ? `${timer.roomName}, ${timing}` : timing,
  } as const;

  if (isRunning) {
    return (
      <SummaryCard
        {...cardProps}
        leading={<TimerDial timer={timer} />}
        title={appliance}
        trailing={<TimerCountdown timer={timer} color="onPrimary" />}
      />
    );
  }
  return (
    <SummaryCard
      {...cardProps}
      leading={<FinishedMark isInverted />}
      title={t('session.timer.done', { appliance })}
      iconAction={
        <RoundButton
          icon="close"
          plainColor="onPrimary"
          label={t('session.timer.dismissLabel', { appliance })}
          onPress={() => removeTimers([timer.applianceId])}
        />
      }
    />
  );
}
