// Finds and removes the recordings that came from a platform's API.

import type { Platform } from '@quadrello/shared';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import { isAnyOf } from '../../db/operators';
import { recordings, tombstones } from '../../db/schema/rides';
import { lockUser } from '../account/users';
import { loadRideGroups } from './rideGroups';
import { saveRideGroups } from './saveRideGroups';

/** Excludes the files of the platform's export archive: those are the rider's. */
function isSyncedFrom(platform: Platform): SQL | undefined {
  return and(
    eq(recordings.source, 'platform'),
    eq(recordings.platform, platform)
  );
}

/**
 * Removes the recordings with `externalIds`, or all when it is omitted, and
 * returns the number of rides that had no other recording. It leaves no
 * tombstones, so a later sync can import them again.
 */
export async function removePlatformRecordings(
  transaction: Transaction,
  userId: string,
  platform: Platform,
  externalIds?: readonly string[]
): Promise<number> {
  await lockUser(transaction, userId);
  const isRemoved = and(
    isSyncedFrom(platform),
    externalIds && isAnyOf(recordings.externalId, externalIds)
  );
  const groups = await loadRideGroups(transaction, userId, isRemoved);
  const removedRecordings = await transaction
    .delete(recordings)
    .where(and(eq(recordings.userId, userId), isRemoved))
    .returning({ id: recordings.id });
  const removedIds = new Set(removedRecordings.map(({ id }) => id));
  for (const group of groups) {
    group.recordings = group.recordings.filter(({ id }) => !removedIds.has(id));
  }
  await saveRideGroups(transaction, userId, groups);
  return groups.filter(group => group.recordings.length === 0).length;
}

/** Counts the rides that removing all of the platform's recordings deletes. */
export async function countRemovableRides(
  queryable: Queryable,
  userId: string,
  platform: Platform
): Promise<number> {
  const removableRides = queryable
    .select({ rideId: recordings.rideId })
    .from(recordings)
    .where(eq(recordings.userId, userId))
    .groupBy(recordings.rideId)
    .having(sql`every(${isSyncedFrom(platform)})`)
    .as('removable_rides');
  const [{ rideCount }] = await queryable
    .select({ rideCount: count() })
    .from(removableRides);
  return rideCount;
}

/** Returns the ids that are stored, also from an archive, or were deleted. */
export async function findKnownExternalIds(
  queryable: Queryable,
  userId: string,
  platform: Platform,
  externalIds: readonly string[]
): Promise<Set<string>> {
  const [storedIds, deletedIds] = [recordings, tombstones].map(table =>
    queryable
      .select({ externalId: table.externalId })
      .from(table)
      .where(
        and(
          eq(table.userId, userId),
          eq(table.platform, platform),
          isAnyOf(table.externalId, externalIds)
        )
      )
  );
  const rows = await storedIds.union(deletedIds);
  return new Set(rows.flatMap(({ externalId }) => externalId ?? []));
}
