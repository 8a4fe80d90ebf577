import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { getNextSetupStep } from '../../../utils/buildingSetup';
import { joinLabels } from '../../../utils/format';
import { ListRow } from '../../ui';
import { countTasks, TASK_TYPES, TASKS } from './TaskCounts';

type BuildingRowProps = { building: Schema['Building']; divider: boolean; onPress: () => void };

export function BuildingRow({ building, divider, onPress }: BuildingRowProps) {
  const t = useTranslation();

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
      icon="office-building-outline"
      avatarTone="neutral"
      badges={badges}
      chevron
      divider={divider}
      onPress={onPress}
    />
  );
}
