import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useOnForeground } from '@/hooks/use-on-foreground';

/**
 * Requests the permission on mount, and reads it again on return from the system settings.
 * Returns undefined until the request is answered.
 */
export function useCameraPermission(): boolean | undefined {
  const { camera } = useAdapters();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);
  useOnForeground(() => camera.hasPermission().then(setIsGranted, () => setIsGranted(false)));

  return isGranted;
}
