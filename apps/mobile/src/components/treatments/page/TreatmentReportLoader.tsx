import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTreatmentReport } from '@/hooks/treatments/use-treatment-report';
import type { TreatmentReport } from '@/services/treatments/treatment-report';

interface TreatmentReportLoaderProps {
  /** The title of the loading and error states. */
  title: string;
  skeletonHeights: readonly number[];
  children: (report: TreatmentReport) => ReactNode;
}

/** Loads the report of the treatment that the route's `id` names. */
export function TreatmentReportLoader({
  title,
  skeletonHeights,
  children,
}: TreatmentReportLoaderProps): ReactNode {
  const query = useTreatmentReport(String(useLocalSearchParams().id));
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
