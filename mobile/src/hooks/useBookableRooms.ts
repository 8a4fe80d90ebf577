import { useMemberships } from './useMe';

export type BookableRoom = { id: string; name: string; buildingName: string };

/** Returns the rooms of every building in which the user has an apartment. */
export function useBookableRooms(): BookableRoom[] {
  return useMemberships()
    .filter(({ apartmentLabel }) => apartmentLabel !== '')
    .flatMap(({ rooms, buildingName }) => rooms.map((room) => ({ ...room, buildingName })));
}

/** Returns a function that names a room, with its building for a user who can book in several. */
export function useRoomLabel(): (record: { roomId: string; roomName: string }) => string {
  const rooms = useBookableRooms();
  const hasSeveralBuildings = new Set(rooms.map(({ buildingName }) => buildingName)).size > 1;
  return ({ roomId, roomName }) => {
    const room = rooms.find(({ id }) => id === roomId);
    return room && hasSeveralBuildings ? `${roomName}, ${room.buildingName}` : roomName;
  };
}
