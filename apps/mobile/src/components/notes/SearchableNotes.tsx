import type { DiaryNote } from '@psolace/core/notes';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { SCREEN_PADDING } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/layout';
import type { NoteList } from '@/hooks/notes/use-note-list';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatDate } from '@/i18n/format';

import { NoteCard } from './NoteCard';
import { NoteSearchBox } from './NoteSearchBox';

function isInSameMonth(note: DiaryNote, otherNote: DiaryNote | undefined): boolean {
  return note.date.slice(0, 7) === otherNote?.date.slice(0, 7);
}

export function SearchableNotes({ noteList }: { noteList: NoteList }): ReactNode {
  const { t } = useTranslation('notes');
  const listRef = useRef<FlashListRef<DiaryNote>>(null);
  const { query, searchText, matchCount, visibleNotes } = noteList;
  useAnnouncement(
    query.isPlaceholderData
      ? undefined
      : searchText && t('search.matchCount', { count: matchCount }),
  );

  const changeSearchText = (text: string): void => {
    noteList.changeSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <>
      <NoteSearchBox value={searchText} onChange={changeSearchText} />
      <FlashList
        ref={listRef}
        data={visibleNotes}
        onEndReached={noteList.loadNextPage}
        onEndReachedThreshold={3}
        keyExtractor={(note) => note.id}
        renderItem={({ item: note, index }) => (
          <Column gap="md" style={styles.item}>
            {!isInSameMonth(note, visibleNotes[index - 1]) && (
              <Section title={formatDate(note.date, 'longMonthYear')} />
            )}
            <NoteCard note={note} searchText={searchText.trim()} />
          </Column>
        )}
        ListEmptyComponent={
          query.isPlaceholderData ? (
            <Skeleton heights={[104, 104]} />
          ) : (
            <EmptyState
              icon="search"
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage')}
            />
          )
        }
        // Otherwise a new note is inserted above the visible ones, out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_PADDING}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
