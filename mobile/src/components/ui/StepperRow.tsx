import { StyleSheet, View } from 'react-native';

import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../locales';
import { sizes, spacing, useColors } from '../../theme';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

type StepperRowProps = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  /** An entry of `limits`, or narrower. */
  range: { minimum: number; maximum: number };
  step?: number;
  formatValue?: (value: number) => string;
  divider?: boolean;
};

/** A number between a minus and a plus button. The controls move under a label that needs the width. */
export function StepperRow({
  label,
  value,
  onChange,
  range,
  step = 1,
  formatValue = String,
  divider,
}: StepperRowProps) {
  const t = useTranslation();
  const colors = useColors();
  useChangeAnnouncement(formatValue(value));
  return (
    <View style={[styles.row, divider && styles.divider, { borderColor: colors.outlineVariant }]}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.controls}>
        <RoundButton
          icon="minus"
          label={t('common.decrease', { label })}
          disabled={value <= range.minimum}
          onPress={() => onChange(Math.max(value - step, range.minimum))}
        />
        <AppText variant="bodyStrong" centered style={styles.value}>
          {formatValue(value)}
        </AppText>
        <RoundButton
          icon="plus"
          label={t('common.increase', { label })}
          disabled={value >= range.maximum}
          onPress={() => onChange(Math.min(value + step, range.maximum))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
  label: { flexGrow: 1, flexBasis: 120 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  value: { minWidth: 72 },
});
