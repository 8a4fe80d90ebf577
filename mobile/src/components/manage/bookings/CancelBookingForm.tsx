import { useForm } from 'react-hook-form';

import { limits } from '../../../api/limits';
import { cancelManagedBooking } from '../../../api/managedBookings';
import type { Schema } from '../../../api/types';
import { useManageWrite } from '../../../hooks/useManageWrite';
import { useTranslation } from '../../../locales';
import { formatApartment, formatShortInterval } from '../../../utils/manageText';
import { FieldStack, FormTextField, SheetContent, SheetDiscardGuard, WriteButton } from '../../ui';

type CancelBookingFormProps = {
  booking: Schema['LocalInterval'] & { id: string; apartmentLabel: string };
  proposedReason?: string;
  onCancelled: () => void;
};

export function CancelBookingForm({ booking, proposedReason = '', onCancelled }: CancelBookingFormProps) {
  const t = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: proposedReason } });
  const cancel = useManageWrite({
    write: (reason: string) => cancelManagedBooking(booking.id, { reason }),
    onSuccess: onCancelled,
  });

  return (
    <SheetContent
      title={t('session.cancel.title')}
      description={`${formatShortInterval(booking)}\n${formatApartment(booking.apartmentLabel)}`}
      footer={
        <WriteButton
          write={cancel}
          variant="destructive"
          label={t('session.cancel.action')}
          onPress={handleSubmit(({ reason }) => cancel.submit(reason.trim()))}
        />
      }
    >
      <FieldStack>
        <FormTextField
          control={control}
          name="reason"
          limits={limits.Reason}
          label={t('manage.reason')}
          hint={t('manage.bookings.reasonHint')}
          multiline
        />
      </FieldStack>
      <SheetDiscardGuard hasUnsavedInput={formState.isDirty} />
    </SheetContent>
  );
}
