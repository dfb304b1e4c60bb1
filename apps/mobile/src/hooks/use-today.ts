import type { LocalDate } from '@psolace/core/dates';
import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';

export const TodayContext = createContext<LocalDate | null>(null);

/** The device's date. It changes at midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
