import { StyleSheet, View } from 'react-native';

import { resolveApplianceFaults } from '../../../api/managedFaults';
import type { Schema } from '../../../api/types';
import { useManageWrite } from '../../../hooks/useManageWrite';
import { useTranslation } from '../../../locales';
import { spacing } from '../../../theme';
import type { FaultGroup } from '../../../utils/faultGroups';
import { joinLabels } from '../../../utils/format';
import { APPLIANCE_ICONS, AppText, IconAvatar, showToast, WriteButton } from '../../ui';
import { FaultRow } from './FaultRow';

type FaultGroupSectionProps = {
  group: FaultGroup;
  timezone: string;
  onSelect: (report: Schema['FaultReport']) => void;
};

/** The unresolved reports on one appliance or room. */
export function FaultGroupSection({ group: { reports }, timezone, onSelect }: FaultGroupSectionProps) {
  const t = useTranslation();
  const { applianceId, applianceName, applianceType, roomName } = reports[0];
  const name = applianceName ?? roomName;
  const count = reports.length;
  const resolveLabel = t('manage.faults.resolveAll');
  const resolveAll = useManageWrite({
    write: resolveApplianceFaults,
    onSuccess: () => showToast(t('manage.faults.resolvedToast')),
  });

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <IconAvatar icon={applianceType ? APPLIANCE_ICONS[applianceType] : 'door'} tone="warning" />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {name}
          </AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {joinLabels(
              applianceId ? roomName : t('problems.room'),
              t('manage.faults.reportCount', { count }),
            )}
          </AppText>
        </View>
      </View>
      {reports.map((report, index) => (
        <FaultRow
          key={report.id}
          report={report}
          title={t(`common.faultCategories.${report.category}`)}
          timezone={timezone}
          divider={index > 0}
          onPress={() => onSelect(report)}
        />
      ))}
      {applianceId !== undefined && count > 1 && (
        <WriteButton
          write={resolveAll}
          variant="tonal"
          compact
          icon="check-all"
          label={resolveLabel}
          accessibilityLabel={joinLabels(resolveLabel, name)}
          onPress={() => resolveAll.submit(applianceId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xxs },
  texts: { flex: 1 },
});
