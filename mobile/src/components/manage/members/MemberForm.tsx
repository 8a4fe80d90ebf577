import { useForm } from 'react-hook-form';

import { limits } from '../../../api/limits';
import { removeMember, updateMember } from '../../../api/members';
import type { Schema } from '../../../api/types';
import { useManageWrite } from '../../../hooks/useManageWrite';
import { useTranslation } from '../../../locales';
import { formatMemberName } from '../../../utils/manageText';
import { FieldStack, FormTextField, ListRow, SheetContent, SheetDiscardGuard, WriteButton } from '../../ui';
import { ConfirmedAction } from '../ConfirmedAction';

const REMOVAL_EFFECTS = [
  { textKey: 'bookings', icon: 'bookmark-remove-outline' },
  { textKey: 'fixedTimes', icon: 'calendar-remove-outline' },
  { textKey: 'invitations', icon: 'key-remove' },
] as const;

type MemberFormProps = { member: Schema['Member']; isSelf: boolean; onClose: () => void };

export function MemberForm({ member, isSelf, onClose }: MemberFormProps) {
  const t = useTranslation();
  const name = formatMemberName(member);
  const isManager = member.role === 'manager';
  const { control, handleSubmit, formState } = useForm({ defaultValues: { label: member.apartmentLabel } });
  const save = useManageWrite({
    write: (apartmentLabel: string) => updateMember(member.id, { apartmentLabel }),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(({ label }) => save.submit(label.trim()));

  return (
    <SheetContent
      overline={t(`common.roles.${member.role}`)}
      title={name}
      footer={
        <>
          <WriteButton write={save} label={t('common.save')} onPress={submitForm} />
          {!isSelf && (
            <ConfirmedAction
              label={t('manage.members.remove')}
              title={t('manage.members.removeTitle', { name })}
              message={t('manage.members.removeMessage')}
              write={() => removeMember(member.id)}
              onSuccess={onClose}
            >
              {REMOVAL_EFFECTS.map(({ textKey, icon }, index) => (
                <ListRow
                  key={textKey}
                  icon={icon}
                  title={t(`manage.members.effects.${textKey}.title`)}
                  subtitle={t(`manage.members.effects.${textKey}.detail`)}
                  divider={index > 0}
                />
              ))}
            </ConfirmedAction>
          )}
        </>
      }
    >
      <FieldStack>
        <FormTextField
          control={control}
          name="label"
          limits={{ ...limits.ApartmentLabel, minLength: isManager ? 0 : 1 }}
          label={t('manage.members.apartment')}
          hint={t(isManager ? 'manage.members.managerHint' : 'manage.members.tenantHint')}
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => void submitForm()}
        />
      </FieldStack>
      <SheetDiscardGuard hasUnsavedInput={formState.isDirty} />
    </SheetContent>
  );
}
