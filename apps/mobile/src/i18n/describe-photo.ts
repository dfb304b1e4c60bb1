import type { LocalDate } from '@psolace/core/dates';
import {
  type BodyPoint,
  type BodySite,
  type CaptureTime,
  getCaptureClockTime,
  getDateInterval,
} from '@psolace/core/photos';

import { formatDate, formatScore, formatTime } from './format';
import { i18n } from './index';

export function describeBodySite({ name, laterality }: BodySite): string {
  const site = i18n.t(`photos:sites.${name}`);
  return laterality
    ? i18n.t(`photos:lateralSite.${laterality}`, { site: site.toLowerCase() })
    : site;
}

/** For the journal's own screens: it returns the label of a private point too. */
export function describeBodyPoint({ label }: Pick<BodyPoint, 'label'>): string {
  return label ?? i18n.t('photos:unnamedSpot');
}

/** Returns null when the time in the device's time zone would contradict the photo's date. */
export function formatPhotoTime(photo: CaptureTime): string | null {
  const time = getCaptureClockTime(photo);
  return time && formatTime(time);
}

export function formatPhotoDateTime(photo: CaptureTime): string {
  return [formatDate(photo.date, 'dayMonthYear'), formatPhotoTime(photo)]
    .filter(Boolean)
    .join(', ');
}

export function describeSkinScore(skinScore: number | null): string {
  return skinScore === null
    ? i18n.t('photos:noSkinScore')
    : i18n.t('photos:skinScore', { score: formatScore(skinScore) });
}

export function describeDateInterval(first: LocalDate, second: LocalDate): string {
  if (first === second) return i18n.t('photos:compare.sameDay');
  const parts = first < second ? getDateInterval(first, second) : getDateInterval(second, first);
  const interval = parts
    .map(({ unit, count }) => i18n.t(`photos:compare.${unit}`, { count }))
    .join(', ');
  return i18n.t('photos:compare.apart', { interval });
}
