import { countDaysInRange, DAYS_PER_WEEK } from '@psolace/core/dates';
import type { SymptomCourse } from '@psolace/core/overview';
import {
  type ChartSeriesName,
  COMPARISON_PERIOD_DAYS,
  getTrend,
  type PeriodComparison,
} from '@psolace/core/statistics';

import { getSeriesLabel } from '@/components/charts/chart-content';
import { i18n } from '@/i18n';
import { formatScore } from '@/i18n/format';

const DAYS_PER_YEAR = 365.25;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;

function describeTimeAgo({ earlier, later }: PeriodComparison): string {
  const dayCount = countDaysInRange({
    startDate: earlier.range.startDate,
    endDate: later.range.endDate,
  });
  if (dayCount >= 2 * DAYS_PER_YEAR) {
    return i18n.t('overview:timeAgo.years', { count: Math.round(dayCount / DAYS_PER_YEAR) });
  }
  if (dayCount >= 3 * DAYS_PER_MONTH) {
    return i18n.t('overview:timeAgo.months', { count: Math.round(dayCount / DAYS_PER_MONTH) });
  }
  return i18n.t('overview:timeAgo.weeks', { count: Math.round(dayCount / DAYS_PER_WEEK) });
}

/** Returns the finding of `course`, or only its name when it has no comparison. */
export function describeCourse({ name, comparison }: SymptomCourse): string {
  const label = getSeriesLabel(name);
  if (comparison === null) return label;
  const subject = name === 'symptomScore' || name === 'skinScore' ? name : 'symptom';
  const timeAgo = describeTimeAgo(comparison);
  return i18n.t(`overview:titles.${subject}.${getTrend(comparison)}`, { label, timeAgo });
}

/** Mentions each of the two courses that has changed. */
export function describeSkinAndJoints(skin: SymptomCourse, joints: SymptomCourse): string {
  if (skin.comparison === null || joints.comparison === null) {
    return i18n.t('overview:titles.skinAndJoints');
  }
  const skinTrend = getTrend(skin.comparison);
  const jointTrend = getTrend(joints.comparison);
  if (skinTrend === 'steady') {
    return jointTrend === 'steady'
      ? i18n.t('overview:titles.skinAndJointsSteady')
      : describeCourse(joints);
  }
  if (jointTrend === 'steady') return describeCourse(skin);
  return i18n.t(`overview:titles.bothChanged.${skinTrend}.${jointTrend}`, {
    timeAgo: describeTimeAgo(skin.comparison),
  });
}

/** Returns the figures behind a title, or null when `courses` have no comparison. */
export function describePeriodMeans(
  courses: readonly { name: ChartSeriesName; comparison: PeriodComparison | null }[],
): string | null {
  const count = courses.length;
  const changes = courses.flatMap(({ name, comparison }) => {
    if (comparison === null) return [];
    return i18n.t('overview:periodChange', {
      count,
      label: getSeriesLabel(name).toLowerCase(),
      earlier: formatScore(comparison.earlier.mean),
      later: formatScore(comparison.later.mean),
    });
  });
  if (changes.length === 0) return null;
  return i18n.t('overview:periodMeans', {
    count,
    dayCount: COMPARISON_PERIOD_DAYS,
    changes: changes.join(', '),
  });
}
