// The task that imports an upload. It retries after unexpected errors and makes
// sure that the import job ends.

import type { Task } from 'graphile-worker';
import type { AppContext } from '../context';
import { findImportJob } from '../services/imports/importJobs';
import { importPayloadSchema } from '../services/imports/queueImport';
import { endImport, runImport } from '../services/imports/runImport';
import { enqueueJob } from '../services/jobQueue';

const MAX_IMPORT_RETRY_COUNT = 20;
// graphile-worker's own backoff grows to hours, and every restart advances it.
const RETRY_DELAY_MS = 5000;

export function createImportTask(context: AppContext): Task {
  const { database, logger } = context;

  return async (rawPayload, { job: queueJob, abortSignal }) => {
    const payload = importPayloadSchema.parse(rawPayload);
    const { importJobId, failureCount } = payload;
    const { task_identifier: taskName, priority } = queueJob;
    // A crash during the queue's last attempt would leave the job unfinished.
    const isLastAttempt = queueJob.attempts >= queueJob.max_attempts;
    const job = await findImportJob(database, importJobId);
    if (job && (isLastAttempt || failureCount > MAX_IMPORT_RETRY_COUNT)) {
      return endImport(context, job, 'internal');
    }

    try {
      await runImport(context, importJobId, abortSignal);
    } catch (error) {
      if (abortSignal.aborted) {
        return enqueueJob(database, taskName, payload, { priority });
      }
      // Deleting the account removes the job and its files while it runs.
      if (await findImportJob(database, importJobId)) {
        logger.error({ err: error, importJobId }, 'import run failed');
        await enqueueJob(
          database,
          taskName,
          { importJobId, failureCount: failureCount + 1 },
          { priority, runAt: new Date(Date.now() + RETRY_DELAY_MS) }
        );
      }
    }
  };
}
