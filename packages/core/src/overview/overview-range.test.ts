import { describe, expect, it } from 'vitest';

import { getDefaultPreset, getPresetRange, type RangePreset } from './overview-range';

const TODAY = '2027-01-09';

describe('getPresetRange', () => {
  it.each<[RangePreset, string]>([
    ['twoWeeks', '2026-12-27'],
    ['eightWeeks', '2026-11-15'],
    ['sixMonths', '2026-07-10'],
    ['all', '2020-03-01'],
  ])('runs %s from %s to today', (preset, expectedStartDate) => {
    expect(getPresetRange(preset, TODAY, '2020-03-01')).toEqual({
      startDate: expectedStartDate,
      endDate: TODAY,
    });
  });

  it.each([null, '2027-01-10'])('starts "all" today when firstDate is %s', (firstDate) => {
    expect(getPresetRange('all', TODAY, firstDate).startDate).toBe(TODAY);
  });
});

describe('getDefaultPreset', () => {
  it.each([
    ['2026-12-27', 'twoWeeks'],
    ['2026-12-26', 'eightWeeks'],
  ])('gives a diary that starts on %s the preset %s', (firstDate, expectedPreset) => {
    expect(getDefaultPreset(TODAY, firstDate)).toBe(expectedPreset);
  });
});
