import type { Schema } from '../../api/types';
import { useTranslation } from '../../locales';
import { formatFaultOrigin, formatFaultTitle } from '../../utils/faultFormat';
import { APPLIANCE_ICONS, ListRow } from '../ui';
import { FaultStatusBadge } from './FaultStatusBadge';

type FaultReportRowProps = { report: Schema['FaultReport']; divider: boolean; onPress: () => void };

export function FaultReportRow({ report, divider, onPress }: FaultReportRowProps) {
  const t = useTranslation();
  const title = formatFaultTitle(report);
  const subtitle = formatFaultOrigin(report);
  return (
    <ListRow
      icon={report.applianceType ? APPLIANCE_ICONS[report.applianceType] : 'door'}
      title={title}
      subtitle={subtitle}
      trailing={<FaultStatusBadge status={report.status} />}
      accessibilityLabel={[title, subtitle, t(`problems.status.${report.status}`)].join(', ')}
      divider={divider}
      onPress={onPress}
    />
  );
}
