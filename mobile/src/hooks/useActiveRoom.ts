import { useAccountStore } from '../context/accountStore';
import { useMemberships } from './useMe';

/** Returns the building and room that Schedule shows. A choice that no longer exists falls back to the first. */
export function useActiveRoom() {
  const memberships = useMemberships();
  const { activeBuildingId, activeRoomId } = useAccountStore();
  const membership =
    memberships.find(({ buildingId }) => buildingId === activeBuildingId) ??
    memberships.find(({ apartmentLabel }) => apartmentLabel !== '') ??
    memberships[0];
  const room = membership?.rooms.find(({ id }) => id === activeRoomId) ?? membership?.rooms[0];
  return { membership, room };
}
