import { StyleSheet, View } from 'react-native';

import type { Schedule } from '../../api/types';
import { useTranslation } from '../../locales';
import { getSlotKind } from '../../schedule/slots';
import { radii, spacing, useColors } from '../../theme';
import { getDateInWeek } from '../../utils/calendar';
import { capitalize, formatDate, joinLabels } from '../../utils/format';
import { AppText, Touchable } from '../ui';
import { DAY_COUNT, TIME_COLUMN_WIDTH, useGridLayout } from './gridLayout';

const MAX_FONT_SCALE = 1.2;

function listDates(week: string): string[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => getDateInWeek(week, index + 1));
}

function DayLabel({ date, isToday }: { date: string; isToday: boolean }) {
  const colors = useColors();
  return (
    <View style={styles.dayLabel}>
      <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {capitalize(formatDate(date, 'weekdayShort'))}
      </AppText>
      <View style={[styles.dayNumber, isToday && { backgroundColor: colors.onSurface }]}>
        <AppText
          variant="label"
          color={isToday ? 'background' : 'onSurface'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, 'day')}
        </AppText>
      </View>
    </View>
  );
}

type WeekDaysProps = { week: string; today: string };

/** The column heads of the grid. Each cell names its own date, so screen readers skip them. */
export function GridHeader({ week, today }: WeekDaysProps) {
  const { marginHorizontal } = useGridLayout();
  return (
    <View aria-hidden style={[styles.row, styles.gridHeader, { marginHorizontal }]}>
      {listDates(week).map((date) => (
        <View key={date} style={styles.column}>
          <DayLabel date={date} isToday={date === today} />
        </View>
      ))}
    </View>
  );
}

type WeekStripProps = WeekDaysProps & {
  schedule: Schedule | undefined;
  now: number;
  selectedDate: string;
  onSelect: (date: string) => void;
};

/** Chooses the day of `DaySlotList`. A dot marks the days with a free slot. */
export function WeekStrip({ week, today, schedule, now, selectedDate, onSelect }: WeekStripProps) {
  const t = useTranslation();
  const colors = useColors();
  const { marginHorizontal } = useGridLayout();
  return (
    <View role="radiogroup" aria-label={t('schedule.week.days')} style={[styles.row, { marginHorizontal }]}>
      {listDates(week).map((date) => {
        const count = schedule?.slots.filter(
          (slot) => slot.date === date && getSlotKind(slot, now) === 'free',
        ).length;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === selectedDate}
            aria-label={joinLabels(
              formatDate(date, 'long'),
              count !== undefined && t('schedule.day.freeCount', { count }),
            )}
            onPress={() => onSelect(date)}
            style={[
              styles.column,
              styles.stripDay,
              date === selectedDate && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <View>
              <DayLabel date={date} isToday={date === today} />
              <View style={[styles.dot, count ? { backgroundColor: colors.primary } : null]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  gridHeader: { paddingLeft: TIME_COLUMN_WIDTH },
  column: { flex: 1 },
  dayLabel: { alignItems: 'center', gap: 2 },
  dayNumber: { width: 30, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  stripDay: { borderRadius: radii.field, paddingVertical: spacing.xxs },
  dot: { alignSelf: 'center', width: 6, height: 6, borderRadius: 3, marginTop: 2 },
});
