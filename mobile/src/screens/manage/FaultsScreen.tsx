import { useState } from 'react';

import type { Schema } from '../../api/types';
import { FaultDetails } from '../../components/manage/faults/FaultDetails';
import { ResolvedFaultList, UnresolvedFaultList } from '../../components/manage/faults/FaultLists';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import { FilterChips, Sheet, StackHeader } from '../../components/ui';
import { useTranslation } from '../../locales';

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
            <FilterChips
              label={t('manage.faults.title')}
              options={FILTERS.map((value) => ({ value, label: t(`problems.status.${value}`) }))}
              value={filter}
              onChange={setFilter}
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
