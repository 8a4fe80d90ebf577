import { useState } from 'react';
import { View } from 'react-native';

import { approveFixedRequest, rejectFixedRequest } from '../../../api/managedFixedRequests';
import type { Schema } from '../../../api/types';
import { useConflictWrite } from '../../../hooks/useManageWrite';
import { useTranslation } from '../../../locales';
import { formatRecurrence } from '../../../schedule/labels';
import { formatDate, formatTimeRange, joinLabels } from '../../../utils/format';
import { formatApartment } from '../../../utils/manageText';
import { Button, FieldStack, Notice, SheetContent, showToast, TextPanel, WriteButton } from '../../ui';
import { ConfirmedAction } from '../ConfirmedAction';
import { ConflictRow } from './ConflictRow';
import { EndFixedTimeAction } from './EndFixedTimeAction';

type RequestDetailsProps = { request: Schema['FixedRequest']; onClose: () => void };

export function RequestDetails({ request, onClose }: RequestDetailsProps) {
  const t = useTranslation();
  const { id, apartmentLabel, nextDate } = request;
  const approve = useConflictWrite({
    write: () => approveFixedRequest(id),
    onSuccess: () => closeWithToast(t('manage.requests.approvedToast')),
  });
  const { conflicts } = approve;
  const [hasResolvedConflict, setResolvedConflict] = useState(false);

  function closeWithToast(message: string): void {
    onClose();
    showToast(message);
  }

  function removeConflict(resolved: Schema['Conflict']): void {
    approve.setConflicts(conflicts.filter((conflict) => conflict !== resolved));
    setResolvedConflict(true);
  }

  const decisionButtons = (
    <>
      <WriteButton write={approve} label={t('manage.requests.approve')} onPress={() => approve.submit()} />
      <ConfirmedAction
        label={t('manage.requests.reject')}
        title={t('manage.requests.rejectTitle')}
        message={t('manage.requests.rejectMessage', { apartment: formatApartment(apartmentLabel) })}
        write={() => rejectFixedRequest(id)}
        onSuccess={() => closeWithToast(t('manage.requests.rejectedToast'))}
      />
    </>
  );

  return (
    <SheetContent
      overline={formatRecurrence(request.weekday)}
      title={formatTimeRange(request)}
      titleVariant="display"
      description={joinLabels(formatApartment(apartmentLabel), request.displayName, request.roomName)}
      footer={
        request.status === 'pending' ? (
          decisionButtons
        ) : (
          <>
            <Button variant="tonal" label={t('common.done')} onPress={onClose} />
            <EndFixedTimeAction
              requestId={id}
              apartmentLabel={apartmentLabel}
              onEnded={() => closeWithToast(t('manage.requests.endedToast'))}
            />
          </>
        )
      }
    >
      <FieldStack>
        {conflicts.length > 0 && (
          <View>
            <Notice message={t('manage.requests.conflicts', { count: conflicts.length })} />
            {conflicts.map((conflict, index) => (
              <ConflictRow
                key={`${conflict.type} ${conflict.start}`}
                conflict={conflict}
                buildingId={request.buildingId}
                divider={index > 0}
                onResolved={() => removeConflict(conflict)}
              />
            ))}
          </View>
        )}
        {conflicts.length === 0 && hasResolvedConflict && (
          <Notice tone="primary" message={t('manage.requests.conflictsResolved')} />
        )}
        {nextDate !== undefined && (
          <Notice
            tone="primary"
            message={t('manage.requests.next', { date: formatDate(nextDate, 'long') })}
          />
        )}
        {request.note !== '' && <TextPanel text={request.note} />}
      </FieldStack>
    </SheetContent>
  );
}
