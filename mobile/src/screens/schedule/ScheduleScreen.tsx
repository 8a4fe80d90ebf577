import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { BuildingWithoutRoom } from '../../components/schedule/BuildingWithoutRoom';
import { RoomSchedule } from '../../components/schedule/RoomSchedule';
import { selectRoom } from '../../context/accountStore';
import { useActiveRoom } from '../../hooks/useActiveRoom';
import { useMemberships } from '../../hooks/useMe';
import type { TabParamList } from '../../navigation/routes';

export function ScheduleScreen({ route, navigation }: BottomTabScreenProps<TabParamList, 'Schedule'>) {
  const { membership, room } = useActiveRoom();
  const linkedRoomId = route.params?.roomId;
  const linkedBuildingId = useMemberships().find(({ rooms }) =>
    rooms.some(({ id }) => id === linkedRoomId),
  )?.buildingId;
  const isLinkedRoomShown = linkedRoomId === room?.id;

  useEffect(() => {
    if (!linkedRoomId) return;
    if (linkedBuildingId && !isLinkedRoomShown) selectRoom(linkedBuildingId, linkedRoomId);
    // The params are used once, so that the user can then choose another room and the same link works again.
    else navigation.setParams({ roomId: undefined, start: undefined });
  }, [linkedRoomId, linkedBuildingId, isLinkedRoomShown, navigation]);

  if (!membership) return null;
  if (!room) return <BuildingWithoutRoom membership={membership} />;
  return (
    <RoomSchedule
      key={room.id}
      membership={membership}
      room={room}
      linkedStart={isLinkedRoomShown ? route.params?.start : undefined}
    />
  );
}
