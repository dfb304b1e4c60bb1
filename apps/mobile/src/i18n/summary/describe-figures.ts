import { type DoctorSummary, selectFirstAndLast, type SymptomSummary } from '@psolace/core/summary';

import { i18n } from '@/i18n';
import { formatNumber, formatScore } from '@/i18n/format';

import type { KeyFigure } from './summary-document';

function formatChange(values: string[]): string {
  return values.join(i18n.t('summaryDocument:change'));
}

function describeScore({ score: { comparison, mean } }: SymptomSummary): KeyFigure {
  if (comparison === null) {
    return { value: formatScore(mean), label: i18n.t('summaryDocument:figures.averageScore') };
  }
  return {
    value: formatChange([comparison.earlier.mean, comparison.later.mean].map(formatScore)),
    label: i18n.t('summaryDocument:figures.scoreChange'),
  };
}

function describeFlareDays({ flareDates, flareEpisodes }: SymptomSummary): KeyFigure {
  const label = i18n.t('summaryDocument:figures.flareDays', { count: flareDates.length });
  return {
    value: formatNumber(flareDates.length),
    label:
      flareDates.length > 1
        ? i18n.t('summaryDocument:figures.episodes', { label, count: flareEpisodes.length })
        : label,
  };
}

function describeDlqi(dlqiScores: DoctorSummary['dlqiScores']): KeyFigure {
  const scores = selectFirstAndLast(dlqiScores);
  const bands = [...new Set(scores.map(({ band }) => band))];
  return {
    value: formatChange(scores.map(({ total }) => formatNumber(total))),
    label: i18n.t('summaryDocument:figures.dlqi'),
    detail: formatChange(bands.map((band) => i18n.t(`dlqi:bands.${band}`))),
  };
}

export function describeFigures({ symptoms, dlqiScores }: DoctorSummary): KeyFigure[] {
  return [
    ...(symptoms ? [describeScore(symptoms), describeFlareDays(symptoms)] : []),
    ...(dlqiScores.length > 0 ? [describeDlqi(dlqiScores)] : []),
  ];
}
