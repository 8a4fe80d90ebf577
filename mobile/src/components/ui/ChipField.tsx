import { useWindowDimensions } from 'react-native';

import { GUTTER, spacing } from '../../theme';
import { ChipGrid } from './ChipGrid';
import { ChipGroup, type ChipGroupProps } from './Chips';
import { FieldGroup } from './FieldLayout';

type ChipFieldProps<Value> = ChipGroupProps<Value> & {
  hint?: string;
  error?: string;
  /** Gives the chips equal widths of at least this, spread evenly over as few rows as fit. */
  minChipWidth?: number;
};

/** A labeled single choice in a form. */
export function ChipField<Value>({ hint, error, minChipWidth, ...groupProps }: ChipFieldProps<Value>) {
  const { width, fontScale } = useWindowDimensions();
  const chipCount = groupProps.options.length;

  function getColumnCount(chipWidth: number): number {
    const maxColumnCount = Math.floor(
      (width - 2 * GUTTER + spacing.xs) / (chipWidth * fontScale + spacing.xs),
    );
    return Math.ceil(chipCount / Math.ceil(chipCount / Math.max(maxColumnCount, 1)));
  }

  return (
    <FieldGroup label={groupProps.label} hint={hint} error={error}>
      {minChipWidth ? (
        <ChipGrid {...groupProps} columnCount={getColumnCount(minChipWidth)} />
      ) : (
        <ChipGroup {...groupProps} />
      )}
    </FieldGroup>
  );
}
