import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TreatmentPage } from '@/components/treatments/page/TreatmentPage';
import { TreatmentQueryScreen } from '@/components/treatments/page/TreatmentQueryScreen';
import { useTreatmentReport } from '@/hooks/treatments/use-treatment-report';
import { useTranslation } from '@/hooks/use-translation';

export default function TreatmentScreen(): ReactNode {
  const { t } = useTranslation('treatments');
  const query = useTreatmentReport(String(useLocalSearchParams().id));
  return (
    <TreatmentQueryScreen title={t('pageTitle')} query={query} skeletonHeights={[220, 76, 280]}>
      {(report) => <TreatmentPage report={report} />}
    </TreatmentQueryScreen>
  );
}
