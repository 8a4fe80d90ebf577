import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking } from '../../api/types';
import { floorToMinute, useServerClockSelector } from '../../hooks/useClockSelector';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { formatSlot } from '../../timers/sessionFormat';
import { hasEnded, isCheckedIn } from '../../timers/sessionPhase';
import { RoundButton, Screen, StackHeader } from '../ui';
import { CancelBookingSheet } from './CancelBookingSheet';
import { CheckOutSheet } from './CheckOutSheet';
import { PermissionBanner } from './PermissionBanner';
import { SessionActions } from './SessionActions';
import { SessionDial } from './SessionDial';
import { SessionHistory } from './SessionHistory';
import { SessionStatus } from './SessionStatus';
import { TimerList } from './TimerList';

/** With a word joiner, so that a subtitle wraps before the time range and not inside it. */
const UNBREAKABLE_DASH = '–\u2060';

function SessionHeader({ booking }: { booking: Booking }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const slot = formatSlot(booking, useServerClockSelector(floorToMinute));
  const isNarrow = useIsNarrow();
  return (
    <StackHeader
      title={booking.roomName}
      subtitle={isNarrow ? slot.replace('–', UNBREAKABLE_DASH) : slot}
      action={
        <RoundButton
          icon="alert-circle-outline"
          label={t('common.reportProblem')}
          onPress={() => navigation.navigate('ReportProblem', { roomId: booking.roomId })}
        />
      }
    />
  );
}

/** My booking, once the booking is loaded. */
export function SessionView({ booking, onRefresh }: { booking: Booking; onRefresh: () => Promise<unknown> }) {
  const session = useSession(booking);
  const [openSheet, setOpenSheet] = useState<'checkOut' | 'cancel' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  // Offline without check-in, the banner and the warning would push the timers out of view.
  const isAwaitingSignal = session.canStartTimers && !isCheckedIn(session.phase);
  const expectsNotifications =
    session.canStartTimers || session.timers.length > 0 || !hasEnded(session.phase);

  return (
    <Screen
      header={<SessionHeader booking={booking} />}
      onRefresh={() => Promise.all([onRefresh(), session.roomQuery.refetch()])}
      footer={
        <SessionActions
          session={session}
          onCheckOut={() => setOpenSheet('checkOut')}
          onCancel={() => setOpenSheet('cancel')}
        />
      }
    >
      {expectsNotifications && <PermissionBanner style={styles.banner} />}
      <SessionDial booking={booking} phase={session.phase} isCompact={isAwaitingSignal} />
      <SessionStatus session={session} />
      <TimerList timers={session.timers} session={session} />
      {hasEnded(session.phase) && <SessionHistory session={session} />}
      <CheckOutSheet visible={openSheet === 'checkOut'} session={session} onClose={closeSheet} />
      <CancelBookingSheet booking={openSheet === 'cancel' ? booking : null} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
