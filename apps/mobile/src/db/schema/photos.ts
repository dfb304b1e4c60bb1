import type { BodySide } from '@psolace/core/photos';
import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './columns';

export const bodyPoints = sqliteTable(
  'body_points',
  {
    ...recordColumns,
    side: text('side').$type<BodySide>().notNull(),
    x: real('x').notNull(),
    y: real('y').notNull(),
    label: text('label'),
    isPrivate: integer('is_private', { mode: 'boolean' }).notNull(),
  },
  () => [
    check('body_points_side_check', sql`side IN ('front', 'back')`),
    check('body_points_position_check', sql`x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1`),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    ...recordColumns,
    bodyPointId: text('body_point_id')
      .notNull()
      .references(() => bodyPoints.id, { onDelete: 'cascade' }),
    fileUri: text('file_uri').notNull().unique(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    takenAt: text('taken_at').notNull(),
    date: text('date').notNull(),
    caption: text('caption'),
  },
  (table) => [
    index('photos_body_point_id_taken_at_index').on(table.bodyPointId, table.takenAt),
    index('photos_date_index').on(table.date),
  ],
);
