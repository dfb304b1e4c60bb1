import { createNoteSearch, type DiaryNote } from '@psolace/core/notes';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { countDiaryNotes, listLatestDiaryNotes } from '@/db/repositories/notes';
import { useDiaryQuery } from '@/hooks/use-diary-query';

const PAGE_SIZE = 50;

export interface NoteList {
  query: UseQueryResult<{ totalCount: number }>;
  searchText: string;
  matchCount: number;
  /** The loaded pages of the matching notes, newest first. */
  visibleNotes: DiaryNote[];
  changeSearchText: (searchText: string) => void;
  loadNextPage: () => void;
}

/** Reads notes and entry notes a page at a time. Only a search reads all of them. */
export function useNoteList(): NoteList {
  const [searchText, setSearchText] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const rowLimit = searchText.trim() === '' ? visibleCount : null;

  const query = useDiaryQuery(
    ['diaryNotes', rowLimit],
    async (database) => {
      const totalCount = await countDiaryNotes(database);
      return { totalCount, notes: await listLatestDiaryNotes(database, rowLimit ?? totalCount) };
    },
    { keepsPreviousData: true },
  );
  const searchNotes = useMemo(() => createNoteSearch(query.data?.notes ?? []), [query.data]);
  const matches = useMemo(() => searchNotes(searchText), [searchNotes, searchText]);
  const visibleNotes = useMemo(() => matches.slice(0, visibleCount), [matches, visibleCount]);

  return {
    query,
    searchText,
    matchCount: matches.length,
    visibleNotes,
    changeSearchText(text) {
      setSearchText(text);
      setVisibleCount(PAGE_SIZE);
    },
    loadNextPage() {
      if (visibleNotes.length === visibleCount) setVisibleCount(visibleCount + PAGE_SIZE);
    },
  };
}
