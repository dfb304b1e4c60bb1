import { expect, it } from 'vitest';

import { getEditWindow } from './edit-window';

it('reaches back 30 days without a run', () => {
  expect(getEditWindow('2027-01-09', null)).toEqual({
    startDate: '2026-12-10',
    endDate: '2027-01-09',
  });
});

it.each(['2027-01-08', '2026-11-20'])('reaches back to a run that started on %s', (startDate) => {
  expect(getEditWindow('2027-01-09', startDate).startDate).toBe(startDate);
});

it('includes today when the run starts later', () => {
  expect(getEditWindow('2027-01-09', '2027-01-10').startDate).toBe('2027-01-09');
});
