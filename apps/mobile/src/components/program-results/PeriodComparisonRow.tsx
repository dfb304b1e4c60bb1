import { getTrend, type PeriodComparison } from '@psolace/core/statistics';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTranslation } from '@/hooks/use-translation';
import { formatScore } from '@/i18n/format';

const TREND_BADGES = {
  lower: { icon: 'arrow-down', tone: 'primary' },
  steady: { icon: 'remove', tone: 'neutral' },
  higher: { icon: 'arrow-up', tone: 'flare' },
} as const;

interface PeriodComparisonRowProps {
  label: string;
  comparison: PeriodComparison;
}

export function PeriodComparisonRow({ label, comparison }: PeriodComparisonRowProps): ReactNode {
  const { t } = useTranslation('programResults');
  const isLargeText = useIsLargeText();
  const trend = getTrend(comparison);

  return (
    <Row accessible justify="space-between" wrap>
      <Column style={isLargeText && { width: '100%' }}>
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="heading">
          {t('change', {
            earlier: formatScore(comparison.earlier.mean),
            later: formatScore(comparison.later.mean),
          })}
        </AppText>
      </Column>
      <Badge label={t(`periods.trends.${trend}`)} {...TREND_BADGES[trend]} />
    </Row>
  );
}
