import { useState } from 'react';

import type { Schema } from '../../api/types';
import { useRoomLabel } from '../../hooks/useBookableRooms';
import { useEndFixedRequest } from '../../hooks/useFixedRequests';
import { translate, useTranslation } from '../../locales';
import { formatRecurrence } from '../../schedule/labels';
import type { Tone } from '../../theme';
import { formatTimeRange } from '../../utils/format';
import { Button, ConfirmSheet, ListRow, SheetContent, type StatusBadgeProps } from '../ui';

type Status = Schema['FixedRequestStatus'];

const STATUS_TONES: Record<Status, Tone> = {
  pending: 'warning',
  approved: 'primary',
  rejected: 'error',
  ended: 'neutral',
};

const END_ACTIONS: Partial<Record<Status, 'withdraw' | 'end'>> = { pending: 'withdraw', approved: 'end' };

export function getFixedRequestBadge(status: Status): StatusBadgeProps {
  return { label: translate(`bookings.fixed.statuses.${status}`), tone: STATUS_TONES[status] };
}

type FixedRequestDetailsProps = { request: Schema['FixedRequest']; onClose: () => void };

/** The content of a fixed time's sheet. */
export function FixedRequestDetails({ request, onClose }: FixedRequestDetailsProps) {
  const t = useTranslation();
  const getRoomLabel = useRoomLabel();
  const [isConfirming, setConfirming] = useState(false);
  const write = useEndFixedRequest(() => {
    setConfirming(false);
    onClose();
  });
  const action = END_ACTIONS[request.status];

  return (
    <SheetContent
      overline={formatRecurrence(request.weekday)}
      title={formatTimeRange(request)}
      titleVariant="display"
      description={t(`bookings.fixed.explanations.${request.status}`)}
      footer={
        <>
          <Button variant="tonal" label={t('common.done')} onPress={onClose} />
          {action && (
            <Button
              variant="destructiveText"
              label={t(`bookings.fixed.${action}.action`)}
              onPress={() => setConfirming(true)}
            />
          )}
        </>
      }
    >
      <ListRow
        icon="washing-machine"
        title={getRoomLabel(request)}
        badges={[getFixedRequestBadge(request.status)]}
      />
      {request.note !== '' && (
        <ListRow divider icon="text" title={t('bookings.fixed.note')} subtitle={request.note} />
      )}
      {action && (
        <ConfirmSheet
          visible={isConfirming}
          onClose={() => setConfirming(false)}
          title={t(`bookings.fixed.${action}.title`)}
          message={t(`bookings.fixed.${action}.message`)}
          confirmLabel={t(`bookings.fixed.${action}.action`)}
          dismissLabel={t('bookings.fixed.keep')}
          write={write}
          onConfirm={() => write.submit(request.id)}
        />
      )}
    </SheetContent>
  );
}
