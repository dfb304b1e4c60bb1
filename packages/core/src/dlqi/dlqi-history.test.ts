import { describe, expect, it } from 'vitest';

import { buildDlqiResponse } from '../../test/dlqi';
import { buildDlqiHistory, toDlqiSeries } from './dlqi-history';

describe('buildDlqiHistory', () => {
  it('compares each response with the one before it', () => {
    const history = buildDlqiHistory([
      buildDlqiResponse({ date: '2026-11-01', total: 18 }),
      buildDlqiResponse({ date: '2026-12-01', total: 12 }),
      buildDlqiResponse({ date: '2027-01-01', total: 13 }),
    ]);

    expect(history.map((result) => result.change)).toEqual([
      { difference: 1, trend: 'steady', sinceDate: '2026-12-01' },
      { difference: -6, trend: 'better', sinceDate: '2026-11-01' },
      null,
    ]);
  });

  it('orders by completedAt when westward travel moved the local date back', () => {
    const history = buildDlqiHistory([
      buildDlqiResponse({ date: '2027-01-08', completedAt: '2027-01-09T06:00:00.000Z' }),
      buildDlqiResponse({ date: '2027-01-09', completedAt: '2027-01-08T16:00:00.000Z' }),
    ]);

    expect(history.map((result) => result.date)).toEqual(['2027-01-08', '2027-01-09']);
  });
});

describe('toDlqiSeries', () => {
  it('keeps only the latest response of a date', () => {
    const history = buildDlqiHistory([
      buildDlqiResponse({ date: '2026-12-01', total: 18 }),
      buildDlqiResponse({ completedAt: '2027-01-09T08:00:00.000Z', total: 30 }),
      buildDlqiResponse({ completedAt: '2027-01-09T09:00:00.000Z', total: 7 }),
    ]);

    expect(toDlqiSeries(history)).toEqual([
      { date: '2026-12-01', value: 18 },
      { date: '2027-01-09', value: 7 },
    ]);
  });
});
