// Accounts. Deleting one cascades to every row that the user owns.

import {
  DEFAULT_GOAL_SQUARE,
  HEALTH_SAVE_FIELDS,
  LOCALES,
} from '@quadrello/shared';
import type { NotNull } from 'drizzle-orm';
import {
  boolean,
  pgTable,
  smallint,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { dateTime } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  googleSubject: text().unique('users_google_subject_unique'),
  locale: text({ enum: LOCALES }).notNull(),
  goalSquare: smallint().notNull().default(DEFAULT_GOAL_SQUARE),
  hrUploadAllowed: boolean().notNull().default(false),
  healthSaveFields: text({ enum: HEALTH_SAVE_FIELDS })
    .array()
    .notNull()
    .default([]),
  createdAt: dateTime().notNull().defaultNow(),
});
export type UserRow = typeof users.$inferSelect;

export function userIdColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
