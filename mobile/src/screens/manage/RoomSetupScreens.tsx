import { RoomForm } from '../../components/manage/rooms/RoomForm';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import { QueryFallback, Screen, StackHeader } from '../../components/ui';
import { useRoom } from '../../hooks/useRoom';
import { useTranslation } from '../../locales';
import { getDefaultRoomValues, getRoomValues } from '../../utils/roomForm';

export function NewRoomScreen({ navigation, membership }: ManageScreenProps<'ManageNewRoom'>) {
  const t = useTranslation();
  const { buildingId, buildingName, rooms } = membership;
  return (
    <RoomForm
      header={<StackHeader title={t('manage.rooms.new')} subtitle={buildingName} />}
      buildingId={buildingId}
      defaultValues={getDefaultRoomValues(rooms.length)}
      onSaved={(room) => navigation.replace('ManageRoom', { buildingId, roomId: room.id })}
    />
  );
}

export function RoomSettingsScreen({
  navigation,
  route: { params },
}: ManageScreenProps<'ManageRoomSettings'>) {
  const t = useTranslation();
  const room = useRoom(params.roomId);
  const header = <StackHeader title={t('manage.rooms.settings')} subtitle={room.data?.name} />;
  if (!room.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={room} />
      </Screen>
    );
  }
  return (
    <RoomForm
      {...params}
      header={header}
      defaultValues={getRoomValues(room.data)}
      onSaved={() => navigation.popTo('ManageRoom', params)}
    />
  );
}
