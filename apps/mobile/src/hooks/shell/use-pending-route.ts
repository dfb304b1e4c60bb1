import { router } from 'expo-router';
import { useEffect } from 'react';

import { usePendingRouteStore } from '@/store/pending-route';

export function usePendingRoute(): void {
  const href = usePendingRouteStore((state) => state.href);
  useEffect(() => {
    if (!href) return;
    usePendingRouteStore.setState({ href: null });
    router.push(href);
  }, [href]);
}
