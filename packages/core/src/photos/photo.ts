import { z } from 'zod';

import { localDateSchema, storedRecordSchema, timestampSchema } from '../dates';
import { createOptionalTextSchema } from '../text';

/** The limit of a stored photo's longer side, in pixels. */
export const PHOTO_MAX_SIDE_LENGTH = 2048;

/** Returns the name of both the photo's file and its thumbnail's file. */
export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

const sideLengthSchema = z.int().min(1).max(PHOTO_MAX_SIDE_LENGTH);

export const photoSchema = storedRecordSchema
  .extend({
    bodyPointId: z.uuid(),
    // Relative path: the iOS container UUID changes on app update.
    fileUri: z.string(),
    width: sideLengthSchema,
    height: sideLengthSchema,
    takenAt: timestampSchema,
    date: localDateSchema,
    caption: createOptionalTextSchema(),
  })
  // A restored row must not refer to another photo's file, or to a path outside the directory.
  .refine((photo) => photo.fileUri === getPhotoFileName(photo.id), { path: ['fileUri'] });
export type Photo = z.infer<typeof photoSchema>;

/** The fields that the user can edit. */
export type PhotoDetails = Pick<Photo, 'takenAt' | 'date' | 'caption'>;
