import { useState } from 'react';

import type { Schema } from '../../api/types';
import { MemberForm } from '../../components/manage/members/MemberForm';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import { EmptyState, ListRow, ListScreen, Sheet, StackHeader } from '../../components/ui';
import { useMembers } from '../../hooks/useManageQueries';
import { useTranslation } from '../../locales';
import { joinLabels } from '../../utils/format';
import { formatApartment, formatMemberName } from '../../utils/manageText';

export function MembersScreen({ navigation, membership }: ManageScreenProps<'ManageMembers'>) {
  const t = useTranslation();
  const { buildingId } = membership;
  const members = useMembers(buildingId);
  const [selectedMember, setSelectedMember] = useState<Schema['Member'] | null>(null);
  const closeSheet = () => setSelectedMember(null);

  const invitationPrompt = (
    <EmptyState
      icon="account-multiple-plus-outline"
      title={t('manage.members.empty')}
      message={t('manage.invitations.emptyHint')}
      action={{
        label: t('manage.setup.invitation.action'),
        onPress: () => navigation.navigate('ManageInvitations', { buildingId, formRole: 'tenant' }),
      }}
    />
  );

  return (
    <>
      <ListScreen
        header={<StackHeader title={t('manage.members.title')} subtitle={membership.buildingName} />}
        query={members}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => {
          const isManager = item.role === 'manager';
          return (
            <ListRow
              icon={isManager ? 'shield-account-outline' : 'account-outline'}
              avatarTone={isManager ? 'primary' : 'neutral'}
              title={formatMemberName(item)}
              subtitle={joinLabels(
                isManager && t('common.roles.manager'),
                item.apartmentLabel && formatApartment(item.apartmentLabel),
              )}
              value={item.id === membership.id ? t('manage.members.you') : undefined}
              chevron
              divider={index > 0}
              onPress={() => setSelectedMember(item)}
            />
          );
        }}
        emptyState={invitationPrompt}
        // The list always holds the manager, so a list of one has no tenants.
        listFooter={members.data?.length === 1 ? invitationPrompt : undefined}
      />
      <Sheet visible={selectedMember !== null} onClose={closeSheet}>
        {selectedMember && (
          <MemberForm
            member={selectedMember}
            isSelf={selectedMember.id === membership.id}
            onClose={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
