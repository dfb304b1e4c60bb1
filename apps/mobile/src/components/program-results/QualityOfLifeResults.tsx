import { buildDlqiHistory } from '@psolace/core/dlqi';
import type { DlqiCheckpoint, RunResults } from '@psolace/core/programs';
import type { ReactNode } from 'react';

import { DlqiAttribution } from '@/components/dlqi/DlqiAttribution';
import { DlqiHistoryRow } from '@/components/dlqi/DlqiHistoryRow';
import { DlqiSuggestionRow } from '@/components/programs/DlqiSuggestionRow';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/use-translation';

interface QualityOfLifeResultsProps {
  results: RunResults;
  suggestion: DlqiCheckpoint | null;
}

export function QualityOfLifeResults({
  results,
  suggestion,
}: QualityOfLifeResultsProps): ReactNode {
  const { t } = useTranslation('programResults');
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
          {buildDlqiHistory(dlqiResponses)
            .reverse()
            .map((result) => (
              <DlqiHistoryRow key={result.id} result={result} />
            ))}
          <DlqiAttribution />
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
