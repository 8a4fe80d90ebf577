import { useState } from 'react';

import { useClockSelector } from '../../hooks/useClockSelector';
import { isTimerRunning, type TimerSubject } from '../../timers/timer';
import { useTimerStore } from '../../timers/timerStore';
import { Sheet } from '../ui';
import { RunningTimerControls } from './RunningTimerControls';
import { TimerForm } from './TimerForm';

export interface TimerSheetTarget {
  subject: TimerSubject;
  presetMin: number;
  /** The appliance's reported fault. */
  warning?: string;
}

function TimerEditor({ target, onClose }: { target: TimerSheetTarget; onClose: () => void }) {
  // Only the run that was there at opening, so that starting or stopping one does not change the closing sheet.
  const findTimer = ({ timers } = useTimerStore.getState()) =>
    timers.find(({ applianceId }) => applianceId === target.subject.applianceId);
  const [initialTimer] = useState(findTimer);
  const currentTimer = useTimerStore(findTimer);
  const timer = currentTimer?.startedAt === initialTimer?.startedAt ? currentTimer : initialTimer;
  const isRunning = useClockSelector((now) => timer !== undefined && isTimerRunning(timer, now));
  const [isRestarting, setRestarting] = useState(false);

  return timer && isRunning && !isRestarting ? (
    <RunningTimerControls timer={timer} onRestart={() => setRestarting(true)} onClose={onClose} />
  ) : (
    <TimerForm {...target} isFinished={timer !== undefined && !isRunning} onClose={onClose} />
  );
}

/** Starts an appliance's timer with a chosen duration, or extends, restarts or stops the one it has. */
export function TimerSheet({ target, onClose }: { target: TimerSheetTarget | null; onClose: () => void }) {
  return (
    <Sheet visible={target !== null} onClose={onClose}>
      {target && <TimerEditor target={target} onClose={onClose} />}
    </Sheet>
  );
}
