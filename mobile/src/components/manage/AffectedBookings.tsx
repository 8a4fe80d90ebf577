import type { Schema } from '../../api/types';
import { formatApartment, formatShortInterval } from '../../utils/manageText';
import { ListRow } from '../ui';

/** The bookings that a block or the archiving of a room would cancel. */
export function AffectedBookings({ conflicts }: { conflicts: Schema['Conflict'][] }) {
  return conflicts.map((conflict, index) => (
    <ListRow
      key={conflict.start}
      icon="bookmark-remove-outline"
      title={formatShortInterval(conflict)}
      subtitle={formatApartment(conflict.apartmentLabel)}
      divider={index > 0}
    />
  ));
}
