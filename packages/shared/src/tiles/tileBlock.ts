// Square blocks of tiles: their bounds, their members and their overlap.

import {
  getTileId,
  getTileX,
  getTileY,
  GRID_SIZE,
  unprojectX,
  unprojectY,
  type TileId,
} from './grid';
import type { TileSet } from './tileSet';

/** `size` by `size` tiles whose north-west tile is (x, y). */
export interface TileBlock {
  x: number;
  y: number;
  size: number;
}

export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function getBlockBounds({ x, y, size }: TileBlock): GeoBounds {
  return {
    west: unprojectX(x),
    south: unprojectY(y + size),
    east: unprojectX(x + size),
    north: unprojectY(y),
  };
}

export function getTileBounds(tileId: TileId): GeoBounds {
  return getBlockBounds({ x: getTileX(tileId), y: getTileY(tileId), size: 1 });
}

/** Returns the closed, counterclockwise GeoJSON ring around the bounds. */
export function getBoundsRing({
  west,
  south,
  east,
  north,
}: GeoBounds): [lon: number, lat: number][] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function isTileInBlock(tileId: TileId, block: TileBlock): boolean {
  const column = getTileX(tileId) - block.x;
  const row = getTileY(tileId) - block.y;
  return column >= 0 && column < block.size && row >= 0 && row < block.size;
}

export function countOverlappingTiles(
  first: TileBlock,
  second: TileBlock
): number {
  const width =
    Math.min(first.x + first.size, second.x + second.size) -
    Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.size, second.y + second.size) -
    Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

export function getUnclaimedTileIds(
  claimedTiles: TileSet,
  block: TileBlock
): TileId[] {
  const unclaimedIds: TileId[] = [];
  for (let y = block.y; y < block.y + block.size; y++) {
    const startId = getTileId(block.x, y);
    const endId = startId + block.size;
    const claimedIds = new Set(claimedTiles.getRange(startId, endId));
    for (let tileId = startId; tileId < endId; tileId++) {
      if (!claimedIds.has(tileId)) {
        unclaimedIds.push(tileId);
      }
    }
  }
  return unclaimedIds;
}

/**
 * Divides the grid into blocks of `size` and counts the tiles of each. The keys
 * are the north-west tiles of the blocks that have any.
 */
export function countTilesByBlock(
  { sortedIds }: TileSet,
  size: number
): Map<TileId, number> {
  const tileCounts = new Map<TileId, number>();
  let index = 0;
  // Each iteration counts one row of one block.
  while (index < sortedIds.length) {
    const startIndex = index;
    const x = sortedIds[index] % GRID_SIZE;
    const rowStartId = sortedIds[index] - x;
    const left = x - (x % size);
    const endId = rowStartId + Math.min(left + size, GRID_SIZE);
    while (sortedIds[index] < endId) {
      index++;
    }
    const originId = rowStartId - (rowStartId % (size * GRID_SIZE)) + left;
    const previousCount = tileCounts.get(originId) ?? 0;
    tileCounts.set(originId, previousCount + index - startIndex);
  }
  return tileCounts;
}
