import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDefaultAlarm } from '../../hooks/useAlarms';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { setDefaultAlarm } from '../../timers/alarmStore';
import { explainPermissionOnce } from '../../timers/permissionStore';
import { Button, SheetContent } from '../ui';
import { AlarmLeadChips } from './AlarmLeadChips';
import { PermissionBanner } from './PermissionBanner';

/** The content of the sheet that sets the alarm of every booking without one of its own. */
export function DefaultAlarmForm({ onClose }: { onClose: () => void }) {
  const t = useTranslation();
  const [leadMin, setLeadMin] = useState(useDefaultAlarm());

  function saveDefault(): void {
    setDefaultAlarm(leadMin);
    onClose();
    if (leadMin !== null) explainPermissionOnce();
  }

  return (
    <SheetContent
      title={t('session.alarm.defaultTitle')}
      description={t('session.alarm.defaultMessage')}
      footer={<Button label={t('common.save')} onPress={saveDefault} />}
    >
      <View style={styles.content}>
        <AlarmLeadChips value={leadMin} onChange={setLeadMin} />
        {leadMin !== null && <PermissionBanner />}
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingVertical: spacing.xs } });
