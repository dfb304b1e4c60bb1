import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useTranslation } from '@/hooks/use-translation';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeights: readonly number[];
  /** Omitted where the caller renders the loaded state as a screen of its own. */
  children?: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of a diary query. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) return <Skeleton heights={skeletonHeights} />;
  if (query.isError) {
    return (
      <ErrorState
        title={t('readError.title')}
        message={t('readError.message')}
        onRetry={query.refetch}
      />
    );
  }
  return children?.(query.data);
}
