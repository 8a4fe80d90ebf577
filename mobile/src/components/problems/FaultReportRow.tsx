import type { Schema } from '../../api/types';
import { useTranslation } from '../../locales';
import { formatFaultOrigin, formatFaultTitle } from '../../utils/faultFormat';
import { formatDate } from '../../utils/format';
import { APPLIANCE_ICONS, ListRow } from '../ui';
import { FaultStatusBadge } from './FaultStatusBadge';

type FaultReportRowProps = {
  report: Schema['FaultReport'];
  /** The room on screen, which the row need not name. */
  currentRoomId: string;
  divider: boolean;
  onPress: () => void;
};

export function FaultReportRow({ report, currentRoomId, divider, onPress }: FaultReportRowProps) {
  const t = useTranslation();
  const title = formatFaultTitle(report);
  const subtitle =
    report.roomId === currentRoomId ? formatDate(report.date, 'dayMonth') : formatFaultOrigin(report);
  return (
    <ListRow
      icon={report.applianceType ? APPLIANCE_ICONS[report.applianceType] : 'floor-plan'}
      title={title}
      subtitle={subtitle}
      trailing={<FaultStatusBadge status={report.status} />}
      accessibilityLabel={[title, subtitle, t(`problems.status.${report.status}`)].join(', ')}
      divider={divider}
      onPress={onPress}
    />
  );
}
