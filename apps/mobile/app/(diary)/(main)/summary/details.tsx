import type { ReactNode } from 'react';

import { DetailsForm } from '@/components/summary/DetailsForm';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDetailsFormData } from '@/hooks/summary/use-summary-options';
import { useTranslation } from '@/hooks/use-translation';

export default function SummaryDetailsScreen(): ReactNode {
  const { t } = useTranslation('summary');
  const query = useDetailsFormData();
  const header = { eyebrow: t('title'), title: t('details.title') };

  if (query.isSuccess) return <DetailsForm header={header} formData={query.data} />;
  return (
    <Screen {...header}>
      <QueryView query={query} skeletonHeights={[96, 96, 96]} />
    </Screen>
  );
}
