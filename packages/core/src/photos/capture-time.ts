import dayjs from 'dayjs';
import * as v from 'valibot';

import {
  countDaysBetween,
  type LocalDate,
  localDateSchema,
  type LocalTime,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../dates';
import type { Photo } from './photo';

export type CaptureTime = Pick<Photo, 'takenAt' | 'date'>;

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) ([01]\d|2[0-3]):([0-5]\d):([0-5]\d)/;

/** EXIF times have no zone. Reading them in the device's zone keeps the camera's clock time. */
function parseExifDateTime(text: string): Date | null {
  const [, year, month, day, hour, minute, second] = EXIF_DATE_TIME_PATTERN.exec(text) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!v.is(localDateSchema, date)) return null;
  const instant = toInstant(date, `${hour}:${minute}`);
  instant.setSeconds(Number(second));
  return instant;
}

/** Returns the time in `exifDateTime`, or `now` when that is missing, invalid or in the future. */
export function getCaptureTime(exifDateTime: string | null, now: Date): CaptureTime {
  const exifInstant = exifDateTime === null ? null : parseExifDateTime(exifDateTime);
  const instant = exifInstant && exifInstant <= now ? exifInstant : now;
  return { takenAt: instant.toISOString(), date: toLocalDate(instant) };
}

/**
 * Returns the device's clock time at `takenAt`, or null when that time belongs to another date than
 * `date`, as it can after a change of time zone. The zone of the capture is not stored.
 */
export function getCaptureClockTime({ takenAt, date }: CaptureTime): LocalTime | null {
  const instant = new Date(takenAt);
  return toLocalDate(instant) === date ? toLocalTime(instant) : null;
}

/**
 * Applies an edited `date` and `time`, or returns null when they are after `now`. Unedited values
 * keep `current`, whose seconds order the photos of one minute. A null `time` keeps the time of day.
 */
export function editCaptureTime(
  current: CaptureTime,
  { date, time }: { date: LocalDate; time: LocalTime | null },
  now: Date,
): CaptureTime | null {
  if (date === current.date && time === getCaptureClockTime(current)) {
    return { takenAt: current.takenAt, date };
  }
  const dayCount = countDaysBetween(current.date, date);
  const instant = time
    ? toInstant(date, time)
    : dayjs(current.takenAt).add(dayCount, 'day').toDate();
  return instant > now ? null : { takenAt: instant.toISOString(), date };
}
