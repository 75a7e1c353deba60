// The figures of the Progress screen: cluster, ride count and score over time.

import {
  computeClusterSize,
  createLocalDateFormatter,
  GRID_SIZE,
  TileSet,
  type Progress,
  type TileId,
} from '@quadrello/shared';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { rides } from '../../db/schema/rides';
import { tiles } from '../../db/schema/tiles';
import { computeDailySquareSizes } from './squareHistory';

interface ClaimDay {
  date: string;
  tileIds: TileId[];
}

/** Returns the days on which tiles were claimed, oldest first. */
async function listClaimDays(
  queryable: Queryable,
  userId: string,
  timeZone: string
): Promise<ClaimDay[]> {
  // No quarter of an hour spans midnight in any time zone.
  const quarterHour = sql`date_bin('15 minutes', ${tiles.claimedAt}, 'epoch')`;
  const rows = await queryable
    .select({
      claimedAt: quarterHour.mapWith(tiles.claimedAt),
      tileIds: sql<
        TileId[]
      >`json_agg(${tiles.y}::integer * ${GRID_SIZE} + ${tiles.x})`,
    })
    .from(tiles)
    .where(eq(tiles.userId, userId))
    .groupBy(quarterHour)
    .orderBy(quarterHour);

  const formatLocalDate = createLocalDateFormatter(timeZone);
  const tileIdsByDate = new Map<string, TileId[]>();
  for (const { claimedAt, tileIds } of rows) {
    const date = formatLocalDate(claimedAt.getTime());
    tileIdsByDate.set(date, tileIds.concat(tileIdsByDate.get(date) ?? []));
  }
  return Array.from(tileIdsByDate, ([date, tileIds]) => ({ date, tileIds }));
}

function computeScoreHistory(
  claimedTiles: TileSet,
  days: ClaimDay[]
): Progress['scoreHistory'] {
  const dayIndices = new Int32Array(claimedTiles.size);
  days.forEach(({ tileIds }, dayIndex) => {
    for (const tileId of tileIds) {
      dayIndices[claimedTiles.findLowerBound(tileId)] = dayIndex;
    }
  });
  const squareSizes = computeDailySquareSizes(
    { originIds: claimedTiles.sortedIds, dayIndices },
    days.length
  );
  let totalTiles = 0;
  return days.map(({ date, tileIds }, dayIndex) => {
    totalTiles += tileIds.length;
    return { date, totalTiles, squareSize: squareSizes[dayIndex] };
  });
}

export async function getProgress(
  queryable: Queryable,
  userId: string,
  timeZone: string
): Promise<Progress> {
  const days = await listClaimDays(queryable, userId, timeZone);
  const claimedTiles = TileSet.from(days.flatMap(day => day.tileIds));
  return {
    clusterSize: computeClusterSize(claimedTiles),
    rideCount: await queryable.$count(rides, eq(rides.userId, userId)),
    scoreHistory: computeScoreHistory(claimedTiles, days),
  };
}
