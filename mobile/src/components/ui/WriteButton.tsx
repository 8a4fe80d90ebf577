import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../context/networkStore';
import { useTranslation } from '../../locales';
import { LABEL_MAX_FONT_SCALE, spacing } from '../../theme';
import { describeError } from '../../utils/describeError';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

type WriteButtonProps = Omit<ButtonProps, 'loading'> & {
  /** The state of `useWrite`. Pass `error: null` for an error that a field shows. */
  write: { isPending: boolean; error: Error | null };
  /** Replaces the general sentence on why the button is disabled offline. */
  offlineReason?: string;
  /** Keeps the button enabled offline, for the screens before sign-in, where a tap is the only retry. */
  isEnabledOffline?: boolean;
};

/** The button of a write to the server: it shows progress and the error, and is disabled offline. */
export function WriteButton(props: WriteButtonProps) {
  const { write, offlineReason, isEnabledOffline = false, disabled, ...buttonProps } = props;
  const t = useTranslation();
  const canWrite = useIsOnline() || isEnabledOffline;
  return (
    <View style={styles.container}>
      {canWrite && write.error && <Notice tone="error" message={describeError(write.error)} />}
      {!canWrite && (
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          centered
          role="alert"
          maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        >
          {offlineReason ?? t('common.offline.writeDisabled')}
        </AppText>
      )}
      <Button {...buttonProps} loading={write.isPending} disabled={disabled || !canWrite} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
