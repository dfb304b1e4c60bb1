import type { ReactNode } from 'react';

import { DlqiQuestionnaire } from '@/components/dlqi/DlqiQuestionnaire';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDlqiDraft } from '@/hooks/dlqi/use-dlqi-draft';
import { useTranslation } from '@/hooks/use-translation';

export default function DlqiQuestionnaireScreen(): ReactNode {
  const { t } = useTranslation('dlqi');
  const query = useDlqiDraft();
  if (query.isSuccess) return <DlqiQuestionnaire draft={query.data} />;
  return (
    <Screen navigation="close" eyebrow={t('abbreviation')} title={t('title')}>
      <QueryView query={query} skeletonHeights={[110, 56, 56, 56, 56]} />
    </Screen>
  );
}
