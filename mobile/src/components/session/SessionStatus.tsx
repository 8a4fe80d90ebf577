import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../context/networkStore';
import type { Session } from '../../hooks/useSession';
import { useTranslation, type Translate } from '../../locales';
import { spacing } from '../../theme';
import { getLocalTime } from '../../utils/calendar';
import { AppText } from '../ui';

function describeSession(
  { booking, phase, canReclaim }: Session,
  isOnline: boolean,
  t: Translate,
): string | null {
  const formatTime = (instant: string) => getLocalTime(instant, booking.timezone);
  const checkInWindow = {
    opens: formatTime(booking.checkInOpensAt),
    closes: formatTime(booking.checkInClosesAt),
  };

  switch (phase) {
    case 'upcoming':
      return t('session.status.upcoming', checkInWindow);
    case 'check_in_open':
      return t(isOnline ? 'session.status.checkInOpen' : 'session.status.notCheckedIn', checkInWindow);
    case 'running':
      return null;
    case 'overtime':
      return t('session.status.overtime', {
        end: booking.endTime,
        closes: formatTime(booking.checkOutClosesAt),
      });
    case 'no_show':
      return t(canReclaim ? 'session.status.reclaimable' : 'session.status.released');
    case 'completed':
      return booking.checkedOutAt ? t('session.status.checkedOut') : t('session.status.autoCompleted');
    case 'cancelled':
      return booking.cancellationReason
        ? t('session.status.cancelledByManager', { reason: booking.cancellationReason })
        : t('session.status.cancelled');
  }
}

/** The sentence under the dial: what has happened, and what is due by when. */
export function SessionStatus({ session }: { session: Session }) {
  const t = useTranslation();
  const isOnline = useIsOnline();
  const message = describeSession(session, isOnline, t);
  if (message === null) return null;

  const isUrgent = session.phase === 'overtime' || (session.phase === 'check_in_open' && !isOnline);
  return (
    <AppText
      variant="value"
      color={isUrgent ? 'warning' : 'onSurfaceVariant'}
      centered

      style={styles.text}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { marginTop: spacing.md } });
