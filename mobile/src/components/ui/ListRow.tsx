import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER, sizes, spacing, useColors, type ColorToken } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ListRowProps = Pick<
  ViewProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'accessibilityActions' | 'onAccessibilityAction'
> & {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  subtitleColor?: ColorToken;
  icon?: IconName;
  /** A date tile, avatar or dial in the place of `icon`. */
  leading?: ReactNode;
  /** More under the subtitle. It is part of the row, so name it in `accessibilityLabel`. */
  details?: ReactNode;
  /** Short secondary text at the end. */
  value?: string;
  /** A badge or icon at the end. It is part of the row, so name it in `accessibilityLabel`. */
  trailing?: ReactNode;
  /** A control of its own at the end, outside the row's touch area so that screen readers reach it. */
  action?: ReactNode;
  /** The row opens a screen or sheet. */
  chevron?: boolean;
  /** The hairline above the row; every row of a run but the first has it. */
  divider?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** Replaces the title, subtitle and value for screen readers. */
  accessibilityLabel?: string;
};

/** A row of a plain list. Its touch feedback reaches past the gutter to the screen's edges. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'onSurfaceVariant',
  icon,
  leading,
  details,
  value,
  trailing,
  action,
  chevron,
  divider,
  onPress,
  disabled,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  ...accessibilityProps
}: ListRowProps) {
  const colors = useColors();
  const content = (
    <View style={[styles.content, action ? styles.contentBeforeAction : null, disabled && styles.disabled]}>
      {icon ? <Icon name={icon} color={titleColor} /> : leading}
      <View style={styles.texts}>
        <AppText color={titleColor}>{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
        {details}
      </View>
      {value ? (
        <AppText variant="value" color="onSurfaceVariant" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {chevron && <Icon name="chevron-right" size={20} />}
    </View>
  );

  return (
    <View style={styles.row}>
      {divider && <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />}
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          aria-label={accessibilityLabel}
          {...accessibilityProps}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} {...accessibilityProps} style={styles.main}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -GUTTER },
  divider: { position: 'absolute', top: 0, left: GUTTER, right: GUTTER, height: StyleSheet.hairlineWidth },
  main: { flex: 1 },
  content: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  contentBeforeAction: { paddingRight: spacing.xs },
  disabled: { opacity: 0.5 },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
  action: { maxWidth: '50%', paddingRight: GUTTER },
});
