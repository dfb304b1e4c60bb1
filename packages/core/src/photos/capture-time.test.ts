import { describe, expect, it } from 'vitest';

import { editCaptureTime, getCaptureClockTime, getCaptureTime } from './capture-time';

const NOW = new Date(2027, 0, 9, 20, 14, 30);
const CURRENT_CAPTURE_TIME = { takenAt: NOW.toISOString(), date: '2027-01-09' };
/** Taken in the evening of 4 January, in a time zone west of the device's. */
const WESTERN_CAPTURE_TIME = {
  takenAt: new Date(2027, 0, 5, 4, 0).toISOString(),
  date: '2027-01-04',
};

describe('getCaptureTime', () => {
  it('reads an EXIF time as local time', () => {
    expect(getCaptureTime('2026:07:04 23:45:12', NOW)).toEqual({
      takenAt: new Date(2026, 6, 4, 23, 45, 12).toISOString(),
      date: '2026-07-04',
    });
  });

  it.each([
    ['missing', null],
    ['blank', '    :  :     :  :  '],
    ['zeroed', '0000:00:00 00:00:00'],
    ['not a calendar date', '2026:02:30 10:00:00'],
    ['in the future', '2027:01:09 20:15:00'],
  ])('returns now when the EXIF time is %s', (_, exifDateTime) => {
    expect(getCaptureTime(exifDateTime, NOW)).toEqual(CURRENT_CAPTURE_TIME);
  });
});

describe('getCaptureClockTime', () => {
  it("returns the device's clock time", () => {
    expect(getCaptureClockTime(CURRENT_CAPTURE_TIME)).toBe('20:14');
  });

  it('returns null when that time belongs to another date', () => {
    expect(getCaptureClockTime(WESTERN_CAPTURE_TIME)).toBeNull();
  });
});

describe('editCaptureTime', () => {
  it('applies an earlier date and time', () => {
    const edit = { date: '2026-12-31', time: '08:30' };

    expect(editCaptureTime(CURRENT_CAPTURE_TIME, edit, NOW)).toEqual({
      takenAt: new Date(2026, 11, 31, 8, 30).toISOString(),
      date: '2026-12-31',
    });
  });

  it('keeps the seconds when nothing was edited', () => {
    const edit = { date: '2027-01-09', time: '20:14' };

    expect(editCaptureTime(CURRENT_CAPTURE_TIME, edit, NOW)).toEqual(CURRENT_CAPTURE_TIME);
  });

  it('keeps an unedited capture time from another time zone', () => {
    const edit = { date: '2027-01-04', time: null };

    expect(editCaptureTime(WESTERN_CAPTURE_TIME, edit, NOW)).toEqual(WESTERN_CAPTURE_TIME);
  });

  it('moves the instant by whole days for an edited date without a time', () => {
    const edit = { date: '2027-01-02', time: null };

    expect(editCaptureTime(WESTERN_CAPTURE_TIME, edit, NOW)).toEqual({
      takenAt: new Date(2027, 0, 3, 4, 0).toISOString(),
      date: '2027-01-02',
    });
  });

  it('returns null for a later time today', () => {
    const edit = { date: '2027-01-09', time: '20:15' };

    expect(editCaptureTime(CURRENT_CAPTURE_TIME, edit, NOW)).toBeNull();
  });
});
