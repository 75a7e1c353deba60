// Streams the claimed tiles, or a block's missing tiles, for route planners.

import { Readable } from 'node:stream';
import {
  findLargestSquare,
  findNextSquare,
  findTargetBlock,
  type ExportTileSet,
  type TileExportQuery,
  type TileId,
  type TileSet,
} from '@quadrello/shared';
import type { Queryable } from '../../db/client';
import type { UserRow } from '../../db/schema/users';
import { getClaimedTiles } from '../tiles/scores';
import { TILE_FORMATS, type TileFormat } from './tileFormats';

const TILES_PER_CHUNK = 500;

function selectTiles(
  claimedTiles: TileSet,
  tileSet: ExportTileSet,
  goalSquare: number
): TileId[] {
  const square = findLargestSquare(claimedTiles);
  if (!square) {
    return [];
  }
  switch (tileSet) {
    case 'claimed':
      return [...claimedTiles];
    case 'nextSquare':
      return findNextSquare(claimedTiles, square).missingTileIds;
    case 'goal':
      return findTargetBlock(claimedTiles, square, goalSquare).missingTileIds;
  }
}

function* generateChunks(
  tileIds: TileId[],
  { header, renderTile, separator, footer }: TileFormat
): Generator<string> {
  yield header;
  for (let index = 0; index < tileIds.length; index += TILES_PER_CHUNK) {
    const chunkIds = tileIds.slice(index, index + TILES_PER_CHUNK);
    const prefix = index === 0 ? '' : separator;
    yield prefix + chunkIds.map(renderTile).join(separator);
  }
  yield footer;
}

export async function createTileExport(
  queryable: Queryable,
  user: UserRow,
  { tileSet, format }: TileExportQuery
): Promise<Readable> {
  const claimedTiles = await getClaimedTiles(queryable, user.id);
  const tileIds = selectTiles(claimedTiles, tileSet, user.goalSquare);
  return Readable.from(generateChunks(tileIds, TILE_FORMATS[format]));
}
