import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { hasErrorCode } from '../api/apiError';
import { createFault } from '../api/faults';
import type { Schema } from '../api/types';
import { hideToast, showToast } from '../components/ui';
import type { PickedPhoto } from '../device/adapters';
import { translate } from '../locales';
import { describeError } from '../utils/describeError';
import { useClientId } from './useClientId';
import { useWrite } from './useWrite';

/** The `target` of a report on the room itself. */
export const ROOM_TARGET = 'room';

export type FaultReportValues = {
  /** An appliance's id, or `ROOM_TARGET`. */
  target: string | null;
  category: Schema['FaultCategory'] | null;
  description: string;
  photo: PickedPhoto | null;
};

function isPhotoError(error: Error | null): boolean {
  return hasErrorCode(error, 'photo_invalid', 'photo_too_large', 'body_too_large');
}

export function useFaultReportForm(roomId: string) {
  const addClientId = useClientId();
  const [isSent, setSent] = useState(false);
  const form = useForm<FaultReportValues>({
    defaultValues: { target: null, category: null, description: '', photo: null },
  });
  const { submit, isPending, error } = useWrite({
    write: createFault,
    invalidates: ['faults', 'rooms', 'schedule', 'manage'],
    onSuccess: () => setSent(true),
    onError: (failure) => {
      if (isPhotoError(failure)) form.setError('photo', { message: describeError(failure) });
    },
  });

  function submitReport({ target, category, description, photo }: FaultReportValues): void {
    if (target === null || category === null) return;
    hideToast();
    submit(
      addClientId({
        roomId,
        applianceId: target === ROOM_TARGET ? undefined : target,
        category,
        description: description.trim(),
        photo: photo?.formPart,
      }),
    );
  }

  return {
    form,
    isSent,

    write: { isPending, error: isPhotoError(error) ? null : error },
    // The field with the error can be scrolled out of view.
    submitForm: () =>
      void form.handleSubmit(submitReport, () => showToast(translate('problems.checkFields')))(),
  };
}
