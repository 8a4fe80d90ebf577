import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { joinLabels } from '../../../utils/format';
import { formatApartment, formatShortInterval } from '../../../utils/manageText';
import { Button, ListRow, Sheet } from '../../ui';
import { CancelBookingForm } from '../bookings/CancelBookingForm';
import { EndFixedTimeAction } from './EndFixedTimeAction';

type ConflictProps = { conflict: Schema['Conflict']; buildingId: string; onResolved: () => void };

/** The one step that clears `conflict`. A checked-in booking has none. */
function ConflictAction({ conflict, buildingId, onResolved }: ConflictProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const [isCancelling, setCancelling] = useState(false);
  const { type, bookingId, bookingStatus, fixedRequestId, apartmentLabel } = conflict;
  const getButtonProps = (label: string) =>
    ({
      variant: 'tonal',
      compact: true,
      label,
      accessibilityLabel: joinLabels(label, formatShortInterval(conflict)),
    }) as const;

  if (type === 'weekly_limit') {
    return (
      <Button
        {...getButtonProps(t('manage.requests.viewBookings'))}
        onPress={() => navigation.navigate('ManageBookings', { buildingId })}
      />
    );
  }
  if (type === 'fixed_time' && fixedRequestId) {
    return (
      <EndFixedTimeAction
        requestId={fixedRequestId}
        apartmentLabel={apartmentLabel}
        buttonProps={getButtonProps(t('bookings.fixed.end.action'))}
        onEnded={onResolved}
      />
    );
  }
  if (!bookingId || bookingStatus === 'checked_in') return null;
  return (
    <>
      <Button {...getButtonProps(t('session.cancel.action'))} onPress={() => setCancelling(true)} />
      <Sheet visible={isCancelling} onClose={() => setCancelling(false)}>
        <CancelBookingForm
          booking={{ ...conflict, id: bookingId }}
          proposedReason={t('manage.requests.cancellationReason')}
          onCancelled={onResolved}
        />
      </Sheet>
    </>
  );
}

export function ConflictRow({ divider, ...props }: ConflictProps & { divider: boolean }) {
  const t = useTranslation();
  const { conflict } = props;
  const cause = conflict.bookingStatus === 'checked_in' ? 'checked_in' : conflict.type;
  const explanation = joinLabels(
    formatApartment(conflict.apartmentLabel),
    t(`manage.requests.causes.${cause}`),
  );
  return (
    <ListRow
      title={formatShortInterval(conflict)}
      subtitle={explanation}
      action={<ConflictAction {...props} />}
      stacksAction
      divider={divider}
    />
  );
}
