// Writes and reads a user's score and the tile set that is stored with it.

import {
  createLocalDateFormatter,
  findLargestSquare,
  TileSet,
  type Score,
  type TileCoordinates,
} from '@quadrello/shared';
import { and, between, eq, getTableColumns, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable, Transaction } from '../../db/client';
import { scores, tiles } from '../../db/schema/tiles';
import { AccountDeletedError } from '../../errors';
import { addMilliseconds, MS_PER_HOUR } from '../durations';
import { decodeTileSet, encodeTileSet } from './tileSetCodec';

// A day on which daylight saving time ends has up to 26 hours.
const MAX_DAY_LENGTH_MS = 26 * MS_PER_HOUR;

export async function createScore(
  transaction: Transaction,
  userId: string
): Promise<void> {
  await transaction.insert(scores).values({
    userId,
    squareSize: 0,
    totalTiles: 0,
    encodedTileSet: encodeTileSet(TileSet.EMPTY),
  });
}

export async function updateScore(
  transaction: Transaction,
  userId: string,
  claimedTiles: TileSet
): Promise<void> {
  const square = findLargestSquare(claimedTiles);
  await transaction
    .update(scores)
    .set({
      squareSize: square?.size ?? 0,
      squareX: square?.x ?? null,
      squareY: square?.y ?? null,
      totalTiles: claimedTiles.size,
      encodedTileSet: encodeTileSet(claimedTiles),
      updatedAt: sql`clock_timestamp()`,
    })
    .where(eq(scores.userId, userId));
}

export async function getClaimedTiles(
  queryable: Queryable,
  userId: string
): Promise<TileSet> {
  const [score] = await queryable
    .select({ encodedTileSet: scores.encodedTileSet })
    .from(scores)
    .where(eq(scores.userId, userId));
  if (!score) {
    throw new AccountDeletedError();
  }
  return decodeTileSet(score.encodedTileSet);
}

async function listTodayTiles(
  { database, clock }: AppContext,
  userId: string,
  timeZone: string
): Promise<TileCoordinates[]> {
  const now = clock.now();
  const recentTiles = await database
    .select({ x: tiles.x, y: tiles.y, claimedAt: tiles.claimedAt })
    .from(tiles)
    .where(
      and(
        eq(tiles.userId, userId),
        between(
          tiles.claimedAt,
          addMilliseconds(now, -MAX_DAY_LENGTH_MS),
          addMilliseconds(now, MAX_DAY_LENGTH_MS)
        )
      )
    )
    .orderBy(tiles.y, tiles.x);
  // PostgreSQL may not know every zone name that devices report; Intl does.
  const formatLocalDate = createLocalDateFormatter(timeZone);
  const today = formatLocalDate(now.getTime());
  return recentTiles
    .filter(tile => formatLocalDate(tile.claimedAt.getTime()) === today)
    .map(({ x, y }) => [x, y]);
}

export async function getScore(
  context: AppContext,
  userId: string,
  timeZone: string
): Promise<Score> {
  const { encodedTileSet, ...scoreColumns } = getTableColumns(scores);
  const [score] = await context.database
    .select(scoreColumns)
    .from(scores)
    .where(eq(scores.userId, userId));
  if (!score) {
    throw new AccountDeletedError();
  }
  const todayTileCoordinates = await listTodayTiles(context, userId, timeZone);
  return {
    ...score,
    todayTiles: todayTileCoordinates.length,
    todayTileCoordinates,
    updatedAt: score.updatedAt.toISOString(),
  };
}
