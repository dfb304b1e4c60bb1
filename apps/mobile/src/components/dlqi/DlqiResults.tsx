import type { DlqiResult } from '@psolace/core/dlqi';
import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useTranslation } from '@/hooks/use-translation';

import { DlqiHistory } from './DlqiHistory';
import { DlqiIntro } from './DlqiIntro';
import { DlqiScoreCard } from './DlqiScoreCard';
import { DlqiSubscales } from './DlqiSubscales';

/** The latest result and the history, or an introduction before the first result. */
export const DlqiResults = memo(function DlqiResults({
  history,
}: {
  history: DlqiResult[];
}): ReactNode {
  const { t } = useTranslation('dlqi');
  const [latestResult] = history;
  if (!latestResult) return <DlqiIntro />;
  return (
    <>
      <DlqiScoreCard result={latestResult} />
      <DlqiSubscales answers={latestResult.answers} />
      <DlqiHistory history={history} />
      <AppText variant="secondary" color="textSecondary">
        {t('about')}
      </AppText>
    </>
  );
});
