import type { Membership } from '../../api/types';
import { useTranslation } from '../../locales';
import { Button, Sheet, SheetContent } from '../ui';

type SharedLimitSheetProps = { membership: Membership | null; onClose: (membership: Membership) => void };

/** Tells a new member that another one has the same apartment label. */
export function SharedLimitSheet({ membership, onClose }: SharedLimitSheetProps) {
  const t = useTranslation();
  const closeSheet = () => membership && onClose(membership);
  return (
    <Sheet visible={membership !== null} onClose={closeSheet}>
      {membership && (
        <SheetContent
          overline={membership.buildingName}
          title={t('entry.sharedLimit.title')}
          description={t('entry.sharedLimit.message', {
            label: membership.apartmentLabel,
            managerOrg: membership.managerOrg,
          })}
          footer={<Button label={t('entry.sharedLimit.continue')} onPress={closeSheet} />}
        />
      )}
    </Sheet>
  );
}
