import {
  countNotRelevantAnswers,
  DLQI_BAND_RANGES,
  DLQI_MAX_TOTAL,
  type DlqiResult,
} from '@psolace/core/dlqi';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

import { DlqiAttribution } from './DlqiAttribution';
import { DlqiChangeNotice } from './DlqiChangeNotice';

export function DlqiScoreCard({ result }: { result: DlqiResult }): ReactNode {
  const { t } = useTranslation('dlqi');
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  const { date, total, band, answers, change } = result;
  const notRelevantCount = countNotRelevantAnswers(answers);

  return (
    <Card>
      <Container gap="lg">
        <ScoreRing
          label={t('result.score', { total, max: DLQI_MAX_TOTAL })}
          valueText={String(total)}
          caption={t('result.scoreMax', { max: DLQI_MAX_TOTAL })}
          progress={total / DLQI_MAX_TOTAL}
          color={total >= DLQI_BAND_RANGES.veryLarge.min ? 'flare' : 'primary'}
        />
        <Column gap="xs" fill={!isLargeText}>
          <AppText variant="label" color="textSecondary">
            {formatDate(date, 'dayMonthYear')}
          </AppText>
          <AppText role="heading" variant="heading">
            {t(`bands.${band}`)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('result.bandRange', DLQI_BAND_RANGES[band])}
          </AppText>
        </Column>
      </Container>
      {change && <DlqiChangeNotice change={change} />}
      {notRelevantCount > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('result.notRelevant', { count: notRelevantCount })}
        </AppText>
      )}
      <DlqiAttribution />
    </Card>
  );
}
