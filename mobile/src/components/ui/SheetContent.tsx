import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, spacing, type TextVariant } from '../../theme';
import { AppText } from './AppText';

type SheetContentProps = {
  title: string;
  /** `display` for a slot's time range. */
  titleVariant?: Extract<TextVariant, 'title' | 'display'>;
  /** The small line above the title. */
  overline?: string;
  description?: string;
  /** Buttons that stay visible while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** The layout inside a `Sheet`. */
export function SheetContent({
  title,
  titleVariant = 'title',
  overline,
  description,
  footer,
  children,
}: SheetContentProps) {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          {overline ? (
            <AppText variant="value" color="onSurfaceVariant">
              {overline}
            </AppText>
          ) : null}
          <AppText variant={titleVariant} role="heading" maxFontSizeMultiplier={1}>
            {title}
          </AppText>
          {description ? (
            <AppText variant="value" color="onSurfaceVariant">
              {description}
            </AppText>
          ) : null}
        </View>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
  header: { gap: spacing.xxs, marginBottom: spacing.sm },
  footer: { gap: spacing.xxs, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
});
