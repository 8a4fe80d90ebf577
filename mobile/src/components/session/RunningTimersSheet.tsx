import { useTranslation } from '../../locales';
import type { Timer } from '../../timers/timer';
import { Button, Sheet, SheetContent } from '../ui';
import { TimerRow } from './TimerRow';

type RunningTimersSheetProps = {
  /** The sheet is closed while this is empty. */
  runningTimers: Timer[];
  onAnswer: (keepsRunningTimers: boolean) => void;
  onClose: () => void;
};

/** Asks at check-out whether the running timers should stop. */
export function RunningTimersSheet({ runningTimers, onAnswer, onClose }: RunningTimersSheetProps) {
  const t = useTranslation();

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
          <TimerRow key={timer.applianceId} timer={timer} divider={index > 0} />
        ))}
      </SheetContent>
    </Sheet>
  );
}
