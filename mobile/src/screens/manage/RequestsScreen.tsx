import { useState } from 'react';

import type { Schema } from '../../api/types';
import { RequestDetails } from '../../components/manage/requests/RequestDetails';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import { EmptyState, ListRow, ListScreen, SectionHeading, Sheet, StackHeader } from '../../components/ui';
import { useBuildingFixedRequests } from '../../hooks/useManageQueries';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { capitalize, formatTimeRange, formatWeekday, joinLabels } from '../../utils/format';
import { formatApartment } from '../../utils/manageText';

export function RequestsScreen({ membership }: ManageScreenProps<'ManageRequests'>) {
  const t = useTranslation();
  const requests = useBuildingFixedRequests(membership.buildingId);
  const [selectedRequest, setSelectedRequest] = useState<Schema['FixedRequest'] | null>(null);
  const closeSheet = () => setSelectedRequest(null);

  return (
    <>
      <ListScreen
        header={<StackHeader title={t('manage.requests.title')} subtitle={membership.buildingName} />}
        query={requests}
        contentStyle={{ paddingTop: spacing.md }}
        keyExtractor={({ id, status }) => `${status} ${id}`}
        renderItem={({ item, index }) => {
          const isPending = item.status === 'pending';
          const startsSection = item.status !== requests.data?.[index - 1]?.status;
          return (
            <>
              {startsSection && (
                <SectionHeading
                  title={t(isPending ? 'manage.requests.pending' : 'manage.requests.approved')}
                  isFirst={index === 0}
                />
              )}
              <ListRow
                icon={isPending ? 'calendar-question-outline' : 'calendar-sync-outline'}
                avatarTone={isPending ? 'primary' : 'neutral'}
                title={joinLabels(capitalize(formatWeekday(item.weekday)), formatTimeRange(item))}
                subtitle={joinLabels(
                  formatApartment(item.apartmentLabel),
                  item.displayName,
                  membership.rooms.length > 1 && item.roomName,
                )}
                chevron
                divider={!startsSection}
                onPress={() => setSelectedRequest(item)}
              />
            </>
          );
        }}
        emptyState={
          <EmptyState
            icon="calendar-sync-outline"
            title={t('manage.requests.empty')}
            message={t('manage.requests.emptyHint')}
          />
        }
      />
      <Sheet visible={selectedRequest !== null} onClose={closeSheet}>
        {selectedRequest && <RequestDetails request={selectedRequest} onClose={closeSheet} />}
      </Sheet>
    </>
  );
}
