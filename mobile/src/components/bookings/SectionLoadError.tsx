import type { UseQueryResult } from '@tanstack/react-query';

import { useTranslation } from '../../locales';
import { Notice } from '../ui';

/** Keeps a section that never loaded from passing as an empty one. */
export function SectionLoadError({ query }: { query: UseQueryResult }) {
  const t = useTranslation();
  if (!query.isLoadingError) return null;
  return (
    <Notice
      message={t('common.loadFailed')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
