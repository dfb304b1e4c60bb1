import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SearchableNotes } from '@/components/notes/SearchableNotes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useNoteList } from '@/hooks/notes/use-note-list';
import { useTranslation } from '@/hooks/use-translation';

export default function NotesScreen(): ReactNode {
  const { t } = useTranslation('notes');
  const noteList = useNoteList();
  const { query } = noteList;
  const header = { eyebrow: t('eyebrow'), title: t('title') };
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
      <Screen {...header} scrollable={false} footer={<Button {...addAction} />}>
        <SearchableNotes noteList={noteList} matches={query.data} />
      </Screen>
    );
  }
  return (
    <Screen {...header}>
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
