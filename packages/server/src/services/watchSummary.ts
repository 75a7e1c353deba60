// The figures that complications and the watch tile show, so that the watch
// apps need no square or search algorithm.

import {
  createLocalDateFormatter,
  findNearestUnclaimedTile,
  findTargetBlock,
  getScoreSquare,
  getTileX,
  getTileY,
  type Position,
  type TileBlock,
  type TileSet,
  type WatchSummary,
} from '@quadrello/shared';
import { desc, eq } from 'drizzle-orm';
import type { AppContext } from '../context';
import type { Queryable } from '../db/client';
import { rides } from '../db/schema/rides';
import type { UserRow } from '../db/schema/users';
import { getRideTrack } from './rides/rideQueries';
import { getClaimedTiles, getScore } from './tiles/scores';

async function findLastRideEnd(
  queryable: Queryable,
  userId: string
): Promise<Position | undefined> {
  const [lastRide] = await queryable
    .select({ id: rides.id })
    .from(rides)
    .where(eq(rides.userId, userId))
    .orderBy(desc(rides.startedAt))
    .limit(1);
  if (!lastRide) {
    return undefined;
  }
  const segments = await getRideTrack(queryable, userId, lastRide.id);
  return segments.at(-1)?.at(-1);
}

function describeNearestTile(
  claimedTiles: TileSet,
  origin: Position | undefined
): WatchSummary['nearestTile'] {
  const nearestTile = origin && findNearestUnclaimedTile(claimedTiles, origin);
  if (!nearestTile) {
    return null;
  }
  const { tileId, distanceM, bearingDeg } = nearestTile;
  return { x: getTileX(tileId), y: getTileY(tileId), distanceM, bearingDeg };
}

function countGoalClaimedTiles(
  claimedTiles: TileSet,
  square: TileBlock | null,
  goalSquare: number
): number {
  if (!square) {
    return 0;
  }
  const goalBlock = findTargetBlock(claimedTiles, square, goalSquare);
  return goalSquare ** 2 - goalBlock.missingTileIds.length;
}

export async function getWatchSummary(
  context: AppContext,
  { id: userId, goalSquare, hrUploadAllowed }: UserRow,
  timeZone: string
): Promise<WatchSummary> {
  const { database, clock } = context;
  const score = await getScore(context, userId, timeZone);
  const claimedTiles = await getClaimedTiles(database, userId);
  const lastRideEnd = await findLastRideEnd(database, userId);
  const square = getScoreSquare(score);
  return {
    ...score,
    localDate: createLocalDateFormatter(timeZone)(clock.now().getTime()),
    goalSquare,
    goalClaimedTiles: countGoalClaimedTiles(claimedTiles, square, goalSquare),
    hrUploadAllowed,
    nearestTile: describeNearestTile(claimedTiles, lastRideEnd),
  };
}
