import { useState, type ReactNode } from 'react';

import { useManageWrite } from '../../hooks/useManageWrite';
import { Button, ConfirmSheet } from '../ui';
import type { ButtonProps } from '../ui/Button';

type ConfirmedActionProps = {
  /** The label of the button and of the confirmation's button. */
  label: string;
  title: string;
  /** Says what will be lost. */
  message: string;
  write: () => Promise<unknown>;
  onSuccess?: () => void;
  buttonProps?: Partial<ButtonProps>;
  /** Details below `message`. */
  children?: ReactNode;
};

/** A button whose write runs only after a confirmation. */
export function ConfirmedAction(props: ConfirmedActionProps) {
  const { label, write, onSuccess, buttonProps, ...sheetProps } = props;
  const [isConfirming, setConfirming] = useState(false);
  const action = useManageWrite({
    write,
    onSuccess: () => {
      setConfirming(false);
      onSuccess?.();
    },
  });
  return (
    <>
      <Button variant="destructiveText" label={label} {...buttonProps} onPress={() => setConfirming(true)} />
      <ConfirmSheet
        {...sheetProps}
        visible={isConfirming}
        onClose={() => setConfirming(false)}
        confirmLabel={label}
        onConfirm={() => action.submit()}
        write={action}
      />
    </>
  );
}
