import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Schema } from '../../api/types';
import { FaultDetails } from '../../components/manage/faults/FaultDetails';
import { ResolvedFaultList, UnresolvedFaultList } from '../../components/manage/faults/FaultLists';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import { ChipGroup, Sheet, StackHeader } from '../../components/ui';
import { useTranslation } from '../../locales';
import { GUTTER, spacing } from '../../theme';

const FILTERS = ['open', 'resolved'] as const;

export function FaultsScreen({ membership }: ManageScreenProps<'ManageFaults'>) {
  const t = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const [selectedReport, setSelectedReport] = useState<Schema['FaultReport'] | null>(null);
  const closeSheet = () => setSelectedReport(null);
  const FaultList = filter === 'open' ? UnresolvedFaultList : ResolvedFaultList;

  return (
    <>
      <FaultList
        header={
          <>
            <StackHeader title={t('manage.faults.title')} subtitle={membership.buildingName} />
            <ChipGroup
              label={t('manage.faults.title')}
              options={FILTERS.map((value) => ({ value, label: t(`problems.status.${value}`) }))}
              value={filter}
              onChange={setFilter}
              style={styles.filters}
            />
          </>
        }
        membership={membership}
        onSelect={setSelectedReport}
      />
      <Sheet visible={selectedReport !== null} onClose={closeSheet}>
        {selectedReport && (
          <FaultDetails report={selectedReport} timezone={membership.timezone} onClose={closeSheet} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER, paddingVertical: spacing.xs } });
