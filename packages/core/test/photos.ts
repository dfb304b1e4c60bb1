import { type BodyPoint, getPhotoFileName, type Photo } from '../src/photos';
import { buildStoredRecord } from './records';

export function buildBodyPoint(overrides: Partial<BodyPoint> = {}): BodyPoint {
  return {
    ...buildStoredRecord(),
    side: 'back',
    x: 0.26,
    y: 0.36,
    label: 'Left elbow',
    isPrivate: false,
    ...overrides,
  };
}

/** `fileUri` follows an overridden `id`, and `takenAt` an overridden `date`. */
export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const record = buildStoredRecord();
  const date = overrides.date ?? '2027-01-09';
  return {
    ...record,
    bodyPointId: buildStoredRecord().id,
    fileUri: getPhotoFileName(overrides.id ?? record.id),
    width: 1536,
    height: 2048,
    takenAt: `${date}T12:00:00.000Z`,
    date,
    caption: null,
    ...overrides,
  };
}
