import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { estimateWordWidth, GUTTER, sizes, spacing, type ColorToken, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconAvatar } from './IconAvatar';
import { StatusBadge, type StatusBadgeProps } from './StatusBadge';
import { useIsLargeText } from './useIsLargeText';

/** A title and a badge with more characters than this do not share a line on a 390 pt phone. */
const MAX_SHARED_LINE_LENGTH = 28;
/** The width that a picture or a control beside the title takes, with its gap. */
const SIDE_WIDTH = 60;

export type ListRowContentProps = {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  subtitleColor?: ColorToken;
  /** Decoration, which large text leaves out. */
  icon?: IconName;
  /** Sets `icon` in a circle of this tone. */
  avatarTone?: Tone;
  /** A date tile, dial or checkbox instead of `icon`. */
  leading?: ReactNode;
  /** More under the subtitle. It is part of the row, so name it in `accessibilityLabel`. */
  details?: ReactNode;
  /** Short secondary text at the end, or under the title with large text. */
  value?: string;
  /** At the end if there is one and it fits, and otherwise under the title. */
  badges?: StatusBadgeProps[];
  /** An icon or switch at the end. */
  trailing?: ReactNode;
  /** A `RoundButton` that `ListRow` sets at the end, outside its touch area. */
  iconAction?: ReactNode;
  /** The row opens a screen or sheet. */
  chevron?: boolean;
};

function RowIcon({ icon, avatarTone, titleColor }: ListRowContentProps & { icon: IconName }) {
  if (useIsLargeText()) return null;
  return avatarTone ? <IconAvatar icon={icon} tone={avatarTone} /> : <Icon name={icon} color={titleColor} />;
}

/** Gives the title a size at which its longest word does not break in the middle. */
function RowTitle({ title, titleColor, icon, leading, trailing, iconAction }: ListRowContentProps) {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const sideCount = [icon ? !isLargeText : leading, trailing, iconAction].filter(Boolean).length;
  const fittingScale = (width - 2 * GUTTER - sideCount * SIDE_WIDTH) / estimateWordWidth(title, 'body');
  return (
    <AppText
      variant={fittingScale < 1 ? 'value' : 'body'}
      color={titleColor}
      maxFontSizeMultiplier={Math.max(fittingScale, 1)}
    >
      {title}
    </AppText>
  );
}

/** The layout inside a `ListRow`. It stacks whatever would squeeze the title. */
export function ListRowContent(props: ListRowContentProps & { style: StyleProp<ViewStyle> }) {
  const { title, subtitle, subtitleColor = 'onSurfaceVariant', icon, value, badges = [] } = props;
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const badgeViews = badges.map((badge) => <StatusBadge key={badge.label} {...badge} />);
  const hasInlineBadge =
    !isNarrow &&
    badges.length === 1 &&
    badges.every(({ label }) => title.length + label.length <= MAX_SHARED_LINE_LENGTH);
  const valueView = value ? (
    <AppText variant="value" color="onSurfaceVariant" style={!isLargeText && styles.inlineValue}>
      {value}
    </AppText>
  ) : null;

  return (
    <View style={[styles.content, props.style]}>
      {icon ? <RowIcon {...props} icon={icon} /> : props.leading}
      <View style={styles.texts}>
        <RowTitle {...props} />
        {subtitle ? (
          <AppText variant="secondary" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
        {props.details}
        {isLargeText && valueView}
        {!hasInlineBadge && badges.length > 0 && <View style={styles.badges}>{badgeViews}</View>}
      </View>
      {!isLargeText && valueView}
      {hasInlineBadge && badgeViews}
      {props.trailing}
      {props.chevron && !isLargeText && <Icon name="chevron-right" size={20} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  inlineValue: { maxWidth: '45%', textAlign: 'right' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xxs },
});
