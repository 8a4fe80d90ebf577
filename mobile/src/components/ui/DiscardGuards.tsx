import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use, useImperativeHandle, useState } from 'react';

import { useTranslation } from '../../locales';
import { ConfirmSheet } from './ConfirmSheet';
import { useReportUnsavedInput } from './sheetStack';
import { DismissGuardContext } from './SheetSurface';

type DiscardGuardProps = { hasUnsavedInput: boolean };

type PendingExit = { leave: () => void } | null;

function DiscardSheet({ pendingExit, onClose }: { pendingExit: PendingExit; onClose: () => void }) {
  const t = useTranslation();
  return (
    <ConfirmSheet
      visible={pendingExit !== null}
      onClose={onClose}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      dismissLabel={t('common.discard.keep')}
      onConfirm={() => {
        onClose();
        pendingExit?.leave();
      }}
    />
  );
}

/** Asks before the user leaves a screen with typed input. `replace` and `popTo` pass, as after a save. */
export function ScreenDiscardGuard({ hasUnsavedInput }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [pendingExit, setPendingExit] = useState<PendingExit>(null);
  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    const leave = () => navigation.dispatch(action);
    if (action.type === 'REPLACE' || action.type === 'POP_TO') leave();
    else setPendingExit({ leave });
  });
  return <DiscardSheet pendingExit={pendingExit} onClose={() => setPendingExit(null)} />;
}

/** Asks before the user dismisses the surrounding `Sheet` with typed input. */
export function SheetDiscardGuard({ hasUnsavedInput }: DiscardGuardProps) {
  const [pendingExit, setPendingExit] = useState<PendingExit>(null);
  useReportUnsavedInput(hasUnsavedInput);
  useImperativeHandle(
    use(DismissGuardContext),
    () => (leave: () => void) => (hasUnsavedInput ? setPendingExit({ leave }) : leave()),
    [hasUnsavedInput],
  );
  return <DiscardSheet pendingExit={pendingExit} onClose={() => setPendingExit(null)} />;
}
