import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { AppText } from './AppText';

/** The error under a control other than a text field. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="secondary" color="error" role="alert" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { marginTop: spacing.xs } });
