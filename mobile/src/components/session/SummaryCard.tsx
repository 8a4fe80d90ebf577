import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radii, spacing, useColors } from '../../theme';
import { AppText, Icon, Touchable, useIsLargeText } from '../ui';

type SummaryCardProps = {
  /** The booking that a tap opens. */
  bookingId: string;
  /** `filled` is for what is running now. */
  emphasis: 'filled' | 'tonal';
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** A countdown before the chevron. */
  trailing?: ReactNode;
  /** A button that replaces the chevron. With large text it moves under the title. */
  action?: ReactNode;
  /** A `RoundButton` that replaces the chevron. */
  iconAction?: ReactNode;
};

export function SummaryCard({
  bookingId,
  emphasis,
  leading,
  title,
  subtitle,
  trailing,
  action,
  iconAction,
}: SummaryCardProps) {
  const colors = useColors();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const endControl = iconAction ?? (!isLargeText && action);
  const isFilled = emphasis === 'filled';
  const secondaryColor = isFilled ? 'onPrimary' : 'onSurfaceVariant';

  return (
    <View style={[styles.card, { backgroundColor: isFilled ? colors.primary : colors.surfaceVariant }]}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${title}, ${subtitle}`}
          onPress={() => navigation.navigate('Booking', { bookingId })}
          style={styles.main}
        >
          <View style={[styles.content, isNarrow && styles.narrowContent]}>
            {!isNarrow && leading}
            <View style={styles.texts}>
              <AppText
                variant="bodyStrong"
                color={isFilled ? 'onPrimary' : 'onSurface'}
                numberOfLines={isLargeText ? undefined : 2}
              >
                {title}
              </AppText>
              <AppText variant="secondary" color={secondaryColor} numberOfLines={isLargeText ? undefined : 2}>
                {subtitle}
              </AppText>
              {isLargeText && trailing}
            </View>
            {!isLargeText && trailing}
            {!action && !iconAction && <Icon name="chevron-right" size={20} color={secondaryColor} />}
          </View>
        </Touchable>
        {endControl ? <View style={styles.endControl}>{endControl}</View> : null}
      </View>
      {isLargeText && action ? <View style={styles.stackedAction}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  narrowContent: { gap: spacing.xs, paddingLeft: spacing.md },
  texts: { flex: 1, gap: 2 },
  endControl: { maxWidth: '50%', paddingRight: spacing.sm },
  stackedAction: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
