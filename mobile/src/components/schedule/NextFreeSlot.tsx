import { StyleSheet, View } from 'react-native';

import type { Schedule, Slot } from '../../api/types';
import { useTranslation } from '../../locales';
import { findNextFreeSlot, hasSlotStarted, isLimitReached } from '../../schedule/slots';
import { radii, spacing, useColors } from '../../theme';
import { capitalize, formatRelativeDate, formatTimeRange, joinLabels } from '../../utils/format';
import { AppText, Icon, Notice, Touchable } from '../ui';
import { useGridLayout } from './gridLayout';

type NextFreeSlotProps = {
  currentSchedule: Schedule;
  nextSchedule: Schedule | undefined;
  now: number;
  today: string;
  onPress: (slot: Slot) => void;
};

export function NextFreeSlot({ currentSchedule, nextSchedule, now, today, onPress }: NextFreeSlotProps) {
  const t = useTranslation();
  const colors = useColors();
  const { fitsGrid } = useGridLayout();
  const schedules = nextSchedule ? [currentSchedule, nextSchedule] : [currentSchedule];
  const slot = findNextFreeSlot(schedules, now);

  if (!slot) {
    const isFullyBooked = nextSchedule && !schedules.some(({ usage }) => isLimitReached(usage));
    return isFullyBooked ? (
      <Notice tone="neutral" icon="bell-outline" message={t('schedule.nextFree.none')} />
    ) : null;
  }

  const time = hasSlotStarted(slot, now)
    ? t('schedule.nextFree.now', { time: slot.endTime })
    : joinLabels(capitalize(formatRelativeDate(slot.date, today, 'short')), formatTimeRange(slot));
  return (
    <Touchable
      aria-label={joinLabels(t('schedule.nextFree.title'), time)}
      onPress={() => onPress(slot)}
      style={[styles.card, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="secondaryStrong" color="primary">
            {t('schedule.nextFree.title')}
          </AppText>
          <AppText variant="heading">{time}</AppText>
        </View>
        {fitsGrid ? (
          <View style={[styles.plus, { backgroundColor: colors.primary }]}>
            <Icon name="plus" color="onPrimary" />
          </View>
        ) : (
          <Icon name="chevron-right" size={20} color="primary" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  content: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  plus: { width: 44, height: 44, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
