import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip, type ChipOption } from '../ui';

type ChipGridProps<Value> = {
  /** Names the choice for screen readers. */
  label: string;
  columnCount: number;
  options: (ChipOption<Value> & { disabled?: boolean })[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice among short values, as chips of equal width. */
export function ChipGrid<Value>({ label, columnCount, options, value, onChange }: ChipGridProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <View key={chipProps.label} style={[styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` }]}>
          <Chip
            {...chipProps}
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
