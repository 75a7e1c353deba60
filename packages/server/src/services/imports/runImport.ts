// Runs the import of an uploaded file or archive from where it last stopped.

import { mkdtemp, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import {
  isImportActive,
  SKIP_REASONS,
  type ImportErrorCode,
} from '@quadrello/shared';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction } from '../../db/client';
import { importJobs, type ImportJobRow } from '../../db/schema/imports';
import { findUser } from '../account/users';
import { FileError } from '../activityFiles/activityFile';
import type { ImportEntry } from './importEntry';
import {
  findImportJob,
  finishImportJob,
  lockImportJob,
  updateImportJob,
} from './importJobs';
import { listArchive } from './listArchive';
import { parseEntries } from './parseEntries';
import { storeBatch } from './storeBatch';
import {
  getJobDirectory,
  getUploadPath,
  removeJobDirectory,
  type JobIdentity,
} from './uploads';

/** Deletes the upload first, so that an ended job never has one. */
export async function endImport(
  { config, database, clock }: AppContext,
  identity: JobIdentity,
  error: ImportErrorCode | null
): Promise<void> {
  await removeJobDirectory(config, identity);
  await runTransaction(database, async transaction => {
    const job = await lockImportJob(transaction, identity.id);
    if (job && isImportActive(job)) {
      await finishImportJob(transaction, job.id, error, clock.now());
    }
  });
}

/** Skipped entries do not fail an archive, nor a duplicate a single file. */
function getFinalError({
  kind,
  skippedCounts,
}: ImportJobRow): ImportErrorCode | null {
  const reason = SKIP_REASONS.find(candidate => candidate in skippedCounts);
  return !reason || reason === 'duplicate' || kind === 'zip' ? null : reason;
}

/** Returns early when `signal` is aborted or a batch is stale. */
async function importEntries(
  { database, parserPool }: AppContext,
  job: ImportJobRow,
  allEntries: ImportEntry[],
  signal: AbortSignal
): Promise<void> {
  await updateImportJob(database, job.id, { totalCount: allEntries.length });
  const user = await findUser(database, job.userId);
  const hrUploadAllowed = user?.hrUploadAllowed ?? false;
  let startIndex = job.processedCount;
  const batches = parseEntries(
    parserPool,
    allEntries.slice(startIndex),
    hrUploadAllowed
  );
  for await (const entries of batches) {
    const isStored = await runTransaction(database, transaction =>
      storeBatch(transaction, job, { entries, startIndex, hrUploadAllowed })
    );
    if (!isStored || signal.aborted) {
      return;
    }
    startIndex += entries.length;
  }
}

async function importFile(
  context: AppContext,
  job: ImportJobRow,
  signal: AbortSignal
): Promise<void> {
  const uploadPath = getUploadPath(context.config, job);
  const { size } = await stat(uploadPath);
  const source = { path: uploadPath, offset: 0, byteCount: size };
  await importEntries(
    context,
    job,
    [{ name: job.fileName ?? '', source }],
    signal
  );
}

async function importArchive(
  context: AppContext,
  job: ImportJobRow,
  signal: AbortSignal
): Promise<void> {
  const { config } = context;
  const extractionDirectory = await mkdtemp(
    path.join(getJobDirectory(config, job), 'nested-')
  );
  try {
    const entries = await listArchive(
      getUploadPath(config, job),
      extractionDirectory
    );
    await importEntries(context, job, entries, signal);
  } catch (error) {
    if (!(error instanceof FileError)) {
      throw error;
    }
    await endImport(context, job, error.code);
  } finally {
    await rm(extractionDirectory, { recursive: true, force: true });
  }
}

/**
 * Resolves when the job has ended or no longer exists, and rejects when `signal`
 * is aborted. Several processes may run it for one job at the same time.
 */
export async function runImport(
  context: AppContext,
  jobId: string,
  signal: AbortSignal
): Promise<void> {
  const { database } = context;
  await database
    .update(importJobs)
    .set({ state: 'processing' })
    .where(and(eq(importJobs.id, jobId), eq(importJobs.state, 'queued')));

  let job = await findImportJob(database, jobId);
  while (job && isImportActive(job)) {
    if (job.processedCount === job.totalCount) {
      return endImport(context, job, getFinalError(job));
    }
    signal.throwIfAborted();
    const importUpload = job.kind === 'zip' ? importArchive : importFile;
    await importUpload(context, job, signal);
    job = await findImportJob(database, jobId);
  }
}
