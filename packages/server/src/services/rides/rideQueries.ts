// Reads one ride, by its id or that of any of its recordings.

import {
  encodeApiSegments,
  type Ride,
  type RideDetail,
  type TrackSegment,
} from '@quadrello/shared';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { recordings, rides, type RideRow } from '../../db/schema/rides';
import { tiles } from '../../db/schema/tiles';
import { ApiError } from '../../errors';
import { loadRideGroups, type RideGroup } from './rideGroups';
import { loadRideTrack } from './rideTrack';

export function serializeRide({
  arrivalOrder,
  customTitle,
  ...row
}: RideRow): Ride {
  return {
    ...row,
    title: customTitle ?? row.title,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
    state: 'synced',
  };
}

/** Returns the ride id of the recording `id`, or else `id` itself. */
function resolveRideId(id: string): SQL {
  return sql`coalesce(
    (select ride_id from ${recordings} where id = ${id}), ${id}
  )`;
}

export function hasRideId(userId: string, id: string): SQL | undefined {
  return and(eq(rides.userId, userId), eq(rides.id, resolveRideId(id)));
}

function createNotFoundError(id: string): ApiError {
  return new ApiError(404, 'not_found', `ride ${id} does not exist`);
}

export async function getRideGroup(
  queryable: Queryable,
  userId: string,
  id: string
): Promise<RideGroup> {
  const [group] = await loadRideGroups(
    queryable,
    userId,
    eq(recordings.rideId, resolveRideId(id))
  );
  if (!group) {
    throw createNotFoundError(id);
  }
  return group;
}

export async function getRide(
  queryable: Queryable,
  userId: string,
  id: string
): Promise<Ride> {
  const [row] = await queryable
    .select()
    .from(rides)
    .where(hasRideId(userId, id));
  if (!row) {
    throw createNotFoundError(id);
  }
  return serializeRide(row);
}

export async function getRideTrack(
  queryable: Queryable,
  userId: string,
  id: string
): Promise<TrackSegment[]> {
  return loadRideTrack(queryable, await getRideGroup(queryable, userId, id));
}

export async function getRideDetail(
  queryable: Queryable,
  userId: string,
  id: string
): Promise<RideDetail> {
  const ride = await getRide(queryable, userId, id);
  const segments = await getRideTrack(queryable, userId, id);
  const newTiles = await queryable
    .select({ x: tiles.x, y: tiles.y })
    .from(tiles)
    .where(and(eq(tiles.userId, userId), eq(tiles.firstRideId, ride.id)))
    .orderBy(tiles.y, tiles.x);
  return {
    ride,
    segments: encodeApiSegments(segments),
    newTiles: newTiles.map(({ x, y }) => [x, y]),
  };
}
