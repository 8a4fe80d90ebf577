import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { FetchPage, Page } from '../api/pagination';

/** Loads a list page by page. `data` holds the items so far, and is `undefined` before the first page. */
export function usePagedQuery<Result extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Result>,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  const data = useMemo(() => pages?.flatMap((page) => page.items) as Result['items'] | undefined, [pages]);

  return {
    data,
    firstPage: pages?.[0],
    error: query.error,
    refetch: query.refetch,
    isFetchingNextPage: query.isFetchingNextPage,
    loadNextPage: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
