import type { DlqiCheckpoint } from '@psolace/core/programs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/hooks/use-translation';

export function DlqiSuggestionRow({ checkpoint }: { checkpoint: DlqiCheckpoint }): ReactNode {
  const { t } = useTranslation('programs');
  return (
    <ListRow
      icon="clipboard-outline"
      title={t(`dlqiSuggestion.${checkpoint}`)}
      subtitle={t('dlqiSuggestion.explanation')}
      onPress={() => router.push('/dlqi/questionnaire')}
    />
  );
}
