import { addDays, toInstant, toLocalDate } from '@psolace/core/dates';
import { type ReactNode, useEffect, useState } from 'react';

import { useOnForeground } from '@/hooks/use-on-foreground';
import { TodayContext } from '@/hooks/use-today';

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const [now, setNow] = useState(() => new Date());
  const today = toLocalDate(now);
  useOnForeground(() => setNow(new Date()));

  useEffect(() => {
    const nextMidnight = toInstant(addDays(today, 1), '00:00');
    const timer = setTimeout(() => setNow(new Date()), nextMidnight.getTime() - now.getTime());
    return () => clearTimeout(timer);
  }, [now, today]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
