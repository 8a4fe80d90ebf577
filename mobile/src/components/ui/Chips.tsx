import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing, tones, useColors } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const FILLED_COLORS = { foreground: 'onPrimary', background: 'primary' } as const;
const UNSELECTED_COLORS = { foreground: 'onSurface', background: 'surfaceVariant' } as const;

type ChipProps = {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** Marks the selection with a tint, beside a filled button that has to stand out. */
  subtle?: boolean;
  /** `checkbox` where several chips can be selected. */
  role?: 'radio' | 'checkbox';
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  disabled?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  selected,
  onPress,
  subtle = false,
  role = 'radio',
  accessibilityLabel,
  disabled,
  maxFontSizeMultiplier,
  style,
}: ChipProps) {
  const colors = useColors();
  const selectedColors = subtle ? tones.primary : FILLED_COLORS;
  const { foreground, background } = selected ? selectedColors : UNSELECTED_COLORS;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[background] }, disabled && styles.disabled, style]}
    >
      <AppText variant="label" color={foreground} centered maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </AppText>
    </Touchable>
  );
}

type ChipOption<Value> = Pick<ChipProps, 'label' | 'accessibilityLabel' | 'disabled'> & {
  value: Value;
};

export type ChipGroupProps<Value> = {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** A single choice among chips that wrap. */
export function ChipGroup<Value>(
  props: ChipGroupProps<Value> & Pick<ChipProps, 'maxFontSizeMultiplier' | 'style'>,
) {
  const { label, options, value, onChange, maxFontSizeMultiplier, style } = props;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    borderRadius: sizes.touchTarget / 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
});
