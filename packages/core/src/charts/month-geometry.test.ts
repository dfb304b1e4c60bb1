import { describe, expect, it } from 'vitest';

import { buildDailyEntry, buildSymptomRatings } from '../../test/entries';
import type { CalendarDay } from '../calendar';
import { buildMonthGeometry, type MonthGeometry } from './month-geometry';

const TODAY = '2027-01-09';

function buildDayGeometry(overrides: Partial<CalendarDay>): MonthGeometry {
  return buildMonthGeometry(
    [{ date: TODAY, entry: null, rowIndex: 0, columnIndex: 0, ...overrides }],
    TODAY,
  );
}

describe('buildMonthGeometry', () => {
  it('adds a logged day to the path of its severity level only', () => {
    const { severityPaths } = buildDayGeometry({ entry: buildDailyEntry(buildSymptomRatings(5)) });

    expect(severityPaths.map(Boolean)).toEqual([false, false, true, false, false]);
  });

  it('draws a low-scoring day with joint swelling as a flare diamond', () => {
    const { flarePath } = buildDayGeometry({ entry: buildDailyEntry({ jointSwelling: true }) });

    expect(flarePath).toBe('M7,1L13,7L7,13L1,7Z');
  });

  it('draws today without an entry as unlogged', () => {
    expect(buildDayGeometry({ date: TODAY }).unloggedPath).not.toBe('');
  });

  it('does not draw tomorrow as unlogged', () => {
    expect(buildDayGeometry({ date: '2027-01-10' }).unloggedPath).toBe('');
  });
});
