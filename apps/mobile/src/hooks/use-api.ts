import { createContext } from 'react';

import type { ApiClient } from '@/api/client';

import { useRequiredContext } from './use-required-context';

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext');
}
