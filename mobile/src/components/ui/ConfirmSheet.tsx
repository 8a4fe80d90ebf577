import type { ReactNode } from 'react';

import { useTranslation } from '../../locales';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';
import { WriteButton } from './WriteButton';

type ConfirmSheetProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** The label of the way out; "Cancel" by default. */
  dismissLabel?: string;
  /** The state of `useWrite`, when confirming writes to the server. */
  write?: { isPending: boolean; error: Error | null; reset: () => void };
  children?: ReactNode;
};

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const { visible, onClose, title, message, confirmLabel, onConfirm, dismissLabel, write, children } = props;
  const t = useTranslation();
  const confirmProps = { variant: 'destructive', label: confirmLabel, onPress: onConfirm } as const;

  function closeSheet(): void {
    if (write?.error) write.reset();
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={closeSheet}>
      <SheetContent
        title={title}
        description={message}
        footer={
          <>
            {write ? <WriteButton {...confirmProps} write={write} /> : <Button {...confirmProps} />}
            <Button variant="text" label={dismissLabel ?? t('common.cancel')} onPress={closeSheet} />
          </>
        }
      >
        {children}
      </SheetContent>
    </Sheet>
  );
}
