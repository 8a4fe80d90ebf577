import { useForm } from 'react-hook-form';

import { hasErrorCode } from '../api/apiError';
import { redeemInvitation } from '../api/memberships';
import type { Membership } from '../api/types';
import { translate } from '../locales';
import { describeError } from '../utils/describeError';
import { useMe } from './useMe';
import { useWrite } from './useWrite';

export type JoinValues = { code: string; displayName: string; apartmentLabel: string };

function findFieldError(error: Error | null): { name: keyof JoinValues; message: string } | null {
  if (hasErrorCode(error, 'invitation_not_found', 'invitation_expired', 'invitation_exhausted')) {
    return { name: 'code', message: describeError(error) };
  }
  // Only the server knows whether the code is a manager's, who needs no apartment.
  if (hasErrorCode(error, 'apartment_label_required')) {
    return { name: 'apartmentLabel', message: translate('entry.join.apartmentRequired') };
  }
  return null;
}

export function useJoinForm(onRedeemed: (membership: Membership) => void) {
  const asksForName = !useMe().data?.displayName;
  const form = useForm<JoinValues>({ defaultValues: { code: '', displayName: '', apartmentLabel: '' } });
  const { submit, isPending, error } = useWrite({
    write: ({ code, displayName, apartmentLabel }: JoinValues) =>
      redeemInvitation({
        code,
        displayName: displayName.trim() || undefined,
        apartmentLabel: apartmentLabel.trim() || undefined,
      }),
    onSuccess: onRedeemed,
    onError: (failure) => {
      const fieldError = findFieldError(failure);
      if (fieldError) form.setError(fieldError.name, { message: fieldError.message }, { shouldFocus: true });
    },
  });

  return {
    form,
    asksForName,
    write: { isPending, error: findFieldError(error) ? null : error },
    submitForm: () => void form.handleSubmit(submit)(),
  };
}
