import { useTranslation } from '../../locales';
import type { AlarmLead } from '../../timers/alarmStore';
import { formatAlarmLead } from '../../timers/sessionFormat';
import { formatDuration } from '../../utils/format';
import { ChipGrid } from '../ui';

export const ALARM_LEADS_MIN = [5, 15, 30, 60, 120];

type AlarmLeadChipsProps = {
  /** The lead times that are still ahead; the others are disabled. */
  availableLeads?: number[];
  value: AlarmLead;
  onChange: (leadMin: AlarmLead) => void;
};

export function AlarmLeadChips({ availableLeads = ALARM_LEADS_MIN, value, onChange }: AlarmLeadChipsProps) {
  const t = useTranslation();
  const leadOptions = ALARM_LEADS_MIN.map((leadMin) => ({
    value: leadMin,
    label: formatDuration(leadMin),
    accessibilityLabel: formatAlarmLead(leadMin),
    disabled: !availableLeads.includes(leadMin),
  }));
  return (
    <ChipGrid<AlarmLead>
      label={t('session.alarm.question')}
      columnCount={3}
      options={[{ value: null, label: t('session.alarm.off') }, ...leadOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
