import { createPersistedStore } from './createPersistedStore';

type AccountState = {
  /** The user to whom the cache and the timers belong. It outlives an expired token. */
  userId: string | null;
  /** A sign-out or deletion got no answer, so the server may have carried it out. */
  hasUnconfirmedSignOut: boolean;
  /** The building and room that Schedule shows. */
  activeBuildingId: string | null;
  activeRoomId: string | null;
};

export const useAccountStore = createPersistedStore<AccountState>('oblo.account', {
  userId: null,
  hasUnconfirmedSignOut: false,
  activeBuildingId: null,
  activeRoomId: null,
});

/** Makes Schedule show `roomId`, or the building's first room. */
export function selectRoom(buildingId: string, roomId: string | null = null): void {
  useAccountStore.setState({ activeBuildingId: buildingId, activeRoomId: roomId });
}
