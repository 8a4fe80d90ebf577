import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radii, spacing, useColors } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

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
  /** A control of its own in the place of the chevron. */
  action?: ReactNode;
};

export function SummaryCard({
  bookingId,
  emphasis,
  leading,
  title,
  subtitle,
  trailing,
  action,
}: SummaryCardProps) {
  const colors = useColors();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isFilled = emphasis === 'filled';
  const secondaryColor = isFilled ? 'onPrimary' : 'onSurfaceVariant';

  return (
    <View style={[styles.card, { backgroundColor: isFilled ? colors.primary : colors.surfaceVariant }]}>
      <Touchable
        aria-label={`${title}, ${subtitle}`}
        onPress={() => navigation.navigate('Booking', { bookingId })}
        style={styles.main}
      >
        <View style={[styles.content, isNarrow && styles.narrowContent]}>
          {!isNarrow && leading}
          <View style={styles.texts}>
            <AppText variant="bodyStrong" color={isFilled ? 'onPrimary' : 'onSurface'} numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="secondary" color={secondaryColor} numberOfLines={2}>
              {subtitle}
            </AppText>
          </View>
          {trailing}
          {!action && <Icon name="chevron-right" size={20} color={secondaryColor} />}
        </View>
      </Touchable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.card, overflow: 'hidden' },
  main: { flex: 1 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  narrowContent: { gap: spacing.xs, paddingLeft: spacing.md },
  texts: { flex: 1, gap: 2 },
  action: { maxWidth: '50%', paddingRight: spacing.sm },
});
