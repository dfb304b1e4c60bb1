import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';

interface TreatmentQueryScreenProps<Data> {
  title: string;
  /** Its data is null for an unknown treatment. */
  query: UseQueryResult<Data | null>;
  skeletonHeights: readonly number[];
  /** Renders the loaded state as a screen of its own. */
  children: (data: Data) => ReactNode;
}

/** The loading, error and not-found states of a screen about one treatment. */
export function TreatmentQueryScreen<Data>({
  title,
  query,
  skeletonHeights,
  children,
}: TreatmentQueryScreenProps<Data>): ReactNode {
  const isFocused = useIsFocused();
  if (query.isSuccess && query.data) return children(query.data);
  // The page of a deleted treatment is still visible, without focus, during its exit transition.
  if (query.isSuccess && isFocused) return <NotFoundScreen />;
  return (
    <Screen title={title}>
      <QueryView query={query} skeletonHeights={skeletonHeights} />
    </Screen>
  );
}
