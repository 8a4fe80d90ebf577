import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Booking } from '../../api/types';
import { useBookingAlarm } from '../../hooks/useAlarms';
import { floorToMinute, useServerClockSelector } from '../../hooks/useClockSelector';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { getAlarmTime, setAlarm, setDefaultAlarm } from '../../timers/alarmStore';
import { explainPermissionOnce } from '../../timers/permissionStore';
import { formatSlot } from '../../timers/sessionFormat';
import { getLocalTime } from '../../utils/calendar';
import { Button, ListRow, Notice, SectionHeading, Sheet, SheetContent, SwitchRow } from '../ui';
import { ALARM_LEADS_MIN, AlarmLeadChips } from './AlarmLeadChips';
import { PermissionBanner } from './PermissionBanner';

type AlarmSheetProps = {
  /** The sheet is closed while this is null. */
  booking: Booking | null;
  /** `offer` follows a new booking and confirms it. */
  variant: 'offer' | 'editor';
  onClose: () => void;
};

function AlarmForm({ booking, variant, onClose }: AlarmSheetProps & { booking: Booking }) {
  const t = useTranslation();
  const currentMinute = useServerClockSelector(floorToMinute);
  const savedLeadMin = useBookingAlarm(booking)?.leadMin ?? null;
  const [chosenLeadMin, setChosenLeadMin] = useState(savedLeadMin);
  const [isDefault, setDefault] = useState(false);
  const leads = ALARM_LEADS_MIN.filter((lead) => getAlarmTime(booking, lead) > currentMinute);
  const leadMin = leads.find((lead) => lead === chosenLeadMin) ?? null;
  const isOffer = variant === 'offer';
  const slot = formatSlot(booking, currentMinute);

  function saveAlarm(): void {
    // An untouched choice keeps following the default.
    if (leadMin !== savedLeadMin) setAlarm(booking, leadMin);
    if (isDefault && leadMin !== null) setDefaultAlarm(leadMin);
    onClose();
    if (leadMin !== null) explainPermissionOnce();
  }

  return (
    <SheetContent
      title={t(isOffer ? 'session.alarm.booked' : 'session.alarm.title')}
      description={`${slot}, ${booking.roomName}`}
      footer={
        <Button label={t(leadMin === null ? 'common.done' : 'session.alarm.set')} onPress={saveAlarm} />
      }
    >
      {leads.length === 0 ? (
        <Notice tone="neutral" message={t('session.alarm.tooLate')} />
      ) : (
        <View style={styles.content}>
          <SectionHeading isFirst title={t(isOffer ? 'session.alarm.offer' : 'session.alarm.question')} />
          <AlarmLeadChips availableLeads={leads} value={leadMin} onChange={setChosenLeadMin} />
          <View style={styles.rows}>
            <ListRow
              icon={leadMin === null ? 'alarm-off' : 'alarm'}
              title={
                leadMin === null
                  ? t('session.alarm.none')
                  : t('session.alarm.ringsAt', {
                      time: getLocalTime(getAlarmTime(booking, leadMin), booking.timezone),
                    })
              }
              subtitle={t(leadMin === null ? 'session.alarm.noneHint' : 'session.alarm.worksOffline')}
            />
            <SwitchRow
              divider
              icon="repeat"
              title={t('session.alarm.useAsDefault')}
              disabled={leadMin === null}
              checked={isDefault && leadMin !== null}
              onChange={setDefault}
            />
          </View>
          {leadMin !== null && <PermissionBanner />}
        </View>
      )}
    </SheetContent>
  );
}

/** Sets the personal alarm of one booking, and optionally makes it the default. */
export function AlarmSheet({ booking, variant, onClose }: AlarmSheetProps) {
  function closeSheet(): void {
    onClose();
    // Every booking has local notifications, with or without an alarm.
    if (variant === 'offer') explainPermissionOnce();
  }

  return (
    <Sheet visible={booking !== null} onClose={closeSheet}>
      {booking && <AlarmForm booking={booking} variant={variant} onClose={closeSheet} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxs, marginTop: spacing.xs },
  rows: { marginTop: spacing.xs },
});
