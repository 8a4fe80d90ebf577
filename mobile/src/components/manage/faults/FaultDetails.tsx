import { StyleSheet, View } from 'react-native';

import { updateFault } from '../../../api/managedFaults';
import type { Schema } from '../../../api/types';
import { useIsOnline } from '../../../context/networkStore';
import { useManageWrite } from '../../../hooks/useManageWrite';
import { useTranslation } from '../../../locales';
import { joinLabels } from '../../../utils/format';
import { formatApartment, formatPastDate } from '../../../utils/manageText';
import { getFaultBadge } from '../../problems/faultBadge';
import { FaultPhoto } from '../../problems/FaultPhoto';
import { FieldStack, SheetContent, showToast, StatusBadge, TextPanel, WriteButton } from '../../ui';

type FaultDetailsProps = { report: Schema['FaultReport']; timezone: string; onClose: () => void };

/** One report, with the buttons of the states that it can still move to. */
export function FaultDetails({ report, timezone, onClose }: FaultDetailsProps) {
  const t = useTranslation();
  const isOnline = useIsOnline();
  const acknowledge = useManageWrite({
    write: () => updateFault(report.id, { status: 'acknowledged' }),
    onSuccess: onClose,
  });
  const resolve = useManageWrite({
    write: () => updateFault(report.id, { status: 'resolved' }),
    onSuccess: () => {
      onClose();
      showToast(t('manage.faults.resolvedToast'));
    },
  });

  return (
    <SheetContent
      overline={joinLabels(report.applianceName, report.roomName)}
      title={t(`common.faultCategories.${report.category}`)}
      description={joinLabels(formatApartment(report.apartmentLabel), formatPastDate(report.date, timezone))}
      footer={
        report.status !== 'resolved' && (
          <>
            <WriteButton
              write={resolve}
              label={t('manage.faults.resolve')}
              onPress={() => resolve.submit()}
            />
            {report.status === 'open' && isOnline && (
              <WriteButton
                write={acknowledge}
                variant="text"
                label={t('manage.faults.acknowledge')}
                onPress={() => acknowledge.submit()}
              />
            )}
          </>
        )
      }
    >
      <FieldStack>
        <View style={styles.status}>
          <StatusBadge {...getFaultBadge(report.status)} />
        </View>
        {report.description !== '' && <TextPanel text={report.description} />}
        {report.photoUrl !== undefined && <FaultPhoto faultId={report.id} />}
      </FieldStack>
    </SheetContent>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-start' } });
