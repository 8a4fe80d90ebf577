import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../locales';
import { formatTimerEnd } from '../../timers/sessionFormat';
import type { Timer } from '../../timers/timer';
import { Button, ListRow, Sheet, SheetContent } from '../ui';
import { TimerCountdown, TimerDial } from './TimerIndicators';

type RunningTimersSheetProps = {
  /** The sheet is closed while this is empty. */
  runningTimers: Timer[];
  onAnswer: (keepsRunningTimers: boolean) => void;
  onClose: () => void;
};

/** Asks at check-out whether the running timers should stop. */
export function RunningTimersSheet({ runningTimers, onAnswer, onClose }: RunningTimersSheetProps) {
  const t = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Sheet visible={runningTimers.length > 0} onClose={onClose}>
      <SheetContent
        title={t('session.checkOut.runningTitle', { count: runningTimers.length })}
        description={t('session.checkOut.runningMessage')}
        footer={
          <>
            <Button label={t('session.checkOut.stopTimers')} onPress={() => onAnswer(false)} />
            <Button variant="text" label={t('session.checkOut.keepTimers')} onPress={() => onAnswer(true)} />
          </>
        }
      >
        {runningTimers.map((timer, index) => (
          <ListRow
            key={timer.applianceId}
            divider={index > 0}
            leading={!isNarrow && <TimerDial timer={timer} />}
            title={timer.applianceName}
            subtitle={t('session.timer.doneAt', { time: formatTimerEnd(timer) })}
            trailing={<TimerCountdown timer={timer} />}
          />
        ))}
      </SheetContent>
    </Sheet>
  );
}
