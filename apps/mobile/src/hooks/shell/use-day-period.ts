import { useState } from 'react';

import { useOnForeground } from '@/hooks/use-on-foreground';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

function getCurrentDayPeriod(): DayPeriod {
  const hour = new Date().getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function useDayPeriod(): DayPeriod {
  const [dayPeriod, setDayPeriod] = useState(getCurrentDayPeriod);
  useOnForeground(() => setDayPeriod(getCurrentDayPeriod()));
  return dayPeriod;
}
