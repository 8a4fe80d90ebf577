import { useWindowDimensions } from 'react-native';

import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { joinLabels } from '../../../schedule/labels';
import { getNextSetupStep } from '../../../utils/buildingSetup';
import { IconAvatar, ListRow, StatusBadge } from '../../ui';
import { RowBadges } from '../RowBadges';
import { countTasks, TASK_TYPES, TASKS } from './TaskCounts';

// One badge fits beside a short name on a wide phone. Otherwise the badges go below it.
const MIN_INLINE_WIDTH = 375;
const MAX_INLINE_NAME_LENGTH = 18;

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
  const badgeViews = badges.map((badge) => <StatusBadge key={badge.tone} {...badge} />);
  const fitsBesideName =
    badges.length === 1 &&
    building.name.length <= MAX_INLINE_NAME_LENGTH &&
    width / fontScale >= MIN_INLINE_WIDTH;

  return (
    <ListRow
      title={building.name}
      subtitle={subtitle}
      leading={<IconAvatar icon="office-building-outline" />}
      trailing={fitsBesideName && badgeViews}
      details={!fitsBesideName && badges.length > 0 && <RowBadges>{badgeViews}</RowBadges>}
      accessibilityLabel={joinLabels(building.name, subtitle, ...badges.map(({ label }) => label))}
      chevron
      divider={divider}
      onPress={onPress}
    />
  );
}
