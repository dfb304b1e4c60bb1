import { PROGRAM_DAY_COUNT, PROGRAM_WEEK_COUNT } from '@psolace/core/programs';
import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useTranslation } from '@/hooks/use-translation';

export function RunProgressBar({ dayNumber }: { dayNumber: number }): ReactNode {
  const { t } = useTranslation('programs');
  return (
    <ProgressBar
      label={t('progressLabel')}
      progress={dayNumber / PROGRAM_DAY_COUNT}
      segmentCount={PROGRAM_WEEK_COUNT}
    />
  );
}
