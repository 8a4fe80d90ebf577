import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../locales';
import { describeSlot, describeSlotState } from '../../schedule/labels';
import { getSlotKind } from '../../schedule/slots';
import { spacing } from '../../theme';
import { formatTimeRange } from '../../utils/format';
import { ListRow, Notice } from '../ui';
import { SlotTile } from './SlotTile';
import type { SlotListProps } from './WeekGrid';

/** One day's remaining slots, for narrow screens and large text. */
export function DaySlotList({ schedule, date, now, onSlotPress }: SlotListProps & { date: string }) {
  const t = useTranslation();
  const slots = schedule.slots.filter((slot) => slot.date === date && getSlotKind(slot, now) !== 'past');

  if (slots.length === 0) {
    const isOpen = schedule.days.some((day) => day.date === date && day.open);
    return (
      <Notice
        tone="neutral"
        message={t(isOpen ? 'schedule.day.over' : 'schedule.day.closed')}
        style={styles.notice}
      />
    );
  }
  return (
    <View>
      {slots.map((slot, index) => {
        const kind = getSlotKind(slot, now);
        return (
          <ListRow
            key={slot.start}
            leading={<SlotTile kind={kind} />}
            title={formatTimeRange(slot)}
            subtitle={describeSlotState(slot, kind)}
            accessibilityLabel={describeSlot(slot, kind)}
            divider={index > 0}
            chevron
            onPress={() => onSlotPress(slot)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.xs } });
