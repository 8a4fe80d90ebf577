import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER, spacing, useColors } from '../../theme';
import { joinLabels } from '../../utils/format';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export type ListRowProps = ListRowContentProps &
  Pick<ViewProps, 'role' | 'aria-checked' | 'aria-expanded'> & {
    /** A compact button, outside the row's touch area so that screen readers reach it. Large text moves it below. */
    action?: ReactNode;
    /** Moves a wide `action` below at every text size. */
    stacksAction?: boolean;

    /** The hairline above the row; every row of a run but the first has it. */
    divider?: boolean;
    onPress?: () => void;
    disabled?: boolean;
    /** Replaces the title, subtitle, value and badges for screen readers. */
    accessibilityLabel?: string;
  };

function describeRow({ title, subtitle, value, badges = [] }: ListRowContentProps): string {
  return joinLabels(title, subtitle, value, ...badges.map(({ label }) => label));
}

/** A row of a plain list. Its touch feedback reaches past the gutter to the screen's edges. */
export function ListRow(props: ListRowProps) {
  const { action, iconAction, divider, onPress, disabled, accessibilityLabel = describeRow(props) } = props;
  const colors = useColors();
  const isStacked = useIsLargeText() || props.stacksAction;
  const endControl = iconAction || (!isStacked && action);
  const mainProps = {
    'aria-label': accessibilityLabel,
    'aria-checked': props['aria-checked'],
    'aria-expanded': props['aria-expanded'],
    style: styles.main,
  };
  const content = (
    <ListRowContent
      {...props}
      style={[endControl ? styles.contentBeforeControl : null, disabled && styles.disabled]}
    />
  );

  return (
    <View style={styles.container}>
      {divider && <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />}
      <View style={styles.row}>
        {onPress ? (
          <Touchable {...mainProps} role={props.role ?? 'button'} onPress={onPress} disabled={disabled}>
            {content}
          </Touchable>
        ) : (
          <View {...mainProps} accessible>
            {content}
          </View>
        )}
        {endControl ? <View style={styles.endControl}>{endControl}</View> : null}
      </View>
      {isStacked && action ? <View style={styles.stackedAction}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -GUTTER },
  divider: { position: 'absolute', top: 0, left: GUTTER, right: GUTTER, height: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  contentBeforeControl: { paddingRight: spacing.xs },
  disabled: { opacity: 0.5 },
  endControl: { maxWidth: '50%', paddingRight: GUTTER },
  stackedAction: { alignItems: 'flex-start', paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
});
