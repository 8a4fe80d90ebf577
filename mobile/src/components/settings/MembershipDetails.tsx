import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { hasErrorCode } from '../../api/apiError';
import type { Membership } from '../../api/types';
import { useLeaveBuilding } from '../../hooks/useMembershipChanges';
import { useTranslation } from '../../locales';
import { describeError } from '../../utils/describeError';
import { Button, ConfirmSheet, ListRow, Notice, SheetContent, showToast } from '../ui';

type MembershipDetailsProps = { membership: Membership; onClose: () => void };

/** The content of a building's sheet, from which the user can leave it. */
export function MembershipDetails({ membership, onClose }: MembershipDetailsProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { buildingId, buildingName: building, managerOrg, role, apartmentLabel } = membership;
  const [isConfirming, setConfirming] = useState(false);
  const leave = useLeaveBuilding(buildingId, () => {
    onClose();
    showToast(t('settings.leave.done', { building }));
  });

  const needsSuccessor = hasErrorCode(leave.error, 'only_manager');

  return (
    <SheetContent
      overline={managerOrg}
      title={building}
      footer={
        needsSuccessor ? (
          <Button
            label={t('settings.inviteManager')}
            onPress={() => navigation.navigate('ManageInvitations', { buildingId, formRole: 'manager' })}
          />
        ) : (
          <Button
            variant="destructiveText"
            label={t('settings.leave.action')}
            onPress={() => setConfirming(true)}
          />
        )
      }
    >
      {needsSuccessor && <Notice tone="error" message={describeError(leave.error)} />}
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
        visible={isConfirming && !needsSuccessor}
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
