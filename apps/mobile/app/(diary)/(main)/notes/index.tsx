import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchableNotes } from '@/components/notes/SearchableNotes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useNoteCount, useNoteList } from '@/hooks/notes/use-note-list';
import { formatNumber } from '@/i18n/format';

export default function NotesScreen(): ReactNode {
  const { t } = useTranslation('notes');
  const noteList = useNoteList();
  const count = useNoteCount();
  const { query } = noteList;
  const addAction = {
    icon: 'add',
    label: t('add'),
    onPress: () => {
      // A search would hide the new note.
      noteList.changeInputText('');
      router.navigate('/notes/new');
    },
  } as const;

  if (query.isSuccess && (query.data.notes.length > 0 || query.data.searchText !== '')) {
    return (
      <Screen
        eyebrow={count ? t('count', { count, formattedCount: formatNumber(count) }) : undefined}
        title={t('title')}
        scrollable={false}
        footer={<Button {...addAction} />}
      >
        <SearchableNotes noteList={noteList} matches={query.data} />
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
