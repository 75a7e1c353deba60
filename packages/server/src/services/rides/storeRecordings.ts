// Stores a batch of recordings from uploads, files or platforms. Attribution
// and score are recomputed once per batch.

import { isImportedSource, MAX_START_DIFFERENCE_MS } from '@quadrello/shared';
import { and, between, eq, gt, lt, or, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { isAnyOf } from '../../db/operators';
import { recordings, tombstones } from '../../db/schema/rides';
import { lockUser } from '../account/users';
import { groupRecordings, type StoreOutcome } from './groupRecordings';
import type { PreparedRecording } from './prepareRecording';
import { loadRideGroups } from './rideGroups';
import { saveRideGroups } from './saveRideGroups';

export interface StoreResult {
  /** One for each recording, in the same order. */
  outcomes: StoreOutcome[];
  addedTileCount: number;
}

/** Selects the rows that can be duplicates; groupRecordings decides. */
function hasSimilarStartOrExternalId(
  table: typeof recordings | typeof tombstones,
  batch: readonly PreparedRecording[]
): SQL | undefined {
  const externalIds = batch.flatMap(({ externalId }) => externalId ?? []);
  return or(
    isAnyOf(table.externalId, externalIds),
    ...batch.map(({ startedAtMs }) =>
      between(
        table.startedAtMs,
        startedAtMs - MAX_START_DIFFERENCE_MS,
        startedAtMs + MAX_START_DIFFERENCE_MS
      )
    )
  );
}

/** Selects the recordings that can merge with one of a phone or watch. */
function overlapsDeviceRecording(
  batch: readonly PreparedRecording[]
): SQL | undefined {
  return or(
    ...batch
      .filter(({ source }) => !isImportedSource(source))
      .map(({ startedAtMs, endedAtMs }) =>
        and(
          gt(recordings.endedAtMs, startedAtMs),
          lt(recordings.startedAtMs, endedAtMs)
        )
      )
  );
}

/** Takes the lock of lockUser. The ids in `batch` must not be stored yet. */
export async function storeRecordings(
  transaction: Transaction,
  userId: string,
  batch: readonly PreparedRecording[]
): Promise<StoreResult> {
  await lockUser(transaction, userId);
  const candidateGroups = await loadRideGroups(
    transaction,
    userId,
    or(
      hasSimilarStartOrExternalId(recordings, batch),
      overlapsDeviceRecording(batch)
    )
  );
  const candidateTombstones = await transaction
    .select()
    .from(tombstones)
    .where(
      and(
        eq(tombstones.userId, userId),
        hasSimilarStartOrExternalId(tombstones, batch)
      )
    );
  const { outcomes, changedGroups } = groupRecordings(
    batch,
    candidateGroups,
    candidateTombstones
  );
  const addedTileCount = await saveRideGroups(
    transaction,
    userId,
    changedGroups
  );
  return { outcomes, addedTileCount };
}
