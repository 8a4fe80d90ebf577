import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip, type ChipGroupProps } from './Chips';

type ChipGridProps<Value> = ChipGroupProps<Value> & { columnCount: number; subtle?: boolean };

/** A single choice among short values, as chips of equal width. */
export function ChipGrid<Value>({
  label,
  columnCount,
  options,
  value,
  onChange,
  subtle,
}: ChipGridProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <View
          key={String(optionValue)}
          style={[styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` }]}
        >
          <Chip
            {...chipProps}
            subtle={subtle}
            selected={optionValue === value}
            onPress={() => onChange(optionValue)}
            style={styles.chip}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { flexGrow: 1, padding: spacing.xxs },
  chip: { paddingHorizontal: spacing.xxs },
});
