import { useState } from 'react';

import type { Schema } from '../../api/types';
import { InvitationDetails } from '../../components/manage/invitations/InvitationDetails';
import { InvitationForm } from '../../components/manage/invitations/InvitationForm';
import { InvitationRow } from '../../components/manage/invitations/InvitationRow';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import { Button, EmptyState, ListScreen, Sheet, StackHeader } from '../../components/ui';
import { useInvitations } from '../../hooks/useManageQueries';
import { useTranslation } from '../../locales';

export function InvitationsScreen({ route, membership }: ManageScreenProps<'ManageInvitations'>) {
  const t = useTranslation();
  const invitations = useInvitations(membership.buildingId);
  const [selection, setSelection] = useState<Schema['Invitation'] | 'new' | null>(
    route.params.formRole ? 'new' : null,
  );
  const closeSheet = () => setSelection(null);

  return (
    <>
      <ListScreen
        header={<StackHeader title={t('manage.invitations.title')} subtitle={membership.buildingName} />}
        query={invitations}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <InvitationRow
            invitation={item}
            timezone={membership.timezone}
            divider={index > 0}
            onPress={() => setSelection(item)}
          />
        )}
        emptyState={
          <EmptyState
            icon="email-outline"
            title={t('manage.invitations.empty')}
            message={t('manage.invitations.emptyHint')}
          />
        }
        footer={
          <Button icon="plus" label={t('manage.invitations.new')} onPress={() => setSelection('new')} />
        }
      />
      <Sheet visible={selection !== null} onClose={closeSheet}>
        {selection === 'new' ? (
          <InvitationForm
            membership={membership}
            defaultRole={route.params.formRole ?? 'tenant'}
            onCreated={setSelection}
          />
        ) : (
          selection && (
            <InvitationDetails invitation={selection} membership={membership} onRevoked={closeSheet} />
          )
        )}
      </Sheet>
    </>
  );
}
