import type { BodyPoint, Photo } from '../photos';
import type { SummaryRecords } from './summary-records';

export interface PhotoGroup {
  /** A private point has no label here: its name stays in the photo journal. */
  bodyPoint: BodyPoint;
  photos: Photo[];
}

/** Keeps the order of `photos`, within each group and between the groups' first photos. */
export function groupPhotosByBodyPoint(photos: SummaryRecords['photos']): PhotoGroup[] {
  const groups = new Map<string, PhotoGroup>();
  for (const { photo, bodyPoint } of photos) {
    const group = groups.get(bodyPoint.id) ?? {
      bodyPoint: bodyPoint.isPrivate ? { ...bodyPoint, label: null } : bodyPoint,
      photos: [],
    };
    group.photos.push(photo);
    groups.set(bodyPoint.id, group);
  }
  return [...groups.values()];
}
