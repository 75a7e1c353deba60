// Import jobs, and the files or platform activities that they skipped.

import type {
  ImportErrorCode,
  ImportJob,
  ImportKind,
  ImportState,
  Platform,
  SkipReason,
} from '@quadrello/shared';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { dateTime } from '../columns';
import { userIdColumn } from './users';

export const importJobs = pgTable(
  'import_jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    kind: text().$type<ImportKind>().notNull(),
    state: text().$type<ImportState>().notNull().default('queued'),
    fileName: text(),
    platform: text().$type<Platform>(),
    /** True for a platform sync that the user did not request. */
    isAutomatic: boolean().notNull().default(false),
    ridesAdded: integer().notNull().default(0),
    routesAdded: integer().notNull().default(0),
    tilesAdded: integer().notNull().default(0),
    /** For an upload, also the index of the file at which the job resumes. */
    processedCount: integer().notNull().default(0),
    totalCount: integer(),
    skippedCounts: jsonb()
      .$type<ImportJob['skippedCounts']>()
      .notNull()
      .default({}),
    error: text().$type<ImportErrorCode>(),
    resumesAt: dateTime(),
    createdAt: dateTime().notNull(),
    finishedAt: dateTime(),
  },
  table => [index().on(table.userId, table.createdAt)]
);
export type ImportJobRow = typeof importJobs.$inferSelect;

export const skippedFiles = pgTable(
  'skipped_files',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: userIdColumn(),
    importJobId: uuid()
      .notNull()
      .references(() => importJobs.id, { onDelete: 'cascade' }),
    fileName: text().notNull(),
    reason: text().$type<SkipReason>().notNull(),
  },
  table => [index().on(table.userId), index().on(table.importJobId)]
);
