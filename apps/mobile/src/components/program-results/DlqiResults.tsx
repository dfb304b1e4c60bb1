import type { DlqiCheckpoint, RunResults } from '@psolace/core/programs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DlqiSuggestionRow } from '@/components/programs/DlqiSuggestionRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/i18n/format';

interface DlqiResultsProps {
  results: RunResults;
  suggestion: DlqiCheckpoint | null;
}

export function DlqiResults({ results, suggestion }: DlqiResultsProps): ReactNode {
  const { t } = useTranslation(['programResults', 'dlqi', 'dlqiQuestions']);
  const { dlqiResponses, dlqiChange } = results;

  return (
    <>
      {dlqiResponses.length === 0 ? (
        <Notice message={t('dlqi.missing')} />
      ) : (
        <ListCard>
          {dlqiChange ? (
            <ListRow
              title={t(`dlqi.${dlqiChange.trend}`, { points: Math.abs(dlqiChange.difference) })}
              subtitle={t('dlqi.explanation')}
            />
          ) : (
            <ListRow title={t('dlqi.noChangeTitle')} subtitle={t('dlqi.noChange')} />
          )}
          {dlqiResponses.map(({ id, date, band, total }) => (
            <ListRow
              key={id}
              title={formatDate(date, 'dayMonth')}
              subtitle={t(`dlqi:bands.${band}`)}
              trailing={<AppText variant="heading">{total}</AppText>}
            />
          ))}
          <AppText variant="caption" color="textSecondary">
            {t('dlqiQuestions:attribution')}
          </AppText>
        </ListCard>
      )}
      {suggestion && (
        <Card>
          <DlqiSuggestionRow checkpoint={suggestion} />
        </Card>
      )}
    </>
  );
}
