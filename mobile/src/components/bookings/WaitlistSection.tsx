import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schema } from '../../api/types';
import { useBookableRooms, useRoomLabel } from '../../hooks/useBookableRooms';
import { useDeleteWaitAlert, useWaitAlerts } from '../../hooks/useWaitAlerts';
import { useTranslation } from '../../locales';
import { describeQueuePosition, formatInterval } from '../../schedule/labels';
import { capitalize, formatTimeRange, joinLabels } from '../../utils/format';
import { ConfirmSheet, DateTile, Icon, ListRow, RetryNotice, SectionHeading } from '../ui';

type WaitAlert = Schema['WaitAlert'];

type AlertRowProps = { alert: WaitAlert; divider: boolean; onRemove: () => void };

/** An active alert offers its removal; one that was notified opens its slot. */
function AlertRow({ alert, divider, onRemove }: AlertRowProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const getRoomLabel = useRoomLabel();
  const hasSeveralRooms = useBookableRooms().length > 1;
  const { roomId, start } = alert;
  const isActive = alert.status === 'active';
  const subtitle = joinLabels(
    isActive ? describeQueuePosition(alert.position) : t('bookings.waitlist.notified'),
    hasSeveralRooms && getRoomLabel(alert),
  );
  const openSlot = () => navigation.navigate('Tabs', { screen: 'Schedule', params: { roomId, start } });
  return (
    <ListRow
      leading={<DateTile date={alert.date} />}
      title={formatTimeRange(alert)}
      subtitle={subtitle}
      subtitleColor={isActive ? undefined : 'primary'}
      accessibilityLabel={joinLabels(capitalize(formatInterval(alert)), subtitle)}
      trailing={isActive && <Icon name="bell-ring" color="primary" />}
      chevron={!isActive}
      divider={divider}
      onPress={isActive ? onRemove : openSlot}
    />
  );
}

export function WaitlistSection() {
  const t = useTranslation();
  const query = useWaitAlerts();
  const alerts = query.data ?? [];
  const [alertToRemove, setAlertToRemove] = useState<WaitAlert | null>(null);
  const closeSheet = () => setAlertToRemove(null);
  const removal = useDeleteWaitAlert(closeSheet);

  return (
    <View>
      {(alerts.length > 0 || query.isLoadingError) && <SectionHeading title={t('bookings.waitlist.title')} />}
      {query.isLoadingError && <RetryNotice message={t('common.loadFailed')} onRetry={query.refetch} />}
      {alerts.map((alert, index) => (
        <AlertRow key={alert.id} alert={alert} divider={index > 0} onRemove={() => setAlertToRemove(alert)} />
      ))}
      <ConfirmSheet
        visible={alertToRemove !== null}
        onClose={closeSheet}
        title={t('bookings.waitlist.removeTitle')}
        message={
          alertToRemove ? t('bookings.waitlist.removeMessage', { slot: formatInterval(alertToRemove) }) : ''
        }
        confirmLabel={t('bookings.waitlist.remove')}
        dismissLabel={t('bookings.waitlist.keep')}
        write={removal}
        onConfirm={() => alertToRemove && removal.submit(alertToRemove.id)}
      />
    </View>
  );
}
