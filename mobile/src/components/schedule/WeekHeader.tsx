import { StyleSheet, View } from 'react-native';

import type { ScheduleWeek } from '../../hooks/useScheduleWeek';
import { useTranslation } from '../../locales';
import { formatUsage } from '../../schedule/labels';
import { GUTTER, spacing, useColors } from '../../theme';
import { formatDate } from '../../utils/format';
import { Notice } from '../ui';
import { useGridLayout } from './gridLayout';
import { GridHeader, WeekStrip } from './WeekDays';
import { WeekPager } from './WeekPager';

/** The week's dates, usage and paging. It is opaque, since the grid scrolls under it. */
export function WeekHeader({ view, hasApartment }: { view: ScheduleWeek; hasApartment: boolean }) {
  const t = useTranslation();
  const colors = useColors();
  const { fitsGrid } = useGridLayout();
  const { week, today, now, selectedDate, selectDate, showPreviousWeek, showNextWeek } = view;
  const schedule = view.query.data;

  return (
    <View style={[styles.header, { backgroundColor: colors.background }]}>
      <WeekPager
        week={week}
        subtitle={hasApartment ? schedule && formatUsage(schedule.usage) : t('schedule.noApartment.summary')}
        onPrevious={showPreviousWeek}
        onNext={showNextWeek}
      />
      {schedule && !showNextWeek && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message={t('schedule.week.horizon', {
            days: t('common.dayCount', { count: schedule.horizonDays }),
            date: formatDate(schedule.horizonDate, 'dayMonth'),
          })}
        />
      )}
      {fitsGrid ? (
        <GridHeader week={week} today={today} />
      ) : (
        <WeekStrip
          week={week}
          today={today}
          schedule={schedule}
          now={now}
          selectedDate={selectedDate}
          onSelect={selectDate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: GUTTER, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
});
