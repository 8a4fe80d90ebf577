import type { Booking } from '../../api/types';
import { floorToMinute, useServerClockSelector } from '../../hooks/useClockSelector';
import { getLocalDate } from '../../utils/calendar';
import { capitalize, formatDate } from '../../utils/format';
import { GroupHeading } from '../ui';

/** Names the month that `booking` begins. A list that starts in the current month needs no heading. */
export function MonthHeading({ booking, isFirst }: { booking: Booking; isFirst: boolean }) {
  const today = getLocalDate(useServerClockSelector(floorToMinute), booking.timezone);
  const month = formatDate(booking.date, 'monthYear');
  if (isFirst && month === formatDate(today, 'monthYear')) return null;
  return <GroupHeading title={capitalize(month)} />;
}
