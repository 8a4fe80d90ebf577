import { cancelBooking } from '../../api/bookings';
import type { Booking } from '../../api/types';
import { useBookingWrite } from '../../hooks/useBookings';
import { floorToMinute, useServerClockSelector } from '../../hooks/useClockSelector';
import { useTranslation } from '../../locales';
import { formatSlot } from '../../timers/sessionFormat';
import { ConfirmSheet, ListRow } from '../ui';

function BookedSlotRow({ booking }: { booking: Booking }) {
  const currentMinute = useServerClockSelector(floorToMinute);
  return (
    <ListRow
      icon="calendar-blank-outline"
      title={formatSlot(booking, currentMinute)}
      subtitle={booking.roomName}
    />
  );
}

/** Confirms and cancels `booking`. The sheet is closed while that is null. */
export function CancelBookingSheet({ booking, onClose }: { booking: Booking | null; onClose: () => void }) {
  const t = useTranslation();
  const write = useBookingWrite({ write: cancelBooking, onSuccess: onClose });
  return (
    <ConfirmSheet
      visible={booking !== null}
      onClose={onClose}
      title={t('session.cancel.title')}
      message={t(booking?.source === 'fixed' ? 'session.cancel.fixedMessage' : 'session.cancel.message')}
      confirmLabel={t('session.cancel.action')}
      dismissLabel={t('session.cancel.keep')}
      write={write}
      onConfirm={() => booking && write.submit(booking.id)}
    >
      {booking && <BookedSlotRow booking={booking} />}
    </ConfirmSheet>
  );
}
