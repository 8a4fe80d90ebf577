import { useTranslation } from '../../locales';
import { getOverrunMinutes, type TimerSubject } from '../../timers/timer';
import { getLocalTime } from '../../utils/calendar';
import { formatDuration } from '../../utils/format';
import { AppText, Notice } from '../ui';

/** Says when a run ends and, as a warning, by how much it outlasts the slot. */
export function TimerEndNotice({ subject, endsAt }: { subject: TimerSubject; endsAt: number }) {
  const t = useTranslation();
  const time = getLocalTime(endsAt, subject.timezone);
  const overrunMinutes = getOverrunMinutes(endsAt, subject.slotEndsAt);
  return overrunMinutes > 0 ? (
    <Notice
      icon="clock-alert-outline"
      message={t('session.timer.doneAfterSlot', { time, overrun: formatDuration(overrunMinutes) })}
    />
  ) : (
    <AppText variant="value" color="onSurfaceVariant" centered>
      {t('session.timer.doneAt', { time })}
    </AppText>
  );
}
