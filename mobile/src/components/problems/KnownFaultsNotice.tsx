import { StyleSheet } from 'react-native';

import type { Room } from '../../api/types';
import { ROOM_TARGET } from '../../hooks/useFaultReportForm';
import { useMemberships } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { getLocalDate } from '../../utils/calendar';
import { formatFaultCategory } from '../../utils/faultFormat';
import { formatDate } from '../../utils/format';
import { Notice } from '../ui';

/** Lists the unresolved reports on `target`, so that nobody has to report the same problem again. */
export function KnownFaultsNotice({ room, target }: { room: Room; target: string | null }) {
  const t = useTranslation();
  const timezone = useMemberships().find(({ buildingId }) => buildingId === room.buildingId)?.timezone;
  const faults = room.unresolvedFaults.filter(({ applianceId = ROOM_TARGET }) => applianceId === target);
  if (faults.length === 0 || timezone === undefined) return null;

  const reports = faults.map(({ category, createdAt }) => {
    const date = formatDate(getLocalDate(createdAt, timezone), 'dayMonth');
    return `${formatFaultCategory(category)} (${date})`;
  });
  return (
    <Notice message={t('problems.alreadyReported', { reports: reports.join(', ') })} style={styles.notice} />
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.sm } });
