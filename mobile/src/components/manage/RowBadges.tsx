import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Lays out badges as a `ListRow`'s `details`, where they leave the title its full width. */
export function RowBadges({ children }: { children: ReactNode }) {
  return <View style={styles.badges}>{children}</View>;
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xxs,
  },
});
