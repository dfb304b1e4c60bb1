import { calculateMean, extractSeries, type SymptomEntry } from '@psolace/core/statistics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/components/ui/StatTiles';
import { formatNumber, formatScore } from '@/i18n/format';

interface EntryStatTilesProps {
  entries: SymptomEntry[];
  flareDayCount: number;
}

export function EntryStatTiles({ entries, flareDayCount }: EntryStatTilesProps): ReactNode {
  const { t } = useTranslation('overview');
  const meanScore = calculateMean(extractSeries(entries, 'symptomScore'));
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
          value: formatNumber(entries.length),
          label: t('stats.daysLogged', { count: entries.length }),
        },
      ]}
    />
  );
}
