import type { Appliance, Schema } from '../../api/types';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Session } from '../../hooks/useSession';
import { useTranslation } from '../../locales';
import { createTimerSubject } from '../../timers/timer';
import { useTimerStore } from '../../timers/timerStore';
import { APPLIANCE_ICONS, Button, CountdownDial, Icon, ListRow } from '../ui';
import { startTimerWithFeedback } from './timerActions';
import { SMALL_DIAL_SIZE } from './TimerIndicators';
import type { TimerSheetTarget } from './TimerSheet';

const FAULT_ICONS: typeof APPLIANCE_ICONS = {
  washer: 'washing-machine-alert',
  dryer: 'tumble-dryer-alert',
  other: 'alert-outline',
};

type IdleApplianceRowProps = {
  session: Session;
  appliance: Appliance;
  divider: boolean;
  onOpenEditor: (target: TimerSheetTarget) => void;
};

function findFaultCategory(session: Session, appliance: Appliance): Schema['FaultCategory'] | null {
  if (appliance.status === 'ok') return null;
  const fault = session.roomQuery.data?.unresolvedFaults.find(
    ({ applianceId }) => applianceId === appliance.id,
  );
  return fault?.category ?? 'other';
}

/** An appliance with no timer: its preset, and the start button once timers are allowed. */
export function IdleApplianceRow({ session, appliance, divider, onOpenEditor }: IdleApplianceRowProps) {
  const t = useTranslation();
  const presetMin = useTimerStore((state) => state.presets[appliance.id] ?? appliance.defaultTimerMin);
  const isNarrow = useIsNarrow();
  const presetLabel = t('common.duration.minutes', { minutes: presetMin });
  const faultCategory = findFaultCategory(session, appliance);
  const warning = faultCategory ? t(`session.timer.fault.${faultCategory}`) : undefined;
  const icon = (warning ? FAULT_ICONS : APPLIANCE_ICONS)[appliance.type];
  const rowProps = {
    title: appliance.name,
    subtitleColor: warning ? 'warning' : undefined,
    divider,
  } as const;

  if (!session.canStartTimers)
    return <ListRow {...rowProps} icon={icon} subtitle={warning} value={presetLabel} />;

  const subject = createTimerSubject(session.booking, appliance, session.slotEndsAt);
  return (
    <ListRow
      {...rowProps}
      leading={
        !isNarrow && (
          <CountdownDial size={SMALL_DIAL_SIZE} level={0}>
            <Icon name={icon} size={22} color="onSurface" />
          </CountdownDial>
        )
      }
      subtitle={warning ?? t('session.timer.ready')}
      onPress={() => onOpenEditor({ subject, presetMin, warning })}
      action={
        <Button
          compact
          icon="play"
          variant={appliance.id === session.suggestedDryerId ? 'filled' : 'tonal'}
          label={presetLabel}
          accessibilityLabel={t('session.timer.startLabel', {
            appliance: appliance.name,
            minutes: presetMin,
          })}
          onPress={() => startTimerWithFeedback(subject, presetMin)}
        />
      }
    />
  );
}
