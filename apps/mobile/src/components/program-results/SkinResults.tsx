import { getSeriesAxis } from '@psolace/core/charts';
import type { RunResults } from '@psolace/core/programs';
import type { ReactNode } from 'react';

import { createSeriesLine } from '@/components/charts/chart-content';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/use-translation';
import { describeHighImpactSites } from '@/i18n/describe-entry';
import { formatNumber } from '@/i18n/format';

import { DatedAnswers } from './DatedAnswers';
import { ResultChart } from './ResultChart';

export function SkinResults({ results }: { results: RunResults }): ReactNode {
  const { t } = useTranslation(['programResults', 'entry']);
  const { range, bodySurfaceArea: series, siteAnswers } = results;
  const first = series.at(0);
  const last = series.at(-1);

  return (
    <>
      {first && last ? (
        <ResultChart
          title={t(first.value === last.value ? 'area.unchanged' : 'area.changed', {
            count: series.length,
            first: formatNumber(first.value),
            last: formatNumber(last.value),
          })}
          subtitle={t('area.counts', { count: series.length })}
          content={{
            range,
            axis: getSeriesAxis('bodySurfaceAreaPercent', series),
            lines: [createSeriesLine('bodySurfaceAreaPercent', series)],
          }}
        />
      ) : (
        <Notice message={t('area.missing')} />
      )}
      {siteAnswers.length > 0 && (
        <DatedAnswers
          title={t('entry:fields.highImpactSites')}
          answers={siteAnswers.map(({ date, sites }) => ({
            date,
            text: describeHighImpactSites(sites),
          }))}
        />
      )}
    </>
  );
}
