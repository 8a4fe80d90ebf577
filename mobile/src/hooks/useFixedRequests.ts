import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { createFixedRequest, endFixedRequest, listFixedRequests } from '../api/fixedRequests';
import { fetchAllPages } from '../api/pagination';
import type { Schema } from '../api/types';
import { useWrite } from './useWrite';

const fixedRequestsQuery = queryOptions({
  queryKey: ['fixedRequests'],
  queryFn: () => fetchAllPages(listFixedRequests),
});

function cacheFixedRequest(queryClient: QueryClient, request: Schema['FixedRequest']): void {
  queryClient.setQueryData(fixedRequestsQuery.queryKey, (requests = []) =>
    requests.some(({ id }) => id === request.id)
      ? requests.map((cachedRequest) => (cachedRequest.id === request.id ? request : cachedRequest))
      : [request, ...requests],
  );
}

export function useFixedRequests() {
  return useQuery(fixedRequestsQuery);
}

export function useCreateFixedRequest(onSuccess: () => void) {
  const queryClient = useQueryClient();
  return useWrite({
    write: createFixedRequest,
    invalidates: ['fixedRequests', 'manage'],
    onSuccess: (request) => {
      cacheFixedRequest(queryClient, request);
      onSuccess();
    },
  });
}

export function useEndFixedRequest(onSuccess: () => void) {
  const queryClient = useQueryClient();
  return useWrite({
    write: endFixedRequest,
    invalidates: ['fixedRequests', 'bookings', 'schedule', 'manage'],
    onSuccess: (request) => {
      cacheFixedRequest(queryClient, request);
      onSuccess();
    },
  });
}
