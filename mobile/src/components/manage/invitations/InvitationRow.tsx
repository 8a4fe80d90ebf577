import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { joinLabels } from '../../../schedule/labels';
import { formatExpiry, formatInvitationCode, formatRemainingUses } from '../../../utils/invitationText';
import { IconAvatar, ListRow, StatusBadge } from '../../ui';
import { RowBadges } from '../RowBadges';

type InvitationRowProps = {
  invitation: Schema['Invitation'];
  timezone: string;
  divider: boolean;
  onPress: () => void;
};

export function InvitationRow({ invitation, timezone, divider, onPress }: InvitationRowProps) {
  const t = useTranslation();
  const { role, status } = invitation;
  const code = formatInvitationCode(invitation.code);
  const roleName = t(`common.roles.${role}`);
  const icon = role === 'manager' ? 'shield-account-outline' : 'key-outline';

  if (status === 'active') {
    const expiry = t('manage.invitations.until', { date: formatExpiry(invitation, timezone) });
    return (
      <ListRow
        leading={<IconAvatar icon={icon} tone="primary" />}
        title={code}
        subtitle={`${joinLabels(roleName, formatRemainingUses(invitation))}\n${expiry}`}
        chevron
        divider={divider}
        onPress={onPress}
      />
    );
  }

  const statusLabel = t(`manage.invitations.statuses.${status}`);
  const subtitle = joinLabels(
    roleName,
    t('manage.invitations.usedCount', { usedCount: invitation.usedCount }),
  );
  return (
    <ListRow
      leading={<IconAvatar icon={icon} />}
      title={code}
      titleColor="onSurfaceVariant"
      subtitle={subtitle}
      details={
        <RowBadges>
          <StatusBadge label={statusLabel} tone="neutral" />
        </RowBadges>
      }
      accessibilityLabel={joinLabels(code, subtitle, statusLabel)}
      divider={divider}
    />
  );
}
