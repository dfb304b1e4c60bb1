import { type ReactNode, useEffect, useState } from 'react';

import { openDiaryDatabase } from '@/db/open-diary-database';
import { useAdapters } from '@/hooks/use-adapters';
import { type Diary, DiaryContext } from '@/hooks/use-diary';

import { FailureScreen } from './FailureScreen';
import { QueryScope } from './QueryScope';

interface DiaryProviderProps {
  userId: string;
  children: ReactNode;
}

/** Keeps the account's database and query cache open for as long as it is mounted. */
export function DiaryProvider({ userId, children }: DiaryProviderProps): ReactNode {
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

  if (hasFailed) return <FailureScreen reason="diaryError" onRetry={() => setHasFailed(false)} />;
  if (!diary) return null;
  return (
    <DiaryContext value={diary}>
      <QueryScope>{children}</QueryScope>
    </DiaryContext>
  );
}
