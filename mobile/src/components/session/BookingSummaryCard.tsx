import { useNavigation } from '@react-navigation/native';

import type { Booking } from '../../api/types';
import { useIsOnline } from '../../context/networkStore';
import { floorToMinute, useServerClockSelector } from '../../hooks/useClockSelector';
import { useCheckIn, useSessionCountdown } from '../../hooks/useSession';
import { useTranslation } from '../../locales';
import { formatSessionCountdown, formatSlot } from '../../timers/sessionFormat';
import { isCheckedIn, type SessionPhase } from '../../timers/sessionPhase';
import { getLocalTime } from '../../utils/calendar';
import { describeError } from '../../utils/describeError';
import { AppText, Button, CountdownDial, IconAvatar, showToast } from '../ui';
import { SummaryCard } from './SummaryCard';
import { SMALL_DIAL_SIZE } from './TimerIndicators';

type BookingCardProps = { booking: Booking; phase: SessionPhase };

function CheckedInCard({ booking, phase }: BookingCardProps) {
  const t = useTranslation();
  const { countdown, level } = useSessionCountdown(booking);
  const isOverdue = phase === 'overtime';
  return (
    <SummaryCard
      bookingId={booking.id}
      emphasis="filled"
      leading={<CountdownDial size={SMALL_DIAL_SIZE} level={level} isRunning isOverdue={isOverdue} />}
      title={booking.roomName}
      subtitle={
        isOverdue ? t('session.summary.overtime') : t('session.summary.slotUntil', { time: booking.endTime })
      }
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
  const write = useCheckIn(booking.id, {
    onSuccess: () => navigation.navigate('Booking', { bookingId: booking.id }),
    onError: (error) => showToast(describeError(error)),
  });
  return (
    <SummaryCard
      bookingId={booking.id}
      emphasis="tonal"
      leading={<IconAvatar icon="clock-check-outline" tone="primary" size={SMALL_DIAL_SIZE} />}
      title={booking.roomName}
      subtitle={t('session.summary.checkInBy', {
        time: getLocalTime(booking.checkInClosesAt, booking.timezone),
      })}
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
      subtitle={
        isMissed ? t('session.summary.reclaimable') : t('session.summary.next', { room: booking.roomName })
      }
    />
  );
}
