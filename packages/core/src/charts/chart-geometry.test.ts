import { describe, expect, it } from 'vitest';

import { buildSeries, repeatValue } from '../../test/statistics';
import { getTrailingRange } from '../dates';
import type { ChartData } from './chart-data';
import { buildChartGeometry, type ChartGeometry } from './chart-geometry';
import { SYMPTOM_AXIS } from './value-axis';

const TEN_DAYS = { startDate: '2027-01-01', endDate: '2027-01-10' };
const TEN_YEARS = getTrailingRange('2027-01-10', 3650);

function buildGeometry(overrides: Partial<ChartData>, fontSize = 10): ChartGeometry {
  return buildChartGeometry(
    { range: TEN_DAYS, axis: SYMPTOM_AXIS, lines: [], ...overrides },
    { width: 320, height: 160, fontSize },
  );
}

function countSubpaths(path = ''): number {
  return path.split('M').length - 1;
}

describe('lines', () => {
  const seriesWithGap = buildSeries('2027-01-01', [1, 2, null, 4]);

  it('breaks a daily line at an unlogged day', () => {
    const { lines } = buildGeometry({ lines: [{ series: seriesWithGap }] });

    expect(countSubpaths(lines[0]?.linePath)).toBe(2);
  });

  it('draws a dot for a day without neighbours', () => {
    const { lines } = buildGeometry({ lines: [{ series: seriesWithGap }] });

    expect(countSubpaths(lines[0]?.dotPath)).toBe(1);
  });

  it('connects a sparse line across days without a value', () => {
    const { lines } = buildGeometry({ lines: [{ series: seriesWithGap, isSparse: true }] });

    expect(countSubpaths(lines[0]?.linePath)).toBe(1);
  });

  it('draws a dot for each sparse point inside the range', () => {
    const series = buildSeries('2026-12-31', [9, 1, null, 3]);

    const { lines } = buildGeometry({ lines: [{ series, isSparse: true }] });

    expect(countSubpaths(lines[0]?.dotPath)).toBe(2);
  });

  it('returns empty paths for an empty series', () => {
    const { lines } = buildGeometry({ lines: [{ series: [] }] });

    expect(lines[0]).toMatchObject({ linePath: '', areaPath: '', dotPath: '', spreadPath: '' });
  });
});

describe('aggregation', () => {
  const oneBadDay = buildSeries(TEN_YEARS.startDate, repeatValue(1, 3650).with(2000, 10));

  it('extends the spread to a single peak day in ten years', () => {
    const { lines, layout } = buildGeometry({ range: TEN_YEARS, lines: [{ series: oneBadDay }] });

    expect(lines[0]?.spreadPath).toContain(`,${layout.plot.top}L`);
  });

  it('extends a peak bar to a single peak day in ten years', () => {
    const { barPeakPath, layout } = buildGeometry({
      range: TEN_YEARS,
      bars: { series: oneBadDay, axis: SYMPTOM_AXIS },
    });

    expect(barPeakPath).toContain(`,${layout.plot.top}H`);
  });

  it('marks a single flare day in ten years', () => {
    const { flarePath } = buildGeometry({ range: TEN_YEARS, flareDates: ['2020-05-05'] });

    expect(countSubpaths(flarePath)).toBe(1);
  });
});

describe('bars', () => {
  it('draws a bar for a value of 0 and none for an unanswered day', () => {
    const series = buildSeries('2027-01-01', [0, null, 5]);

    const { barPath } = buildGeometry({ bars: { series, axis: SYMPTOM_AXIS } });

    expect(countSubpaths(barPath)).toBe(2);
  });
});

describe('bands', () => {
  it('covers the upper half of the plot for the upper half of the axis', () => {
    const { bands, layout } = buildGeometry({ bands: [{ min: 5, max: 10 }] });
    const { left, right, top, bottom } = layout.plot;

    expect(bands[0]?.rectangle).toEqual({
      x: left,
      y: top,
      width: right - left,
      height: (bottom - top) / 2,
    });
  });
});

describe('date labels', () => {
  it('labels the first, middle and last date', () => {
    const dates = buildGeometry({}).dateLabels.map((label) => label.date);

    expect(dates).toEqual(['2027-01-01', '2027-01-06', '2027-01-10']);
  });

  it('omits the middle date at a large font size', () => {
    expect(buildGeometry({}, 24).dateLabels).toHaveLength(2);
  });

  it('labels a range of one day once', () => {
    expect(buildGeometry({ range: getTrailingRange('2027-01-01', 1) }).dateLabels).toHaveLength(1);
  });
});

describe('events', () => {
  it('omits an event outside the range', () => {
    const geometry = buildGeometry({ events: [{ date: '2026-12-31', label: 'Started cream' }] });

    expect(geometry).toMatchObject({ eventPath: '', eventLabels: [] });
  });

  it('puts a label on the left of a rule near the right edge', () => {
    const geometry = buildGeometry({ events: [{ date: '2027-01-10', label: 'Started cream' }] });

    expect(geometry.eventLabels).toMatchObject([{ text: 'Started cream', textAnchor: 'end' }]);
  });

  it('puts overlapping labels in different rows', () => {
    const { eventLabels } = buildGeometry({
      events: [
        { date: '2027-01-03', label: 'Stopped cream' },
        { date: '2027-01-04', label: 'Started tablets' },
      ],
    });

    expect(new Set(eventLabels.map((label) => label.y)).size).toBe(2);
  });

  it('keeps labels above the plot', () => {
    const { eventLabels, layout } = buildGeometry({
      events: repeatValue({ date: '2027-01-03', label: 'Started cream' }, 3),
    });

    expect(Math.max(...eventLabels.map((label) => label.y))).toBeLessThan(layout.plot.top);
  });

  it('interrupts a rule at the label of another event', () => {
    const { eventPath } = buildGeometry({
      events: [
        { date: '2027-01-03', label: 'Stopped cream' },
        { date: '2027-01-04', label: 'Started tablets' },
      ],
    });

    expect(countSubpaths(eventPath)).toBe(3);
  });

  it('keeps the rule of an event whose label finds no row', () => {
    const { eventLabels, eventPath } = buildGeometry({
      events: repeatValue({ date: '2027-01-03', label: 'Started cream' }, 4),
    });

    expect([countSubpaths(eventPath), eventLabels.length]).toEqual([4, 3]);
  });

  it('wraps a label that fits on neither side', () => {
    const { eventLabels } = buildGeometry({
      events: [{ date: '2027-01-05', label: 'Started Calcipotriol betamethasone foam' }],
    });

    expect(eventLabels.map(({ text }) => text)).toEqual([
      'Started Calcipotriol',
      'betamethasone foam',
    ]);
  });

  it('truncates a word that fits on neither side', () => {
    const { eventLabels } = buildGeometry({
      events: [{ date: '2027-01-05', label: 'x'.repeat(80) }],
    });

    expect(eventLabels[0]?.text).toMatch(/^x{20,30}…$/);
  });
});
