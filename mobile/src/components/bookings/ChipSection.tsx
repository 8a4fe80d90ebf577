import { useWindowDimensions } from 'react-native';

import { GUTTER, spacing } from '../../theme';
import { ChipGrid } from '../session/ChipGrid';
import type { ChipOption } from '../ui';
import { FormSection } from './FormSection';

type ChipSectionProps<Value> = {
  title: string;
  options: ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  minChipWidth: number;
};

/** A titled choice whose chips spread evenly over as few rows as fit. */
export function ChipSection<Value>({
  title,
  options,
  value,
  onChange,
  minChipWidth,
}: ChipSectionProps<Value>) {
  const { width } = useWindowDimensions();
  const maxColumnCount = Math.floor((width - 2 * GUTTER + spacing.xs) / (minChipWidth + spacing.xs));
  const rowCount = Math.ceil(options.length / maxColumnCount);
  return (
    <FormSection title={title}>
      <ChipGrid<Value | undefined>
        label={title}
        columnCount={Math.ceil(options.length / rowCount)}
        options={options}
        value={value}
        onChange={(newValue) => newValue !== undefined && onChange(newValue)}
      />
    </FormSection>
  );
}
