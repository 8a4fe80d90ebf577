import type { ReactNode } from 'react';

import type { Membership, Schedule, Slot } from '../../api/types';
import { capitalize, formatDate, formatTimeRange } from '../../utils/format';
import { SheetContent } from '../ui';

/** What every variant of a slot's sheet receives. */
export type SlotDetailsProps = {
  membership: Membership;
  roomName: string;
  schedule: Schedule;
  slot: Slot;
  now: number;
  onClose: () => void;
};

type SlotSheetContentProps = { slot: Slot; footer: ReactNode; children: ReactNode };

/** A sheet's layout under the slot's date and time. */
export function SlotSheetContent({ slot, ...contentProps }: SlotSheetContentProps) {
  return (
    <SheetContent
      overline={capitalize(formatDate(slot.date, 'long'))}
      title={formatTimeRange(slot)}
      titleVariant="display"
      {...contentProps}
    />
  );
}
