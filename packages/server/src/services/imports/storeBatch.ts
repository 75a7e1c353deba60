// Commits a batch of parsed entries together with its job's progress, so that
// every entry is counted exactly once whatever interrupts the job.

import type { SkippedFile } from '@quadrello/shared';
import type { Transaction } from '../../db/client';
import { lockUser } from '../account/users';
import { storeRecordings } from '../rides/storeRecordings';
import { addImportProgress, lockImportJob } from './importJobs';
import type { ParsedEntry } from './parseEntries';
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

  const rideEntries = entries.filter(entry => 'recording' in entry);
  const { outcomes, addedTileCount } = await storeRecordings(
    transaction,
    user.id,
    rideEntries.map(entry => entry.recording)
  );
  const duplicateFiles = rideEntries
    .filter((_, index) => outcomes[index] !== 'added')
    .map(({ name }): SkippedFile => ({ fileName: name, reason: 'duplicate' }));
  const rejectedFiles = entries
    .filter(entry => 'reason' in entry)
    .filter(entry => !(entry.isDeviceData && job.kind === 'zip'))
    .map(({ name, reason }) => ({ fileName: name, reason }));

  await addImportProgress(transaction, job, {
    processedCount: entries.length,
    ridesAdded: rideEntries.length - duplicateFiles.length,
    tilesAdded: addedTileCount,
    skippedFiles: [...rejectedFiles, ...duplicateFiles],
  });
  return true;
}
