import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchableNotes } from '@/components/notes/SearchableNotes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useNoteList } from '@/hooks/notes/use-note-list';
import { formatNumber } from '@/i18n/format';

export default function NotesScreen(): ReactNode {
  const { t } = useTranslation('notes');
  const noteList = useNoteList();
  const { query } = noteList;
  const addAction = {
    icon: 'add',
    label: t('add'),
    onPress: () => {
      // A search would hide the new note.
      noteList.changeSearchText('');
      router.navigate('/notes/new');
    },
  } as const;

  if (query.isSuccess && query.data.totalCount > 0) {
    const count = query.data.totalCount;
    return (
      <Screen
        eyebrow={t('count', { count, formattedCount: formatNumber(count) })}
        title={t('title')}
        scrollable={false}
        footer={<Button {...addAction} />}
      >
        <SearchableNotes noteList={noteList} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      <QueryView query={query} skeletonHeights={[52, 104, 104, 104, 104]}>
        {() => (
          <EmptyState
            icon="create-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={addAction}
          />
        )}
      </QueryView>
    </Screen>
  );
}
