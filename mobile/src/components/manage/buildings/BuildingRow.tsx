import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { joinLabels } from '../../../schedule/labels';
import { spacing } from '../../../theme';
import { getNextSetupStep } from '../../../utils/buildingSetup';
import { IconAvatar, ListRow, StatusBadge } from '../../ui';
import { countTasks, TASK_TYPES, TASKS } from './TaskCounts';

/** Below this width the avatar gives way to the name and the badges. */
const MIN_WIDTH_WITH_AVATAR = 360;

type BuildingRowProps = { building: Schema['Building']; divider: boolean; onPress: () => void };

export function BuildingRow({ building, divider, onPress }: BuildingRowProps) {
  const t = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const subtitle = getNextSetupStep(building)
    ? t('manage.setup.unfinished')
    : joinLabels(
        t('manage.buildings.roomCount', { count: building.roomCount }),
        t('manage.buildings.apartmentCount', { count: building.apartmentCount }),
      );
  const badges = TASK_TYPES.filter((type) => countTasks(building, type) > 0).map((type) => ({
    label: t(`manage.tasks.${type}.badge`, { count: countTasks(building, type) }),
    tone: TASKS[type].tone,
  }));

  return (
    <ListRow
      title={building.name}
      subtitle={subtitle}
      leading={width / fontScale >= MIN_WIDTH_WITH_AVATAR && <IconAvatar icon="office-building-outline" />}
      trailing={
        badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <StatusBadge key={badge.tone} {...badge} />
            ))}
          </View>
        )
      }
      accessibilityLabel={joinLabels(building.name, subtitle, ...badges.map(({ label }) => label))}
      chevron
      divider={divider}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', gap: spacing.xxs } });
