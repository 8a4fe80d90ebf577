import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { formatTimeRange, joinLabels } from '../../../utils/format';
import { formatApartment } from '../../../utils/manageText';
import { ListRow } from '../../ui';

type ManagedBookingRowProps = {
  booking: Schema['ManagedBooking'];
  showsRoom: boolean;
  divider: boolean;
  onPress: () => void;
};

/** A checked-in booking cannot be cancelled, so its row does not open. */
export function ManagedBookingRow({ booking, showsRoom, divider, onPress }: ManagedBookingRowProps) {
  const t = useTranslation();
  const isCheckedIn = booking.status === 'checked_in';
  const title = joinLabels(formatTimeRange(booking), showsRoom && booking.roomName);
  const subtitle = joinLabels(formatApartment(booking.apartmentLabel), booking.displayName);
  const fixedLabel = booking.source === 'fixed' ? t('manage.bookings.fixed') : undefined;
  const badgeLabel = isCheckedIn ? t('manage.bookings.checkedIn') : fixedLabel;
  return (
    <ListRow
      icon={booking.source === 'fixed' ? 'repeat' : 'account-outline'}
      avatarTone={isCheckedIn ? 'primary' : 'neutral'}
      title={title}
      subtitle={subtitle}
      badges={badgeLabel ? [{ label: badgeLabel, tone: isCheckedIn ? 'primary' : 'neutral' }] : []}
      chevron={!isCheckedIn}
      divider={divider}
      onPress={isCheckedIn ? undefined : onPress}
    />
  );
}
