import { useNavigation } from '@react-navigation/native';

import type { Booking } from '../../api/types';
import { useIsOnline } from '../../context/networkStore';
import { useActiveRoom } from '../../hooks/useActiveRoom';
import { floorToMinute, useServerClockSelector } from '../../hooks/useClockSelector';
import { useCheckIn, useSessionCountdown } from '../../hooks/useSession';
import { useTranslation } from '../../locales';
import { formatSessionCountdown, formatSlot } from '../../timers/sessionFormat';
import { isCheckedIn, type SessionPhase } from '../../timers/sessionPhase';
import { getLocalTime } from '../../utils/calendar';
import { describeError } from '../../utils/describeError';
import { formatTimeRange, joinLabels } from '../../utils/format';
import { AppText, Button, CountdownDial, IconAvatar, showToast } from '../ui';
import { SummaryCard } from './SummaryCard';
import { SMALL_DIAL_SIZE } from './TimerIndicators';

type BookingCardProps = { booking: Booking; phase: SessionPhase };

/** Returns the name of the booking's room, unless Schedule already shows that room. */
function useOtherRoomName({ roomId, roomName }: Booking): string | undefined {
  return useActiveRoom().room?.id === roomId ? undefined : roomName;
}

function CheckedInCard({ booking, phase }: BookingCardProps) {
  const t = useTranslation();
  const { countdown, level } = useSessionCountdown(booking);
  const roomName = useOtherRoomName(booking);
  const isOverdue = phase === 'overtime';
  return (
    <SummaryCard
      bookingId={booking.id}
      emphasis="filled"
      leading={<CountdownDial size={SMALL_DIAL_SIZE} level={level} isRunning isOverdue={isOverdue} />}
      title={t(isOverdue ? 'bookings.phases.overtime' : 'bookings.phases.running')}
      subtitle={joinLabels(
        isOverdue ? t('session.summary.overtime') : t('session.summary.slotUntil', { time: booking.endTime }),
        roomName,
      )}
      trailing={
        <AppText variant="heading" color="onPrimary">
          {countdown && formatSessionCountdown(countdown)}
        </AppText>
      }
    />
  );
}

/** Checking in opens My booking, where the next tap starts a timer. Offline, the card itself leads there. */
function CheckInCard({ booking }: { booking: Booking }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const roomName = useOtherRoomName(booking);
  const deadline = getLocalTime(booking.checkInClosesAt, booking.timezone);
  const write = useCheckIn(booking.id, {
    onSuccess: () => navigation.navigate('Booking', { bookingId: booking.id }),
    onError: (error) => showToast(describeError(error)),
  });
  return (
    <SummaryCard
      bookingId={booking.id}
      emphasis="tonal"
      leading={<IconAvatar icon="clock-check-outline" tone="primary" size={SMALL_DIAL_SIZE} />}
      title={formatTimeRange(booking)}
      subtitle={joinLabels(t('session.summary.checkInBy', { time: deadline }), roomName)}
      action={
        isOnline && (
          <Button
            compact
            label={t('session.checkIn.action')}
            loading={write.isPending}
            onPress={() => write.submit('check_in')}
          />
        )
      }
    />
  );
}

export function BookingSummaryCard({ booking, phase }: BookingCardProps) {
  const t = useTranslation();
  const currentMinute = useServerClockSelector(floorToMinute);
  const roomName = useOtherRoomName(booking);
  if (isCheckedIn(phase)) return <CheckedInCard booking={booking} phase={phase} />;
  if (phase === 'check_in_open') return <CheckInCard booking={booking} />;

  const isMissed = phase === 'no_show';
  return (
    <SummaryCard
      bookingId={booking.id}
      emphasis="tonal"
      leading={
        <IconAvatar
          icon={isMissed ? 'clock-alert-outline' : 'calendar-check-outline'}
          tone={isMissed ? 'warning' : 'primary'}
          size={SMALL_DIAL_SIZE}
        />
      }
      title={isMissed ? t('session.dial.no_show') : formatSlot(booking, currentMinute)}
      subtitle={joinLabels(t(isMissed ? 'session.summary.reclaimable' : 'session.summary.next'), roomName)}
    />
  );
}
