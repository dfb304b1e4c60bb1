import {
  getRunProgress,
  getWeekRange,
  type ProgramRun,
  WEEK_NUMBERS,
} from '@psolace/core/programs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { guides } from '@/i18n/en/guides';
import { formatDateRange } from '@/i18n/format';

import { WeekMarker } from './WeekMarker';

/** Links to the eight guides of `run`, with their dates while it is active. */
export function RunWeekList({ run }: { run: ProgramRun }): ReactNode {
  const { t } = useTranslation('programs');
  const progress = getRunProgress(run, useToday());
  const isActive = run.status === 'active';

  return (
    <ListCard>
      {WEEK_NUMBERS.map((weekNumber) => {
        const isCurrent = isActive && weekNumber === progress.weekNumber;
        const dates = isCurrent
          ? t('week.current')
          : formatDateRange(getWeekRange(run, weekNumber), 'dayMonth');
        const status = run.readGuideWeeks.includes(weekNumber) ? t('week.read', { dates }) : dates;
        return (
          <ListRow
            key={weekNumber}
            leading={<WeekMarker weekNumber={weekNumber} isCurrent={isCurrent} />}
            title={guides[run.type][weekNumber].title}
            subtitle={isActive ? status : undefined}
            onPress={() => router.push(`/programs/runs/${run.id}/${weekNumber}`)}
          />
        );
      })}
    </ListCard>
  );
}
