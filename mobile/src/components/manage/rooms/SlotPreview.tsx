import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useTranslation } from '../../../locales';
import { DISPLAY_MAX_FONT_SCALE, spacing, useColors } from '../../../theme';
import { convertTimeToMinutes } from '../../../utils/calendar';
import { formatTimeRange } from '../../../utils/format';
import { AppText } from '../../ui';

const MINUTES_PER_DAY = 24 * 60;
const AXIS_HOURS = ['00', '06', '12', '18', '24'];

const convertToDayPercent = (minutes: number) => `${(minutes / MINUTES_PER_DAY) * 100}%` as const;

function DayTimeline({ slotTimes }: { slotTimes: Schema['SlotTime'][] }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.timeline}>
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        {slotTimes.map(({ startTime, endTime }) => {
          const startMinute = convertTimeToMinutes(startTime);
          const width = convertToDayPercent(convertTimeToMinutes(endTime) - startMinute);
          return (
            <View key={startTime} style={[styles.segment, { left: convertToDayPercent(startMinute), width }]}>
              <View style={[styles.segmentFill, { backgroundColor: colors.primary }]} />
            </View>
          );
        })}
      </View>
      <View style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <AppText key={hour} variant="caption" color="onSurfaceVariant">
            {hour}
          </AppText>
        ))}
      </View>
    </View>
  );
}

type SlotPreviewProps = { slotTimes: Schema['SlotTime'][]; openDayCount: number };

/** The slots of an open day: their number, their position in the 24 hours, and their times. */
export function SlotPreview({ slotTimes, openDayCount }: SlotPreviewProps) {
  const t = useTranslation();
  const cellWidth = useIsNarrow() ? '50%' : '33.3%';
  const colors = useColors();
  return (
    <View style={styles.preview}>
      <View accessible style={styles.summary}>
        <AppText variant="heading">{t('manage.rooms.slotsPerDay', { count: slotTimes.length })}</AppText>
        <AppText variant="value" color="onSurfaceVariant">
          {t('manage.rooms.slotsPerWeek', { slotCount: slotTimes.length * openDayCount })}
        </AppText>
      </View>
      <DayTimeline slotTimes={slotTimes} />
      <View style={styles.times}>
        {slotTimes.map((slotTime) => (
          <View key={slotTime.startTime} style={[styles.timeCell, { width: cellWidth }]}>
            <View style={[styles.time, { backgroundColor: colors.primaryContainer }]}>
              <AppText
                variant="badge"
                color="primary"
                centered
                maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
              >
                {formatTimeRange(slotTime)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, paddingTop: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  timeline: { gap: spacing.xxs },
  track: { height: 40, borderRadius: spacing.xs, overflow: 'hidden' },
  segment: { position: 'absolute', top: spacing.xxs, bottom: spacing.xxs, paddingHorizontal: 1 },
  segmentFill: { flex: 1, borderRadius: spacing.xxs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  times: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  timeCell: { padding: 2 },
  time: { borderRadius: spacing.xs, paddingVertical: 6 },
});
