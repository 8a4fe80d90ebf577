import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { listBlocks } from '../api/blocks';
import { getBuilding, listBuildings } from '../api/buildings';
import { listBuildingFeedback, listLatestFeedback } from '../api/feedback';
import { listManagedBookings } from '../api/managedBookings';
import { listBuildingFaults } from '../api/managedFaults';
import { listBuildingFixedRequests } from '../api/managedFixedRequests';
import { listInvitations } from '../api/managedInvitations';
import { listMembers } from '../api/members';
import { fetchAllPages } from '../api/pagination';
import { listRooms } from '../api/rooms';
import type { Schema } from '../api/types';
import { invalidateScopes } from '../context/queryCache';
import { groupFaultsByLocation } from '../utils/faultGroups';
import { usePagedQuery } from './usePagedQuery';

/**
 * Refetches the manager's data whenever the screen gains focus, since a new member causes no event.
 * Returns the same refetch for pull to refresh.
 */
export function useManageRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  useFocusEffect(useCallback(() => void invalidateScopes(queryClient, ['manage']), [queryClient]));
  return () => invalidateScopes(queryClient, ['manage']);
}

export function useBuildings() {
  return useQuery({ queryKey: ['manage', 'buildings'], queryFn: () => fetchAllPages(listBuildings) });
}

export function useBuilding(buildingId: string) {
  return useQuery({ queryKey: ['manage', buildingId, 'summary'], queryFn: () => getBuilding(buildingId) });
}

export function useLatestFeedback() {
  return useQuery({ queryKey: ['manage', 'latestFeedback'], queryFn: listLatestFeedback });
}

export function useBuildingFeedback(buildingId: string) {
  return usePagedQuery(['manage', buildingId, 'feedback'], (cursor) =>
    listBuildingFeedback(buildingId, cursor),
  );
}

export function useBuildingRooms(buildingId: string) {
  return useQuery({
    queryKey: ['manage', buildingId, 'rooms'],
    queryFn: () => fetchAllPages((cursor) => listRooms(buildingId, cursor)),
  });
}

export function useMembers(buildingId: string) {
  return usePagedQuery(['manage', buildingId, 'members'], (cursor) => listMembers(buildingId, cursor));
}

export function useInvitations(buildingId: string) {
  return usePagedQuery(['manage', buildingId, 'invitations'], (cursor) =>
    listInvitations(buildingId, cursor),
  );
}

export function useBlocks(buildingId: string) {
  return usePagedQuery(['manage', buildingId, 'blocks'], (cursor) => listBlocks(buildingId, cursor));
}

export function useManagedBookings(buildingId: string) {
  return usePagedQuery(['manage', buildingId, 'bookings'], (cursor) =>
    listManagedBookings(buildingId, cursor),
  );
}

/** Returns the pending requests, then the approved ones. */
export function useBuildingFixedRequests(buildingId: string) {
  const fetchRequests = (status: Schema['FixedRequestStatus']) =>
    fetchAllPages((cursor) => listBuildingFixedRequests(buildingId, status, cursor));
  return useQuery({
    queryKey: ['manage', buildingId, 'fixedRequests'],
    queryFn: async () => (await Promise.all([fetchRequests('pending'), fetchRequests('approved')])).flat(),
  });
}

export function useUnresolvedFaultGroups(buildingId: string) {
  return useQuery({
    queryKey: ['manage', buildingId, 'unresolvedFaults'],
    queryFn: () => fetchAllPages((cursor) => listBuildingFaults(buildingId, false, cursor)),
    select: groupFaultsByLocation,
  });
}

export function useResolvedFaults(buildingId: string) {
  return usePagedQuery(['manage', buildingId, 'resolvedFaults'], (cursor) =>
    listBuildingFaults(buildingId, true, cursor),
  );
}
