import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../locales';
import { GUTTER, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { Touchable } from './Touchable';

/** A longer title, such as a room's name, would break inside a word at the large size. */
const MAX_LARGE_TITLE_LENGTH = 18;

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
  const texts = (
    <View>
      {overline ? (
        <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
          {overline}
        </AppText>
      ) : null}
      <View style={styles.titleLine}>
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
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
          <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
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
