import { useState, type ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

type SheetRowProps = Omit<ListRowProps, 'onPress' | 'chevron'> & {
  renderSheet: (closeSheet: () => void) => ReactNode;
};

/** A row that opens a sheet. */
export function SheetRow({ renderSheet, ...rowProps }: SheetRowProps) {
  const [isOpen, setOpen] = useState(false);
  const closeSheet = () => setOpen(false);
  return (
    <>
      <ListRow {...rowProps} chevron onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} onClose={closeSheet}>
        {renderSheet(closeSheet)}
      </Sheet>
    </>
  );
}
