import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DoseHistoryPage } from '@/components/treatments/page/DoseHistoryPage';
import { TreatmentQueryScreen } from '@/components/treatments/page/TreatmentQueryScreen';
import { useTreatment } from '@/hooks/treatments/use-treatment-report';
import { useTranslation } from '@/hooks/use-translation';

export default function DoseHistoryScreen(): ReactNode {
  const { t } = useTranslation('doses');
  const query = useTreatment(String(useLocalSearchParams().id));
  return (
    <TreatmentQueryScreen
      title={t('history.showAll')}
      query={query}
      skeletonHeights={[70, 70, 70, 70]}
    >
      {(treatment) => <DoseHistoryPage treatment={treatment} />}
    </TreatmentQueryScreen>
  );
}
