import { useState } from 'react';

import { hasErrorCode } from '../../api/apiError';
import type { Booking } from '../../api/types';
import { useBookSlot } from '../../hooks/useSchedule';
import { getSlotKind, isLimitReached } from '../../schedule/slots';
import { FreeSlotDetails } from './FreeSlotDetails';
import { LimitReachedDetails } from './LimitReachedDetails';
import type { SlotDetailsProps } from './SlotSheetContent';
import { TakenSlotDetails } from './TakenSlotDetails';
import { UnbookableSlotDetails } from './UnbookableSlotDetails';

type Props = SlotDetailsProps & {
  onBooked: (booking: Booking) => void;
  /** Absent in the horizon's last week. */
  onShowNextWeek?: () => void;
};

/** The content of a slot's sheet. It follows the slot's state while the sheet is open. */
export function SlotDetails({ onBooked, onShowNextWeek, ...props }: Props) {
  const { membership, schedule, slot, now } = props;
  const kind = getSlotKind(slot, now);
  const [wasFree] = useState(kind === 'free');
  const booking = useBookSlot(schedule, slot, onBooked);
  const isRefusedAsTaken = hasErrorCode(booking.error, 'slot_taken');

  if (kind === 'taken' || kind === 'watched') {
    return <TakenSlotDetails {...props} isJustTaken={wasFree || isRefusedAsTaken} />;
  }
  const canBook = kind === 'free' && membership.apartmentLabel !== '';
  if (canBook && isLimitReached(schedule.usage)) {
    return <LimitReachedDetails {...props} onShowNextWeek={onShowNextWeek} />;
  }
  // The realtime event can turn the slot into the user's own before the write has answered.
  if (canBook || (kind === 'mine' && (wasFree || booking.isPending))) {
    return <FreeSlotDetails {...props} write={isRefusedAsTaken ? { ...booking, error: null } : booking} />;
  }
  return <UnbookableSlotDetails {...props} kind={kind} />;
}
