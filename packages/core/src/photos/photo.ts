import * as v from 'valibot';

import { idSchema, localDateSchema, storedRecordSchema, timestampSchema } from '../dates';
import { createNumberSchema, createOptionalTextSchema } from '../text';

/** The limit of a stored photo's longer side, in pixels. */
export const PHOTO_MAX_SIDE_LENGTH = 2048;

/** Returns the name of both the photo's file and its thumbnail's file. */
export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

const sideLengthSchema = createNumberSchema({ min: 1, max: PHOTO_MAX_SIDE_LENGTH });

export const photoSchema = v.pipe(
  v.object({
    ...storedRecordSchema.entries,
    bodyPointId: idSchema,
    // Relative path: the iOS container UUID changes on app update.
    fileUri: v.string(),
    width: sideLengthSchema,
    height: sideLengthSchema,
    takenAt: timestampSchema,
    date: localDateSchema,
    caption: createOptionalTextSchema(),
  }),
  // A restored row must not refer to another photo's file, or to a path outside the directory.
  v.forward(
    v.check((photo) => photo.fileUri === getPhotoFileName(photo.id)),
    ['fileUri'],
  ),
);
export type Photo = v.InferOutput<typeof photoSchema>;

/** The fields that the user can edit. */
export type PhotoDetails = Pick<Photo, 'takenAt' | 'date' | 'caption'>;
