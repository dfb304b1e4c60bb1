import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import {
  addDays,
  addMonths,
  countDaysBetween,
  fromDayNumber,
  getWeekday,
  toInstant,
  toLocalDate,
} from './local-date';

const arbitraryDate = fc.integer({ min: 16_000, max: 30_000 }).map(fromDayNumber);

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'])(
  'in %s',
  (timeZone) => {
    it('countDaysBetween inverts addDays', () => {
      vi.stubEnv('TZ', timeZone);

      fc.assert(
        fc.property(arbitraryDate, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
          expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
        }),
      );
    });

    it('toLocalDate inverts toInstant at both ends of a day', () => {
      vi.stubEnv('TZ', timeZone);

      fc.assert(
        fc.property(arbitraryDate, fc.constantFrom('00:00', '23:59'), (date, time) => {
          expect(toLocalDate(toInstant(date, time))).toBe(date);
        }),
      );
    });

    it('getWeekday returns 6 for a Saturday', () => {
      vi.stubEnv('TZ', timeZone);

      expect(getWeekday('2027-01-09')).toBe(6);
    });
  },
);

it('toLocalDate returns the local date when the UTC date is a day later', () => {
  vi.stubEnv('TZ', 'America/Chicago');

  expect(toLocalDate(new Date('2027-01-10T05:30:00Z'))).toBe('2027-01-09');
});

it('addDays includes a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('addMonths stops at the end of a shorter month', () => {
  expect(addMonths('2027-08-31', -6)).toBe('2027-02-28');
});
