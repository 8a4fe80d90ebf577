import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { useColors } from '../../theme';

/** Above this limit the segments would be too thin to count, so they join into one bar. */
const MAX_SEPARATE_SEGMENTS = 6;

export function UsageMeter({ usage: { bookingCount, maxPerWeek } }: { usage: Schema['WeeklyUsage'] }) {
  const colors = useColors();
  const isSegmented = maxPerWeek <= MAX_SEPARATE_SEGMENTS;
  return (
    <View aria-hidden style={[styles.meter, isSegmented && styles.segmented]}>
      {Array.from({ length: maxPerWeek }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            isSegmented && styles.rounded,
            { backgroundColor: index < bookingCount ? colors.primary : colors.outlineVariant },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', width: '20%', height: 8, borderRadius: 4, overflow: 'hidden' },
  segmented: { gap: 4 },
  segment: { flex: 1 },
  rounded: { borderRadius: 4 },
});
