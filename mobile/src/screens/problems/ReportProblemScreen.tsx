import { useState } from 'react';

import { listOwnFaults } from '../../api/faults';
import { FaultReportFields } from '../../components/problems/FaultReportFields';
import { FaultReportRow } from '../../components/problems/FaultReportRow';
import { FaultReportSheet } from '../../components/problems/FaultReportSheet';
import {
  Button,
  EmptyState,
  ListScreen,
  QueryFallback,
  Screen,
  ScreenDiscardGuard,
  SectionHeading,
  StackHeader,
  WriteButton,
} from '../../components/ui';
import { useFaultReportForm } from '../../hooks/useFaultReportForm';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRoom } from '../../hooks/useRoom';
import { useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/routes';

export function ReportProblemScreen({ navigation, route }: RootScreenProps<'ReportProblem'>) {
  const t = useTranslation();
  const { roomId } = route.params;
  const room = useRoom(roomId);
  const reports = usePagedQuery(['faults', 'own'], listOwnFaults);
  const { form, isSent, write, submitForm } = useFaultReportForm(roomId);
  const [openReportId, setOpenReportId] = useState<string | null>(null);

  const header = <StackHeader title={t('common.reportProblem')} subtitle={room.data?.name} />;

  if (!room.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={room} />
      </Screen>
    );
  }

  const formContent = isSent ? (
    <EmptyState icon="check" title={t('problems.sent.title')} message={t('problems.sent.message')} />
  ) : (
    <FaultReportFields room={room.data} control={form.control} />
  );
  const footer = isSent ? (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  ) : (
    <WriteButton label={t('problems.send')} write={write} onPress={submitForm} />
  );

  return (
    <>
      <ListScreen
        // A new list starts at the top, where the confirmation is.
        key={isSent ? 'confirmation' : 'form'}
        header={header}
        footer={footer}
        query={reports}
        onRefresh={() => Promise.all([room.refetch(), reports.refetch()])}
        listHeader={
          <>
            {formContent}
            {reports.data?.length !== 0 && <SectionHeading title={t('problems.reportsTitle')} />}
          </>
        }
        emptyState={<></>}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <FaultReportRow
            report={item}
            currentRoomId={roomId}
            divider={index > 0}
            onPress={() => setOpenReportId(item.id)}
          />
        )}
      />
      <FaultReportSheet
        report={reports.data?.find(({ id }) => id === openReportId)}
        onClose={() => setOpenReportId(null)}
      />
      <ScreenDiscardGuard hasUnsavedInput={form.formState.isDirty && !isSent} />
    </>
  );
}
