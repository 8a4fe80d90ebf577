import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '../../api/apiError';
import { limits } from '../../api/limits';
import { EntryStep } from '../../components/entry/EntryStep';
import { FormTextField, WriteButton } from '../../components/ui';
import { useSignInCodeRequest } from '../../hooks/useSignIn';
import { useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/routes';
import { describeError } from '../../utils/describeError';
import { validateEmail } from '../../utils/validation';

export function SignInEmailScreen({ navigation }: RootScreenProps<'SignInEmail'>) {
  const t = useTranslation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });
  const request = useSignInCodeRequest({
    onSuccess: (_, email) => navigation.navigate('SignInCode', { email }),
    onError: (error) => {
      if (hasErrorCode(error, 'invalid_email')) setError('email', { message: describeError(error) });
    },
  });
  const submitForm = handleSubmit(({ email }) => {
    // Android does not tell the next screen about a keyboard that stays open.
    Keyboard.dismiss();
    request.submit(email.trim().toLowerCase());
  });

  return (
    <EntryStep
      title={t('entry.email.title')}
      description={t('entry.email.description')}
      footer={
        <WriteButton
          isEnabledOffline
          label={t('entry.email.send')}
          onPress={() => void submitForm()}
          write={{ ...request, error: hasErrorCode(request.error, 'invalid_email') ? null : request.error }}
        />
      }
    >
      <FormTextField
        control={control}
        name="email"
        limits={limits.Email}
        validate={validateEmail}
        label={t('entry.email.label')}
        placeholder={t('entry.email.placeholder')}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
      />
    </EntryStep>
  );
}
