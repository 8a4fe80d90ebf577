import type { ConflictWrite } from '../../hooks/useManageWrite';
import { useTranslation } from '../../locales';
import { formatApartment, formatShortInterval } from '../../utils/manageText';
import { ConfirmSheet, ListRow } from '../ui';

type AffectedBookingsSheetProps = {
  write: Omit<ConflictWrite<never>, 'submit'>;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
};

/** Opens when a block or the archiving of a room would cancel bookings, and lists them. */
export function AffectedBookingsSheet(props: AffectedBookingsSheetProps) {
  const t = useTranslation();
  const { conflicts, setConflicts } = props.write;
  return (
    <ConfirmSheet
      {...props}
      visible={conflicts.length > 0}
      onClose={() => setConflicts([])}
      title={t('manage.affectedTitle', { count: conflicts.length })}
      dismissLabel={t('common.back')}
    >
      {conflicts.map((conflict, index) => (
        <ListRow
          key={conflict.start}
          icon="bookmark-remove-outline"
          title={formatShortInterval(conflict)}
          subtitle={formatApartment(conflict.apartmentLabel)}
          divider={index > 0}
        />
      ))}
    </ConfirmSheet>
  );
}
