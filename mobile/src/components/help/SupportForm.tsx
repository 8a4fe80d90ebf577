import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { createSupportMessage } from '../../api/help';
import { limits } from '../../api/limits';
import { useClientId } from '../../hooks/useClientId';
import { useMe } from '../../hooks/useMe';
import { useWrite } from '../../hooks/useWrite';
import { useTranslation } from '../../locales';
import { Button, FormTextField, Notice, SheetContent, SheetDiscardGuard, WriteButton } from '../ui';

/** The content of the support sheet: the form, then its confirmation. */
export function SupportForm({ onClose }: { onClose: () => void }) {
  const t = useTranslation();
  const email = useMe().data?.email;
  const addClientId = useClientId();
  const [isSent, setSent] = useState(false);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { text: '' } });
  const write = useWrite({ write: createSupportMessage, onSuccess: () => setSent(true) });

  if (isSent) {
    return (
      <SheetContent
        title={t('help.support.sentTitle')}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <Notice tone="primary" message={t('help.support.sentMessage', { email })} />
      </SheetContent>
    );
  }
  return (
    <SheetContent
      title={t('help.support.title')}
      description={t('help.support.description', { email })}
      footer={
        <WriteButton
          label={t('help.support.send')}
          write={write}
          onPress={handleSubmit(({ text }) => write.submit(addClientId({ text: text.trim() })))}
        />
      }
    >
      <FormTextField
        control={control}
        name="text"
        limits={limits.SupportText}
        label={t('help.support.label')}
        isLabelHidden
        placeholder={t('help.support.placeholder')}
        multiline
        style={styles.message}
      />
      <SheetDiscardGuard hasUnsavedInput={formState.isDirty} />
    </SheetContent>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 140 } });
