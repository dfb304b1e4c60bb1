import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';

import { useDiaryConnection } from '@/hooks/shell/use-diary-connection';
import { DiaryContext } from '@/hooks/use-diary';

import { FailureScreen } from './FailureScreen';
import { QueryScope } from './QueryScope';

interface DiaryProviderProps {
  userId: string;
  children: ReactNode;
}

/** Keeps the account's database, query cache and decoded photos for as long as it is mounted. */
export function DiaryProvider({ userId, children }: DiaryProviderProps): ReactNode {
  const { diary, hasFailed, retryOpening } = useDiaryConnection(userId);
  useEffect(() => () => void Image.clearMemoryCache(), []);

  if (hasFailed) return <FailureScreen reason="diaryError" onRetry={retryOpening} />;
  if (!diary) return null;
  return (
    <DiaryContext value={diary}>
      <QueryScope>{children}</QueryScope>
    </DiaryContext>
  );
}
