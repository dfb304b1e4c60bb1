import { DLQI_ITEMS } from '@psolace/core/dlqi';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DlqiResults } from '@/components/dlqi/DlqiResults';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDlqiDraftProgress } from '@/hooks/dlqi/use-dlqi-draft';
import { useDlqiHistory } from '@/hooks/dlqi/use-dlqi-history';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';

export default function DlqiScreen(): ReactNode {
  const { t } = useTranslation('dlqi');
  const today = useToday();
  const query = useDlqiHistory();
  const answeredCount = useDlqiDraftProgress();
  const latestResult = query.data?.[0];

  const actionLabel =
    answeredCount > 0
      ? t('resume', { answered: answeredCount, total: DLQI_ITEMS.length })
      : t(latestResult ? 'startAnother' : 'start');

  return (
    <Screen
      // Resets the scroll position, so that a new result is in view.
      key={latestResult?.id}
      eyebrow={t('abbreviation')}
      title={t('title')}
      footer={
        query.isSuccess && (
          <Button
            variant={latestResult?.date === today ? 'secondary' : 'primary'}
            label={actionLabel}
            onPress={() => router.navigate('/dlqi/questionnaire')}
          />
        )
      }
    >
      <QueryView query={query} skeletonHeights={[260, 280, 260]}>
        {(history) => <DlqiResults history={history} />}
      </QueryView>
    </Screen>
  );
}
