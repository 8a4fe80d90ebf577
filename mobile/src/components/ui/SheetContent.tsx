import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../theme';
import { ContentScrollView } from './ContentScrollView';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useFooter } from './useFooter';

type SheetContentProps = SheetHeaderProps & {
  /** Buttons that stay visible while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** The layout inside a `Sheet`. */
export function SheetContent({ footer, children, ...headerProps }: SheetContentProps) {
  const { pinnedFooter, scrollingFooter } = useFooter(footer);
  return (
    <>
      <ContentScrollView
        hasFooter={pinnedFooter !== undefined}
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <SheetHeader {...headerProps} />
        {children}
        {scrollingFooter}
      </ContentScrollView>
      {pinnedFooter}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
});
