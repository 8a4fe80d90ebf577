import { useTranslation } from '../../locales';
import type { AlarmLead } from '../../timers/alarmStore';
import { formatAlarmLead } from '../../timers/sessionFormat';
import { formatDuration } from '../../utils/format';
import { ChipGroup } from '../ui';

export const ALARM_LEADS_MIN = [5, 15, 30, 60, 120];

type AlarmLeadChipsProps = { leads?: number[]; value: AlarmLead; onChange: (leadMin: AlarmLead) => void };

export function AlarmLeadChips({ leads = ALARM_LEADS_MIN, value, onChange }: AlarmLeadChipsProps) {
  const t = useTranslation();
  return (
    <ChipGroup<number | 'off'>
      label={t('session.alarm.question')}
      options={[
        { value: 'off', label: t('session.alarm.off') },
        ...leads.map((lead) => ({
          value: lead,
          label: formatDuration(lead),
          accessibilityLabel: formatAlarmLead(lead),
        })),
      ]}
      value={value ?? 'off'}
      onChange={(choice) => onChange(choice === 'off' ? null : choice)}
    />
  );
}
