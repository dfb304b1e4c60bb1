import type { Correlation } from '@psolace/core/statistics';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useTranslation } from '@/hooks/use-translation';

const coefficientFormatter = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

function formatCoefficient(coefficient: number): string {
  // A coefficient that rounds to zero would otherwise keep its minus sign.
  return coefficientFormatter
    .format(Math.abs(coefficient) < 0.005 ? 0 : coefficient)
    .replace('-', '−');
}

export function CorrelationBadge({ correlation }: { correlation: Correlation }): ReactNode {
  const { t } = useTranslation('overview');
  if (correlation.status !== 'calculated') {
    return <Badge tone="neutral" label={t(`comparison.results.${correlation.status}`)} />;
  }
  const coefficient = formatCoefficient(correlation.coefficient);
  return <Badge label={t('comparison.results.calculated', { coefficient })} />;
}
