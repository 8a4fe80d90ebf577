import type { Schema } from '../../api/types';
import { formatFaultOrigin, formatFaultTitle } from '../../utils/faultFormat';
import { formatDate } from '../../utils/format';
import { APPLIANCE_ICONS, ListRow } from '../ui';
import { getFaultBadge } from './faultBadge';

type FaultReportRowProps = {
  report: Schema['FaultReport'];
  /** The room on screen, which the row need not name. */
  currentRoomId: string;
  divider: boolean;
  onPress: () => void;
};

export function FaultReportRow({ report, currentRoomId, divider, onPress }: FaultReportRowProps) {
  const title = formatFaultTitle(report);
  const subtitle =
    report.roomId === currentRoomId ? formatDate(report.date, 'dayMonth') : formatFaultOrigin(report);
  return (
    <ListRow
      icon={report.applianceType ? APPLIANCE_ICONS[report.applianceType] : 'door'}
      title={title}
      subtitle={subtitle}
      badges={[getFaultBadge(report.status)]}
      divider={divider}
      onPress={onPress}
    />
  );
}
