// Reads a user's import jobs in the form that the API returns.

import type { ImportJob, ImportJobDetail } from '@quadrello/shared';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import {
  importJobs,
  skippedFiles,
  type ImportJobRow,
} from '../../db/schema/imports';
import { ApiError } from '../../errors';
import { findImportJob } from './importJobs';

const MAX_LISTED_JOB_COUNT = 200;
const MAX_LISTED_SKIPPED_FILE_COUNT = 1000;

/** Selects the automatic syncs that have brought nothing. */
export const IS_HIDDEN_JOB = sql`(${importJobs.isAutomatic}
  and ${importJobs.ridesAdded} = 0 and ${importJobs.routesAdded} = 0)`;

export function serializeImportJob({
  isAutomatic,
  resumesAt,
  createdAt,
  finishedAt,
  ...job
}: ImportJobRow): ImportJob {
  return {
    ...job,
    resumesAt: resumesAt?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
    finishedAt: finishedAt?.toISOString() ?? null,
  };
}

export async function listImportJobs(
  queryable: Queryable,
  userId: string
): Promise<ImportJob[]> {
  const jobs = await queryable
    .select()
    .from(importJobs)
    .where(and(eq(importJobs.userId, userId), not(IS_HIDDEN_JOB)))
    .orderBy(desc(importJobs.createdAt), importJobs.id)
    .limit(MAX_LISTED_JOB_COUNT);
  return jobs.map(serializeImportJob);
}

/** Lists duplicates last, so that the length limit cuts them off first. */
export async function getImportJobDetail(
  queryable: Queryable,
  userId: string,
  jobId: string
): Promise<ImportJobDetail> {
  const job = await findImportJob(queryable, jobId);
  if (job?.userId !== userId) {
    throw new ApiError(404, 'not_found', `import job ${jobId} does not exist`);
  }
  const files = await queryable
    .select({ fileName: skippedFiles.fileName, reason: skippedFiles.reason })
    .from(skippedFiles)
    .where(eq(skippedFiles.importJobId, jobId))
    .orderBy(eq(skippedFiles.reason, 'duplicate'), skippedFiles.id)
    .limit(MAX_LISTED_SKIPPED_FILE_COUNT);
  return { ...serializeImportJob(job), skippedFiles: files };
}
