import { Controller, type UseFormReturn } from 'react-hook-form';

import { limits } from '../../api/limits';
import type { JoinValues } from '../../hooks/useJoinForm';
import { useTranslation } from '../../locales';
import { CODE_LENGTH, INVITATION_CODE } from '../../utils/codes';
import { FormTextField } from '../ui';
import { CodeField } from './CodeField';

type JoinFieldsProps = { form: UseFormReturn<JoinValues>; asksForName: boolean; onSubmit: () => void };

export function JoinFields({ form: { control, setFocus }, asksForName, onSubmit }: JoinFieldsProps) {
  const t = useTranslation();
  return (
    <>
      <Controller
        control={control}
        name="code"
        rules={{ validate: (code) => code.length === CODE_LENGTH || t('entry.join.codeIncomplete') }}
        render={({ field, fieldState }) => (
          <CodeField
            ref={field.ref}
            format={INVITATION_CODE}
            label={t('entry.join.code')}
            placeholder="XXXX-XXXX"
            value={field.value}
            error={fieldState.error?.message}
            onChangeCode={field.onChange}
            autoCapitalize="characters"
            keyboardType="ascii-capable"
            autoComplete="off"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus(asksForName ? 'displayName' : 'apartmentLabel')}
          />
        )}
      />
      {asksForName && (
        <FormTextField
          control={control}
          name="displayName"
          limits={limits.Name}
          label={t('entry.join.name')}
          hint={t('entry.join.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('apartmentLabel')}
        />
      )}
      <FormTextField
        control={control}
        name="apartmentLabel"
        limits={limits.ApartmentLabel}
        label={t('entry.join.apartment')}
        placeholder={t('entry.join.apartmentPlaceholder')}
        hint={t('entry.join.apartmentHint')}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
