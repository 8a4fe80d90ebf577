import type { ReactNode } from 'react';

import { useIsOnline } from '../../context/networkStore';
import { useTranslation } from '../../locales';
import { describeError } from '../../utils/describeError';
import { EmptyState } from './EmptyState';
import { RowsSkeleton } from './Skeleton';

export type QueryState<Data> = {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

type QueryFallbackProps = { query: Omit<QueryState<unknown>, 'data'>; skeleton?: ReactNode };

/** What stands in for data that was never loaded: the offline state, the error with a retry, or a skeleton. */
export function QueryFallback({ query, skeleton = <RowsSkeleton /> }: QueryFallbackProps) {
  const t = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return skeleton;
  return (
    <EmptyState
      tone="warning"
      icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={t(isOnline ? 'common.loadFailed' : 'common.offline.title')}
      message={isOnline ? describeError(query.error) : t('common.offline.notCached')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

type QueryContentProps<Data> = {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data whenever there is any, even after a failed refetch. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
