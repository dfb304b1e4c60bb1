import { describeAge } from './describe-age';
import { formatDate } from './format';

const NOW = new Date('2027-01-09T18:00');

it.each([
  ['2027-01-09T18:05', 'just now'],
  ['2027-01-09T17:59', '1 minute ago'],
  ['2027-01-09T16:00', '2 hours ago'],
  ['2027-01-08T09:00', 'yesterday'],
  ['2027-01-07T23:00', '2 days ago'],
  ['2026-12-24T12:00', formatDate('2026-12-24', 'dayMonthYear')],
])('describes %s as "%s"', (localTimestamp, expected) => {
  expect(describeAge(new Date(localTimestamp), NOW)).toBe(expected);
});
