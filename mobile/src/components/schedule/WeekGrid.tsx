import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schedule, Slot } from '../../api/types';
import { useLanguage } from '../../context/languageStore';
import { useTranslation } from '../../locales';
import { describeSlot } from '../../schedule/labels';
import { buildGridRows, getSlotKind, type SlotKind } from '../../schedule/slots';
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

function ClosedCell() {
  const colors = useColors();
  return <View style={[styles.cell, styles.closedCell, { borderColor: colors.outlineVariant }]} />;
}

type SlotCellProps = Pick<SlotListProps, 'onSlotPress'> & { slot: Slot; kind: SlotKind };

/** A week has up to 168 cells. A refetch keeps the identity of unchanged slots, so only changed ones render. */
const SlotCell = memo(function SlotCell({ slot, kind, onSlotPress }: SlotCellProps) {
  // `describeSlot` reads the language without subscribing to it.
  useLanguage();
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
});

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

/** Renders again only when a prop changes, so `onSlotPress` must be stable. */
export const WeekGrid = memo(function WeekGrid({ schedule, now, onSlotPress }: SlotListProps) {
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
          {/* Keyed by weekday, so that paging updates the cells instead of mounting new ones. */}
          {cells.map(({ slot }, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {slot ? (
                <SlotCell slot={slot} kind={getSlotKind(slot, now)} onSlotPress={onSlotPress} />
              ) : (
                <ClosedCell />
              )}
            </View>
          ))}
        </View>
      ))}
      <Legend />
    </View>
  );
});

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
