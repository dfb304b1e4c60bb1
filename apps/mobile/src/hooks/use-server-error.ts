import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { ApiError } from '@/api/api-error';

import { useAdapters } from './use-adapters';

const OFFLINE_ERROR = new ApiError({ kind: 'offline' });

/**
 * Returns the error of a server query, or an offline error as soon as the phone has no network.
 * Repeats the query when the network returns.
 */
export function useServerError(query: Pick<UseQueryResult, 'error' | 'refetch'>): Error | null {
  const { network } = useAdapters();
  const [isOffline, setIsOffline] = useState(false);
  const handleConnectionChange = useEffectEvent((isNowOffline: boolean) => {
    if (isOffline && !isNowOffline) void query.refetch();
    setIsOffline(isNowOffline);
  });
  useEffect(() => network.watchConnection((value) => handleConnectionChange(value)), [network]);

  return query.error ?? (isOffline ? OFFLINE_ERROR : null);
}
