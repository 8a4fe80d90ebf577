import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { formatFaultOrigin, formatFaultTitle } from '../../utils/faultFormat';
import { AppText, Button, Sheet, SheetContent, StatusBadge, TextPanel } from '../ui';
import { getFaultBadge } from './faultBadge';
import { FaultPhoto } from './FaultPhoto';

type FaultReportSheetProps = { report: Schema['FaultReport'] | undefined; onClose: () => void };

/** One of the user's own reports. */
export function FaultReportSheet({ report, onClose }: FaultReportSheetProps) {
  const t = useTranslation();
  return (
    <Sheet visible={report !== undefined} onClose={onClose}>
      {report && (
        <SheetContent
          overline={formatFaultOrigin(report)}
          title={formatFaultTitle(report)}
          footer={<Button variant="tonal" label={t('common.done')} onPress={onClose} />}
        >
          <View style={styles.content}>
            <View style={styles.status}>
              <StatusBadge {...getFaultBadge(report.status)} />
              <AppText variant="secondary" color="onSurfaceVariant" style={styles.statusDetail}>
                {t(`problems.statusDetail.${report.status}`)}
              </AppText>
            </View>
            {report.description !== '' && <TextPanel text={report.description} />}
            {report.photoUrl !== undefined && <FaultPhoto faultId={report.id} />}
          </View>
        </SheetContent>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  statusDetail: { flexShrink: 1 },
});
