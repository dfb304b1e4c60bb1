import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TreatmentPage } from '@/components/treatments/page/TreatmentPage';
import { TreatmentReportLoader } from '@/components/treatments/page/TreatmentReportLoader';

export default function TreatmentScreen(): ReactNode {
  const { t } = useTranslation('treatments');
  return (
    <TreatmentReportLoader title={t('pageTitle')} skeletonHeights={[220, 76, 280]}>
      {(report) => <TreatmentPage report={report} />}
    </TreatmentReportLoader>
  );
}
