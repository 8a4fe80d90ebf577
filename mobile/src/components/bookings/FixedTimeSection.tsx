import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schema } from '../../api/types';
import { useBookableRooms, useRoomLabel } from '../../hooks/useBookableRooms';
import { useFixedRequests } from '../../hooks/useFixedRequests';
import { useTranslation } from '../../locales';
import { formatRecurrence } from '../../schedule/labels';
import { formatDate, formatTimeRange, joinLabels } from '../../utils/format';
import { ListRow, RetryNotice, SectionHeading, Sheet } from '../ui';
import { FixedRequestDetails, getFixedRequestBadge } from './FixedRequestDetails';

type RequestRowProps = { request: Schema['FixedRequest']; divider: boolean; onPress: () => void };

function RequestRow({ request, ...rowProps }: RequestRowProps) {
  const t = useTranslation();
  const getRoomLabel = useRoomLabel();
  const hasSeveralRooms = useBookableRooms().length > 1;
  const title = formatRecurrence(request.weekday);
  const badge = getFixedRequestBadge(request.status);
  const lines = [
    formatTimeRange(request),
    hasSeveralRooms && getRoomLabel(request),
    request.nextDate && t('bookings.fixed.next', { date: formatDate(request.nextDate, 'dayMonth') }),
  ].filter((line) => typeof line === 'string');
  return (
    <ListRow
      icon="repeat"
      title={title}
      subtitle={lines.join('\n')}
      badges={[badge]}
      accessibilityLabel={joinLabels(title, ...lines, badge.label)}
      {...rowProps}
    />
  );
}

export function FixedTimeSection() {
  const t = useTranslation();
  const navigation = useNavigation();
  const query = useFixedRequests();
  const requests = query.data ?? [];
  const canRequest = useBookableRooms().length > 0;
  const [openedId, setOpenedId] = useState<string | null>(null);
  const openedRequest = requests.find(({ id }) => id === openedId);
  const closeSheet = () => setOpenedId(null);

  if (requests.length === 0 && !canRequest) return null;
  return (
    <View>
      <SectionHeading title={t('bookings.fixed.title')} />
      {query.isLoadingError && <RetryNotice message={t('common.loadFailed')} onRetry={query.refetch} />}
      {requests.map((request, index) => (
        <RequestRow
          key={request.id}
          request={request}
          divider={index > 0}
          onPress={() => setOpenedId(request.id)}
        />
      ))}
      {canRequest && (
        <ListRow
          icon="plus"
          title={t('bookings.fixed.request')}
          titleColor="primary"
          subtitle={requests.length === 0 ? t('bookings.fixed.requestHint') : undefined}
          divider={requests.length > 0}
          onPress={() => navigation.navigate('FixedTimeRequest')}
        />
      )}
      <Sheet visible={openedRequest !== undefined} onClose={closeSheet}>
        {openedRequest && <FixedRequestDetails request={openedRequest} onClose={closeSheet} />}
      </Sheet>
    </View>
  );
}
