import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Booking } from '../../api/types';
import { useBookingAlarm } from '../../hooks/useAlarms';
import { useRoomLabel } from '../../hooks/useBookableRooms';
import { useServerClockSelector } from '../../hooks/useClockSelector';
import { useTranslation } from '../../locales';
import { formatInterval } from '../../schedule/labels';
import type { Tone } from '../../theme';
import { canCancelBooking, getSessionPhase, type SessionPhase } from '../../timers/sessionPhase';
import { getLocalTime } from '../../utils/calendar';
import { capitalize, formatTimeRange, joinLabels } from '../../utils/format';
import { DateTile, ListRow, RoundButton } from '../ui';
import { SwipeToCancel } from './SwipeToCancel';

/** The phases that need a remark. An upcoming or completed booking is the ordinary case of its list. */
const BADGE_TONES: Partial<Record<SessionPhase, Tone>> = {
  check_in_open: 'primary',
  running: 'primary',
  overtime: 'warning',
  no_show: 'warning',
  cancelled: 'neutral',
};

type BookingRowProps = { booking: Booking; divider: boolean; onCancel: (booking: Booking) => void };

export function BookingRow({ booking, divider, onCancel }: BookingRowProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const getRoomLabel = useRoomLabel();
  const [isSwiped, setSwiped] = useState(false);
  const alarm = useBookingAlarm(booking);
  const phase = useServerClockSelector((now) => getSessionPhase(booking, now));
  const canCancel = useServerClockSelector((now) => canCancelBooking(booking, now));

  const status = phase === 'upcoming' ? undefined : t(`bookings.phases.${phase}`);
  const tone = BADGE_TONES[phase];
  const interval = capitalize(formatInterval(booking));
  const subtitle = joinLabels(
    getRoomLabel(booking),
    booking.source === 'fixed' && t('bookings.fixedSource'),
    alarm && t('bookings.alarmAt', { time: getLocalTime(alarm.ringsAt, booking.timezone) }),
  );
  const hasCancelButton = canCancel && !tone;

  function openBooking(): void {
    // The release at the end of a swipe is no press.
    if (!(canCancel && isSwiped)) navigation.navigate('Booking', { bookingId: booking.id });
  }

  const row = (
    <ListRow
      leading={<DateTile date={booking.date} />}
      title={formatTimeRange(booking)}
      subtitle={subtitle}
      accessibilityLabel={joinLabels(interval, subtitle, status)}
      badges={status && tone ? [{ label: status, tone }] : []}
      iconAction={
        hasCancelButton && (
          <View style={[styles.cancelButton, isSwiped && styles.hidden]}>
            <RoundButton
              icon="close-circle-outline"
              plainColor="onSurfaceVariant"
              label={t('bookings.cancelBooking', { slot: interval })}
              onPress={() => onCancel(booking)}
            />
          </View>
        )
      }
      chevron={!hasCancelButton && !tone}
      divider={divider}
      onPress={openBooking}
    />
  );
  return canCancel ? (
    <SwipeToCancel onSwipedChange={setSwiped} onCancel={() => onCancel(booking)}>
      {row}
    </SwipeToCancel>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  // Aligns the icon, not the touch target around it, with the gutter.
  cancelButton: { marginRight: -10 },
});
