import type { DiaryNote } from '@psolace/core/notes';
import type { UseQueryResult } from '@tanstack/react-query';

import { listDiaryNotes } from '@/db/repositories/notes';
import { useDiaryQuery } from '@/hooks/use-diary-query';

/** Every note and daily entry note, newest first. */
export function useDiaryNotes(): UseQueryResult<DiaryNote[]> {
  return useDiaryQuery(['diaryNotes'], async (database) =>
    (await listDiaryNotes(database)).reverse(),
  );
}
