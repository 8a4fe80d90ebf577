import { useEffect } from 'react';

import { showToast } from '../components/ui';
import { playConfirmationHaptic } from '../device/haptics';
import { translate } from '../locales';
import { isUnseenFinish } from '../timers/timer';
import { takeUnseenFinishedTimers, useTimerStore } from '../timers/timerStore';
import { useClockSelector } from './useClockSelector';
import { useIsForeground } from './useIsForeground';

/** Announces each finished timer once in the open app, which needs no notification permission. */
export function useFinishAnnouncements(): void {
  const timers = useTimerStore((state) => state.timers);
  const hasUnseenFinish = useClockSelector((now) => timers.some((timer) => isUnseenFinish(timer, now)));
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!hasUnseenFinish || !isForeground) return;
    const messages = takeUnseenFinishedTimers(Date.now()).map((timer) =>
      translate('session.timer.done', { appliance: timer.applianceName }),
    );
    if (messages.length === 0) return;
    playConfirmationHaptic();
    showToast(messages.join('\n'));
  }, [hasUnseenFinish, isForeground, timers]);
}
