import { StyleSheet, View } from 'react-native';

import type { ScheduleWeek } from '../../hooks/useScheduleWeek';
import { useTranslation } from '../../locales';
import { formatUsage, formatWeekRange } from '../../schedule/labels';
import { GUTTER, spacing, useColors } from '../../theme';
import { formatDate } from '../../utils/format';
import { AppText, Notice, Pager } from '../ui';
import { useGridLayout } from './gridLayout';
import { GridHeader, WeekStrip } from './WeekDays';

/** The week's dates, usage and paging. It is opaque, since the grid scrolls under it. */
export function WeekHeader({ view, hasApartment }: { view: ScheduleWeek; hasApartment: boolean }) {
  const t = useTranslation();
  const colors = useColors();
  const { fitsGrid } = useGridLayout();
  const { week, today, now, selectedDate, selectDate, showPreviousWeek, showNextWeek } = view;
  const schedule = view.query.data;

  return (
    <View style={[styles.header, { backgroundColor: colors.background }]}>
      <Pager
        title={formatWeekRange(week)}
        previous={{ label: t('schedule.week.previous'), onPress: showPreviousWeek }}
        next={{ label: t('schedule.week.next'), onPress: showNextWeek }}
      >
        <AppText variant="secondary" color="onSurfaceVariant" style={styles.usage}>
          {hasApartment ? schedule && formatUsage(schedule.usage) : t('schedule.noApartment.summary')}
        </AppText>
      </Pager>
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
  // The line keeps its height while a week loads, so that the buttons stay under the finger.
  usage: { minHeight: spacing.lg },
});
