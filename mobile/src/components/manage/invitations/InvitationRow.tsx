import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { joinLabels } from '../../../utils/format';
import { formatExpiry, formatInvitationCode, formatRemainingUses } from '../../../utils/invitationText';
import { ListRow } from '../../ui';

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
        icon={icon}
        avatarTone="primary"
        title={code}
        subtitle={`${joinLabels(roleName, formatRemainingUses(invitation))}\n${expiry}`}
        chevron
        divider={divider}
        onPress={onPress}
      />
    );
  }

  const subtitle = joinLabels(roleName, t('manage.invitations.usedCount', { count: invitation.usedCount }));
  return (
    <ListRow
      icon={icon}
      avatarTone="neutral"
      title={code}
      titleColor="onSurfaceVariant"
      subtitle={subtitle}
      badges={[{ label: t(`manage.invitations.statuses.${status}`), tone: 'neutral' }]}
      divider={divider}
    />
  );
}
