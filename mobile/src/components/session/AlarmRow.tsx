import { useState } from 'react';

import type { Booking } from '../../api/types';
import { useBookingAlarm } from '../../hooks/useAlarms';
import { useTranslation } from '../../locales';
import { formatAlarmLead } from '../../timers/sessionFormat';
import { ListRow } from '../ui';
import { AlarmSheet } from './AlarmSheet';

export function AlarmRow({ booking }: { booking: Booking }) {
  const t = useTranslation();
  const alarm = useBookingAlarm(booking);
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="alarm"
        title={t('session.alarm.title')}
        value={formatAlarmLead(alarm?.leadMin ?? null)}
        chevron
        onPress={() => setEditing(true)}
      />
      <AlarmSheet booking={isEditing ? booking : null} variant="editor" onClose={() => setEditing(false)} />
    </>
  );
}
