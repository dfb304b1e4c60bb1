import { describe, expect, it } from 'vitest';

import { buildDailyEntry } from '../../test/entries';
import { listDatesInRange } from '../dates';
import { getCalendarRange, listCalendarDays, listMonthsOfYear } from './calendar-grid';

// 2027-01-01 is a Friday.
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const SUNDAY = 0;
const MONDAY = 1;

describe('getCalendarRange', () => {
  it('ends February on the 29th in a leap year', () => {
    expect(getCalendarRange('2028-02-10', 'month')).toEqual({
      startDate: '2028-02-01',
      endDate: '2028-02-29',
    });
  });
});

describe('listMonthsOfYear', () => {
  it('covers each date of the year once', () => {
    const dates = listMonthsOfYear('2027-06-15').flatMap(listDatesInRange);

    expect(dates).toEqual(listDatesInRange({ startDate: '2027-01-01', endDate: '2027-12-31' }));
  });
});

describe('listCalendarDays', () => {
  it('puts a Sunday at the end of a row when weeks start on Monday', () => {
    expect(listCalendarDays(JANUARY, [], MONDAY)[2]).toMatchObject({ rowIndex: 0, columnIndex: 6 });
  });

  it('puts a Sunday at the start of a row when weeks start on Sunday', () => {
    expect(listCalendarDays(JANUARY, [], SUNDAY)[2]).toMatchObject({ rowIndex: 1, columnIndex: 0 });
  });

  it('attaches an entry to its date only', () => {
    const entry = buildDailyEntry({ date: '2027-01-05' });

    const loggedDays = listCalendarDays(JANUARY, [entry], MONDAY).filter((day) => day.entry);

    expect(loggedDays).toMatchObject([{ date: '2027-01-05', entry }]);
  });
});
