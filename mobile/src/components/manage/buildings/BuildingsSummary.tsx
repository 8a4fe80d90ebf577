import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { getNextSetupStep } from '../../../utils/buildingSetup';
import { Sheet, SheetList } from '../../ui';
import { BuildingRow } from './BuildingRow';
import { SetupProgress } from './SetupSteps';
import { countTasks, TaskCounts, TASKS, type TaskType } from './TaskCounts';

/** The top of Buildings: the totals, or the setup while no building is in use. */
export function BuildingsSummary({ buildings }: { buildings: Schema['Building'][] }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const [taskType, setTaskType] = useState<TaskType | null>(null);
  const findBuildings = (type: TaskType) => buildings.filter((building) => countTasks(building, type) > 0);

  function openTasks(type: TaskType, buildingId: string): void {
    setTaskType(null);
    navigation.navigate(TASKS[type].route, { buildingId });
  }

  function selectTaskType(type: TaskType): void {
    const [firstBuilding, ...otherBuildings] = findBuildings(type);
    if (firstBuilding && otherBuildings.length === 0) openTasks(type, firstBuilding.id);
    else setTaskType(type);
  }

  const [firstBuilding] = buildings;
  if (firstBuilding && buildings.every(getNextSetupStep)) {
    return (
      <SetupProgress
        building={firstBuilding}
        onContinue={() => navigation.navigate('ManageBuilding', { buildingId: firstBuilding.id })}
      />
    );
  }

  return (
    <>
      <TaskCounts buildings={buildings} onSelect={selectTaskType} />
      <Sheet visible={taskType !== null} onClose={() => setTaskType(null)}>
        {taskType && (
          <SheetList
            title={t(`manage.tasks.${taskType}.title`)}
            data={findBuildings(taskType)}
            keyExtractor={({ id }) => id}
            renderItem={({ item: building, index }) => (
              <BuildingRow
                building={building}
                divider={index > 0}
                onPress={() => openTasks(taskType, building.id)}
              />
            )}
          />
        )}
      </Sheet>
    </>
  );
}
