import { createContext } from 'react';

import type { DatabaseHandle } from '@/db/database';

import { useRequiredContext } from './use-required-context';

/** The open diary of the current account. */
export interface Diary extends DatabaseHandle {
  userId: string;
}

export const DiaryContext = createContext<Diary | null>(null);

export function useDiary(): Diary {
  return useRequiredContext(DiaryContext, 'DiaryContext');
}
