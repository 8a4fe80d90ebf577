import { useController, useForm } from 'react-hook-form';

import { limits } from '../../../api/limits';
import { createInvitation } from '../../../api/managedInvitations';
import type { Membership, Schema } from '../../../api/types';
import { useManageWrite } from '../../../hooks/useManageWrite';
import { useTranslation } from '../../../locales';
import { sizes } from '../../../theme';
import {
  getExpiryInstant,
  getProposedInvitation,
  type InvitationValues,
} from '../../../utils/invitationForm';
import {
  ChipField,
  FieldStack,
  FormNumberField,
  SheetContent,
  SheetDiscardGuard,
  WriteButton,
} from '../../ui';

const ROLES: Schema['Role'][] = ['tenant', 'manager'];
const VALID_DAY_OPTIONS = [7, 30, 90];

type InvitationFormProps = {
  membership: Membership;
  defaultRole: Schema['Role'];
  onCreated: (invitation: Schema['Invitation']) => void;
};

export function InvitationForm({ membership, defaultRole, onCreated }: InvitationFormProps) {
  const t = useTranslation();
  const { control, handleSubmit, formState, reset } = useForm({
    defaultValues: getProposedInvitation(defaultRole),
  });
  const { field: roleField } = useController({ control, name: 'role' });
  const { field: validDaysField } = useController({ control, name: 'validDays' });
  const create = useManageWrite({
    write: ({ role, maxUses, validDays }: InvitationValues) =>
      createInvitation(membership.buildingId, {
        role,
        maxUses: Number(maxUses),
        expiresAt: getExpiryInstant(validDays, membership.timezone),
      }),
    onSuccess: onCreated,
  });

  function changeRole(role: Schema['Role']): void {
    if (role !== roleField.value) reset(getProposedInvitation(role));
  }

  return (
    <SheetContent
      title={t('manage.invitations.new')}
      footer={
        <WriteButton
          write={create}
          label={t('manage.invitations.create')}
          onPress={handleSubmit(create.submit)}
        />
      }
    >
      <FieldStack>
        <ChipField
          hint={t(`manage.invitations.roleHints.${roleField.value}`)}
          label={t('manage.invitations.role')}
          options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
          value={roleField.value}
          onChange={changeRole}
        />

        <FormNumberField
          control={control}
          name="maxUses"
          label={t('manage.invitations.maxUses')}
          range={limits.MaxUses}
        />
        <ChipField
          minChipWidth={sizes.timeChip}
          label={t('manage.invitations.validFor')}
          options={VALID_DAY_OPTIONS.map((count) => ({
            value: count,
            label: t('common.dayCount', { count }),
          }))}
          value={validDaysField.value}
          onChange={validDaysField.onChange}
        />
      </FieldStack>
      <SheetDiscardGuard hasUnsavedInput={formState.isDirty} />
    </SheetContent>
  );
}
