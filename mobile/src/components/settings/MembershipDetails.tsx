import { useState } from 'react';

import type { Membership } from '../../api/types';
import { useLeaveBuilding } from '../../hooks/useMembershipChanges';
import { useTranslation } from '../../locales';
import { Button, ConfirmSheet, ListRow, Notice, SheetContent, showToast } from '../ui';

type MembershipDetailsProps = { membership: Membership; onClose: () => void };

/** The content of a building's sheet, from which the user can leave it. */
export function MembershipDetails({ membership, onClose }: MembershipDetailsProps) {
  const t = useTranslation();
  const { buildingId, buildingName: building, managerOrg, role, apartmentLabel } = membership;
  const [isConfirming, setConfirming] = useState(false);
  const leave = useLeaveBuilding(buildingId, () => {
    onClose();
    showToast(t('settings.leave.done', { building }));
  });

  return (
    <SheetContent
      overline={managerOrg}
      title={building}
      footer={
        <Button
          variant="destructiveText"
          label={t('settings.leave.action')}
          onPress={() => setConfirming(true)}
        />
      }
    >
      <ListRow
        icon="account-outline"
        title={t('settings.buildings.role')}
        value={t(`common.roles.${role}`)}
      />
      {apartmentLabel !== '' && (
        <ListRow
          icon="door"
          title={t('common.apartment', { label: apartmentLabel })}
          subtitle={t('settings.buildings.apartmentHint')}
          divider
        />
      )}
      {membership.sharesApartment && (
        <Notice
          tone="neutral"
          message={t('entry.sharedLimit.message', { label: apartmentLabel, managerOrg })}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setConfirming(false)}
        title={t('settings.leave.title')}
        message={t('settings.leave.message', { building })}
        confirmLabel={t('settings.leave.action')}
        write={leave}
        onConfirm={() => leave.submit()}
      />
    </SheetContent>
  );
}
