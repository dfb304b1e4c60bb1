import { calculateMean, type Series } from '@psolace/core/statistics';
import type { ReactNode } from 'react';

import { StatTiles } from '@/components/ui/StatTiles';
import { useTranslation } from '@/hooks/use-translation';
import { formatNumber, formatScore } from '@/i18n/format';

interface EntryStatTilesProps {
  /** The symptom score of each logged day. */
  scores: Series;
  flareDayCount: number;
}

export function EntryStatTiles({ scores, flareDayCount }: EntryStatTilesProps): ReactNode {
  const { t } = useTranslation('overview');
  const meanScore = calculateMean(scores);
  return (
    <StatTiles
      stats={[
        {
          value: meanScore === null ? '–' : formatScore(meanScore),
          label: t('stats.averageScore'),
        },
        {
          value: formatNumber(flareDayCount),
          label: t('stats.flareDays', { count: flareDayCount }),
        },
        {
          value: formatNumber(scores.length),
          label: t('stats.daysLogged', { count: scores.length }),
        },
      ]}
    />
  );
}
