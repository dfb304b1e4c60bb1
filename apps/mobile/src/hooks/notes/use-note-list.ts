import type { DiaryNote } from '@psolace/core/notes';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDiaryQuery } from '@/hooks/use-diary-query';
import { searchDiaryNotes } from '@/services/notes';

const INITIAL_LIMIT = 20;

export interface NoteMatches {
  /** The trimmed text that `notes` match. It lags behind the search box while a search runs. */
  searchText: string;
  /** Newest first. */
  notes: DiaryNote[];
  /** False when older matches may follow. */
  isComplete: boolean;
}

export interface NoteList {
  query: UseQueryResult<NoteMatches>;
  inputText: string;
  changeInputText: (inputText: string) => void;
  loadOlderNotes: () => void;
}

/** Reads the newest matching notes and entry notes, and twice as many at each `loadOlderNotes`. */
export function useNoteList(): NoteList {
  const [inputText, setInputText] = useState('');
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const searchText = inputText.trim();

  const query = useDiaryQuery(
    ['diaryNotes', searchText, limit],
    async (database) => {
      const notes = await searchDiaryNotes(database, searchText, limit);
      return { searchText, notes, isComplete: notes.length < limit };
    },
    { keepsPreviousData: true },
  );

  return {
    query,
    inputText,
    changeInputText(text) {
      setInputText(text);
      setLimit(INITIAL_LIMIT);
    },
    loadOlderNotes() {
      if (query.data?.isComplete === false && !query.isPlaceholderData) setLimit(2 * limit);
    },
  };
}
