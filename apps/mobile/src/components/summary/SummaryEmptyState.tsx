import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';

/** Without `onShowAll`, the whole diary is empty. */
export function SummaryEmptyState({ onShowAll }: { onShowAll?: () => void }): ReactNode {
  const { t } = useTranslation('summary');
  const today = useToday();
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={
        onShowAll
          ? { label: t('empty.showAll'), onPress: onShowAll }
          : { label: t('empty.logToday'), onPress: () => router.navigate(`/entry/${today}`) }
      }
    />
  );
}
