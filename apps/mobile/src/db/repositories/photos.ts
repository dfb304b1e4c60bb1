import type { DateRange } from '@psolace/core/dates';
import { calculateSkinScore } from '@psolace/core/entries';
import type { BodyPoint, Photo, PhotoDetails } from '@psolace/core/photos';
import { desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { getCurrentTimestamp } from '@/db/record-fields';
import { dailyEntries } from '@/db/schema/entries';
import { bodyPoints, photos } from '@/db/schema/photos';
import { buildRangeCondition, NO_LIMIT } from '@/db/sql-expressions';

export interface PhotoWithBodyPoint {
  photo: Photo;
  bodyPoint: BodyPoint;
}

export interface ScoredPhoto extends Photo {
  /** Null when the photo's date has no entry. */
  skinScore: number | null;
}

// SQLite treats a negative LIMIT as no limit.
async function selectPhotos(database: Database, condition?: SQL): Promise<PhotoWithBodyPoint[]> {
  return database
    .select({ photo: photos, bodyPoint: bodyPoints })
    .from(photos)
    .innerJoin(bodyPoints, eq(photos.bodyPointId, bodyPoints.id))
    .where(condition)
    .orderBy(photos.date, photos.takenAt);
}

/** Returns the photos dated in `range`, oldest first. */
export function listPhotos(database: Database, range: DateRange): Promise<PhotoWithBodyPoint[]> {
  return selectPhotos(database, buildRangeCondition(photos.date, range));
}

/** Returns the stored photos among `ids`, oldest first. */
export function listPhotosByIds(database: Database, ids: string[]): Promise<PhotoWithBodyPoint[]> {
  return selectPhotos(database, inArray(photos.id, ids));
}

/** Returns the photos of one body point, newest first. */
export async function listBodyPointPhotos(
  database: Database,
  bodyPointId: string,
  limit: number = NO_LIMIT,
): Promise<ScoredPhoto[]> {
  const { redness, scaling, itching, skinPain, jointPain } = dailyEntries;
  const rows = await database
    .select({ photo: photos, ratings: { redness, scaling, itching, skinPain, jointPain } })
    .from(photos)
    .leftJoin(dailyEntries, eq(dailyEntries.date, photos.date))
    .where(eq(photos.bodyPointId, bodyPointId))
    .orderBy(desc(photos.takenAt))
    .limit(limit);
  return rows.map(({ photo, ratings }) => ({
    ...photo,
    skinScore: ratings && calculateSkinScore(ratings),
  }));
}

export async function findLatestPhoto(database: Database): Promise<PhotoWithBodyPoint | null> {
  const [row] = await database
    .select({ photo: photos, bodyPoint: bodyPoints })
    .from(photos)
    .innerJoin(bodyPoints, eq(photos.bodyPointId, bodyPoints.id))
    .orderBy(desc(photos.date), desc(photos.takenAt))
    .limit(1);
  return row ?? null;
}

export async function listPhotoFileUris(database: Database): Promise<string[]> {
  const rows = await database.select({ fileUri: photos.fileUri }).from(photos);
  return rows.map((row) => row.fileUri);
}

/** Inserts `photo`, and `bodyPoint` with it when this is the point's first photo. */
export async function insertPhoto(
  database: Database,
  { photo, bodyPoint }: PhotoWithBodyPoint,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.insert(bodyPoints).values(bodyPoint).onConflictDoNothing();
    await transaction.insert(photos).values(photo);
  });
}

export async function updatePhoto(
  database: Database,
  photoId: string,
  details: PhotoDetails,
): Promise<void> {
  await database
    .update(photos)
    .set({ ...details, updatedAt: getCurrentTimestamp() })
    .where(eq(photos.id, photoId));
}

export async function deletePhotoRow(database: Database, photoId: string): Promise<void> {
  await database.delete(photos).where(eq(photos.id, photoId));
}
