import { useEffect, useState } from 'react';

import { openDiaryDatabase } from '@/db/open-diary-database';
import { useAdapters } from '@/hooks/use-adapters';
import type { Diary } from '@/hooks/use-diary';

interface DiaryConnection {
  /** Null until the database is open. */
  diary: Diary | null;
  hasFailed: boolean;
  retryOpening: () => void;
}

/** Keeps the database of `userId` open for as long as the calling component is mounted. */
export function useDiaryConnection(userId: string): DiaryConnection {
  const { sqlite } = useAdapters();
  const [diary, setDiary] = useState<Diary | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    const handlePromise = openDiaryDatabase(sqlite, userId).catch(() => null);
    void handlePromise.then((handle) =>
      handle ? setDiary({ ...handle, userId }) : setHasFailed(true),
    );
    return () => void handlePromise.then((handle) => handle?.closeDatabase());
  }, [sqlite, userId, hasFailed]);

  return { diary, hasFailed, retryOpening: () => setHasFailed(false) };
}
