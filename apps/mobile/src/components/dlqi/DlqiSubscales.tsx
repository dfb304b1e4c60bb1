import { calculateDlqiSubscales, type DlqiAnswer } from '@psolace/core/dlqi';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';

export function DlqiSubscales({ answers }: { answers: DlqiAnswer[] }): ReactNode {
  const { t } = useTranslation(['dlqi', 'common']);
  return (
    <Section title={t('result.subscales')}>
      <Card>
        {calculateDlqiSubscales(answers).map(({ subscale, score, maxScore }) => {
          const label = t(`subscales.${subscale}`);
          const scoreText = t('common:valueOfMax', { value: score, max: maxScore });
          return (
            <Column
              key={subscale}
              accessible
              role="img"
              aria-label={`${label} ${scoreText}`}
              gap="xs"
            >
              <Row>
                <Column fill>
                  <AppText variant="secondary">{label}</AppText>
                </Column>
                <AppText variant="secondary" weight="semiBold">
                  {scoreText}
                </AppText>
              </Row>
              <Column aria-hidden>
                <ProgressBar label={label} progress={score / maxScore} />
              </Column>
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}
