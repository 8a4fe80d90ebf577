import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';

/** The error under a control other than a text field. */
export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <AppText variant="secondary" color="error" role="alert" aria-live="polite" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { marginTop: spacing.xs } });
