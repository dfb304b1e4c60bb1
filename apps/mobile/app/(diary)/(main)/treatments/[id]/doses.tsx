import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoseHistoryPage } from '@/components/treatments/page/DoseHistoryPage';
import { TreatmentReportLoader } from '@/components/treatments/page/TreatmentReportLoader';

export default function DoseHistoryScreen(): ReactNode {
  const { t } = useTranslation('doses');
  return (
    <TreatmentReportLoader title={t('history.showAll')} skeletonHeights={[70, 70, 70, 70]}>
      {({ treatment }) => <DoseHistoryPage treatment={treatment} />}
    </TreatmentReportLoader>
  );
}
