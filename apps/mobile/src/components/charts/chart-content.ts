import type { ChartBand, ChartBars, ChartData, ChartLine, ValueAxis } from '@psolace/core/charts';
import { BODY_REGIONS } from '@psolace/core/entries';
import type { ChartSeriesName, Series } from '@psolace/core/statistics';

import type { LineVariant } from '@/constants/chart-styles';
import { i18n } from '@/i18n';
import { formatNumber, formatScore } from '@/i18n/format';

export interface StyledLine extends ChartLine {
  label: string;
  variant: LineVariant;
  /** Always shows one decimal, as every score in the app does. */
  isScore?: boolean;
}

export interface StyledBand extends ChartBand {
  color: string;
}

export interface ChartContent extends ChartData<StyledLine, StyledBand> {
  /** A touch selects among the dates of the first line. */
  lines: readonly [StyledLine, ...StyledLine[]];
  bars?: ChartBars & { label: string };
}

/** A line or the bars of a chart. */
export interface PlottedSeries extends Pick<StyledLine, 'series' | 'label' | 'isScore'> {
  mark: LineVariant | 'bar';
  axis: ValueAxis;
}

const SERIES_UNITS: Partial<
  Record<ChartSeriesName, 'units' | 'minutes' | 'bodyPercent' | 'handprints'>
> = {
  alcoholUnits: 'units',
  exerciseMinutes: 'minutes',
  morningStiffnessMinutes: 'minutes',
  bodySurfaceAreaPercent: 'bodyPercent',
  head: 'handprints',
  arms: 'handprints',
  trunk: 'handprints',
  legs: 'handprints',
};

/** The answers that a program asks for once a week. */
const WEEKLY_SERIES_NAMES: readonly ChartSeriesName[] = [
  'bodySurfaceAreaPercent',
  'highImpactSites',
  ...BODY_REGIONS,
];

export function getSeriesLabel(name: ChartSeriesName): string {
  return i18n.t(`charts:series.${name}`);
}

/** Returns the label of a series with its unit, where it has one. */
export function getLegendLabel(name: ChartSeriesName): string {
  const label = getSeriesLabel(name);
  const unit = SERIES_UNITS[name];
  return unit ? i18n.t(`charts:labelWithUnit.${unit}`, { label }) : label;
}

/** Returns the line of an entry series, with the label and stroke that it has in every chart. */
export function createSeriesLine(name: ChartSeriesName, series: Series): StyledLine {
  return {
    series,
    label: getLegendLabel(name),
    variant: name === 'jointPain' ? 'joint' : 'primary',
    isScore: name === 'symptomScore' || name === 'skinScore',
    isSparse: WEEKLY_SERIES_NAMES.includes(name),
  };
}

export function listPlottedSeries({ axis, lines, bars }: ChartContent): PlottedSeries[] {
  const plottedLines = lines.map((line) => ({ ...line, mark: line.variant, axis }));
  return bars ? [{ ...bars, mark: 'bar' }, ...plottedLines] : plottedLines;
}

export function formatChartValue(value: number, axis: ValueAxis, isScore = false): string {
  if (axis.isYesNo) return i18n.t(value === 0 ? 'no' : 'yes');
  return isScore ? formatScore(value) : formatNumber(value);
}
