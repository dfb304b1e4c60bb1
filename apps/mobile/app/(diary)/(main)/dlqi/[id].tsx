import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DeleteDlqiResult } from '@/components/dlqi/DeleteDlqiResult';
import { DlqiAnswers } from '@/components/dlqi/DlqiAnswers';
import { DlqiScoreCard } from '@/components/dlqi/DlqiScoreCard';
import { DlqiSubscales } from '@/components/dlqi/DlqiSubscales';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDlqiResult } from '@/hooks/dlqi/use-dlqi-history';
import { useTranslation } from '@/hooks/use-translation';

export default function DlqiResultScreen(): ReactNode {
  const { t } = useTranslation('dlqi');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDlqiResult(id);
  if (query.data === null) return <NotFoundScreen />;
  return (
    <Screen eyebrow={t('title')} title={t('result.title')}>
      <QueryView query={query} skeletonHeights={[260, 280, 400]}>
        {(result) =>
          result && (
            <>
              <DlqiScoreCard result={result} />
              <DlqiSubscales answers={result.answers} />
              <DlqiAnswers answers={result.answers} />
              <DeleteDlqiResult result={result} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
