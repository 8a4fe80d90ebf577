import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslation } from '../../locales';
import { DISPLAY_MAX_FONT_SCALE, GUTTER, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { Touchable } from './Touchable';

const LARGE_TITLE_CHARACTER_WIDTH = 16;

/** Estimates whether `title` fits on one line at the large size; a long word would break in the middle. */
function useFitsLargeTitle(title: string, controlCount: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = title.length * LARGE_TITLE_CHARACTER_WIDTH * Math.min(fontScale, DISPLAY_MAX_FONT_SCALE);
  return titleWidth <= width - 2 * GUTTER - controlCount * (sizes.touchTarget + spacing.sm);
}

type TabHeaderProps = {
  title: string;
  /** The small line above the title. */
  overline?: string;
  /** Turns the title into a button that opens a selector. */
  selector?: { label: string; onPress: () => void };
  /** A `RoundButton` at the end. */
  action?: ReactNode;
};

/** The large title of a tab. */
export function TabHeader({ title, overline, selector, action }: TabHeaderProps) {
  const fitsLargeTitle = useFitsLargeTitle(title, [selector, action].filter(Boolean).length);
  const texts = (
    <View>
      {overline ? (
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
          numberOfLines={1}
        >
          {overline}
        </AppText>
      ) : null}
      <View style={styles.titleLine}>
        <AppText
          variant={fitsLargeTitle ? 'title' : 'heading'}
          role="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {selector && <Icon name="chevron-down" />}
      </View>
    </View>
  );
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.texts}>
        {selector ? (
          <Touchable onPress={selector.onPress} aria-label={selector.label} style={styles.selector}>
            {texts}
          </Touchable>
        ) : (
          texts
        )}
      </View>
      {action}
    </View>
  );
}

type StackHeaderProps = { title?: string; subtitle?: string; action?: ReactNode };

/** The back button and title of a pushed screen. */
export function StackHeader({ title, subtitle, action }: StackHeaderProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <RoundButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.xs,
  },
  tabHeader: { minHeight: 72, alignItems: 'flex-end' },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1, minWidth: 0 },
  selector: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    borderRadius: spacing.xxs,
  },
});
