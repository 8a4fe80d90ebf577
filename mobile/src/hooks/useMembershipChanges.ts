import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import { leaveBuilding } from '../api/memberships';
import type { Membership } from '../api/types';
import { selectRoom } from '../context/accountStore';
import { invalidateScopes, type QueryScope } from '../context/queryCache';
import { meQuery } from './useMe';
import { useWrite } from './useWrite';

const MEMBERSHIP_SCOPES: QueryScope[] = ['me', 'bookings', 'waitAlerts', 'fixedRequests', 'faults', 'manage'];

/** Replaces the cached membership in `buildingId`, so that navigation follows before `GET /me` answers. */
function cacheMembership(queryClient: QueryClient, buildingId: string, membership: Membership | null): void {
  queryClient.setQueryData(
    meQuery.queryKey,
    (user) =>
      user && {
        ...user,
        memberships: user.memberships
          .filter((other) => other.buildingId !== buildingId)
          .concat(membership ?? []),
      },
  );
}

/** Returns the function that makes a newly joined building the active one. */
export function useActivateMembership(): (membership: Membership) => void {
  const queryClient = useQueryClient();
  return (membership) => {
    selectRoom(membership.buildingId);
    cacheMembership(queryClient, membership.buildingId, membership);
    void invalidateScopes(queryClient, [...MEMBERSHIP_SCOPES, 'schedule']);
  };
}

export function useLeaveBuilding(buildingId: string, onSuccess: () => void) {
  const queryClient = useQueryClient();
  return useWrite({
    write: () => leaveBuilding(buildingId),
    invalidates: MEMBERSHIP_SCOPES,
    onSuccess: () => {
      onSuccess();
      cacheMembership(queryClient, buildingId, null);
    },
  });
}
