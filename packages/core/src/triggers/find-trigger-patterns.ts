import { getEarlierDate, getLaterDate, getTrailingRange, listDatesInRange } from '../dates';
import { calculateSum } from '../statistics';
import { type DiaryDays, listFactorSeries } from './factor-series';
import { getDirectionShare, type Hypothesis, listHypotheses } from './hypotheses';
import { TRIGGER_MIN_ENTRY_COUNT, TRIGGER_WINDOW_DAYS } from './limits';
import { createSlopeTest, estimateSlope, type SlopeTest, type SlopeTestResult } from './slope-test';
import { buildSymptomModel, type SymptomModel } from './symptom-model';
import type { TriggerEntry, TriggerPattern } from './trigger-pattern';

/** Half of the 5% limit on diaries with a false pattern: real diaries depart from the model. */
const SIGNIFICANCE_LEVEL = 0.025;

type Finding = Hypothesis & SlopeTestResult;

function selectRecentEntries(entries: readonly TriggerEntry[]): TriggerEntry[] {
  const lastDate = entries.map(({ date }) => date).reduce(getLaterDate);
  const { startDate } = getTrailingRange(lastDate, TRIGGER_WINDOW_DAYS);
  return entries.filter(({ date }) => date >= startDate);
}

function toDiaryDays(entries: TriggerEntry[]): DiaryDays {
  const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));
  const dates = [...entriesByDate.keys()];
  const range = { startDate: dates.reduce(getEarlierDate), endDate: dates.reduce(getLaterDate) };
  return listDatesInRange(range).map((date) => entriesByDate.get(date));
}

function compareEvidence(first: Finding, second: Finding): number {
  return first.pValue / first.weight - second.pValue / second.weight;
}

/** The weighted Bonferroni correction: the thresholds of all hypotheses sum to the level. */
function isSignificant(finding: Finding, totalWeight: number): boolean {
  const weight = finding.weight * getDirectionShare(finding.series.id, finding.direction);
  return finding.pValue < (SIGNIFICANCE_LEVEL * weight) / totalWeight;
}

/** Filters before it sorts: the fall after a one-day rise can have the smaller p-value. */
function findBestLag(findings: Finding[], totalWeight: number): Finding | undefined {
  return findings.filter((finding) => isSignificant(finding, totalWeight)).sort(compareEvidence)[0];
}

function testHypothesis(
  hypothesis: Hypothesis,
  model: SymptomModel,
  testSlope: SlopeTest,
): Finding {
  return {
    ...hypothesis,
    ...testSlope(model.buildExposure(hypothesis.series, hypothesis.lagDays)),
  };
}

/** Tests `finding` again with `confirmedFindings` among the controls. */
function retestFinding(
  finding: Finding,
  confirmedFindings: Finding[],
  model: SymptomModel,
): Finding {
  // The following day's exposure lets a confirmed effect fade at its own rate.
  const exposures = confirmedFindings.flatMap(({ series, lagDays }) => [
    model.buildExposure(series, lagDays),
    model.buildExposure(series, lagDays + 1),
  ]);
  const testSlope = createSlopeTest(model.scores, [...model.calendarControls, ...exposures]);
  return testHypothesis(finding, model, testSlope);
}

/** Drops a factor that only follows a stronger one, as sleep quality follows sleep hours. */
function removeRedundantFindings(
  findings: Finding[],
  model: SymptomModel,
  totalWeight: number,
): Finding[] {
  const confirmedFindings = findings.slice(0, 1);
  for (const finding of findings.slice(1)) {
    const adjustedFinding = retestFinding(finding, confirmedFindings, model);
    if (isSignificant(adjustedFinding, totalWeight)) confirmedFindings.push(adjustedFinding);
  }
  return confirmedFindings;
}

/** Returns null when the following day's exposure reverses the direction of the effect. */
function estimatePattern(finding: Finding, model: SymptomModel): TriggerPattern | null {
  const { series, lagDays, sampleSize } = finding;
  // Without this control, an effect that fades faster than the model assumes is underestimated.
  const controls = [...model.calendarControls, model.buildExposure(series, lagDays + 1)];
  const slope = estimateSlope(model.scores, controls, model.buildExposure(series, lagDays));
  if (Math.sign(slope) !== finding.direction) return null;
  return { ...series.id, lagDays, effectSize: slope * series.contrast, sampleSize };
}

/**
 * Returns the factors associated with the symptom score in the latest 365 days of `entries`,
 * strongest evidence first. docs/trigger-finder.md explains the method.
 */
export function findTriggerPatterns(entries: readonly TriggerEntry[]): TriggerPattern[] {
  if (entries.length === 0) return [];
  const recentEntries = selectRecentEntries(entries);
  if (recentEntries.length < TRIGGER_MIN_ENTRY_COUNT) return [];

  const days = toDiaryDays(recentEntries);
  const model = buildSymptomModel(days);
  const testSlope = createSlopeTest(model.scores, model.calendarControls);
  const hypothesesByFactor = listFactorSeries(days).map((series) => listHypotheses(days, series));
  const totalWeight = calculateSum(hypothesesByFactor.flat().map(({ weight }) => weight));

  const findings = hypothesesByFactor
    .map((hypotheses) =>
      hypotheses.map((hypothesis) => testHypothesis(hypothesis, model, testSlope)),
    )
    .flatMap((factorFindings) => findBestLag(factorFindings, totalWeight) ?? [])
    .sort(compareEvidence);
  return removeRedundantFindings(findings, model, totalWeight).flatMap(
    (finding) => estimatePattern(finding, model) ?? [],
  );
}
