import { getSeriesAxis } from '@psolace/core/charts';
import type { RunResults } from '@psolace/core/programs';
import { countYesDays } from '@psolace/core/statistics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createSeriesLine, getSeriesLabel } from '@/components/charts/chart-content';
import { Notice } from '@/components/ui/Notice';
import { i18n } from '@/i18n';
import { formatScore } from '@/i18n/format';

import { ResultChart } from './ResultChart';

function describeAnswers({ name, series, comparison }: RunResults['jointAnswers'][number]): string {
  const label = getSeriesLabel(name);
  if (name !== 'morningStiffnessMinutes' && name !== 'fatigue') {
    return i18n.t('programResults:joints.yesDays', { label, count: countYesDays(series) });
  }
  if (comparison === null) return label;
  const formatMean = name === 'fatigue' ? formatScore : Math.round;
  return i18n.t(`programResults:joints.${name}`, {
    earlier: formatMean(comparison.earlier.mean),
    later: formatMean(comparison.later.mean),
  });
}

export function JointResults({ results }: { results: RunResults }): ReactNode {
  const { t } = useTranslation('programResults');
  if (results.jointAnswers.length === 0) return <Notice message={t('joints.missing')} />;

  return results.jointAnswers.map((answers) => (
    <ResultChart
      key={answers.name}
      title={describeAnswers(answers)}
      subtitle={t('joints.answeredDays', { count: answers.series.length })}
      content={{
        range: results.range,
        axis: getSeriesAxis(answers.name, answers.series),
        lines: [createSeriesLine(answers.name, answers.series)],
      }}
    />
  ));
}
