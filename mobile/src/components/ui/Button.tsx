import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LABEL_MAX_FONT_SCALE, sizes, spacing, useColors, type ColorToken } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonColors = { foreground: ColorToken; background?: ColorToken };

const VARIANTS = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'surfaceVariant' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onError', background: 'error' },
  destructiveText: { foreground: 'error' },
} satisfies Record<string, ButtonColors>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** A view has one `filled` button at most. */
  variant?: keyof typeof VARIANTS;
  /** The 44 pt size that fits into a row. */
  compact?: boolean;
  icon?: IconName;
  /** Shows progress and ignores taps. */
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** Paper's own button cuts its label to one line, which long translations and large text overflow. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  compact = false,
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  const enabledColors: ButtonColors = VARIANTS[variant];
  const { foreground, background }: ButtonColors = disabled
    ? { foreground: 'onSurfaceVariant', background: enabledColors.background && 'surfaceVariant' }
    : enabledColors;

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || loading}
      aria-label={accessibilityLabel}
      aria-busy={loading}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <View style={[styles.content, compact && styles.compactContent]}>
        {loading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
        {icon && !loading && <Icon name={icon} size={compact ? 18 : 20} color={foreground} />}
        <AppText
          variant={compact ? 'label' : 'bodyStrong'}
          color={foreground}
          centered
          maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: sizes.button / 2 },
  content: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
  },
  compactContent: { minHeight: sizes.touchTarget, gap: spacing.xxs, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
