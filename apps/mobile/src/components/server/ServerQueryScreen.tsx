import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useServerError } from '@/hooks/use-server-error';

import { isAccessError, ServerErrorState } from './ServerErrorState';

interface ServerQueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Renders the loaded state as a screen of its own. */
  children: (data: Data) => ReactNode;
}

/** The loading and error states of a screen whose content comes from the server. */
export function ServerQueryScreen<Data>({
  title,
  query,
  children,
}: ServerQueryScreenProps<Data>): ReactNode {
  const error = useServerError(query);
  if (query.data !== undefined && !isAccessError(error)) return children(query.data);
  return (
    <Screen title={title}>
      {error && !query.isFetching ? (
        <ServerErrorState error={error} onRetry={query.refetch} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
