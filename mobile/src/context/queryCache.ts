import { QueryClient, type DehydratedState, type QueryKey } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { addLocalDays, getIsoWeek, getLocalDate } from '../utils/calendar';
import { createCachePersister } from './cachePersister';
import { getServerTime } from './serverClock';

/** The first element of every query key. A schedule's key is `['schedule', roomId, week]`. */
export type QueryScope =
  | 'me'
  | 'bookings'
  | 'rooms'
  | 'schedule'
  | 'waitAlerts'
  | 'fixedRequests'
  | 'faults'
  | 'faq'
  | 'manage'
  | 'transient';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryScope, ...unknown[]];
  }
}

type StoredQuery = DehydratedState['queries'][number];

/** Raise it when a query's data changes its shape; a cache of another version is discarded at launch. */
const CACHE_FORMAT_VERSION = '1';

const STALE_TIME_MS = 30_000;

/** Android cannot read back a value above 2 MB. */
const MAX_STORED_CHARACTERS = 1_000_000;

/** What a session needs with no signal; it is stored before anything else. */
const ESSENTIAL_SCOPES: unknown[] = ['me', 'bookings', 'rooms'] satisfies QueryScope[];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `useConnectionMonitor` refetches once the server is back, so nothing pauses, retries or queues.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function convertToKeys(scopes: readonly QueryScope[]): QueryKey[] {
  return scopes.map((scope) => [scope]);
}

export async function invalidateScopes(
  queryClient: QueryClient,
  scopes: readonly QueryScope[],
): Promise<void> {
  await Promise.all(scopes.map((scope) => queryClient.invalidateQueries({ queryKey: [scope] })));
}

function isPastSchedule({ queryKey: [scope, , week] }: StoredQuery): boolean {
  // Yesterday in UTC is not ahead of today in any building's timezone.
  const oldestWeek = getIsoWeek(addLocalDays(getLocalDate(getServerTime(), 'UTC'), -1));
  return scope === 'schedule' && typeof week === 'string' && week < oldestWeek;
}

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  const getRank = (query: StoredQuery) => (ESSENTIAL_SCOPES.includes(query.queryKey[0]) ? 0 : 1);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** A query whose last refetch failed is stored as the success that came before. */
function removeError(query: StoredQuery): StoredQuery {
  return { ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } };
}

export function serializeCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = client.clientState.queries
    .filter((query) => !isPastSchedule(query))
    .sort(compareByPriority)
    .map(removeError)
    .filter((query) => (characterCount += JSON.stringify(query).length) <= MAX_STORED_CHARACTERS);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const cachePersister = createCachePersister(serializeCache);

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: cachePersister,
  buster: CACHE_FORMAT_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.queryKey[0] !== 'transient',
  },
};
