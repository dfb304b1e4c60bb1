import { useMemo } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useDiary } from '@/hooks/use-diary';
import type { PhotoStorage } from '@/services/photos/photo-storage';

export function usePhotoStorage(): PhotoStorage {
  const { fileSystem, imageManipulator } = useAdapters();
  const { database, userId } = useDiary();
  return useMemo(
    () => ({ database, fileSystem, imageManipulator, userId }),
    [database, fileSystem, imageManipulator, userId],
  );
}
