import { getSeriesAxis } from '@psolace/core/charts';
import type { RunResults } from '@psolace/core/programs';
import type { ReactNode } from 'react';

import { createSeriesLine, getSeriesLabel } from '@/components/charts/chart-content';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/use-translation';
import { i18n } from '@/i18n';
import { formatScore } from '@/i18n/format';

import { ResultChart } from './ResultChart';
import { YesNoStrip } from './YesNoStrip';

function describeChange({ name, comparison }: RunResults['jointAnswers'][number]): string {
  if (comparison === null) return getSeriesLabel(name);
  const { earlier, later } = comparison;
  return name === 'fatigue'
    ? i18n.t('programResults:joints.fatigue', {
        earlier: formatScore(earlier.mean),
        later: formatScore(later.mean),
      })
    : i18n.t('programResults:joints.stiffness', {
        earlier: Math.round(earlier.mean),
        count: Math.round(later.mean),
      });
}

export function JointResults({ results }: { results: RunResults }): ReactNode {
  const { t } = useTranslation('programResults');
  const { range, jointAnswers } = results;
  if (jointAnswers.length === 0) return <Notice message={t('joints.missing')} />;

  const questions = jointAnswers.map((answers) => ({
    ...answers,
    axis: getSeriesAxis(answers.name, answers.series),
  }));
  const numericQuestions = questions.filter(({ axis }) => !axis.isYesNo);
  const yesNoQuestions = questions.filter(({ axis }) => axis.isYesNo);

  return (
    <>
      {numericQuestions.map(({ axis, ...answers }) => (
        <ResultChart
          key={answers.name}
          title={describeChange(answers)}
          subtitle={t(answers.comparison ? 'joints.comparedDays' : 'joints.answeredDays', {
            count: answers.series.length,
          })}
          content={{ range, axis, lines: [createSeriesLine(answers.name, answers.series)] }}
        />
      ))}
      {yesNoQuestions.length > 0 && (
        <ListCard>
          {yesNoQuestions.map(({ name, series }) => (
            <YesNoStrip key={name} label={getSeriesLabel(name)} range={range} series={series} />
          ))}
          <AppText variant="caption" color="textSecondary">
            {t('joints.legend')}
          </AppText>
        </ListCard>
      )}
    </>
  );
}
