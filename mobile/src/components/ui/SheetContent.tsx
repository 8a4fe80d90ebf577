import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../theme';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

type SheetContentProps = SheetHeaderProps & {
  /** Buttons that stay visible while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** The layout inside a `Sheet`. */
export function SheetContent({ footer, children, ...headerProps }: SheetContentProps) {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <SheetHeader {...headerProps} />
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.xs },

  footer: { gap: spacing.xxs, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
});
