import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/** Spaces the fields of a form. */
export function FieldStack({ children }: { children: ReactNode }) {
  return <View style={styles.stack}>{children}</View>;
}

/** Sets fields side by side at equal widths. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={styles.column}>{field}</View>
      ))}
    </View>
  );
}

export type FieldGroupProps = { label?: string; hint?: string; error?: string; children: ReactNode };

/** Gives other controls the label, hint and error that a text field has. */
export function FieldGroup({ label, hint, error, children }: FieldGroupProps) {
  return (
    <View>
      {label !== undefined && (
        <AppText variant="secondaryStrong" color="onSurfaceVariant" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="secondary" color="onSurfaceVariant" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md, paddingVertical: spacing.xxs },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  label: { marginBottom: spacing.xs },
  hint: { marginTop: spacing.xs },
});
