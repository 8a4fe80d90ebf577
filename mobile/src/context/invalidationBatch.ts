import { matchQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';

/** Long enough to span a write's response and the realtime events that it causes. */
export const BATCH_WINDOW_MS = 50;

const pendingKeysByClient = new WeakMap<QueryClient, QueryKey[]>();

/** Invalidates `queryKeys` together with all others of the same window, so that each query refetches once. */
export function scheduleInvalidation(queryClient: QueryClient, queryKeys: readonly QueryKey[]): void {
  const pendingKeys = pendingKeysByClient.get(queryClient);
  if (pendingKeys) {
    pendingKeys.push(...queryKeys);
    return;
  }

  const batchKeys = [...queryKeys];
  pendingKeysByClient.set(queryClient, batchKeys);
  setTimeout(() => {
    pendingKeysByClient.delete(queryClient);
    void queryClient.invalidateQueries({
      predicate: (query) => batchKeys.some((queryKey) => matchQuery({ queryKey }, query)),
    });
  }, BATCH_WINDOW_MS);
}
