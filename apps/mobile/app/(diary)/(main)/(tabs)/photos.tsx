import type { ReactNode } from 'react';

import { JournalScreen } from '@/components/photos/journal/JournalScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBodyPoints } from '@/hooks/photos/use-body-points';
import { useTranslation } from '@/hooks/use-translation';

export default function PhotosRoute(): ReactNode {
  const { t } = useTranslation('photos');
  const query = useBodyPoints();
  if (query.isSuccess) return <JournalScreen points={query.data} />;
  return (
    <Screen navigation="none" eyebrow={t('journal.emptyEyebrow')} title={t('title')}>
      <QueryView query={query} skeletonHeights={[346, 284]} />
    </Screen>
  );
}
