import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BuildingFormSheet } from '../../components/manage/buildings/BuildingFormSheet';
import { BuildingRow } from '../../components/manage/buildings/BuildingRow';
import { BuildingsSummary } from '../../components/manage/buildings/BuildingsSummary';
import { LatestFeedback } from '../../components/manage/feedback/LatestFeedback';
import { EmptyState, ListScreen, RoundButton, TabHeader } from '../../components/ui';
import { SearchField } from '../../components/ui/SearchField';
import { useBuildings, useManageRefresh } from '../../hooks/useManageQueries';
import { useMemberships } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import { matchesQuery } from '../../utils/textSearch';

/** Fewer buildings are quicker to scan than to search. */
const MIN_COUNT_WITH_SEARCH = 8;

export function BuildingsScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const { data: buildings, error, refetch } = useBuildings();
  const refreshData = useManageRefresh();
  const [isAdding, setAdding] = useState(false);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const matches = buildings?.filter(({ name }) => matchesQuery(name, searchText));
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
        query={{ data: matches, error, refetch }}
        onRefresh={refreshData}
        keyExtractor={({ id }) => id}
        listHeader={
          buildings && (
            <>
              <BuildingsSummary buildings={buildings} />
              {(isSearching || buildings.length >= MIN_COUNT_WITH_SEARCH) && (
                <SearchField
                  label={t('manage.buildings.search')}
                  query={searchText}
                  onChange={setSearchText}
                />
              )}
            </>
          )
        }
        renderItem={({ item, index }) => (
          <BuildingRow building={item} divider={index > 0} onPress={() => openBuilding(item.id)} />
        )}
        listFooter={isSearching ? undefined : <LatestFeedback />}
        emptyState={
          <EmptyState
            icon={isSearching ? 'magnify' : 'office-building-outline'}
            title={t(isSearching ? 'manage.buildings.noMatch' : 'manage.buildings.empty')}
            message={t(isSearching ? 'manage.buildings.noMatchHint' : 'manage.buildings.newHint')}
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
