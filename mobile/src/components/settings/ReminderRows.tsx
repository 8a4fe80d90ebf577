import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { User } from '../../api/types';
import { useIsOnline } from '../../context/networkStore';
import { useUpdateMe } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { formatAlarmLead } from '../../timers/sessionFormat';
import { describeError } from '../../utils/describeError';
import { formatDuration } from '../../utils/format';
import { ChipGrid, Notice, SheetContent, SheetRow, SwitchRow, WriteButton } from '../ui';

const LEAD_MINUTES = [15, 30, 45, 60, 120, 240, 480, 720, 1440];

function ReminderLeadForm({ savedLeadMin, onClose }: { savedLeadMin: number; onClose: () => void }) {
  const t = useTranslation();
  const [reminderLeadMin, setReminderLeadMin] = useState(savedLeadMin);
  const update = useUpdateMe(onClose);
  return (
    <SheetContent
      title={t('settings.reminders.lead')}
      description={t('settings.reminders.leadDescription')}
      footer={
        <WriteButton
          label={t('common.save')}
          write={update}
          onPress={() => update.submit({ reminderLeadMin })}
        />
      }
    >
      <ChipGrid
        columnCount={3}
        label={t('settings.reminders.lead')}
        options={LEAD_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
        value={reminderLeadMin}
        onChange={setReminderLeadMin}
      />
    </SheetContent>
  );
}

export function ReminderRows({ user }: { user: User }) {
  const t = useTranslation();
  const isOnline = useIsOnline();
  const update = useUpdateMe();
  // The switch moves at the tap, and moves back if the server refuses.
  const [requestedValue, setRequestedValue] = useState(user.reminderOn);
  const isReminderOn = update.isPending ? requestedValue : user.reminderOn;

  function switchReminders(reminderOn: boolean): void {
    if (update.isPending) return;
    setRequestedValue(reminderOn);
    update.submit({ reminderOn });
  }

  return (
    <>
      <SwitchRow
        icon="email-outline"
        title={t('settings.reminders.title')}
        subtitle={t('settings.reminders.delivery')}
        checked={isReminderOn}
        disabled={!isOnline}
        onChange={switchReminders}
      />
      {!isOnline && (
        <Notice tone="neutral" message={t('common.offline.writeDisabled')} style={styles.notice} />
      )}
      {isOnline && update.error && (
        <Notice tone="error" message={describeError(update.error)} style={styles.notice} />
      )}
      {isReminderOn && (
        <SheetRow
          icon="clock-outline"
          title={t('settings.reminders.lead')}
          value={formatAlarmLead(user.reminderLeadMin)}
          divider
          renderSheet={(closeSheet) => (
            <ReminderLeadForm savedLeadMin={user.reminderLeadMin} onClose={closeSheet} />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.sm } });
