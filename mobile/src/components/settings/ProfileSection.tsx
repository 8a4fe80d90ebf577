import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { limits } from '../../api/limits';
import { LANGUAGE_NAMES, LANGUAGES, selectLanguage, useLanguage } from '../../context/languageStore';
import { useUpdateMe } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import { FormTextField, RadioRow, SheetContent, SheetDiscardGuard, SheetRow, WriteButton } from '../ui';

function NameForm({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const t = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { displayName } });
  const update = useUpdateMe(onClose);
  const submitForm = () =>
    void handleSubmit((values) => update.submit({ displayName: values.displayName.trim() }))();
  return (
    <SheetContent
      title={t('entry.join.name')}
      description={t('entry.join.nameHint')}
      footer={<WriteButton label={t('common.save')} write={update} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        limits={limits.Name}
        label={t('settings.name')}
        isLabelHidden
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <SheetDiscardGuard hasUnsavedInput={formState.isDirty} />
    </SheetContent>
  );
}

function LanguageList({ onClose }: { onClose: () => void }) {
  const t = useTranslation();
  const currentLanguage = useLanguage();
  return (
    <SheetContent title={t('settings.language')} description={t('settings.languageDescription')}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGES.map((language, index) => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            checked={language === currentLanguage}
            divider={index > 0}
            onChange={() => {
              selectLanguage(language);
              onClose();
            }}
          />
        ))}
      </View>
    </SheetContent>
  );
}

export function ProfileSection({ displayName }: { displayName: string }) {
  const t = useTranslation();
  const language = useLanguage();
  return (
    <>
      <SheetRow
        icon="account-outline"
        title={t('settings.name')}
        value={displayName}
        renderSheet={(closeSheet) => <NameForm displayName={displayName} onClose={closeSheet} />}
      />
      <SheetRow
        icon="translate"
        title={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        divider
        renderSheet={(closeSheet) => <LanguageList onClose={closeSheet} />}
      />
    </>
  );
}
