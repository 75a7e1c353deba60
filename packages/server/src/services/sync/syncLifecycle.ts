// Starts, continues and ends a connection's sync. Each function requires the
// lock of lockConnection.

import type { ImportErrorCode, SyncTrigger } from '@quadrello/shared';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import {
  platformSyncs,
  type ConnectionRow,
  type SyncRow,
} from '../../db/schema/connections';
import { importJobs, type ImportJobRow } from '../../db/schema/imports';
import { addMilliseconds, MS_PER_DAY } from '../durations';
import {
  createImportJob,
  finishImportJob,
  updateImportJob,
} from '../imports/importJobs';
import { IS_HIDDEN_JOB } from '../imports/importQueries';
import { enqueueJob } from '../jobQueue';

export const SYNC_STEP_TASK = 'runSyncStep';
export const FULL_LISTING_INTERVAL_MS = 7 * MS_PER_DAY;

function isFullListingDue(
  { lastFullListingAt }: ConnectionRow,
  now: Date
): boolean {
  return (
    lastFullListingAt === null ||
    addMilliseconds(lastFullListingAt, FULL_LISTING_INTERVAL_MS) <= now
  );
}

function enqueueStep(
  transaction: Transaction,
  importJobId: string,
  runAt?: Date
): Promise<void> {
  return enqueueJob(
    transaction,
    SYNC_STEP_TASK,
    { importJobId },
    { runAt, jobKey: `${SYNC_STEP_TASK}:${importJobId}` }
  );
}

async function findUnfinishedJob(
  transaction: Transaction,
  connectionId: string
): Promise<ImportJobRow | undefined> {
  const rows = await transaction
    .select({ job: importJobs })
    .from(platformSyncs)
    .innerJoin(importJobs, eq(importJobs.id, platformSyncs.importJobId))
    .where(eq(platformSyncs.connectionId, connectionId));
  return rows.at(0)?.job;
}

/** Without this, each app start would leave a job row behind. */
async function deleteHiddenJobs(
  transaction: Transaction,
  { userId, platform }: ConnectionRow
): Promise<void> {
  await transaction
    .delete(importJobs)
    .where(
      and(
        eq(importJobs.userId, userId),
        eq(importJobs.platform, platform),
        IS_HIDDEN_JOB
      )
    );
}

/**
 * Returns the job of the connection's unfinished sync, if it has one. A
 * `webhook` sync lists nothing: it imports the activities that are pending.
 */
export async function startSync(
  transaction: Transaction,
  connection: ConnectionRow,
  trigger: SyncTrigger | 'webhook',
  now: Date
): Promise<ImportJobRow> {
  const { id: connectionId, userId, platform } = connection;
  const isManual = trigger === 'manual';
  const unfinishedJob = await findUnfinishedJob(transaction, connectionId);
  if (unfinishedJob) {
    if (isManual) {
      await updateImportJob(transaction, unfinishedJob.id, {
        isAutomatic: false,
      });
    }
    return unfinishedJob;
  }

  await deleteHiddenJobs(transaction, connection);
  const job = await createImportJob(transaction, {
    userId,
    kind: 'platform',
    platform,
    isAutomatic: !isManual,
    createdAt: now,
  });
  await transaction.insert(platformSyncs).values({
    importJobId: job.id,
    userId,
    connectionId,
    phase: trigger === 'webhook' ? 'importActivities' : 'listActivities',
    isFullListing: isManual || isFullListingDue(connection, now),
  });
  await enqueueStep(transaction, job.id);
  return job;
}

/** Saves `changes` and enqueues the next step, by default without delay. */
export async function continueSync(
  transaction: Transaction,
  { importJobId, stepCount }: SyncRow,
  changes: Partial<SyncRow>,
  runAt?: Date
): Promise<void> {
  await transaction
    .update(platformSyncs)
    .set({ ...changes, stepCount: stepCount + 1 })
    .where(eq(platformSyncs.importJobId, importJobId));
  await enqueueStep(transaction, importJobId, runAt);
}

/** Pending items stay pending, so the next sync continues with them. */
export async function endSync(
  transaction: Transaction,
  connectionId: string,
  error: ImportErrorCode | null,
  now: Date
): Promise<void> {
  const [sync] = await transaction
    .delete(platformSyncs)
    .where(eq(platformSyncs.connectionId, connectionId))
    .returning();
  if (sync) {
    await finishImportJob(transaction, sync.importJobId, error, now);
  }
}
