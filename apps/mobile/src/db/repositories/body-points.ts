import type { BodyPoint, BodyPointDetails } from '@psolace/core/photos';
import { count, desc, eq, getTableColumns, max } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { getCurrentTimestamp } from '@/db/record-fields';
import { bodyPoints, photos } from '@/db/schema/photos';

export interface BodyPointSummary extends BodyPoint {
  photoCount: number;
}

/** Returns every point, the most recently photographed first. Reads only an index of `photos`. */
export async function listBodyPoints(database: Database): Promise<BodyPointSummary[]> {
  return database
    .select({ ...getTableColumns(bodyPoints), photoCount: count(photos.takenAt) })
    .from(bodyPoints)
    .leftJoin(photos, eq(photos.bodyPointId, bodyPoints.id))
    .groupBy(bodyPoints.id)
    .orderBy(desc(max(photos.takenAt)));
}

export async function findBodyPoint(
  database: Database,
  bodyPointId: string,
): Promise<BodyPoint | null> {
  const [bodyPoint] = await database
    .select()
    .from(bodyPoints)
    .where(eq(bodyPoints.id, bodyPointId));
  return bodyPoint ?? null;
}

export async function updateBodyPoint(
  database: Database,
  bodyPointId: string,
  details: BodyPointDetails,
): Promise<void> {
  await database
    .update(bodyPoints)
    .set({ ...details, updatedAt: getCurrentTimestamp() })
    .where(eq(bodyPoints.id, bodyPointId));
}

/** The point's photo rows are deleted by cascade. */
export async function deleteBodyPointRow(database: Database, bodyPointId: string): Promise<void> {
  await database.delete(bodyPoints).where(eq(bodyPoints.id, bodyPointId));
}
