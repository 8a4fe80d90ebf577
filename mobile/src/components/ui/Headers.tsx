import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslation } from '../../locales';
import {
  DISPLAY_MAX_FONT_SCALE,
  estimateTextWidth,
  estimateWordWidth,
  GUTTER,
  sizes,
  spacing,
} from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { Touchable } from './Touchable';

/** Chooses the size and line count with which no word of `title` breaks in the middle. */
function useTitleFit(title: string, controlCount: number) {
  const { width, fontScale } = useWindowDimensions();
  const freeWidth = width - 2 * GUTTER - controlCount * (sizes.touchTarget + spacing.sm);
  const scale = Math.min(fontScale, DISPLAY_MAX_FONT_SCALE);
  const wordWidth = estimateWordWidth(title, 'heading');
  return {
    fitsLargeTitle: estimateTextWidth(title, 'title') * scale <= freeWidth,
    titleProps: {
      maxFontSizeMultiplier: wordWidth * scale <= freeWidth ? DISPLAY_MAX_FONT_SCALE : 1,
      // A single line ends in an ellipsis.
      numberOfLines: wordWidth <= freeWidth ? 2 : 1,
    },
  };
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
  const { fitsLargeTitle, titleProps } = useTitleFit(title, [selector, action].filter(Boolean).length);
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
          {...titleProps}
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
  const { titleProps } = useTitleFit(title ?? '', action ? 2 : 1);
  return (
    <View style={styles.header}>
      <RoundButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="heading" role="heading" {...titleProps}>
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
