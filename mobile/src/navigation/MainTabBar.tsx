import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '../components/ui';
import { useBottomMargin } from '../hooks/useBottomInset';
import { useTranslation } from '../locales';
import { DISPLAY_MAX_FONT_SCALE, radii, sizes, spacing, useColors } from '../theme';
import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Schedule: 'calendar-blank-outline',
  Bookings: 'bookmark-outline',
  Manage: 'office-building-outline',
  Help: 'help-circle-outline',
  Settings: 'cog-outline',
};

/** A narrower window cannot hold the German labels, so only the active tab shows its own. */
const MIN_LABELED_WINDOW_WIDTH = 340;
const MIN_WIDTH_PER_LABELED_TAB = 76;

/** With this much, a short label's tab can be as wide as its neighbours. */
const MIN_WIDTH_PER_EVEN_TAB = 90;

export function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const t = useTranslation();
  const colors = useColors();
  const bottom = useBottomMargin();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / Math.min(fontScale, DISPLAY_MAX_FONT_SCALE);
  const widthPerTab = scaledWidth / state.routes.length;
  const showsAllLabels = scaledWidth >= MIN_LABELED_WINDOW_WIDTH && widthPerTab >= MIN_WIDTH_PER_LABELED_TAB;

  return (
    <>
      <View
        style={[styles.cover, { height: bottom + sizes.tabBar / 2, backgroundColor: colors.background }]}
      />
      <View
        role="tablist"
        style={[
          styles.bar,
          { bottom, backgroundColor: colors.surface, boxShadow: `0 4px 24px ${colors.shadow}` },
        ]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = t(`common.tabs.${name}`);
          const isActive = index === state.index;
          const color = isActive ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isActive && { backgroundColor: colors.primaryContainer }]}
            >
              <View
                style={[styles.tabContent, widthPerTab >= MIN_WIDTH_PER_EVEN_TAB && styles.evenTabContent]}
              >
                <Icon name={TAB_ICONS[name]} color={color} />
                {(showsAllLabels || isActive) && (
                  <AppText
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
                    style={styles.label}
                  >
                    {label}
                  </AppText>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Hides the rows that would show between the bar and the screen's edge.
  cover: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.round,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    borderRadius: radii.round,
    justifyContent: 'center',
  },
  tabContent: { alignItems: 'center', gap: 2, paddingHorizontal: spacing.xxs },
  evenTabContent: { minWidth: 64 },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
});
