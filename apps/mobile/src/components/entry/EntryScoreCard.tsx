import {
  calculateSymptomScore,
  type DailyEntry,
  getFlareReason,
  SYMPTOM_RANGE,
  SYMPTOMS,
} from '@psolace/core/entries';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { useTranslation } from '@/hooks/use-translation';
import { formatScore } from '@/i18n/format';

// In points of unscaled text.
const RATINGS_MIN_WIDTH = 150;
const LABEL_WIDTH = 72;
const VALUE_WIDTH = 18;

interface EntryScoreCardProps {
  title: string;
  entry: DailyEntry;
  children?: ReactNode;
}

export function EntryScoreCard({ title, entry, children }: EntryScoreCardProps): ReactNode {
  const { t } = useTranslation(['entry', 'common']);
  const { fontScale } = useWindowDimensions();
  const score = calculateSymptomScore(entry);
  const flareReason = getFlareReason(entry);
  const { max } = SYMPTOM_RANGE;

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Row>
          <Icon name="checkmark-circle" size={20} />
          <AppText role="heading" weight="semiBold">
            {title}
          </AppText>
        </Row>
        {flareReason && <Badge tone="flare" icon="flame" label={t('flareDay')} />}
      </Row>
      <Row gap="xl" justify="center" wrap>
        <ScoreRing
          label={t('score', { score: formatScore(score) })}
          valueText={formatScore(score)}
          caption={t('scoreMax')}
          progress={score / max}
          color={flareReason ? 'flare' : 'primary'}
        />
        <Column gap="xs" style={{ flexGrow: 1, flexBasis: RATINGS_MIN_WIDTH * fontScale }}>
          {SYMPTOMS.map((symptom) => (
            <Row
              key={symptom}
              accessible
              role="img"
              aria-label={`${t(`fields.${symptom}`)} ${t('common:valueOfMax', { value: entry[symptom], max })}`}
            >
              <AppText
                variant="secondary"
                color="textSecondary"
                style={{ minWidth: LABEL_WIDTH * fontScale }}
              >
                {t(`fields.${symptom}`)}
              </AppText>
              <Column fill aria-hidden>
                <ProgressBar
                  label={t(`fields.${symptom}`)}
                  progress={entry[symptom] / max}
                  color={symptom === 'jointPain' ? 'jointSeries' : 'primary'}
                />
              </Column>
              <AppText
                variant="secondary"
                weight="semiBold"
                align="right"
                style={{ minWidth: VALUE_WIDTH * fontScale }}
              >
                {entry[symptom]}
              </AppText>
            </Row>
          ))}
        </Column>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t(`explanation.${flareReason ?? 'none'}`)}
      </AppText>
      {children}
    </Card>
  );
}
