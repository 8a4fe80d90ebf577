import { AppliancesSection } from '../../components/manage/rooms/AppliancesSection';
import { ArchiveRoomRow } from '../../components/manage/rooms/ArchiveRoomRow';
import { SlotPreview } from '../../components/manage/rooms/SlotPreview';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import { Button, ListRow, QueryContent, Screen, SectionHeading, StackHeader } from '../../components/ui';
import { useBuilding } from '../../hooks/useManageQueries';
import { useRoom } from '../../hooks/useRoom';
import { useTranslation } from '../../locales';
import { getNextSetupStep } from '../../utils/buildingSetup';
import { joinLabels } from '../../utils/format';
import { formatOpeningHours } from '../../utils/manageText';

export function RoomScreen({ navigation, route: { params }, membership }: ManageScreenProps<'ManageRoom'>) {
  const t = useTranslation();
  const { buildingId, roomId } = params;
  const query = useRoom(roomId);
  const building = useBuilding(buildingId).data;
  const isInvitationNext = building !== undefined && getNextSetupStep(building) === 'invitation';

  return (
    <Screen
      header={<StackHeader title={query.data?.name} subtitle={membership.buildingName} />}
      onRefresh={query.refetch}
      footer={
        isInvitationNext && (
          <Button
            label={t('manage.setup.invitation.action')}
            onPress={() => navigation.replace('ManageInvitations', { buildingId, formRole: 'tenant' })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(room) => (
          <>
            <SlotPreview slotTimes={room.slotTimes} openDayCount={room.openWeekdays.length} />
            <AppliancesSection room={room} />
            <SectionHeading title={t('manage.rooms.settings')} />
            <ListRow
              icon="clock-edit-outline"
              title={formatOpeningHours(room)}
              subtitle={joinLabels(
                t('manage.rooms.weeklyLimit', { count: room.maxPerWeek }),
                t('manage.rooms.horizon', { count: room.horizonDays }),
              )}
              chevron
              onPress={() => navigation.navigate('ManageRoomSettings', params)}
            />
            <ArchiveRoomRow room={room} onArchived={() => navigation.goBack()} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
