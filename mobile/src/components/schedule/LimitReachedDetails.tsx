import { useNavigation } from '@react-navigation/native';

import type { Schema } from '../../api/types';
import { useTranslation } from '../../locales';
import { formatInterval, formatUsage } from '../../schedule/labels';
import { capitalize, formatTimeRange, joinLabels } from '../../utils/format';
import { Button, DateTile, ListRow, SheetContent } from '../ui';
import type { SlotDetailsProps } from './SlotSheetContent';

type UsageRowProps = { booking: Schema['UsageBooking']; roomName: string; divider: boolean };

function UsageRow({ booking, roomName, divider }: UsageRowProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { bookingId, source, status } = booking;
  const isFlatmates = !bookingId && source === 'manual';
  const subtitle = isFlatmates
    ? t('schedule.limit.flatmate')
    : joinLabels(roomName, source === 'fixed' && t('bookings.fixedSource'));
  const value = status === 'completed' ? t('bookings.phases.completed') : undefined;
  return (
    <ListRow
      leading={<DateTile date={booking.date} />}
      title={formatTimeRange(booking)}
      subtitle={subtitle}
      value={value}
      accessibilityLabel={joinLabels(capitalize(formatInterval(booking)), subtitle, value)}
      divider={divider}
      chevron={bookingId !== undefined}
      onPress={bookingId ? () => navigation.navigate('Booking', { bookingId }) : undefined}
    />
  );
}

export function LimitReachedDetails(props: SlotDetailsProps & { onShowNextWeek?: () => void }) {
  const { roomName, schedule, onClose, onShowNextWeek } = props;
  const t = useTranslation();
  const { usage } = schedule;
  return (
    <SheetContent
      overline={formatUsage(usage)}
      title={t('schedule.limit.title')}
      description={t('schedule.limit.message', { count: usage.maxPerWeek })}
      footer={
        onShowNextWeek ? (
          <Button
            label={t('schedule.limit.nextWeek')}
            onPress={() => {
              onClose();
              onShowNextWeek();
            }}
          />
        ) : (
          <Button variant="tonal" label={t('common.done')} onPress={onClose} />
        )
      }
    >
      {usage.bookings.map((booking, index) => (
        <UsageRow
          key={booking.bookingId ?? index}
          booking={booking}
          roomName={roomName}
          divider={index > 0}
        />
      ))}
    </SheetContent>
  );
}
