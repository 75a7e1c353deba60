// Creates import jobs and records their progress, for uploads and platform syncs.

import type { ImportErrorCode, SkippedFile } from '@quadrello/shared';
import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import {
  importJobs,
  skippedFiles,
  type ImportJobRow,
} from '../../db/schema/imports';

type NewImportJob = typeof importJobs.$inferInsert;

/** Increments since the previous call of addImportProgress. */
export interface ImportProgress {
  processedCount: number;
  ridesAdded?: number;
  routesAdded?: number;
  tilesAdded?: number;
  skippedFiles?: SkippedFile[];
}

export async function createImportJob(
  queryable: Queryable,
  values: NewImportJob
): Promise<ImportJobRow> {
  const [job] = await queryable.insert(importJobs).values(values).returning();
  return job;
}

export async function findImportJob(
  queryable: Queryable,
  jobId: string
): Promise<ImportJobRow | undefined> {
  const jobs = await queryable
    .select()
    .from(importJobs)
    .where(eq(importJobs.id, jobId));
  return jobs.at(0);
}

export async function lockImportJob(
  transaction: Transaction,
  jobId: string
): Promise<ImportJobRow | undefined> {
  const jobs = await transaction
    .select()
    .from(importJobs)
    .where(eq(importJobs.id, jobId))
    .for('update');
  return jobs.at(0);
}

export async function updateImportJob(
  queryable: Queryable,
  jobId: string,
  changes: Partial<NewImportJob>
): Promise<void> {
  await queryable
    .update(importJobs)
    .set(changes)
    .where(eq(importJobs.id, jobId));
}

export async function addImportProgress(
  transaction: Transaction,
  { id: importJobId, userId }: Pick<ImportJobRow, 'id' | 'userId'>,
  progress: ImportProgress
): Promise<void> {
  const job = await lockImportJob(transaction, importJobId);
  if (!job) {
    return;
  }
  const files = progress.skippedFiles ?? [];
  const skippedCounts = { ...job.skippedCounts };
  for (const { reason } of files) {
    skippedCounts[reason] = (skippedCounts[reason] ?? 0) + 1;
  }
  await updateImportJob(transaction, importJobId, {
    processedCount: job.processedCount + progress.processedCount,
    ridesAdded: job.ridesAdded + (progress.ridesAdded ?? 0),
    routesAdded: job.routesAdded + (progress.routesAdded ?? 0),
    tilesAdded: job.tilesAdded + (progress.tilesAdded ?? 0),
    skippedCounts,
  });
  if (files.length > 0) {
    await transaction
      .insert(skippedFiles)
      .values(files.map(file => ({ ...file, userId, importJobId })));
  }
}

export async function finishImportJob(
  queryable: Queryable,
  jobId: string,
  error: ImportErrorCode | null,
  finishedAt: Date
): Promise<void> {
  await updateImportJob(queryable, jobId, {
    state: error ? 'failed' : 'done',
    error,
    resumesAt: null,
    finishedAt,
  });
}
