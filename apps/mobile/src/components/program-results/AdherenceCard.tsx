import type { DiaryAdherence, ProgramRun } from '@psolace/core/programs';
import type { ReactNode } from 'react';

import { RunStatusBadge } from '@/components/programs/RunStatusBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTranslation } from '@/hooks/use-translation';
import { describeLoggedDays } from '@/i18n/describe-program';

interface AdherenceCardProps {
  run: ProgramRun;
  adherence: DiaryAdherence;
}

export function AdherenceCard({ run, adherence }: AdherenceCardProps): ReactNode {
  const { t } = useTranslation('programResults');
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;

  return (
    <Card>
      <Container gap="lg">
        <ScoreRing
          label={describeLoggedDays(adherence)}
          valueText={String(adherence.loggedDayCount)}
          caption={t('ofDays', { count: adherence.elapsedDayCount })}
          progress={adherence.percent / 100}
        />
        <Column fill={!isLargeText} gap="sm">
          <RunStatusBadge status={run.status} />
          <Column>
            <AppText weight="semiBold">{t('adherence', { percent: adherence.percent })}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {t('adherenceExplanation')}
            </AppText>
          </Column>
        </Column>
      </Container>
    </Card>
  );
}
