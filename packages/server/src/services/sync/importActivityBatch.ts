// The sync step that downloads a batch of activities and stores them as
// recordings, by the same rules as activity files.

import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import type { PlatformItemRow, SyncRow } from '../../db/schema/connections';
import { importJobs } from '../../db/schema/imports';
import { lockUser } from '../account/users';
import { classifyActivity } from '../activityFiles/classifyActivity';
import { runAuthorizedRequest } from '../connections/accessTokens';
import { storeImportEntries } from '../imports/storeImportEntries';
import { findKnownExternalIds } from '../rides/platformRecordings';
import {
  prepareRecording,
  type PreparedRecording,
} from '../rides/prepareRecording';
import {
  BATCH_SIZE,
  fetchBatch,
  markBatchProcessed,
  type BatchEntry,
  type ItemResult,
} from './itemBatch';
import {
  countPendingItems,
  findPendingItems,
  type ItemListKey,
} from './platformItems';
import type { StepCommit, StepInput } from './syncStep';

async function fetchRecording(
  { context, user, connection, provider }: StepInput,
  item: PlatformItemRow
): Promise<ItemResult<PreparedRecording>> {
  const points = await runAuthorizedRequest(context, connection.id, access =>
    provider.fetchTrack(access, item)
  );
  const classification = classifyActivity([
    { segments: [points], exclusion: null },
  ]);
  if ('reason' in classification) {
    return classification;
  }
  const recording = prepareRecording(
    {
      source: 'platform',
      platform: connection.platform,
      externalId: item.externalId,
      title: item.name,
      segments: classification.segments,
    },
    user
  );
  return recording ? { content: recording } : { reason: 'too_short' };
}

async function storeEntries(
  transaction: Transaction,
  { importJobId, userId }: SyncRow,
  entries: BatchEntry<PreparedRecording>[]
): Promise<void> {
  const job = { id: importJobId, userId };
  await storeImportEntries(transaction, job, {
    rideEntries: entries
      .filter(entry => 'content' in entry)
      .map(({ name, content }) => ({ name, recording: content })),
    skippedEntries: entries.filter(entry => 'reason' in entry),
    processedCount: entries.length,
  });
}

export async function importActivityBatch(
  input: StepInput
): Promise<StepCommit> {
  const { context, user, connection, sync } = input;
  const key: ItemListKey = { connectionId: connection.id, kind: 'activity' };
  const items = await findPendingItems(context.database, key, BATCH_SIZE);
  const knownIds = await findKnownExternalIds(
    context.database,
    user.id,
    connection.platform,
    items.map(item => item.externalId)
  );
  const entries = await fetchBatch(input, items, async item => {
    const reason =
      item.skipReason ?? (knownIds.has(item.externalId) ? 'duplicate' : null);
    return reason ? { reason } : fetchRecording(input, item);
  });

  return async transaction => {
    const { hrUploadAllowed } = await lockUser(transaction, user.id);
    if (hrUploadAllowed !== user.hrUploadAllowed) {
      // The entries were prepared under the previous setting: repeat the batch.
      return { phase: 'importActivities' };
    }
    await storeEntries(transaction, sync, entries);
    await markBatchProcessed(transaction, key, entries);
    // A webhook event can add a pending activity after the listing.
    const pendingCount = await countPendingItems(transaction, key);
    await transaction
      .update(importJobs)
      .set({ totalCount: sql`${importJobs.processedCount} + ${pendingCount}` })
      .where(eq(importJobs.id, sync.importJobId));
    return pendingCount > 0 ? { phase: 'importActivities' } : 'complete';
  };
}
