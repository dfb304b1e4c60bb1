import { addDays, type LocalDate, toInstant, toLocalDate } from '@psolace/core/dates';
import { createContext, useEffect, useState } from 'react';

import { useOnForeground } from './use-on-foreground';
import { useRequiredContext } from './use-required-context';

export const TodayContext = createContext<LocalDate | null>(null);

/** The device's date. It changes at midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}

/** Tracks the value that `TodayContext` provides. */
export function useDeviceDate(): LocalDate {
  const [now, setNow] = useState(() => new Date());
  useOnForeground(() => setNow(new Date()));

  useEffect(() => {
    const nextMidnight = toInstant(addDays(toLocalDate(now), 1), '00:00');
    const timer = setTimeout(() => setNow(new Date()), nextMidnight.getTime() - Date.now());
    return () => clearTimeout(timer);
  }, [now]);

  return toLocalDate(now);
}
