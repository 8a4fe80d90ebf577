import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';

type SectionHeadingProps = {
  title: string;
  /** A compact button at the end. */
  action?: ReactNode;
  /** Leaves out the gap above, at the top of a screen or sheet. */
  isFirst?: boolean;
};

export function SectionHeading({ title, action, isFirst = false }: SectionHeadingProps) {
  return (
    <View style={[styles.container, isFirst && styles.first]}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xl,
    marginBottom: spacing.xs,
  },
  first: { marginTop: 0 },
  title: { flex: 1 },
});
