import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BuildingFormSheet } from '../../components/manage/buildings/BuildingFormSheet';
import { BuildingRow } from '../../components/manage/buildings/BuildingRow';
import { BuildingsSummary } from '../../components/manage/buildings/BuildingsSummary';
import { LatestFeedback } from '../../components/manage/feedback/LatestFeedback';
import { EmptyState, ListScreen, RoundButton, TabHeader } from '../../components/ui';
import { useBuildings, useManageRefresh } from '../../hooks/useManageQueries';
import { useMemberships } from '../../hooks/useMe';
import { useTranslation } from '../../locales';

export function BuildingsScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const buildings = useBuildings();
  const refreshData = useManageRefresh();
  const [isAdding, setAdding] = useState(false);
  const managerMemberships = useMemberships().filter(({ role }) => role === 'manager');
  const managerOrgs = Array.from(new Set(managerMemberships.map(({ managerOrg }) => managerOrg)));
  const openBuilding = (buildingId: string) => navigation.navigate('ManageBuilding', { buildingId });

  return (
    <>
      <ListScreen
        header={
          <TabHeader
            overline={managerOrgs.join(', ')}
            title={t('manage.buildings.title')}
            action={
              <RoundButton icon="plus" label={t('manage.buildings.new')} onPress={() => setAdding(true)} />
            }
          />
        }
        query={buildings}
        onRefresh={refreshData}
        keyExtractor={({ id }) => id}
        listHeader={buildings.data && <BuildingsSummary buildings={buildings.data} />}
        renderItem={({ item, index }) => (
          <BuildingRow building={item} divider={index > 0} onPress={() => openBuilding(item.id)} />
        )}
        listFooter={<LatestFeedback />}
        emptyState={
          <EmptyState
            icon="office-building-outline"
            title={t('manage.buildings.empty')}
            message={t('manage.buildings.newHint')}
            action={{ label: t('manage.buildings.add'), onPress: () => setAdding(true) }}
          />
        }
      />
      <BuildingFormSheet
        visible={isAdding}
        onClose={() => setAdding(false)}
        defaultValues={{ name: '', managerOrg: managerOrgs[0] ?? '' }}
        onSaved={({ id }) => {
          setAdding(false);
          openBuilding(id);
        }}
      />
    </>
  );
}
