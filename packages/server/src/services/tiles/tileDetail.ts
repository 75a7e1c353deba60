// Reads when a tile was claimed, and by which ride.

import type { TileDetail } from '@quadrello/shared';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { rides } from '../../db/schema/rides';
import { tiles } from '../../db/schema/tiles';
import { ApiError } from '../../errors';
import { serializeRide } from '../rides/rideQueries';

export async function getTileDetail(
  queryable: Queryable,
  userId: string,
  { x, y }: { x: number; y: number }
): Promise<TileDetail> {
  const [row] = await queryable
    .select({ tile: tiles, ride: rides })
    .from(tiles)
    .innerJoin(
      rides,
      and(eq(rides.userId, userId), eq(rides.id, tiles.firstRideId))
    )
    .where(and(eq(tiles.userId, userId), eq(tiles.x, x), eq(tiles.y, y)));
  if (!row) {
    throw new ApiError(404, 'not_found', 'the tile is not claimed');
  }
  return {
    tile: { ...row.tile, claimedAt: row.tile.claimedAt.toISOString() },
    ride: serializeRide(row.ride),
  };
}
