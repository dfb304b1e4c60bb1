import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchableNotes } from '@/components/notes/SearchableNotes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDiaryNotes } from '@/hooks/notes/use-diary-notes';
import { formatNumber } from '@/i18n/format';

export default function NotesScreen(): ReactNode {
  const { t } = useTranslation('notes');
  const query = useDiaryNotes();
  const [searchText, setSearchText] = useState('');
  const addAction = {
    icon: 'add',
    label: t('add'),
    onPress: () => {
      // A search would hide the new note.
      setSearchText('');
      router.navigate('/notes/new');
    },
  } as const;

  if (query.isSuccess && query.data.length > 0) {
    const count = query.data.length;
    return (
      <Screen
        eyebrow={t('count', { count, formattedCount: formatNumber(count) })}
        title={t('title')}
        scrollable={false}
        footer={<Button {...addAction} />}
      >
        <SearchableNotes
          notes={query.data}
          searchText={searchText}
          onSearchTextChange={setSearchText}
        />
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
