import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TreatmentPage } from '@/components/treatments/page/TreatmentPage';
import { TreatmentQueryScreen } from '@/components/treatments/page/TreatmentQueryScreen';
import { useTreatmentReport } from '@/hooks/treatments/use-treatment-report';

export default function TreatmentScreen(): ReactNode {
  const { t } = useTranslation('treatments');
  const query = useTreatmentReport(String(useLocalSearchParams().id));
  return (
    <TreatmentQueryScreen title={t('pageTitle')} query={query} skeletonHeights={[220, 76, 280]}>
      {(report) => <TreatmentPage report={report} />}
    </TreatmentQueryScreen>
  );
}
