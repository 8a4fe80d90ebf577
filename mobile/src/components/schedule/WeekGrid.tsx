import { StyleSheet, View } from 'react-native';

import type { Schedule, Slot } from '../../api/types';
import { useTranslation } from '../../locales';
import { describeSlot } from '../../schedule/labels';
import { buildGridRows, getSlotKind } from '../../schedule/slots';
import { spacing, useColors } from '../../theme';
import { AppText, Skeleton, SkeletonBlock, Touchable } from '../ui';
import {
  CELL_MARGIN,
  CELL_RADIUS,
  DAY_COUNT,
  getRowHeight,
  TIME_COLUMN_WIDTH,
  useGridLayout,
} from './gridLayout';
import { SLOT_APPEARANCES, SlotTile } from './SlotTile';

const LEGEND_KINDS = ['free', 'mine', 'taken', 'blocked'] as const;
const SKELETON_ROW_COUNT = 6;

export type SlotListProps = { schedule: Schedule; now: number; onSlotPress: (slot: Slot) => void };

function GridCell({ slot, now, onSlotPress }: Omit<SlotListProps, 'schedule'> & { slot: Slot | undefined }) {
  const colors = useColors();
  if (!slot) return <View style={[styles.cell, styles.closedCell, { borderColor: colors.outlineVariant }]} />;

  const kind = getSlotKind(slot, now);
  const tile = <SlotTile kind={kind} apartmentLabel={slot.apartmentLabel} style={styles.tile} />;
  if (kind === 'past') return <View style={styles.cell}>{tile}</View>;
  return (
    <Touchable
      aria-label={describeSlot(slot, kind)}
      hitSlop={CELL_MARGIN}
      onPress={() => onSlotPress(slot)}
      style={styles.cell}
    >
      {tile}
    </Touchable>
  );
}

function TimeLabel({ time }: { time: string }) {
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={1}
      numberOfLines={1}
      aria-hidden
    >
      {time}
    </AppText>
  );
}

function Legend() {
  const t = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_KINDS.map((kind) => (
        <View key={kind} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: colors[SLOT_APPEARANCES[kind].background] }]} />
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`schedule.kinds.${kind}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function WeekGrid({ schedule, ...cellProps }: SlotListProps) {
  const { marginHorizontal } = useGridLayout();
  const rows = buildGridRows(schedule);
  return (
    <View style={{ marginHorizontal }}>
      {rows.map(({ startTime, endTime, cells }, rowIndex) => (
        <View key={startTime} style={[styles.row, { height: getRowHeight(rows.length) }]}>
          <View style={styles.times}>
            <TimeLabel time={startTime} />
            {rowIndex === rows.length - 1 && <TimeLabel time={endTime} />}
          </View>
          {cells.map(({ date, slot }) => (
            <View key={date} style={styles.column}>
              <GridCell slot={slot} {...cellProps} />
            </View>
          ))}
        </View>
      ))}
      <Legend />
    </View>
  );
}

export function WeekGridSkeleton() {
  const { marginHorizontal } = useGridLayout();
  const rowStyle = { marginHorizontal, height: getRowHeight(SKELETON_ROW_COUNT) };
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowStyle]}>
          <View style={styles.times} />
          {Array.from({ length: DAY_COUNT }, (_, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              <SkeletonBlock flex={1} borderRadius={CELL_RADIUS} />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  times: { width: TIME_COLUMN_WIDTH, justifyContent: 'space-between' },
  column: { flex: 1, padding: CELL_MARGIN },
  cell: { flex: 1, borderRadius: CELL_RADIUS },
  closedCell: { borderWidth: 1, borderStyle: 'dashed' },
  tile: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: spacing.xs,
    marginLeft: TIME_COLUMN_WIDTH + spacing.xxs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 14, borderRadius: spacing.xxs },
});
