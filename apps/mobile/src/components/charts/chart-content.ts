import type { ChartBand, ChartBars, ChartData, ChartLine, ValueAxis } from '@psolace/core/charts';
import type { Series, SeriesName } from '@psolace/core/statistics';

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

export function getSeriesLabel(name: SeriesName): string {
  return i18n.t(`charts:series.${name}`);
}

/** Returns the line of an entry series, with the label and stroke that it has in every chart. */
export function createSeriesLine(name: SeriesName, series: Series): StyledLine {
  const hasUnit =
    name === 'alcoholUnits' ||
    name === 'exerciseMinutes' ||
    name === 'bodySurfaceAreaPercent' ||
    name === 'morningStiffnessMinutes';
  return {
    series,
    label: hasUnit ? i18n.t(`charts:seriesWithUnit.${name}`) : getSeriesLabel(name),
    variant: name === 'jointPain' ? 'joint' : 'primary',
    isScore: name === 'symptomScore' || name === 'skinScore',
    isSparse: name === 'bodySurfaceAreaPercent' || name === 'highImpactSites',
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
