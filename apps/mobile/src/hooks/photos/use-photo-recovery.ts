import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { deleteOrphanFiles } from '@/services/photos/delete-photos';
import { takeInterruptedPick } from '@/services/photos/gallery-pick';

import { openAddPhoto } from './photo-navigation';
import { usePhotoStorage } from './use-photo-storage';

/** The cleanup lists every photo file, so it waits until the first screen is drawn. */
export const ORPHAN_CLEANUP_DELAY_MS = 3000;

/**
 * Finishes what the previous process left undone: a gallery pick, and files without a row. A
 * failure is not shown, because the user asked for neither and the cleanup runs at every launch.
 */
export function usePhotoRecovery(): void {
  const { imagePicker } = useAdapters();
  const storage = usePhotoStorage();
  const { mutate: resumePick } = useMutation({
    mutationFn: () => takeInterruptedPick(storage.database, imagePicker),
    onSuccess: (request) => request && openAddPhoto(request),
  });
  const { mutate: cleanUpFiles } = useMutation({ mutationFn: () => deleteOrphanFiles(storage) });

  useEffect(() => {
    resumePick();
    const timer = setTimeout(cleanUpFiles, ORPHAN_CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [resumePick, cleanUpFiles]);
}
