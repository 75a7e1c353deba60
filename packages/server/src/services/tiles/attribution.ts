// Attributes tiles to the earliest ride that crosses them, and keeps each
// ride's newTileCount and the score in step. It reads only the affected tiles.

import { getTileId, getTileX, getTileY, type TileId } from '@quadrello/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { isAnyOf } from '../../db/operators';
import { rides } from '../../db/schema/rides';
import { rideTiles, tiles } from '../../db/schema/tiles';
import { getClaimedTiles, updateScore } from './scores';

interface Assignment extends Record<string, unknown> {
  x: number;
  y: number;
  /** Null when the tile was unclaimed or has been released. */
  previousRideId: string | null;
  /** Null when no ride crosses the tile. */
  rideId: string | null;
}

async function assignTiles(
  transaction: Transaction,
  userId: string,
  tileIds: TileId[]
): Promise<Assignment[]> {
  const { rows } = await transaction.execute<Assignment>(sql`
    with assignment as (
      select
        affected.x, affected.y, earliest.ride_id, earliest.visited_at,
        (
          select first_ride_id from ${tiles}
          where user_id = ${userId} and x = affected.x and y = affected.y
        ) as previous_ride_id
      from unnest(
        ${sql.param(tileIds.map(getTileX))}::smallint[],
        ${sql.param(tileIds.map(getTileY))}::smallint[]
      ) as affected (x, y)
      left join lateral (
        select ride_id, visited_at from ${rideTiles}
        where user_id = ${userId} and x = affected.x and y = affected.y
        order by ride_started_at, ride_id
        limit 1
      ) as earliest on true
    ),
    claimed as (
      insert into ${tiles} (user_id, x, y, first_ride_id, claimed_at)
      select ${userId}, x, y, ride_id, visited_at from assignment
      where ride_id is not null and ride_id is distinct from previous_ride_id
      on conflict (user_id, x, y) do update set
        first_ride_id = excluded.first_ride_id, claimed_at = excluded.claimed_at
    )
    select x, y, previous_ride_id as "previousRideId", ride_id as "rideId"
    from assignment
  `);
  return rows;
}

async function updateNewTileCounts(
  transaction: Transaction,
  userId: string,
  assignments: Assignment[]
): Promise<void> {
  const rideIds = assignments
    .filter(({ previousRideId, rideId }) => previousRideId !== rideId)
    .flatMap(({ previousRideId, rideId }) => [previousRideId, rideId])
    .filter(rideId => rideId !== null);
  await transaction
    .update(rides)
    .set({
      newTileCount: transaction.$count(
        tiles,
        and(eq(tiles.userId, userId), eq(tiles.firstRideId, rides.id))
      ),
    })
    .where(and(eq(rides.userId, userId), isAnyOf(rides.id, new Set(rideIds))));
}

function getTileIds(assignments: Assignment[]): TileId[] {
  return assignments.map(({ x, y }) => getTileId(x, y));
}

/** Removes the rides' crossings and claims, and returns the affected tiles. */
export async function releaseRideTiles(
  transaction: Transaction,
  userId: string,
  rideIds: string[]
): Promise<TileId[]> {
  await transaction
    .delete(tiles)
    .where(and(eq(tiles.userId, userId), isAnyOf(tiles.firstRideId, rideIds)));
  const crossedTiles = await transaction
    .delete(rideTiles)
    .where(
      and(eq(rideTiles.userId, userId), isAnyOf(rideTiles.rideId, rideIds))
    )
    .returning({ x: rideTiles.x, y: rideTiles.y });
  return crossedTiles.map(({ x, y }) => getTileId(x, y));
}

/**
 * Call it after changing `ride_tiles`, with every tile whose rows changed.
 * Returns the change of the user's tile count.
 */
export async function reassignTiles(
  transaction: Transaction,
  userId: string,
  tileIds: ReadonlySet<TileId>
): Promise<number> {
  const assignments = await assignTiles(transaction, userId, [...tileIds]);
  await updateNewTileCounts(transaction, userId, assignments);

  const previousTiles = await getClaimedTiles(transaction, userId);
  const claimedTiles = previousTiles
    .difference(getTileIds(assignments.filter(tile => tile.rideId === null)))
    .union(getTileIds(assignments.filter(tile => tile.rideId !== null)));
  await updateScore(transaction, userId, claimedTiles);
  return claimedTiles.size - previousTiles.size;
}
