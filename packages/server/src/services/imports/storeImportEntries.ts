// Stores the rides of a batch of files or platform activities, and adds the
// outcome to their import job.

import type { SkippedFile, SkipReason } from '@quadrello/shared';
import type { Transaction } from '../../db/client';
import type { PreparedRecording } from '../rides/prepareRecording';
import { storeRecordings } from '../rides/storeRecordings';
import { addImportProgress } from './importJobs';
import type { JobIdentity } from './uploads';

interface ImportEntries {
  rideEntries: { name: string; recording: PreparedRecording }[];
  skippedEntries: { name: string; reason: SkipReason }[];
  /** Includes entries that are neither stored nor listed as skipped. */
  processedCount: number;
}

export async function storeImportEntries(
  transaction: Transaction,
  job: JobIdentity,
  { rideEntries, skippedEntries, processedCount }: ImportEntries
): Promise<void> {
  const { outcomes, addedTileCount } = await storeRecordings(
    transaction,
    job.userId,
    rideEntries.map(entry => entry.recording)
  );
  const rejectedFiles = skippedEntries.map(({ name, reason }) => ({
    fileName: name,
    reason,
  }));
  const duplicateFiles = rideEntries
    .filter((_, index) => outcomes[index] !== 'added')
    .map(({ name }): SkippedFile => ({ fileName: name, reason: 'duplicate' }));
  await addImportProgress(transaction, job, {
    processedCount,
    ridesAdded: rideEntries.length - duplicateFiles.length,
    tilesAdded: addedTileCount,
    skippedFiles: [...rejectedFiles, ...duplicateFiles],
  });
}
