import { useDefaultAlarm } from '../../hooks/useAlarms';
import { useTranslation } from '../../locales';
import { formatAlarmLead } from '../../timers/sessionFormat';
import { DefaultAlarmForm } from '../session/DefaultAlarmForm';
import { SheetRow } from '../ui';

export function DefaultAlarmRow() {
  const t = useTranslation();
  const leadMin = useDefaultAlarm();

  return (
    <SheetRow
      icon="alarm"
      title={t('session.alarm.defaultTitle')}
      subtitle={t('settings.defaultAlarmHint')}
      value={formatAlarmLead(leadMin)}
      divider
      renderSheet={(closeSheet) => <DefaultAlarmForm onClose={closeSheet} />}
    />
  );
}
