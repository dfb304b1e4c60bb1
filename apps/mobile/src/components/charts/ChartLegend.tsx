import { isDateInRange } from '@psolace/core/dates';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useTranslation } from '@/hooks/use-translation';
import { describeAggregation } from '@/i18n/describe-chart-labels';

import { type ChartContent, listPlottedSeries } from './chart-content';
import { LegendItem } from './LegendItem';

interface ChartLegendProps {
  content: ChartContent;
  textVariant: TextVariant;
}

export function ChartLegend({ content, textVariant }: ChartLegendProps): ReactNode {
  const { t } = useTranslation('charts');
  const aggregationNote = describeAggregation(content);
  const isAggregated = aggregationNote !== null;
  return (
    <Column gap="xs">
      <Row wrap gap="md" style={{ rowGap: spacing.xs }}>
        {listPlottedSeries(content).map(({ mark, label }) => (
          <LegendItem key={label} mark={mark} label={label} textVariant={textVariant} />
        ))}
        {content.flareDates?.some((date) => isDateInRange(date, content.range)) && (
          <LegendItem
            mark="flare"
            label={t(isAggregated ? 'flareDays' : 'flareDay')}
            textVariant={textVariant}
          />
        )}
      </Row>
      {isAggregated && (
        <AppText variant={textVariant} color="textSecondary">
          {aggregationNote}
        </AppText>
      )}
    </Column>
  );
}
