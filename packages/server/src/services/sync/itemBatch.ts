// Downloads a batch of pending activities or routes, and records its outcome.

import type { SkipReason } from '@quadrello/shared';
import type { Transaction } from '../../db/client';
import type { PlatformItemRow } from '../../db/schema/connections';
import { isPlatformError } from '../platforms/platformError';
import { TrackLimitError } from '../rides/trackLimits';
import {
  deleteItems,
  markItemsProcessed,
  recordItemFailure,
  type ItemListKey,
} from './platformItems';
import type { StepInput } from './syncStep';

export const BATCH_SIZE = 20;

export type ItemResult<Content> = { content: Content } | { reason: SkipReason };

export type BatchEntry<Content> = ItemResult<Content> &
  Pick<PlatformItemRow, 'externalId' | 'name'>;

/** Rethrows an error that concerns more than the one item. */
function convertItemError(error: unknown): ItemResult<never> {
  if (error instanceof TrackLimitError) {
    return { reason: 'too_large' };
  }
  if (isPlatformError(error, 'malformed_response')) {
    return { reason: 'corrupt' };
  }
  // Strava answers 404 for the streams of an activity that has none.
  if (isPlatformError(error, 'not_found')) {
    return { reason: 'no_position' };
  }
  throw error;
}

/**
 * Throws only when the first item fails. A later failure ends the batch, so that
 * the downloaded entries are stored; the next batch starts with the failed item.
 */
export async function fetchBatch<Content>(
  { context, abortSignal }: StepInput,
  items: PlatformItemRow[],
  fetchItem: (item: PlatformItemRow) => Promise<ItemResult<Content>>
): Promise<BatchEntry<Content>[]> {
  const entries: BatchEntry<Content>[] = [];
  for (const item of items) {
    if (abortSignal.aborted) {
      break;
    }
    try {
      const result = await fetchItem(item).catch(convertItemError);
      entries.push({ ...result, externalId: item.externalId, name: item.name });
    } catch (error) {
      if (entries.length > 0) {
        break;
      }
      if (!isPlatformError(error, 'rate_limited')) {
        await recordItemFailure(context.database, item);
      }
      throw error;
    }
  }
  return entries;
}

export async function markBatchProcessed(
  transaction: Transaction,
  key: ItemListKey,
  entries: BatchEntry<unknown>[]
): Promise<void> {
  await markItemsProcessed(
    transaction,
    key,
    entries.map(entry => entry.externalId)
  );
  // A malformed response can be temporary. Without its row, the item is new to
  // the next sync.
  const corruptEntries = entries.filter(
    entry => 'reason' in entry && entry.reason === 'corrupt'
  );
  await deleteItems(
    transaction,
    key,
    corruptEntries.map(entry => entry.externalId)
  );
}
