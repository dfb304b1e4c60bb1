import type { DlqiResult } from '@psolace/core/dlqi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';

import { DlqiHistory } from './DlqiHistory';
import { DlqiScoreCard } from './DlqiScoreCard';
import { DlqiSubscales } from './DlqiSubscales';

/** The latest result and the history, or an introduction before the first result. */
export function DlqiResults({ history }: { history: DlqiResult[] }): ReactNode {
  const { t } = useTranslation('dlqi');
  const [latestResult] = history;
  const explanation = (
    <AppText variant="secondary" color="textSecondary" align={latestResult ? undefined : 'center'}>
      {t('about')}
    </AppText>
  );

  if (!latestResult) {
    return (
      <>
        <EmptyState
          icon="clipboard-outline"
          title={t('intro.title')}
          message={t('intro.message')}
        />
        {explanation}
      </>
    );
  }
  return (
    <>
      <DlqiScoreCard result={latestResult} />
      <DlqiSubscales answers={latestResult.answers} />
      <DlqiHistory history={history} />
      {explanation}
    </>
  );
}
