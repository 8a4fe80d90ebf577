import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../ui';

/** Spaces the fields of a form. */
export function FieldStack({ children }: { children: ReactNode }) {
  return <View style={styles.stack}>{children}</View>;
}

type FieldGroupProps = { label?: string; hint?: string; error?: string; children: ReactNode };

/** Gives chips or a stepper the label, hint and error that a text field has. */
export function FieldGroup({ label, hint, error, children }: FieldGroupProps) {
  const message = error ?? hint;
  return (
    <View style={styles.group}>
      {label !== undefined && (
        <AppText variant="secondaryStrong" color="onSurfaceVariant" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {message !== undefined && (
        <AppText
          variant="secondary"
          color={error ? 'error' : 'onSurfaceVariant'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md, paddingVertical: spacing.xxs },
  group: { gap: 6 },
});
