import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { radii, spacing } from '../../../theme';
import { AppText, Touchable, useIsLargeText } from '../../ui';

export const TASKS = {
  faults: { countField: 'openFaultCount', route: 'ManageFaults', tone: 'warning' },
  requests: { countField: 'pendingRequestCount', route: 'ManageRequests', tone: 'primary' },
} as const;

export type TaskType = keyof typeof TASKS;

export const TASK_TYPES = Object.keys(TASKS) as TaskType[];

export function countTasks(building: Schema['Building'], type: TaskType): number {
  return building[TASKS[type].countField];
}

type TaskCountsProps = { buildings: Schema['Building'][]; onSelect: (type: TaskType) => void };

/** The large totals of what waits for the manager in `buildings`. */
export function TaskCounts({ buildings, onSelect }: TaskCountsProps) {
  const t = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.counts, !isLargeText && styles.row]}>
      {TASK_TYPES.map((type) => {
        const count = buildings.reduce((sum, building) => sum + countTasks(building, type), 0);
        const label = t(`manage.tasks.${type}.total`, { count });
        return (
          <Touchable
            key={type}
            aria-label={`${count} ${label}`}
            disabled={count === 0}
            onPress={() => onSelect(type)}
            style={styles.count}
          >
            <View>
              <AppText variant="hero" color={count === 0 ? 'onSurfaceVariant' : TASKS[type].tone}>
                {count}
              </AppText>
              <AppText variant="value" color="onSurfaceVariant">
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { marginHorizontal: -spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  count: {
    flexShrink: 1,
    borderRadius: radii.field,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
