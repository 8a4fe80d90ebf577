import { useState } from 'react';

import { useDefaultAlarm } from '../../hooks/useAlarms';
import { useTranslation } from '../../locales';
import { formatAlarmLead } from '../../timers/sessionFormat';
import { DefaultAlarmSheet } from '../session/DefaultAlarmSheet';
import { ListRow } from '../ui';

export function DefaultAlarmRow() {
  const t = useTranslation();
  const leadMin = useDefaultAlarm();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="alarm"
        title={t('settings.defaultAlarm.title')}
        subtitle={t('settings.defaultAlarm.hint')}
        value={formatAlarmLead(leadMin)}
        chevron
        divider
        onPress={() => setOpen(true)}
      />
      <DefaultAlarmSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
