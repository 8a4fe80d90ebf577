import { useState } from 'react';

import { BuildingFormSheet } from '../../components/manage/buildings/BuildingFormSheet';
import { DailyLinks, PeopleSection, RoomsSection } from '../../components/manage/buildings/BuildingSections';
import { SetupProgress, SetupSteps } from '../../components/manage/buildings/SetupSteps';
import { TaskCounts, TASKS } from '../../components/manage/buildings/TaskCounts';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import { Button, QueryContent, RoundButton, Screen, StackHeader } from '../../components/ui';
import { useBuilding, useManageRefresh } from '../../hooks/useManageQueries';
import { useTranslation } from '../../locales';
import { getNextSetupStep, type SetupStep } from '../../utils/buildingSetup';

export function BuildingScreen({ navigation, membership }: ManageScreenProps<'ManageBuilding'>) {
  const t = useTranslation();
  const { buildingId, buildingName, managerOrg } = membership;
  const query = useBuilding(buildingId);
  const refreshData = useManageRefresh();
  const [isRenaming, setRenaming] = useState(false);
  const nextStep = query.data && getNextSetupStep(query.data);

  function openStep(step: SetupStep): void {
    const [room] = membership.rooms;
    if (step === 'invitation') navigation.navigate('ManageInvitations', { buildingId, formRole: 'tenant' });
    else if (step === 'appliances' && room)
      navigation.navigate('ManageRoom', { buildingId, roomId: room.id });
    else navigation.navigate('ManageNewRoom', { buildingId });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={buildingName}
          subtitle={managerOrg}
          action={
            <RoundButton
              icon="pencil-outline"
              label={t('manage.buildings.rename')}
              onPress={() => setRenaming(true)}
            />
          }
        />
      }
      onRefresh={refreshData}
      footer={
        nextStep && <Button label={t(`manage.setup.${nextStep}.action`)} onPress={() => openStep(nextStep)} />
      }
    >
      <QueryContent query={query}>
        {(building) => (
          <>
            {nextStep ? (
              <>
                <SetupProgress building={building} />
                <SetupSteps building={building} onSelect={openStep} />
              </>
            ) : (
              <TaskCounts
                buildings={[building]}
                onSelect={(type) => navigation.navigate(TASKS[type].route, { buildingId })}
              />
            )}
            {(building.roomCount > 0 || building.memberCount > 1) && <DailyLinks building={building} />}
            {building.roomCount > 0 && <RoomsSection building={building} />}
            <PeopleSection building={building} />
          </>
        )}
      </QueryContent>
      <BuildingFormSheet
        visible={isRenaming}
        onClose={() => setRenaming(false)}
        buildingId={buildingId}
        defaultValues={{ name: buildingName, managerOrg }}
        onSaved={() => setRenaming(false)}
      />
    </Screen>
  );
}
