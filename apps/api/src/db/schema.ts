import {
  bigint,
  boolean,
  char,
  datetime,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  unique,
  varchar,
} from 'drizzle-orm/mysql-core';

import { DIAGNOSES } from '../diagnoses.js';
import {
  BIO_MAX_LENGTH,
  DISPLAY_NAME_MAX_LENGTH,
  EMAIL_MAX_LENGTH,
  TIP_MAX_LENGTH,
} from '../limits.js';
import { unicodeVarchar, uuid } from './columns.js';

export const users = mysqlTable('users', {
  id: uuid('id').primaryKey(),
  email: unicodeVarchar('email', { length: EMAIL_MAX_LENGTH }).notNull().unique(),
  emailVerified: boolean('email_verified').notNull(),
  passwordHash: varchar('password_hash', { length: 255 }),
  suspended: boolean('suspended').notNull(),
  createdAt: datetime('created_at', { fsp: 3 }).notNull(),
});

export const sessions = mysqlTable(
  'sessions',
  {
    tokenHash: char('token_hash', { length: 64 }).primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    codeVerifiedAt: datetime('code_verified_at', { fsp: 3 }),
    expiresAt: datetime('expires_at', { fsp: 3 }).notNull(),
  },
  (table) => [index('sessions_expires_at').on(table.expiresAt)],
);

export const signInCodes = mysqlTable(
  'sign_in_codes',
  {
    email: unicodeVarchar('email', { length: EMAIL_MAX_LENGTH }).primaryKey(),
    codeHash: varchar('code_hash', { length: 255 }).notNull(),
    remainingAttemptCount: int('remaining_attempt_count', { unsigned: true }).notNull(),
    expiresAt: datetime('expires_at', { fsp: 3 }).notNull(),
  },
  (table) => [index('sign_in_codes_expires_at').on(table.expiresAt)],
);

/** rate-limiter-flexible requires these column names in this order. */
export const rateLimits = mysqlTable(
  'rate_limits',
  {
    key: varchar('key', { length: 255 }).primaryKey(),
    points: int('points').notNull().default(0),
    expire: bigint('expire', { mode: 'number', unsigned: true }),
  },
  (table) => [index('rate_limits_expire').on(table.expire)],
);

// In the paged tables, `sequence` is both the clustered key and the page cursor, so a page is one
// range scan at any depth.

export const profiles = mysqlTable(
  'profiles',
  {
    sequence: bigint('sequence', { mode: 'number', unsigned: true }).autoincrement().primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .unique()
      .references(() => users.id, { onDelete: 'cascade' }),
    displayName: unicodeVarchar('display_name', { length: DISPLAY_NAME_MAX_LENGTH }).notNull(),
    diagnosis: mysqlEnum('diagnosis', DIAGNOSES).notNull(),
    bio: unicodeVarchar('bio', { length: BIO_MAX_LENGTH }).notNull(),
    email: unicodeVarchar('email', { length: EMAIL_MAX_LENGTH }),
    published: boolean('published').notNull(),
    reportCount: int('report_count', { unsigned: true }).notNull().default(0),
    hidden: boolean('hidden').notNull().default(false),
    updatedAt: datetime('updated_at', { fsp: 3 }).notNull(),
  },
  (table) => [index('profiles_report_count').on(table.reportCount)],
);

export const tips = mysqlTable(
  'tips',
  {
    sequence: bigint('sequence', { mode: 'number', unsigned: true }).autoincrement().primaryKey(),
    id: uuid('id').notNull().unique(),
    authorId: uuid('author_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: unicodeVarchar('text', { length: TIP_MAX_LENGTH }).notNull(),
    reportCount: int('report_count', { unsigned: true }).notNull().default(0),
    hidden: boolean('hidden').notNull().default(false),
    createdAt: datetime('created_at', { fsp: 3 }).notNull(),
    editedAt: datetime('edited_at', { fsp: 3 }),
  },
  (table) => [
    index('tips_author_id').on(table.authorId, table.sequence),
    index('tips_report_count').on(table.reportCount),
  ],
);

export const tipReports = mysqlTable(
  'tip_reports',
  {
    reporterId: uuid('reporter_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tipId: uuid('tip_id')
      .notNull()
      .references(() => tips.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.reporterId, table.tipId] })],
);

export const profileReports = mysqlTable(
  'profile_reports',
  {
    reporterId: uuid('reporter_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    userId: uuid('user_id')
      .notNull()
      .references(() => profiles.userId, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.reporterId, table.userId] })],
);

export const blocks = mysqlTable(
  'blocks',
  {
    sequence: bigint('sequence', { mode: 'number', unsigned: true }).autoincrement().primaryKey(),
    blockerId: uuid('blocker_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid('blocked_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    // A copy, so that the block list discloses no later name of an unpublished profile.
    displayName: unicodeVarchar('display_name', { length: DISPLAY_NAME_MAX_LENGTH }).notNull(),
  },
  (table) => [unique('blocks_blocker_id_blocked_id').on(table.blockerId, table.blockedId)],
);
