import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../hooks/useSession';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { isAwaitingCheckIn } from '../../timers/sessionPhase';
import { getBookingFields, type Timer } from '../../timers/timer';
import { useTimerStore } from '../../timers/timerStore';
import { AppText, Notice, QueryFallback, RowsSkeleton, SectionHeading } from '../ui';
import { AlarmRow } from './AlarmRow';
import { IdleApplianceRow } from './IdleApplianceRow';
import { TimerRow } from './TimerRow';
import { TimerSheet, type TimerSheetTarget } from './TimerSheet';

type TimerListProps = {
  timers: Timer[];
  /** Absent while the booking cannot be loaded; its timers work without it. */
  session?: Session;
};

/** The room's appliances in their order, each with its timer, then the timers whose appliance is not listed. */
export function TimerList({ timers, session }: TimerListProps) {
  const t = useTranslation();
  const presets = useTimerStore((state) => state.presets);
  const [sheetTarget, setSheetTarget] = useState<TimerSheetTarget | null>(null);

  const listsAppliances =
    session !== undefined && (session.canStartTimers || isAwaitingCheckIn(session.phase));
  const room = listsAppliances ? session.roomQuery.data : undefined;
  const appliances = room?.appliances ?? [];
  const unlistedTimers = timers.filter((timer) => appliances.every(({ id }) => id !== timer.applianceId));
  const hasHeading = timers.length > 0 || session?.canStartTimers === true;
  const hasAlarmRow = session?.canCancel === true && !hasHeading;

  function renderTimerRow(timer: Timer, index: number) {
    const presetMin = presets[timer.applianceId] ?? timer.durationMin;
    // A restart belongs to the booking on screen, which may follow the one that started the timer.
    const subject = session ? { ...timer, ...getBookingFields(session.booking, session.slotEndsAt) } : timer;
    return (
      <TimerRow
        key={timer.applianceId}
        timer={timer}
        divider={index > 0}
        onPress={() => setSheetTarget({ subject, presetMin })}
      />
    );
  }

  return (
    <View style={styles.container}>
      {hasHeading && <SectionHeading isFirst title={t('session.timer.heading')} />}
      {hasAlarmRow && <AlarmRow booking={session.booking} />}
      {listsAppliances &&
        appliances.map((appliance, index) => {
          const timer = timers.find(({ applianceId }) => applianceId === appliance.id);
          return timer ? (
            renderTimerRow(timer, index)
          ) : (
            <IdleApplianceRow
              key={appliance.id}
              session={session}
              appliance={appliance}
              divider={index > 0 || hasAlarmRow}
              onOpenEditor={setSheetTarget}
            />
          );
        })}
      {unlistedTimers.map((timer, index) => renderTimerRow(timer, appliances.length + index))}
      {listsAppliances && !room && (
        <QueryFallback query={session.roomQuery} skeleton={<RowsSkeleton rowCount={2} />} />
      )}
      {room?.appliances.length === 0 && (
        <AppText variant="value" color="onSurfaceVariant" style={styles.note}>
          {t('session.timer.noAppliances')}
        </AppText>
      )}
      {room?.unresolvedFaults.some((fault) => !fault.applianceId) && (
        <Notice message={t('session.timer.roomFault')} style={styles.note} />
      )}
      <TimerSheet target={sheetTarget} onClose={() => setSheetTarget(null)} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.md }, note: { marginTop: spacing.xs } });
