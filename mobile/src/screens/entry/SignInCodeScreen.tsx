import { StyleSheet } from 'react-native';

import { CodeField } from '../../components/entry/CodeField';
import { EntryStep } from '../../components/entry/EntryStep';
import { Button, Notice, WriteButton } from '../../components/ui';
import { useSignInCode } from '../../hooks/useSignIn';
import { useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/routes';
import { SIGN_IN_CODE } from '../../utils/codes';

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>) {
  const t = useTranslation();
  const { email } = route.params;
  const signIn = useSignInCode(email);

  return (
    <EntryStep
      title={t('entry.code.title')}
      description={t('entry.code.description', { email })}
      footer={
        <WriteButton
          isEnabledOffline
          label={t('entry.signIn')}
          onPress={signIn.submitCode}
          write={{ isPending: signIn.isVerifying, error: signIn.requestError }}
        />
      }
    >
      <CodeField
        format={SIGN_IN_CODE}
        label={t('entry.code.label')}
        placeholder="•••• ••••"
        hint={t('entry.code.hint')}
        value={signIn.code}
        error={signIn.fieldError}
        onChangeCode={signIn.changeCode}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        onSubmitEditing={signIn.submitCode}
      />
      {signIn.isResent && <Notice tone="primary" message={t('entry.code.resent')} />}
      <Button
        variant="tonal"
        compact
        icon="email-sync-outline"
        label={t('entry.code.resend')}
        loading={signIn.isResending}
        onPress={signIn.resendCode}
        style={styles.resend}
      />
    </EntryStep>
  );
}

const styles = StyleSheet.create({ resend: { alignSelf: 'flex-start' } });
