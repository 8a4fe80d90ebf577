import { playConfirmationHaptic } from '../../device/haptics';
import { explainPermissionOnce } from '../../timers/permissionStore';
import type { TimerSubject } from '../../timers/timer';
import { snoozeTimer, startTimer } from '../../timers/timerStore';

function confirmStart(): void {
  playConfirmationHaptic();
  explainPermissionOnce();
}

export function startTimerWithFeedback(subject: TimerSubject, durationMin: number): void {
  startTimer(subject, durationMin);
  confirmStart();
}

export function snoozeTimerWithFeedback(applianceId: string): void {
  snoozeTimer(applianceId);
  confirmStart();
}
