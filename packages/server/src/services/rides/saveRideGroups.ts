// The one write path for rides: stores changed groups of recordings together
// with the rides, tiles and score that follow from them.

import { getTileX, getTileY, type TileId } from '@quadrello/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { isAnyOf } from '../../db/operators';
import { recordings, rides, tracks } from '../../db/schema/rides';
import { rideTiles } from '../../db/schema/tiles';
import { reassignTiles, releaseRideTiles } from '../tiles/attribution';
import { deriveRide, type DerivedRide } from './deriveRide';
import { isStored, type RideGroup } from './rideGroups';

async function saveRecordings(
  transaction: Transaction,
  userId: string,
  group: RideGroup
): Promise<void> {
  const { rideId } = group;
  for (const recording of group.recordings) {
    if (!isStored(recording)) {
      const { encodedTrack, ...fields } = recording;
      await transaction
        .insert(recordings)
        .values({ ...fields, userId, rideId });
      await transaction
        .insert(tracks)
        .values({ recordingId: recording.id, userId, encodedTrack });
    } else if (recording.rideId !== rideId) {
      await transaction
        .update(recordings)
        .set({ rideId })
        .where(eq(recordings.id, recording.id));
    }
  }
}

async function insertRideTiles(
  transaction: Transaction,
  { row, visitTimesMs }: DerivedRide
): Promise<void> {
  const tileIds = [...visitTimesMs.keys()];
  const visitTimes = [...visitTimesMs.values()].map(timeMs => new Date(timeMs));
  // Array parameters keep a ride of any length within the parameter limit.
  await transaction.execute(sql`
    insert into ${rideTiles} (user_id, ride_id, ride_started_at, x, y, visited_at)
    select ${row.userId}, ${row.id}, ${row.startedAt}, visit.*
    from unnest(
      ${sql.param(tileIds.map(getTileX))}::smallint[],
      ${sql.param(tileIds.map(getTileY))}::smallint[],
      ${sql.param(visitTimes)}::timestamptz[]
    ) as visit
  `);
}

/** Returns the tiles that the ride crosses. */
async function saveRide(
  transaction: Transaction,
  userId: string,
  group: RideGroup
): Promise<Iterable<TileId>> {
  const ride = await deriveRide(transaction, userId, group);
  // The ride's claims have been released; reassignTiles counts the new ones.
  const row = { ...ride.row, newTileCount: 0 };
  await transaction
    .insert(rides)
    .values(row)
    .onConflictDoUpdate({ target: [rides.userId, rides.id], set: row });
  await saveRecordings(transaction, userId, group);
  await insertRideTiles(transaction, ride);
  return ride.visitTimesMs.keys();
}

/**
 * The caller must hold the lock of lockUser. Returns the change of the user's
 * tile count.
 */
export async function saveRideGroups(
  transaction: Transaction,
  userId: string,
  groups: RideGroup[]
): Promise<number> {
  if (groups.length === 0) {
    return 0;
  }
  const rideIds = groups.map(group => group.rideId);
  const affectedTileIds = new Set(
    await releaseRideTiles(transaction, userId, rideIds)
  );
  const deletedRideIds = new Set(rideIds);
  for (const group of groups.filter(group => group.recordings.length > 0)) {
    deletedRideIds.delete(group.rideId);
    for (const tileId of await saveRide(transaction, userId, group)) {
      affectedTileIds.add(tileId);
    }
  }
  // This comes last because it cascades to recordings that have not moved yet.
  await transaction
    .delete(rides)
    .where(and(eq(rides.userId, userId), isAnyOf(rides.id, deletedRideIds)));
  return reassignTiles(transaction, userId, affectedTileIds);
}
