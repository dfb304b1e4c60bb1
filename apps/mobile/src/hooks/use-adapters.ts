import { createContext } from 'react';

import type { Adapters } from '@/adapters';

import { useRequiredContext } from './use-required-context';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}
