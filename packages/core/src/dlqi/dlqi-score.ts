import {
  DLQI_ITEMS,
  DLQI_MAX_ITEM_SCORE,
  DLQI_MAX_TOTAL,
  type DlqiAnswer,
  type DlqiSubscale,
} from './dlqi-items';

/** In ascending order of effect. */
export const DLQI_BANDS = ['noEffect', 'small', 'moderate', 'veryLarge', 'extremelyLarge'] as const;
export type DlqiBand = (typeof DLQI_BANDS)[number];

/** Inclusive totals. */
export const DLQI_BAND_RANGES: Record<DlqiBand, { min: number; max: number }> = {
  noEffect: { min: 0, max: 1 },
  small: { min: 2, max: 5 },
  moderate: { min: 6, max: 10 },
  veryLarge: { min: 11, max: 20 },
  extremelyLarge: { min: 21, max: DLQI_MAX_TOTAL },
};

interface DlqiSubscaleScore {
  subscale: DlqiSubscale;
  score: number;
  maxScore: number;
}

export function calculateDlqiTotal(answers: readonly DlqiAnswer[]): number {
  return answers.reduce<number>((total, answer) => total + (answer ?? 0), 0);
}

export function getDlqiBand(total: number): DlqiBand {
  return DLQI_BANDS.find((band) => total <= DLQI_BAND_RANGES[band].max) ?? 'extremelyLarge';
}

export function scoreDlqiAnswers(answers: readonly DlqiAnswer[]): {
  total: number;
  band: DlqiBand;
} {
  const total = calculateDlqiTotal(answers);
  return { total, band: getDlqiBand(total) };
}

export function countNotRelevantAnswers(answers: readonly DlqiAnswer[]): number {
  return answers.filter((answer) => answer === null).length;
}

/** Returns the six sub-scales in item order. */
export function calculateDlqiSubscales(answers: readonly DlqiAnswer[]): DlqiSubscaleScore[] {
  const subscales = new Set(DLQI_ITEMS.map((item) => item.subscale));
  return [...subscales].map((subscale) => {
    const subscaleAnswers = answers.filter((_, index) => DLQI_ITEMS[index]?.subscale === subscale);
    return {
      subscale,
      score: calculateDlqiTotal(subscaleAnswers),
      maxScore: subscaleAnswers.length * DLQI_MAX_ITEM_SCORE,
    };
  });
}
