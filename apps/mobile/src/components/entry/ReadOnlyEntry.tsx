import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';
import type { EntryFormData } from '@/services/entries';
import { navigateBack } from '@/services/navigation';

import { EntryAnswers } from './EntryAnswers';
import { EntryScoreCard } from './EntryScoreCard';

/** A day outside the edit window. */
export function ReadOnlyEntry({ date, entry, editWindow }: EntryFormData): ReactNode {
  const { t } = useTranslation(['entry', 'common']);
  const action = { label: t('common:back'), onPress: navigateBack };
  const message = t('readOnly.message', { date: formatDate(editWindow.startDate, 'dayMonthYear') });

  if (entry) {
    return (
      <>
        <EntryScoreCard title={t('readOnly.logged')} entry={entry} />
        <EntryAnswers entry={entry} />
        <Notice
          icon="lock-closed-outline"
          message={date > editWindow.endDate ? t('readOnly.futureMessage') : message}
        />
      </>
    );
  }
  if (date > editWindow.endDate) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('readOnly.futureTitle')}
        message={t('readOnly.futureMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('readOnly.emptyTitle')}
      message={message}
      action={action}
    />
  );
}
