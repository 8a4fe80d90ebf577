import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../theme';
import { useIsLargeText } from './useIsLargeText';

/**
 * Lays out the buttons of a screen or sheet. They are pinned under the scrolling content, except with
 * large text, where they could fill the window and so end that content instead.
 */
export function useFooter(buttons: ReactNode, bottomInset = 0, isAlwaysPinned = false) {
  const endsContent = useIsLargeText() && !isAlwaysPinned;
  if (!buttons) return {};
  return endsContent
    ? { scrollingFooter: <View style={[styles.footer, styles.scrolling]}>{buttons}</View> }
    : {
        pinnedFooter: (
          <View style={[styles.footer, styles.pinned, { paddingBottom: bottomInset }]}>{buttons}</View>
        ),
      };
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xxs },
  pinned: { paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  scrolling: { marginTop: 'auto', paddingTop: spacing.md },
});
