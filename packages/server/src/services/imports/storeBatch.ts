// Commits a batch of parsed entries together with its job's progress, so that
// every entry is counted exactly once whatever interrupts the job.

import type { Transaction } from '../../db/client';
import { lockUser } from '../account/users';
import { lockImportJob } from './importJobs';
import type { ParsedEntry } from './parseEntries';
import { storeImportEntries } from './storeImportEntries';
import type { JobIdentity } from './uploads';

export interface Batch {
  entries: ParsedEntry[];
  /** The index of the first of `entries` in the whole import. */
  startIndex: number;
  /** The user's setting with which `entries` were parsed. */
  hrUploadAllowed: boolean;
}

/**
 * Stores nothing and returns false when the batch is stale: another process has
 * advanced the job, or the user has changed the heart-rate setting.
 */
export async function storeBatch(
  transaction: Transaction,
  identity: JobIdentity,
  { entries, startIndex, hrUploadAllowed }: Batch
): Promise<boolean> {
  const user = await lockUser(transaction, identity.userId);
  const job = await lockImportJob(transaction, identity.id);
  if (
    job?.state !== 'processing' ||
    job.processedCount !== startIndex ||
    user.hrUploadAllowed !== hrUploadAllowed
  ) {
    return false;
  }

  await storeImportEntries(transaction, job, {
    rideEntries: entries.filter(entry => 'recording' in entry),
    skippedEntries: entries
      .filter(entry => 'reason' in entry)
      .filter(entry => !(entry.isDeviceData && job.kind === 'zip')),
    processedCount: entries.length,
  });
  return true;
}
