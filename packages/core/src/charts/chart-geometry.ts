import { type DateLabel, listDateLabels, listValueLabels, type ValueLabel } from './axis-labels';
import { buildBarPath, buildFlarePath } from './bucket-marks';
import type { ChartBand, ChartData, ChartLine, ValueAxis } from './chart-data';
import { type ChartLayout, type ChartSize, createChartLayout, scaleValue } from './chart-layout';
import { buildEventGeometry, type TextLabel } from './event-geometry';
import { buildLineGeometry, type LineGeometry } from './line-geometry';
import { createHorizontalRulePath } from './shapes';

interface BandGeometry {
  rectangle: { x: number; y: number; width: number; height: number };
}

/**
 * A chart in SVG coordinates, without colours or formatted text. Each `...Path` is SVG path data,
 * and an empty string when there is nothing to draw. Lines and bands keep the caller's own fields.
 */
export interface ChartGeometry<
  Line extends ChartLine = ChartLine,
  Band extends ChartBand = ChartBand,
> {
  layout: ChartLayout;
  bands: (Band & BandGeometry)[];
  gridPath: string;
  barPath: string;
  /** Bars as high as the highest day of each aggregated bucket. */
  barPeakPath: string;
  eventPath: string;
  lines: (Line & LineGeometry)[];
  flarePath: string;
  valueLabels: ValueLabel[];
  barValueLabels: ValueLabel[];
  dateLabels: DateLabel[];
  eventLabels: TextLabel[];
}

function buildBandGeometry(band: ChartBand, axis: ValueAxis, layout: ChartLayout): BandGeometry {
  const { plot } = layout;
  const top = scaleValue(layout, axis, band.max);
  const height = scaleValue(layout, axis, band.min) - top;
  return {
    rectangle: { x: plot.left, y: top, width: plot.right - plot.left, height },
  };
}

export function buildChartGeometry<Line extends ChartLine, Band extends ChartBand>(
  data: ChartData<Line, Band>,
  size: ChartSize,
): ChartGeometry<Line, Band> {
  const { axis, lines, bars, bands = [], flareDates = [], events = [] } = data;
  const fullLayout = createChartLayout(data, size);
  const eventGeometry = buildEventGeometry(events, fullLayout);
  const plot = { ...fullLayout.plot, top: fullLayout.plot.top + eventGeometry.height };
  const layout = { ...fullLayout, plot };

  return {
    layout,
    bands: bands.map((band) => ({ ...band, ...buildBandGeometry(band, axis, layout) })),
    gridPath: axis.ticks
      .map((tick) =>
        createHorizontalRulePath(scaleValue(layout, axis, tick), plot.left, plot.right),
      )
      .join(''),
    barPath: bars ? buildBarPath(bars, 'mean', layout) : '',
    barPeakPath: bars && layout.daysPerBucket > 1 ? buildBarPath(bars, 'max', layout) : '',
    eventPath: eventGeometry.path,
    lines: lines.map((line) => ({ ...line, ...buildLineGeometry(line, axis, layout) })),
    flarePath: buildFlarePath(flareDates, layout),
    valueLabels: listValueLabels(axis, 'left', layout),
    barValueLabels: bars ? listValueLabels(bars.axis, 'right', layout) : [],
    dateLabels: listDateLabels(layout),
    eventLabels: eventGeometry.labels,
  };
}
