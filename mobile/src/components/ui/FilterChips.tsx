import { StyleSheet } from 'react-native';

import { DISPLAY_MAX_FONT_SCALE, GUTTER, spacing } from '../../theme';
import { ChipGroup, type ChipGroupProps } from './Chips';

/** Switches between the lists of a screen. It sits in the header, so its text grows only a little. */
export function FilterChips<Value>(props: ChipGroupProps<Value>) {
  return <ChipGroup {...props} maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE} style={styles.filters} />;
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER, paddingBottom: spacing.xs } });
