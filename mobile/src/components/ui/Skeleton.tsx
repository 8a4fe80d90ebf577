import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTranslation } from '../../locales';
import { radii, spacing, useColors } from '../../theme';

const PULSE_DURATION_MS = 800;

/** Pulses its `SkeletonBlock`s and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }) {
  const t = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(style: Pick<ViewStyle, 'width' | 'height' | 'borderRadius' | 'flex'>) {
  const colors = useColors();
  return <View style={[{ backgroundColor: colors.surfaceVariant, borderRadius: radii.field }, style]} />;
}

export function RowsSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={48} height={48} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '60%' : '45%'} height={16} />
            <SkeletonBlock width="35%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  lines: { flex: 1, gap: spacing.xs },
});
