import { formatDate, formatDateRange } from './format';

it('formats a range of one day as that date', () => {
  const date = '2027-01-09';

  expect(formatDateRange({ startDate: date, endDate: date })).toBe(
    formatDate(date, 'dayMonthYear'),
  );
});
