import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../../locales';
import { DISPLAY_MAX_FONT_SCALE, radii, sizes, spacing, useColors } from '../../../theme';
import { listMonthWeeks, selectDate, type DateRange } from '../../../utils/blockPeriod';
import { capitalize, formatDate } from '../../../utils/format';
import { AppText, Pager, Touchable } from '../../ui';

type DayCellProps = { date: string; today: string; range: DateRange | null; onPress: () => void };

function DayCell({ date, today, range, onPress }: DayCellProps) {
  const colors = useColors();
  const isPast = date < today;
  const isFirst = date === range?.date;
  const isLast = date === range?.endDate;
  const isSelected = range !== null && date >= range.date && date <= range.endDate;
  const bandColor = { backgroundColor: colors.primaryContainer };
  const restingColor = date === today ? 'primary' : 'onSurface';

  return (
    <View style={styles.cell}>
      {isSelected && !isFirst && <View style={[styles.band, styles.bandBefore, bandColor]} />}
      {isSelected && !isLast && <View style={[styles.band, styles.bandAfter, bandColor]} />}
      <Touchable
        role="checkbox"
        aria-label={formatDate(date, 'long')}
        aria-checked={isSelected}
        disabled={isPast}
        onPress={onPress}
        style={[
          styles.day,
          (isFirst || isLast) && { backgroundColor: colors.primary },
          isPast && styles.past,
        ]}
      >
        <AppText
          variant={isSelected || date === today ? 'bodyStrong' : 'body'}
          color={isFirst || isLast ? 'onPrimary' : restingColor}
          maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
        >
          {formatDate(date, 'day')}
        </AppText>
      </Touchable>
    </View>
  );
}

type DateRangeCalendarProps = {
  today: string;
  range: DateRange | null;
  onChange: (range: DateRange) => void;
};

/** A month in which one tap selects a day, and a second tap extends it to a range. */
export function DateRangeCalendar({ today, range, onChange }: DateRangeCalendarProps) {
  const t = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = format(addMonths(parseISO(today), monthOffset), 'yyyy-MM');
  const weeks = listMonthWeeks(month);

  return (
    <View>
      <Pager
        title={capitalize(formatDate(`${month}-01`, 'monthYear'))}
        previous={{
          label: t('manage.blocks.previousMonth'),
          onPress: monthOffset > 0 ? () => setMonthOffset(monthOffset - 1) : undefined,
        }}
        next={{ label: t('manage.blocks.nextMonth'), onPress: () => setMonthOffset(monthOffset + 1) }}
      />
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <View key={date} style={styles.cell}>
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
            >
              {capitalize(formatDate(date, 'weekdayShort'))}
            </AppText>
          </View>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) =>
            date.startsWith(month) ? (
              <DayCell
                key={date}
                date={date}
                today={today}
                range={range}
                onPress={() => onChange(selectDate(range, date))}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { marginTop: spacing.sm },
  // Seven 44 pt targets need 308 pt, so on a 320 pt screen the week reaches into the gutter.
  week: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * sizes.touchTarget,
    marginTop: 2,
  },
  cell: { flex: 1, alignItems: 'center' },
  band: { position: 'absolute', top: 0, bottom: 0, width: '50%' },
  bandBefore: { left: 0 },
  bandAfter: { right: 0 },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  past: { opacity: 0.35 },
});
