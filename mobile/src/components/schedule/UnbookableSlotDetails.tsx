import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../locales';
import type { SlotKind } from '../../schedule/slots';
import { addLocalDays } from '../../utils/calendar';
import { formatDate } from '../../utils/format';
import { Button, ListRow } from '../ui';
import { SlotSheetContent, type SlotDetailsProps } from './SlotSheetContent';
import { SlotTile } from './SlotTile';

type UnbookableKind = Exclude<SlotKind, 'taken' | 'watched'>;

type Explanation = { title: string; subtitle?: string; action?: { label: string; onPress: () => void } };

/** Says why a slot cannot be booked. A `free` slot arrives here for a manager without an apartment. */
export function UnbookableSlotDetails(props: SlotDetailsProps & { kind: UnbookableKind }) {
  const { membership, schedule, slot, kind, onClose } = props;
  const t = useTranslation();
  const navigation = useNavigation();
  const { bookingId } = slot;

  const explanations: Record<UnbookableKind, Explanation> = {
    blocked: { title: t('schedule.unavailable.blocked'), subtitle: slot.blockReason },
    past: { title: t('schedule.kinds.past'), subtitle: t('errors.slot_in_past') },
    beyondHorizon: {
      title: t('schedule.kinds.beyondHorizon'),
      subtitle: t('schedule.unavailable.opensOn', {
        date: formatDate(addLocalDays(slot.date, -schedule.horizonDays), 'long'),
      }),
    },
    mine: {
      title: t('schedule.unavailable.mine'),
      ...(bookingId
        ? {
            action: {
              label: t('schedule.unavailable.openBooking'),
              onPress: () => navigation.navigate('Booking', { bookingId }),
            },
          }
        : { subtitle: t('schedule.unavailable.fixedHint') }),
    },
    free: {
      title: t('schedule.kinds.free'),
      subtitle: t('schedule.noApartment.message'),
      action: {
        label: t('schedule.noApartment.action'),
        onPress: () => navigation.navigate('ManageMembers', { buildingId: membership.buildingId }),
      },
    },
  };
  const { action = { label: t('common.done'), onPress: onClose }, ...texts } = explanations[kind];

  return (
    <SlotSheetContent slot={slot} footer={<Button variant="tonal" {...action} />}>
      <ListRow leading={<SlotTile kind={kind} />} {...texts} />
    </SlotSheetContent>
  );
}
