import type { ReactNode } from 'react';

import type { Membership, Schema } from '../../../api/types';
import { useResolvedFaults, useUnresolvedFaultGroups } from '../../../hooks/useManageQueries';
import { useTranslation } from '../../../locales';
import { formatFaultTitle } from '../../../utils/faultFormat';
import { EmptyState, ListScreen } from '../../ui';
import { FaultGroupSection } from './FaultGroupSection';
import { FaultRow } from './FaultRow';

type FaultListProps = {
  header: ReactNode;
  membership: Membership;
  onSelect: (report: Schema['FaultReport']) => void;
};

export function UnresolvedFaultList({ header, membership, onSelect }: FaultListProps) {
  const t = useTranslation();
  const groups = useUnresolvedFaultGroups(membership.buildingId);
  return (
    <ListScreen
      header={header}
      query={groups}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <FaultGroupSection group={item} timezone={membership.timezone} onSelect={onSelect} />
      )}
      emptyState={
        <EmptyState icon="check" title={t('manage.faults.empty')} message={t('manage.faults.emptyHint')} />
      }
    />
  );
}

export function ResolvedFaultList({ header, membership, onSelect }: FaultListProps) {
  const t = useTranslation();
  const reports = useResolvedFaults(membership.buildingId);
  return (
    <ListScreen
      header={header}
      query={reports}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <FaultRow
          report={item}
          title={formatFaultTitle(item)}
          timezone={membership.timezone}
          divider={index > 0}
          onPress={() => onSelect(item)}
        />
      )}
      emptyState={
        <EmptyState
          icon="history"
          title={t('manage.faults.noneResolved')}
          message={t('manage.faults.noneResolvedHint')}
        />
      }
    />
  );
}
