import type { DiaryNote } from '@psolace/core/notes';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { SCREEN_PADDING } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/layout';
import type { NoteList, NoteMatches } from '@/hooks/notes/use-note-list';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

import { NoteCard } from './NoteCard';
import { NoteSearchBox } from './NoteSearchBox';

function isInSameMonth(note: DiaryNote, otherNote: DiaryNote | undefined): boolean {
  return note.date.slice(0, 7) === otherNote?.date.slice(0, 7);
}

interface SearchableNotesProps {
  noteList: NoteList;
  matches: NoteMatches;
}

export function SearchableNotes({ noteList, matches }: SearchableNotesProps): ReactNode {
  const { t } = useTranslation('notes');
  const listRef = useRef<FlashListRef<DiaryNote>>(null);
  const { searchText, notes, isComplete } = matches;
  useAnnouncement(
    searchText &&
      (isComplete ? t('search.matchCount', { count: notes.length }) : t('search.manyMatches')),
  );

  const changeInputText = (text: string): void => {
    noteList.changeInputText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  // Memoized, so that a keystroke or a change of focus renders no row.
  const renderNote = useCallback<ListRenderItem<DiaryNote>>(
    ({ item: note, index }) => (
      <Column gap="md" style={styles.item}>
        {!isInSameMonth(note, notes[index - 1]) && (
          <Section title={formatDate(note.date, 'longMonthYear')} />
        )}
        <NoteCard note={note} searchText={searchText} />
      </Column>
    ),
    [notes, searchText],
  );

  return (
    <>
      <NoteSearchBox value={noteList.inputText} onChange={changeInputText} />
      <FlashList
        ref={listRef}
        data={notes}
        onEndReached={noteList.loadOlderNotes}
        onEndReachedThreshold={1.5}
        keyExtractor={(note) => note.id}
        renderItem={renderNote}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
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
