// Receives an upload into a new job's directory and queues its import.

import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import type { ImportJob, ImportKind } from '@quadrello/shared';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/client';
import { importJobs, type ImportJobRow } from '../../db/schema/imports';
import { lockUser } from '../account/users';
import { enqueueJob } from '../jobQueue';
import { createImportJob } from './importJobs';
import { serializeImportJob } from './importQueries';
import { getJobDirectory, getUploadPath, removeJobDirectory } from './uploads';

export const IMPORT_FILE_TASK = 'importFile';
export const IMPORT_ARCHIVE_TASK = 'importArchive';

export const importPayloadSchema = z.object({
  importJobId: z.uuid(),
  /** How many earlier runs ended with an unexpected error. */
  failureCount: z.int(),
});
export type ImportPayload = z.infer<typeof importPayloadSchema>;

export interface ReceivedUpload {
  fileName: string;
  kind: Exclude<ImportKind, 'platform'>;
}

async function enqueueImport(
  transaction: Transaction,
  job: ImportJobRow
): Promise<void> {
  // Every user's first waiting job runs before any user's second.
  const priority = await transaction.$count(
    importJobs,
    and(
      eq(importJobs.userId, job.userId),
      inArray(importJobs.state, ['queued', 'processing'])
    )
  );
  const taskName = job.kind === 'zip' ? IMPORT_ARCHIVE_TASK : IMPORT_FILE_TASK;
  const payload: ImportPayload = { importJobId: job.id, failureCount: 0 };
  await enqueueJob(transaction, taskName, payload, { priority });
}

/** `receiveUpload` must write the file to `uploadPath`. */
export async function queueImport(
  { config, database, clock }: AppContext,
  userId: string,
  receiveUpload: (uploadPath: string) => Promise<ReceivedUpload>
): Promise<ImportJob> {
  const identity = { id: randomUUID(), userId };
  await mkdir(getJobDirectory(config, identity), { recursive: true });
  try {
    const upload = await receiveUpload(getUploadPath(config, identity));
    return await runTransaction(database, async transaction => {
      await lockUser(transaction, userId);
      const job = await createImportJob(transaction, {
        ...identity,
        ...upload,
        createdAt: clock.now(),
      });
      await enqueueImport(transaction, job);
      return serializeImportJob(job);
    });
  } catch (error) {
    await removeJobDirectory(config, identity);
    throw error;
  }
}
