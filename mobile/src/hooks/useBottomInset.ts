import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** Returns the gap between the screen's bottom edge and a footer or the floating tab bar. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.sm);
}

/** Returns the height at the screen's bottom edge that content has to stay clear of. */
export function useBottomInset(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + (isInTab ? sizes.tabBar : 0);
}

/** The keyboard covers the home bar, so the margin kept for that bar may slide under the keyboard. */
export function useKeyboardOffset(): number {
  return spacing.sm - useBottomMargin();
}
