import { useCreateWaitAlert, useDeleteWaitAlert, useWaitAlerts } from '../../hooks/useWaitAlerts';
import { useTranslation } from '../../locales';
import { describeQueuePosition } from '../../schedule/labels';
import { hasSlotStarted } from '../../schedule/slots';
import { Button, ListRow, Notice, showToast, WriteButton } from '../ui';
import { SlotSheetContent, type SlotDetailsProps } from './SlotSheetContent';

function CreateAlertButton({ schedule, slot, onClose }: SlotDetailsProps) {
  const t = useTranslation();
  const write = useCreateWaitAlert(schedule, slot, () => {
    onClose();
    showToast(t('schedule.taken.alertSet'));
  });
  return (
    <WriteButton
      write={write}
      icon="bell-outline"
      label={t('schedule.taken.alert')}
      onPress={() => write.submit()}
    />
  );
}

function RemoveAlertButton({ alertId, onClose }: { alertId: string; onClose: () => void }) {
  const t = useTranslation();
  const write = useDeleteWaitAlert(onClose);
  return (
    <WriteButton
      write={write}
      variant="tonal"
      label={t('bookings.waitlist.remove')}
      onPress={() => write.submit(alertId)}
    />
  );
}

function QueuePositionRow({ alertId }: { alertId: string }) {
  const t = useTranslation();
  const position = useWaitAlerts().data?.find(({ id }) => id === alertId)?.position;
  return (
    <ListRow
      divider
      icon="bell-ring"
      title={describeQueuePosition(position)}
      subtitle={t('schedule.taken.waitlistHint')}
    />
  );
}

export function TakenSlotDetails({ isJustTaken, ...props }: SlotDetailsProps & { isJustTaken: boolean }) {
  const { membership, roomName, slot, now, onClose } = props;
  const t = useTranslation();
  const hasStarted = hasSlotStarted(slot, now);
  const alertId = hasStarted ? undefined : slot.waitAlertId;
  const canCreateAlert =
    !hasStarted && !alertId && slot.timing === 'future' && membership.apartmentLabel !== '';
  const holder = slot.apartmentLabel
    ? t('schedule.taken.byApartment', { label: slot.apartmentLabel })
    : t('schedule.taken.byNeighbour');

  function renderFooter() {
    if (alertId) return <RemoveAlertButton alertId={alertId} onClose={onClose} />;
    if (canCreateAlert) return <CreateAlertButton {...props} />;
    return <Button variant="tonal" label={t('common.done')} onPress={onClose} />;
  }

  return (
    <SlotSheetContent slot={slot} footer={renderFooter()}>
      {isJustTaken && <Notice message={t('errors.slot_taken')} />}
      <ListRow icon="account-outline" title={holder} subtitle={roomName} />
      {alertId && <QueuePositionRow alertId={alertId} />}
      {canCreateAlert && (
        <ListRow
          divider
          icon="bell-outline"
          title={t('schedule.taken.waitlist')}
          subtitle={t('schedule.taken.waitlistHint')}
        />
      )}
      {hasStarted && (
        <ListRow
          divider
          icon="clock-outline"
          title={t('schedule.taken.started')}
          subtitle={t('schedule.taken.startedHint')}
        />
      )}
    </SlotSheetContent>
  );
}
