// Schemas of /imports.

import { z } from 'zod';
import { PLATFORMS } from './connections';
import { dateTimeSchema, idSchema } from './fields';

/** Why an activity claims nothing. The first reason that applies is reported. */
export const SKIP_REASONS = [
  'too_large',
  'unsupported',
  'corrupt',
  'no_position',
  'planned_route',
  'virtual',
  'motorized',
  'too_short',
  'duplicate',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const IMPORT_ERROR_CODES = [
  ...SKIP_REASONS,
  'reconnect_required',
  'unavailable',
  'internal',
] as const;
export type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];

export const IMPORT_KINDS = ['gpx', 'fit', 'tcx', 'zip', 'platform'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_STATES = [
  'queued',
  'processing',
  'done',
  'failed',
] as const;
export type ImportState = (typeof IMPORT_STATES)[number];

export const importJobSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(IMPORT_KINDS),
  state: z.enum(IMPORT_STATES),
  /** Null when `kind` is `platform`. */
  fileName: z.string().nullable(),
  platform: z.enum(PLATFORMS).nullable(),
  ridesAdded: z.int(),
  routesAdded: z.int(),
  /** By how much the job raised the user's tile count. */
  tilesAdded: z.int(),
  processedCount: z.int(),
  /** Null while the number of files or activities is unknown. */
  totalCount: z.int().nullable(),
  skippedCounts: z.partialRecord(z.enum(SKIP_REASONS), z.int()),
  error: z.enum(IMPORT_ERROR_CODES).nullable(),
  /** Set while a platform job waits for a rate limit to reset. */
  resumesAt: dateTimeSchema.nullable(),
  createdAt: dateTimeSchema,
  finishedAt: dateTimeSchema.nullable(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export const skippedFileSchema = z.object({
  /** The archive entry's name, or the platform activity's title. */
  fileName: z.string(),
  reason: z.enum(SKIP_REASONS),
});
export type SkippedFile = z.infer<typeof skippedFileSchema>;

/** The response of GET /imports/:id. The polled list omits `skippedFiles`. */
export const importJobDetailSchema = importJobSchema.extend({
  skippedFiles: z.array(skippedFileSchema),
});
export type ImportJobDetail = z.infer<typeof importJobDetailSchema>;

export const importJobListSchema = z.object({ jobs: z.array(importJobSchema) });
export type ImportJobList = z.infer<typeof importJobListSchema>;

export function isImportActive({ state }: Pick<ImportJob, 'state'>): boolean {
  return state === 'queued' || state === 'processing';
}

export function isSingleFileImport({ kind }: Pick<ImportJob, 'kind'>): boolean {
  return kind !== 'zip' && kind !== 'platform';
}

export function countSkippedEntries({ skippedCounts }: ImportJob): number {
  return Object.values(skippedCounts).reduce((sum, count) => sum + count, 0);
}
