import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../context/networkStore';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { describeError } from '../../utils/describeError';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

type WriteButtonProps = Omit<ButtonProps, 'loading'> & {
  /** The state of `useWrite`. Pass `error: null` for an error that a field shows. */
  write: { isPending: boolean; error: Error | null };
  /** Replaces the general sentence on why the button is disabled offline. */
  offlineReason?: string;
};

/** The button of a write to the server: it shows progress and the error, and is disabled offline. */
export function WriteButton({ write, offlineReason, disabled, ...buttonProps }: WriteButtonProps) {
  const t = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      {isOnline && write.error && <Notice tone="error" message={describeError(write.error)} />}
      {!isOnline && (
        <AppText variant="secondary" color="onSurfaceVariant" centered role="alert">
          {offlineReason ?? t('common.offline.writeDisabled')}
        </AppText>
      )}
      <Button {...buttonProps} loading={write.isPending} disabled={disabled || !isOnline} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
